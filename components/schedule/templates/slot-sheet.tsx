import { updateTemplate } from '@bellwether/contract/schedule/routes';
import { slotObstacles, STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import { Slot, type Team, type Template } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { AssigneeField, JobField, onEachDay, TimeRangeFields, Weekdays, WeekdaysField } from '../fields';
import { withoutEntry, type GridChoice } from '../weekday-grid';

const SlotOnDays = Slot.omit({ weekday: true }).extend({ weekdays: Weekdays });

interface Props {
  template: Template;
  team: Team;
  firstWeekday: number;
  chosen: GridChoice<Slot>;
  onClose: () => void;
}

export function SlotSheet({
  template: { id, revision, slots },
  team,
  firstWeekday,
  chosen,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateTemplate);
  const others = withoutEntry(slots, chosen);
  const {
    start = '09:00',
    end = '17:00',
    role = STANDARD_JOBS.front_desk,
    assigneeId = null,
  } = chosen.entry ?? {};
  const form = useSchemaForm({
    schema: SlotOnDays,
    defaults: { start, end, role, assigneeId, weekdays: [chosen.weekday] },
    save: (values) => update.send({ id, revision, slots: [...others, ...onEachDay(values)] }).then(onClose),
  });
  const people = team.people.map((person) => ({
    ...person,
    obstacles: [...new Set(onEachDay(form.values).flatMap((slot) => slotObstacles(person, slot, others)))],
  }));

  return (
    <FormSheet
      form={form}
      title={t(chosen.entry ? 'schedule.templates.edit_slot' : 'schedule.templates.add_slot')}
      onClose={onClose}
    >
      <TimeRangeFields start={form.field('start')} end={form.field('end')} />
      <JobField jobs={team.jobs} {...form.field('role')} />
      <WeekdaysField firstWeekday={firstWeekday} {...form.field('weekdays')} />
      <AssigneeField people={people} {...form.field('assigneeId')} />
      {chosen.entry && (
        <ConfirmButton
          label={t('common.delete')}
          title={t('schedule.templates.delete_slot_title')}
          message={t('schedule.templates.shifts_stay')}
          onConfirm={() => update.run({ id, revision, slots: others }, onClose)}
        />
      )}
    </FormSheet>
  );
}
