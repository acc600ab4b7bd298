import { voidContactLog } from '@bellwether/contract/members/routes';
import type { ContactLog } from '@bellwether/contract/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxStatus } from '@/components/shell/outbox-status';
import { Badge } from '@/components/ui/badge';
import { ConfirmSheet } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useCan, useMe } from '@/hooks/use-me';
import { useOutbox } from '@/hooks/use-outbox';
import type { Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { ContactCard } from './contact-card';

function SavedLog({ log, today }: { log: ContactLog; today: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const mayVoid = useCan('contacts.manage', log.locationId) || log.userId === me.id;
  const voidLog = useWrite(voidContactLog);
  const confirm = useSheet();
  return (
    <>
      <ContactCard
        contact={log}
        byline={`${format.nearDay(log.contactedOn, today)} · ${log.userName}`}
        trailing={log.voidedAt !== null && <Badge label={t('members.voided')} tone="bad" />}
        actions={
          mayVoid &&
          !log.voidedAt && (
            <IconButton
              icon="arrow-undo-outline"
              tone="muted"
              label={t('members.void')}
              onPress={confirm.open}
            />
          )
        }
      />
      {confirm.isOpen && (
        <ConfirmSheet
          title={t('members.void_title')}
          message={t('members.void_message')}
          confirmLabel={t('members.void')}
          onConfirm={() => voidLog.run({ id: log.id })}
          onClose={confirm.close}
        />
      )}
    </>
  );
}

export function ContactHistory({
  memberId,
  logs,
  today,
}: {
  memberId: string;
  logs: Pages<ContactLog>;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const queued = useOutbox('contact_log')
    .entries.filter(
      ({ payload }) =>
        payload.memberId === memberId && !logs.data?.some((saved) => saved.clientId === payload.clientId),
    )
    .reverse();
  return (
    <Section title={t('members.history')}>
      {queued.map((entry) => (
        <ContactCard key={entry.payload.clientId} contact={entry.payload} byline={me.name}>
          <OutboxStatus entry={entry} />
        </ContactCard>
      ))}
      <Loaded query={logs}>
        {(saved) =>
          saved.length + queued.length === 0 ? (
            <Text tone="muted">{t('members.no_history')}</Text>
          ) : (
            saved.map((log) => <SavedLog key={log.id} log={log} today={today} />)
          )
        }
      </Loaded>
      <ShowMore pages={logs} />
    </Section>
  );
}
