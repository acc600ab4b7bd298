import { daysBetween } from '@bellwether/contract/days';
import { approveTimeOff, cancelTimeOff, denyTimeOff } from '@bellwether/contract/schedule/request-routes';
import { isWithdrawable, mayDecideTimeOff } from '@bellwether/contract/schedule/rules';
import type { TimeOffRequest } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ConfirmButton } from '@/components/ui/confirm';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useCan, useMe } from '@/hooks/use-me';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useWrite } from '@/hooks/use-write';
import type { Tone } from '@/src/theme';
import { RequestCard } from './request-card';

const TONES: Record<TimeOffRequest['state'], Tone> = {
  pending: 'warning',
  approved: 'good',
  denied: 'bad',
  cancelled: 'muted',
};

export function TimeOffCard({ request, today }: { request: TimeOffRequest; today: string }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const canRequest = useCan('schedule.request');
  const deny = useWrite(denyTimeOff);
  const withdraw = useWrite(cancelTimeOff);
  const { id, user, from, to, state, reason, affectedShifts } = request;

  return (
    <RequestCard
      person={user}
      lines={[words.days(from, to), t('schedule.time_off.days', { count: daysBetween(from, to) + 1 })]}
      status={{ label: t(`schedule.time_off.states.${state}`), tone: TONES[state] }}
    >
      {reason ? <Text>{reason}</Text> : null}
      {affectedShifts.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('schedule.time_off.opens', { count: affectedShifts.length })}
          detail={affectedShifts.map(words.when).join('\n')}
        />
      )}
      {state === 'pending' && mayDecideTimeOff(me, request) && (
        <Inline>
          <ConfirmButton
            grow
            label={t('schedule.coverage.steps.deny')}
            title={t('schedule.time_off.deny_title')}
            message={t('schedule.time_off.deny_message', { name: user.name })}
            onConfirm={() => deny.run({ id })}
          />
          <WriteButton
            grow
            kind="secondary"
            label={t('schedule.coverage.steps.approve')}
            route={approveTimeOff}
            input={{ id }}
            confirmation={t('schedule.time_off.approved')}
          />
        </Inline>
      )}
      {canRequest && user.id === me.id && isWithdrawable(request, today) && (
        <ConfirmButton
          label={t('schedule.time_off.withdraw')}
          title={t('schedule.time_off.withdraw_title')}
          message={t('schedule.time_off.withdraw_message')}
          onConfirm={() => withdraw.run({ id })}
        />
      )}
    </RequestCard>
  );
}
