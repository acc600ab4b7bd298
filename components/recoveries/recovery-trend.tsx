import { firstDayOf } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { ShareRow } from './recovery-funnel';
import type { ReportProps } from './recovery-tiles';

/** Sets those who came back after contact against those who came back anyway. */
export function RecoveryTrend({
  report,
  onOpen,
  onChooseMonth,
}: ReportProps & { onChooseMonth: (month: string) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = [
    {
      figure: 'cameBackAfterContact',
      name: t('recoveries.after_contact'),
      tone: 'accent',
      rate: report.rateAfterContact,
      size: report.contacted,
    } as const,
    {
      figure: 'cameBackWithoutContact',
      name: t('recoveries.with_no_contact'),
      tone: 'muted',
      rate: report.rateWithoutContact,
      size: report.lapsed - report.contacted,
    } as const,
  ];
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="row">
        {t('recoveries.trend')}
      </Text>
      <BarChart
        height={120}
        series={groups}
        bars={report.trend.map((point) => ({
          id: point.month,
          label: format.day(firstDayOf(point.month), { month: 'short' }),
          values: groups.map(({ figure }) => point[figure]),
        }))}
        selectedId={report.month}
        onSelect={onChooseMonth}
      />
      {groups.map(({ figure, name, tone, rate, size }) => (
        <ShareRow
          key={figure}
          label={name}
          value={rate === null ? '–' : format.percent(rate)}
          share={rate ?? 0}
          tone={tone}
          rule={t('recoveries.group_rule', {
            part: report[figure],
            count: size,
            month: format.month(report.month),
          })}
          onPress={() => onOpen(figure)}
        />
      ))}
    </Card>
  );
}
