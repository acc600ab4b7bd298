import { createShift, listCandidates, updateShift } from '@bellwether/contract/schedule/routes';
import { STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import { NewShift, ShiftTerms, type Shift, type Team } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/ui/fields/moment-field';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useRead } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { AssigneeField, JobField, TimeRangeFields } from '../fields';
import { WithTeam } from '../with-team';

/** A shift to change or, with no id, what is known of a new one. */
export type ShiftSeed = Partial<Shift> & { day: string };

interface Props {
  locationId: string;
  shift: ShiftSeed;
  onClose: () => void;
}

function ShiftForm({
  locationId,
  shift,
  team,
  ...sheet
}: Props & { team: Team; title: string }): ReactElement {
  const { t } = useTranslation();
  const create = useWrite(createShift);
  const update = useWrite(updateShift);
  const [defaults] = useState(() =>
    NewShift.parse({
      locationId,
      startTime: '09:00',
      endTime: '17:00',
      role: STANDARD_JOBS.front_desk,
      assigneeId: null,
      publish: false,
      ...shift,
    }),
  );
  const form = useSchemaForm({
    schema: NewShift,
    defaults,
    async save(values) {
      // Only what was changed is sent, so that a pick-up made meanwhile isn't undone.
      const changed = NewShift.keyof().options.filter((name) => values[name] !== defaults[name]);
      await (shift.id
        ? update.send({ ...Object.fromEntries(changed.map((name) => [name, values[name]])), id: shift.id })
        : create.send(values));
      sheet.onClose();
    },
  });
  const { day, startTime, endTime, role } = form.values;
  const terms = { day, startTime, endTime, role };
  const candidates = useRead(
    listCandidates,
    { ...terms, locationId, shiftId: shift.id },
    { enabled: ShiftTerms.safeParse(terms).success },
  );

  return (
    <FormSheet form={form} {...sheet}>
      <MomentField mode="date" label={t('schedule.fields.day')} {...form.field('day')} />
      <TimeRangeFields start={form.field('startTime')} end={form.field('endTime')} />
      <JobField jobs={team.jobs} {...form.field('role')} />
      <AssigneeField people={candidates.data?.items ?? team.people} {...form.field('assigneeId')} />
      {!shift.id && (
        <SwitchField
          label={t('schedule.shift.publish_now')}
          hint={t('schedule.shift.publish_hint')}
          {...form.field('publish')}
        />
      )}
    </FormSheet>
  );
}

export function ShiftFormSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(props.shift.id ? 'schedule.shift.edit' : 'schedule.shift.add');
  return (
    <WithTeam locationId={props.locationId} title={title} onClose={props.onClose}>
      {(team) => <ShiftForm {...props} team={team} title={title} />}
    </WithTeam>
  );
}
