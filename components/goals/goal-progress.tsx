import { paceOf, type Pace } from '@bellwether/contract/goals/rules';
import type { Goal, GoalMetric } from '@bellwether/contract/goals/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Tone } from '@/src/theme';
import type { Format } from '@/src/utils/format';

const BADGE_TONES: Record<Pace['standing'], Tone> = {
  reached: 'good',
  on_pace: 'good',
  behind: 'warning',
  missed: 'bad',
  upcoming: 'muted',
};
const BAR_TONES: Record<Pace['standing'], Tone> = { ...BADGE_TONES, on_pace: 'accent', missed: 'warning' };

interface PaceProps {
  goal: Pick<Goal, 'month' | 'progress'>;
  today: string;
}

export function formatMetric(format: Format, metric: GoalMetric, amount: number, currency: string): string {
  return metric === 'sales_amount' ? format.money(amount, currency) : format.number(amount);
}

export function PaceBadge({ goal, today }: PaceProps): ReactElement {
  const { t } = useTranslation();
  const { standing } = paceOf(goal, today);
  return <Badge label={t(`goals.pace.${standing}`)} tone={BADGE_TONES[standing]} />;
}

/** With a mark for where today should be. */
export function PaceBar({ goal, today }: PaceProps): ReactElement {
  const { t } = useTranslation();
  const { standing, expected } = paceOf(goal, today);
  return (
    <ProgressBar
      label={t(`goals.pace.${standing}`)}
      share={goal.progress}
      mark={expected}
      tone={BAR_TONES[standing]}
    />
  );
}

export function GoalProgress({
  goal,
  today,
  currency,
}: {
  goal: Goal;
  today: string;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="title">
        {formatMetric(format, goal.metric, goal.achieved, currency)}{' '}
        <Text variant="aside" tone="muted">
          {t('goals.of', { target: formatMetric(format, goal.metric, goal.toReach, currency) })}
        </Text>
      </Text>
      <PaceBar goal={goal} today={today} />
    </>
  );
}
