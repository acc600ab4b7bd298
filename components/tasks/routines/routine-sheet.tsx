import { dayToDate } from '@bellwether/contract/days';
import { weekdaysFrom } from '@bellwether/contract/schedule/rules';
import { createRoutine, updateRoutine } from '@bellwether/contract/tasks/routine-routes';
import { NewRoutine, Rhythm, Taker, type Routine } from '@bellwether/contract/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { PlaceField } from '@/components/locations/place-field';
import { ChoiceField, ChoicesField } from '@/components/ui/fields/choice-field';
import { MomentField } from '@/components/ui/fields/moment-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useFormat } from '@/hooks/use-format';
import { useCurrentLocation } from '@/hooks/use-me';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { AssigneeField } from '../task-fields';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type RoutineForm = SchemaForm<z.input<typeof NewRoutine>>;

/** One item to a line, so that a list can be pasted in whole. */
function StepsField({ form }: { form: RoutineForm }): ReactElement {
  const { t } = useTranslation();
  const { value: steps = [], onChange, error } = form.field('steps');
  const [text, setText] = useState(steps.join('\n'));
  function handleChange(typed: string): void {
    setText(typed);
    onChange(typed.split('\n').filter((line) => line.trim()));
  }
  return (
    <TextField
      multiline
      numberOfLines={5}
      label={t('tasks.checklist.title')}
      hint={t('tasks.routines.steps_hint')}
      error={error ?? steps.map((_step, index) => form.field(`steps.${index}`).error).find(Boolean)}
      value={text}
      onChange={handleChange}
    />
  );
}

function RhythmFields({
  form,
  firstWeekday = 1,
}: {
  form: RoutineForm;
  firstWeekday?: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { repeats } = form.values;
  return (
    <>
      <ChoiceField
        label={t('tasks.routines.repeats')}
        options={Rhythm.options.map((value) => ({ value, label: t(`tasks.routines.frequencies.${value}`) }))}
        {...form.field('repeats')}
      />
      {repeats === 'weekly' && (
        <ChoicesField
          label={t('tasks.routines.weekdays')}
          options={weekdaysFrom(firstWeekday).map((value) => ({
            value,
            label: format.weekday(value, 'short'),
          }))}
          {...form.field('weekdays')}
        />
      )}
      {repeats === 'monthly' && (
        <SelectField
          label={t('tasks.routines.day_of_month')}
          hint={t('tasks.routines.day_of_month_hint')}
          options={DAYS_OF_MONTH}
          {...form.field('dayOfMonth')}
        />
      )}
    </>
  );
}

export function RoutineSheet({ routine, onClose }: { routine?: Routine; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const location = useCurrentLocation();
  const create = useWrite(createRoutine);
  const update = useWrite(updateRoutine);
  const form = useSchemaForm({
    schema: NewRoutine,
    defaults: routine ?? {
      locationId: location?.id,
      title: '',
      repeats: 'daily',
      weekdays: location ? [dayToDate(location.today).getDay()] : [],
      dayOfMonth: 1,
      goesTo: 'opener',
      startsOn: location?.today,
    },
    save: (plan) => (routine ? update.send({ ...plan, id: routine.id }) : create.send(plan)).then(onClose),
  });
  const { goesTo, locationId } = form.values;

  return (
    <FormSheet
      form={form}
      title={t(routine ? 'tasks.routines.edit' : 'tasks.routines.new')}
      subtitle={routine && t('tasks.routines.edit_hint')}
      onClose={onClose}
    >
      <TextField autoFocus={!routine} label={t('tasks.task_title')} {...form.field('title')} />
      {!routine && !location && <PlaceField permission="boards.manage" {...form.field('locationId')} />}
      <RhythmFields form={form} firstWeekday={location?.firstWeekday} />
      <ChoiceField
        label={t('tasks.routines.goes_to')}
        hint={goesTo === 'person' ? undefined : t(`tasks.routines.taker_hints.${goesTo}`)}
        options={Taker.options.map((value) => ({ value, label: t(`tasks.routines.takers.${value}`) }))}
        {...form.field('goesTo')}
      />
      {goesTo === 'person' && (
        <AssigneeField
          locationId={locationId}
          initialName={routine?.assignee?.name}
          {...form.field('assigneeId')}
        />
      )}
      <StepsField form={form} />
      <TextField multiline label={t('tasks.description')} {...form.field('description')} />
      {!routine && (
        <MomentField
          mode="date"
          label={t('tasks.routines.starts_on')}
          earliestDay={location?.today}
          {...form.field('startsOn')}
        />
      )}
    </FormSheet>
  );
}
