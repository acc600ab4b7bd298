import { retryJobs } from '@bellwether/contract/system/routes';
import type { FailingJob } from '@bellwether/contract/system/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useFormat } from '@/hooks/use-format';

function FailingJobRow({ name, count, lastError, retriesAt }: FailingJob): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const next = retriesAt
    ? t('system.retries', { when: format.instant(retriesAt) })
    : t('system.no_more_tries');
  return (
    <Row
      title={name}
      detail={`${t('system.failing', { count })} · ${next}`}
      actions={
        <WriteButton
          kind="quiet"
          label={t('system.retry')}
          route={retryJobs}
          input={{ name }}
          confirmation={t('system.retrying')}
        />
      }
    >
      <Text selectable variant="detail" tone="bad" numberOfLines={4}>
        {lastError}
      </Text>
    </Row>
  );
}

export function JobsSection({ waiting, failing }: { waiting: number; failing: FailingJob[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section
      title={t('system.jobs')}
      action={<Text variant="detail">{t('system.waiting', { waiting })}</Text>}
    >
      {failing.length === 0 ? (
        <Banner tone="good" icon="checkmark-circle" message={t('system.none_failing')} />
      ) : (
        <RowGroup>
          {failing.map((job) => (
            <FailingJobRow key={job.name} {...job} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
