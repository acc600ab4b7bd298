import { sendTestMail } from '@bellwether/contract/system/routes';
import type { MailStatus } from '@bellwether/contract/system/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/screen';
import { WriteButton } from '@/components/ui/write-button';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';

function LastMail({ triedAt, error }: MailStatus): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!triedAt) return <Banner tone="muted" icon="mail-outline" message={t('system.mail_untried')} />;
  const when = format.instant(triedAt);
  if (error === null)
    return <Banner tone="good" icon="checkmark-circle" message={t('system.mail_went', { when })} />;
  return <Banner tone="bad" icon="alert-circle" message={t('system.mail_failed', { when })} detail={error} />;
}

export function MailSection(status: MailStatus): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  return (
    <Section title={t('system.mail')}>
      <LastMail {...status} />
      <WriteButton
        kind="secondary"
        icon="paper-plane"
        label={t('system.send_test')}
        route={sendTestMail}
        input={{}}
        confirmation={t('system.test_sent', { email })}
      />
    </Section>
  );
}
