import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxStatus } from '@/components/shell/outbox-status';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { useOutbox } from '@/hooks/use-outbox';
import { useSheet } from '@/hooks/use-sheet';
import type { OutboxEntry } from '@/src/store/outbox';
import { ContactCard } from './contact-card';

function RefusedLogs({ entries }: { entries: OutboxEntry<'contact_log'>[] }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const message = t('members.refused', { count: entries.length });
  return (
    <>
      <Banner
        isFlush
        tone="bad"
        icon="alert-circle"
        message={message}
        action={{ label: t('members.review'), onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <Sheet title={message} onClose={sheet.close}>
          {entries.map((entry) => (
            <ContactCard
              key={entry.payload.clientId}
              contact={entry.payload}
              byline={entry.payload.memberName}
            >
              <OutboxStatus entry={entry} />
            </ContactCard>
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Shown on every screen, since the member that a refused log is about may be out of reach by now. */
export function RefusedLogsBanner(): ReactElement | null {
  const refused = useOutbox('contact_log').entries.filter((entry) => entry.refusal);
  return refused.length > 0 ? <RefusedLogs entries={refused} /> : null;
}
