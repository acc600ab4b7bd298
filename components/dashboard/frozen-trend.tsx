import type { Dashboard } from '@bellwether/contract/dashboard/schemas';
import { daysBetween } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { LineChart } from '@/components/ui/line-chart';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function FrozenTrend({ weeks }: { weeks: Dashboard['frozenTrend'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = weeks;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="row">
        {t('dashboard.trend')}
      </Text>
      {first && (
        <LineChart
          points={weeks.map(({ weekStart, frozenMembers }) => ({
            step: daysBetween(first.weekStart, weekStart) / 7,
            label: format.day(weekStart),
            value: frozenMembers,
          }))}
        />
      )}
      {weeks.length < 2 && <Text variant="detail">{t('dashboard.trend_fills')}</Text>}
    </Card>
  );
}
