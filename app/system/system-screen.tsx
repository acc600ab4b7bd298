import { getSystemStatus } from '@bellwether/contract/system/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobsSection } from '@/components/system/jobs-section';
import { MailSection } from '@/components/system/mail-section';
import { Facts } from '@/components/ui/facts';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen, Section } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { APP_VERSION } from '@/src/app-version';

export default function SystemScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Jobs fail and recover with no write that would announce it.
  const status = useRead(getSystemStatus, {}, { refetchInterval: 5000 });
  return (
    <Screen title={t('system.title')}>
      <Loaded query={status}>
        {({ version, databaseVersion, servers, mail, waitingJobs, failingJobs }) => (
          <>
            <Facts
              facts={[
                { label: t('system.server_version'), value: version },
                { label: t('system.app_version'), value: APP_VERSION },
                { label: t('system.database_version'), value: databaseVersion },
              ]}
            />
            <MailSection {...mail} />
            <JobsSection waiting={waitingJobs} failing={failingJobs} />
            <Section title={t('system.servers')}>
              <RowGroup>
                {servers.map((server, index) => (
                  <Row
                    key={server.id}
                    icon="server"
                    title={t('system.server', { number: index + 1 })}
                    detail={t('system.running', {
                      version: server.version,
                      when: format.instant(server.startedAt),
                    })}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
