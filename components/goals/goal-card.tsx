import { paceOf } from '@bellwether/contract/goals/rules';
import type { Goal } from '@bellwether/contract/goals/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { formatMetric, GoalProgress, PaceBadge } from './goal-progress';

export function GoalCard({
  goal,
  location: { today, currency },
  onPress,
}: {
  goal: Goal;
  location: Location;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = (value: number): string => formatMetric(format, goal.metric, value, currency);
  const { daysLeft } = paceOf(goal, today);
  const notes = [
    goal.carriedIn > 0 &&
      t('goals.carried', { target: amount(goal.target), carried: amount(goal.carriedIn) }),
    daysLeft > 0 &&
      goal.remaining > 0 &&
      t('goals.per_day', { amount: amount(Math.ceil(goal.remaining / daysLeft)) }),
    t(goal.rollover ? 'goals.rollover_on' : 'goals.rollover_off'),
  ];
  return (
    <Card onPress={onPress}>
      <Inline>
        <Stack grow>
          <Text variant="card">{t(`goals.metrics.${goal.metric}`)}</Text>
        </Stack>
        <PaceBadge goal={goal} today={today} />
      </Inline>
      <GoalProgress goal={goal} today={today} currency={currency} />
      <Text variant="detail">{notes.filter(Boolean).join(' · ')}</Text>
    </Card>
  );
}
