import { requestCoverage } from '@bellwether/contract/schedule/request-routes';
import { deleteShift } from '@bellwether/contract/schedule/routes';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { Facts } from '@/components/ui/facts';
import { Sheet } from '@/components/ui/sheet';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useCan, useMe } from '@/hooks/use-me';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { CoverageActions } from '../requests/coverage-actions';
import { WhyNotMine } from '../why-not-mine';
import { mayPickUp, PickUpButton } from './pick-up-button';
import { ShiftFormSheet } from './shift-form-sheet';
import { statusOf } from './shift-status';

interface Props {
  shift: Shift;
  onClose: () => void;
}

function AskForCover({ shift, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const ask = { route: requestCoverage, onDone: onClose };
  return (
    <>
      <WriteButton
        {...ask}
        icon="swap-horizontal"
        label={t('schedule.coverage.request')}
        input={{ shiftId: shift.id }}
        confirmation={t('schedule.coverage.requested')}
      />
      <WriteButton
        {...ask}
        kind="secondary"
        icon="medkit"
        label={t('schedule.coverage.sick_call')}
        input={{ shiftId: shift.id, isSickCall: true }}
        confirmation={t('schedule.coverage.sick_call_sent')}
      />
      <Text variant="detail">{t('schedule.coverage.sick_call_explanation')}</Text>
    </>
  );
}

function EditOrDelete({ shift, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSheet();
  const remove = useWrite(deleteShift);
  const told = shift.state !== 'draft' && !shift.hasEnded && shift.assignee;
  return (
    <Inline>
      <Button grow kind="secondary" label={t('common.edit')} onPress={form.open} />
      <ConfirmButton
        grow
        label={t('common.delete')}
        title={t('schedule.shift.delete_title')}
        message={
          told ? t('schedule.shift.delete_tells', { name: told.name }) : t('schedule.shift.delete_message')
        }
        onConfirm={() => remove.run({ id: shift.id }, onClose)}
      />
      {form.isOpen && <ShiftFormSheet locationId={shift.locationId} shift={shift} onClose={form.close} />}
    </Inline>
  );
}

/** A shift, and what this person can do with it. */
export function ShiftSheet({ shift, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const canEdit = useCan('schedule.edit', shift.locationId);
  const canRequest = useCan('schedule.request', shift.locationId);
  const elsewhere = useOtherLocationName(shift.locationId);
  const status = statusOf(shift, t);
  const isAhead = !shift.hasEnded && shift.state !== 'draft';

  return (
    <Sheet
      title={words.times(shift.startTime, shift.endTime)}
      subtitle={`${words.day(shift.day)} · ${words.hours(shift.hours)}`}
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: t('schedule.fields.assignee'), value: shift.assignee?.name },
          { label: t('schedule.fields.job'), value: words.job(shift.role) },
          { label: t('schedule.fields.location'), value: elsewhere },
          {
            label: t('schedule.fields.status'),
            value: status?.label ?? t('schedule.status.published'),
            tone: status?.tone,
          },
        ]}
      />
      {isAhead && shift.state === 'open' && <WhyNotMine shift={shift} />}
      {mayPickUp(me, shift) && <PickUpButton shift={shift} onDone={onClose} />}
      {isAhead && canRequest && shift.assigneeId === me.id && !shift.coverage && (
        <AskForCover shift={shift} onClose={onClose} />
      )}
      <CoverageActions shift={shift} onDone={onClose} />
      {canEdit && <EditOrDelete shift={shift} onClose={onClose} />}
    </Sheet>
  );
}
