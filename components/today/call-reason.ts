import { daysBetween } from '@bellwether/contract/days';
import type { Call, CallReason } from '@bellwether/contract/today/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import type { IconName } from '@/src/navigation';
import type { Tone } from '@/src/theme';

export const REASON_LOOKS: Record<CallReason, { icon: IconName; tone: Tone }> = {
  promised: { icon: 'time', tone: 'good' },
  freeze_ending: { icon: 'snow', tone: 'accent' },
  new_lapse: { icon: 'walk', tone: 'warning' },
  follow_up: { icon: 'repeat', tone: 'muted' },
};

/** Says in a sentence why a call is on today's list. */
export function useWhyCall(today: string): (call: Call) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const near = (day: string | null): string => format.nearDay(day ?? today, today);

  return ({
    reason,
    frozenUntil,
    lastVisit,
    lastOutcome,
    lastContactOn,
    lastContactBy,
    lastContactByName,
  }) => {
    switch (reason) {
      case 'promised':
        return lastContactBy === me.id
          ? t('today.why.you_promised')
          : t('today.why.promised', { name: lastContactByName });
      case 'freeze_ending':
        return t(`today.why.${(frozenUntil ?? today) < today ? 'freeze_ended' : 'freeze_ends'}`, {
          day: near(frozenUntil),
        });
      case 'new_lapse':
        return lastVisit
          ? t('today.why.new_lapse', { days: daysBetween(lastVisit, today) })
          : t('today.why.never_came');
      case 'follow_up':
        return t('today.why.follow_up', {
          outcome: t(`members.outcomes.${lastOutcome ?? 'no_answer'}`),
          day: near(lastContactOn),
        });
    }
  };
}
