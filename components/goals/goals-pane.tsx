import { daysBetween, lastDayOf, monthOf } from '@bellwether/contract/days';
import { listGoals } from '@bellwether/contract/goals/routes';
import { GoalMetric, type Goal } from '@bellwether/contract/goals/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { AddButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { MonthPicker } from '@/components/ui/period-picker';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { Tiles } from '@/components/ui/tiles';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCan } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { GoalCard } from './goal-card';
import { GoalSheet } from './goal-sheet';

export function GoalsPane({
  location,
  title,
  tabs,
}: {
  location: Location;
  title: string;
  tabs: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = useIsWide() ? 2 : 1;
  const { today } = location;
  const [month = monthOf(today), setMonth] = useState<string>();
  const [editing, setEditing] = useState<{ goal?: Goal }>();
  const goals = useRead(listGoals, { locationId: location.id, month });

  const isClosed = month < monthOf(today);
  const mayEdit = useCan('goals.edit') && !isClosed;
  const openMetrics = GoalMetric.options.filter((metric) =>
    goals.data?.items.every((goal) => goal.metric !== metric),
  );
  const setGoal = mayEdit &&
    openMetrics.length > 0 && { label: t('goals.set'), onPress: () => setEditing({}) };
  const daysLeft = t('goals.days_left', {
    count: daysBetween(today, lastDayOf(monthOf(today))),
    month: format.day(today, { month: 'long' }),
  });

  return (
    <Screen isFullWidth title={title} subtitle={isClosed ? t('goals.closed') : daysLeft}>
      {tabs}
      <Inline>
        <MonthPicker value={month} onChange={setMonth} />
        {setGoal && openMetrics.length < GoalMetric.options.length && <AddButton {...setGoal} />}
      </Inline>
      <Loaded query={goals}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title={t('goals.none')}
              message={isClosed ? undefined : t('goals.none_message')}
              action={setGoal}
            />
          ) : (
            <Tiles columns={columns}>
              {items.map((goal) => (
                <GoalCard
                  key={goal.id}
                  goal={goal}
                  location={location}
                  onPress={mayEdit ? () => setEditing({ goal }) : undefined}
                />
              ))}
            </Tiles>
          )
        }
      </Loaded>
      {editing && (
        <GoalSheet
          {...editing}
          location={location}
          month={month}
          openMetrics={openMetrics}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
