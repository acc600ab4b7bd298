import type { Dashboard } from '@bellwether/contract/dashboard/schemas';
import { shiftDayByMonths } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GoalProgress, PaceBadge } from '@/components/goals/goal-progress';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Tiles } from '@/components/ui/tiles';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { space } from '@/src/theme';

const COUNTS = [
  { figure: 'activeMembers', label: 'dashboard.active', section: 'active', isMoreBetter: true },
  { figure: 'frozenMembers', label: 'dashboard.frozen', section: 'frozen', isMoreBetter: false },
  { figure: 'lapsedMembers', label: 'dashboard.lapsed', section: 'lapsed', isMoreBetter: false },
  { figure: 'contacts', label: 'dashboard.contacts', section: 'contacts', isMoreBetter: true },
] as const;

interface Props {
  dashboard: Dashboard;
}

function CountCard({
  dashboard,
  figure,
  label,
  section,
  isMoreBetter,
}: Props & (typeof COUNTS)[number]): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const mayOpen = useCan('members.view');
  const count = dashboard[figure];
  // With no sync by this day last month, there is nothing to compare with.
  const change =
    dashboard.lastMonth.activeMembers === null ? 0 : (count ?? 0) - (dashboard.lastMonth[figure] ?? 0);
  return (
    <Card
      onPress={mayOpen ? () => navigation.navigate('Sales', { section }) : undefined}
      style={styles.count}
    >
      <Text variant="detail">{t(label)}</Text>
      <Text variant="title">
        {count === null ? '–' : format.number(count)}{' '}
        {change !== 0 && (
          <Text variant="control" tone={change > 0 === isMoreBetter ? 'good' : 'bad'}>
            {change > 0 ? '+' : '−'}
            {format.number(Math.abs(change))}
          </Text>
        )}
      </Text>
    </Card>
  );
}

function SalesCard({
  dashboard: { salesGoal, salesAmount, lastMonth, currency, today },
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const mayOpen = useCan('goals.view');
  const change = Math.round(salesAmount - lastMonth.salesAmount);
  const month = format.day(shiftDayByMonths(today, -1), { month: 'long' });
  const notes = [
    !salesGoal && t('dashboard.no_target'),
    salesGoal?.carriedIn &&
      t('dashboard.includes_carried', { amount: format.money(salesGoal.carriedIn, currency), month }),
    lastMonth.salesCount > 0 &&
      change !== 0 &&
      t(change > 0 ? 'dashboard.sales_up' : 'dashboard.sales_down', {
        amount: format.money(Math.abs(change), currency),
      }),
  ];
  return (
    <Card onPress={mayOpen ? () => navigation.navigate('Sales', { section: 'goals' }) : undefined}>
      <Inline>
        <Stack grow>
          <Text variant="detail">{t('dashboard.sales')}</Text>
        </Stack>
        {salesGoal && <PaceBadge goal={salesGoal} today={today} />}
      </Inline>
      {salesGoal ? (
        <GoalProgress goal={salesGoal} today={today} currency={currency} />
      ) : (
        <Text variant="title">{format.money(salesAmount, currency)}</Text>
      )}
      {notes.some(Boolean) && <Text variant="detail">{notes.filter(Boolean).join(' · ')}</Text>}
    </Card>
  );
}

/** The five figures, each opening the list behind it. */
export function FigureCards({ dashboard }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Tiles columns={useIsWide() ? 4 : 2}>
        {COUNTS.map((count) => (
          <CountCard key={count.figure} dashboard={dashboard} {...count} />
        ))}
      </Tiles>
      <SalesCard dashboard={dashboard} />
      {dashboard.lastMonth.activeMembers !== null && (
        <Text variant="detail">
          {t('dashboard.compared_with', { day: format.day(shiftDayByMonths(dashboard.today, -1)) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: space.snug, gap: 0, justifyContent: 'space-between' },
});
