import type { Dashboard } from '@bellwether/contract/dashboard/schemas';
import { daysBetween } from '@bellwether/contract/days';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { codeOf } from '@/src/api/code';

// The figures above it don't wait for the drawing library.
const chartCode = codeOf({ name: 'line-chart', load: () => import('@/components/ui/line-chart') });

export function FrozenTrend({ weeks }: { weeks: Dashboard['frozenTrend'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const LineChart = useQuery(chartCode).data?.LineChart;
  const height = useIsWide() ? 200 : 132;
  const [first] = weeks;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="row">
        {t('dashboard.trend')}
      </Text>
      {first && !LineChart && <View style={{ height }} />}
      {first && LineChart && (
        <LineChart
          height={height}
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
