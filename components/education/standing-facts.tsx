import { renewableFrom } from '@bellwether/contract/education/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Facts } from '@/components/ui/facts';
import { useFormat } from '@/hooks/use-format';
import { STATUSES } from './standing-words';
import type { Standing } from './use-training';

export function StatusBadge({ status }: Pick<Standing, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`education.statuses.${status}`)} tone={STATUSES[status].tone} />;
}

export function StandingFacts({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, confirmed, waiting, today, isOwn } = standing;
  const dateOf = (day: string | null | undefined): string | null | undefined =>
    day && format.day(day, { dateStyle: 'medium' });
  const renewable = confirmed && renewableFrom(confirmed);
  return (
    <Facts
      facts={[
        {
          label: t(isOwn ? 'education.your_status' : 'education.status'),
          value: t(waiting ? 'education.waits_for_manager' : `education.statuses.${status}`),
          tone: status === 'to_do' ? 'plain' : STATUSES[status].tone,
        },
        { label: t('education.completed_on'), value: dateOf((waiting ?? confirmed)?.completedOn) },
        { label: t('education.confirmed_by'), value: !waiting && confirmed?.approverName },
        {
          label: t(waiting ? 'education.previous_until' : 'education.valid_until'),
          value: dateOf(confirmed?.expiresOn),
        },
        { label: t('education.renewable_from'), value: renewable && renewable > today && dateOf(renewable) },
      ]}
    />
  );
}
