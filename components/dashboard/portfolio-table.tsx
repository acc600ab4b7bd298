import type { Portfolio, PortfolioRow } from '@bellwether/contract/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaceBar } from '@/components/goals/goal-progress';
import { Badge } from '@/components/ui/badge';
import { Inline, Stack } from '@/components/ui/stack';
import { Table, type Column } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNow } from '@/hooks/use-now';
import { useOpenPath } from '@/hooks/use-open-path';
import { chooseLocation } from '@/src/store/location';

/** A location, or a total, which lacks some of its fields. */
type Line = Partial<PortfolioRow> &
  Pick<PortfolioRow, 'name' | 'currency' | 'salesAmount' | 'progress' | 'today'> & { id: string };

function Synced({ line: { syncStatus, lastSyncedAt }, now }: { line: Line; now: Date }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (syncStatus === 'error') return <Badge tone="bad" label={t('dashboard.columns.failing')} />;
  if (!lastSyncedAt) return null;
  const ago = format.ago(lastSyncedAt, now);
  return syncStatus === 'stale' ? (
    <Badge tone="warning" label={t('dashboard.columns.stale', { ago })} />
  ) : (
    <Text variant="detail">{ago}</Text>
  );
}

export function PortfolioTable({
  portfolio: { month, rows, totals },
}: {
  portfolio: Portfolio;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isWide = useIsWide();
  const openPath = useOpenPath();

  const count = (
    figure: 'activeMembers' | 'frozenMembers' | 'lapsedMembers' | 'contacts',
    section: 'active' | 'frozen' | 'lapsed' | 'contacts',
  ): Column<Line> => ({
    title: t(`dashboard.columns.${section}`),
    width: 76,
    sortBy: (line) => line[figure],
    render: ({ [figure]: value }) => (typeof value === 'number' ? format.number(value) : '–'),
    onOpen: ({ id }) => openPath(`/sales/${section}`, id),
  });
  const columns: Column<Line>[] = [
    count('activeMembers', 'active'),
    count('frozenMembers', 'frozen'),
    count('lapsedMembers', 'lapsed'),
    count('contacts', 'contacts'),
    {
      title: t('dashboard.columns.sales'),
      width: isWide ? 100 : 76,
      isKey: true,
      sortBy: (line) => line.salesAmount,
      render: (line) => format.money(line.salesAmount, line.currency),
      onOpen: ({ id }) => openPath('/sales/goals', id),
    },
    {
      title: t('dashboard.columns.target'),
      width: isWide ? 168 : 136,
      isKey: true,
      sortBy: (line) => line.progress,
      render: ({ progress, today }) =>
        progress !== null && (
          <Inline style={styles.progress}>
            <Stack grow>
              <PaceBar goal={{ month, progress }} today={today} />
            </Stack>
            <Text style={styles.percent}>{format.percent(progress)}</Text>
          </Inline>
        ),
    },
    {
      title: t('dashboard.columns.synced'),
      width: 150,
      sortBy: (line) => line.lastSyncedAt,
      render: (line) => <Synced line={line} now={now} />,
    },
  ];

  const total = t('dashboard.columns.total');
  const footer = totals.sales.map((sales, index) => ({
    ...(index === 0 && totals),
    ...sales,
    id: sales.currency,
    name: totals.sales.length > 1 ? `${total} (${sales.currency})` : total,
    today: rows[0]?.today ?? '',
  }));
  return (
    <Table
      nameTitle={t('dashboard.columns.location')}
      columns={columns}
      rows={rows.map((row) => ({ ...row, id: row.locationId }))}
      footer={footer}
      onOpen={({ id }) => chooseLocation(id)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', marginStart: 24 },
  percent: { minWidth: 44, textAlign: 'right' },
});
