import type { Person } from '@bellwether/contract/people/schemas';
import { barsAssigning, endsNextDay, isSameJob, weekdaysFrom } from '@bellwether/contract/schedule/rules';
import { WeeklyHours, type Candidate } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Banner } from '@/components/ui/banner';
import { ChoiceField, ChoicesField } from '@/components/ui/fields/choice-field';
import { MomentField } from '@/components/ui/fields/moment-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { TextField } from '@/components/ui/fields/text-field';
import { Inline } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import type { FieldBinding } from '@/hooks/use-schema-form';

type TextBinding = FieldBinding<string>;

export function TimeRangeFields({ start, end }: { start: TextBinding; end: TextBinding }): ReactElement {
  const { t } = useTranslation();
  const isOvernight = start.value && end.value && endsNextDay(start.value, end.value);
  return (
    <Inline gap="snug">
      <MomentField grow mode="time" label={t('schedule.fields.start')} {...start} />
      <MomentField
        grow
        mode="time"
        label={t('schedule.fields.end')}
        hint={isOvernight ? t('schedule.fields.next_day') : undefined}
        {...end}
      />
    </Inline>
  );
}

export function DayRangeFields({
  from,
  to,
  earliestDay,
}: {
  from: TextBinding;
  to: TextBinding;
  earliestDay?: string;
}): ReactElement {
  const { t } = useTranslation();
  function handleFromChange(day: string): void {
    from.onChange(day);
    if (to.value === from.value || to.value < day) to.onChange(day);
  }
  return (
    <>
      <MomentField
        mode="date"
        label={t('schedule.fields.from')}
        earliestDay={earliestDay}
        {...from}
        onChange={handleFromChange}
      />
      <MomentField mode="date" label={t('schedule.fields.to')} earliestDay={from.value} {...to} />
    </>
  );
}

export const Weekdays = z.array(WeeklyHours.shape.weekday).min(1);

export function onEachDay<Hours extends { weekdays: number[] }>({
  weekdays,
  ...hours
}: Hours): (Omit<Hours, 'weekdays'> & { weekday: number })[] {
  return weekdays.map((weekday) => ({ ...hours, weekday }));
}

export function WeekdaysField({
  firstWeekday,
  ...field
}: { firstWeekday: number } & FieldBinding<number[]>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChoicesField
      label={t('schedule.fields.days')}
      hint={t('schedule.fields.days_hint')}
      options={weekdaysFrom(firstWeekday).map((value) => ({ value, label: format.weekday(value, 'short') }))}
      {...field}
    />
  );
}

const OWN_JOB = '';

/** One of the location's jobs, or a new one. */
export function JobField({ jobs, value, onChange, error }: { jobs: string[] } & TextBinding): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const known = jobs.find((job) => isSameJob(job, value));
  const [isTyping, setIsTyping] = useState(!known);
  function handleChoose(job: string): void {
    setIsTyping(job === OWN_JOB);
    onChange(job);
  }
  return (
    <>
      <ChoiceField
        label={t('schedule.fields.job')}
        options={[
          ...jobs.map((job) => ({ value: job, label: words.job(job) })),
          { value: OWN_JOB, label: t('schedule.fields.other_job') },
        ]}
        value={isTyping ? OWN_JOB : known}
        onChange={handleChoose}
      />
      {isTyping && (
        <TextField
          autoFocus={!value}
          label={t('schedule.fields.job_name')}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  );
}

interface AssigneeProps extends FieldBinding<string | null | undefined, string | null> {
  people: (Person & Partial<Candidate>)[];
}

/** Who works it, with what speaks against each, and a warning about whoever is chosen. */
export function AssigneeField({ people, ...field }: AssigneeProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const chosen = people.find(({ id }) => id === field.value);
  const options = people.map(({ id, name, hours, obstacles = [] }) => ({
    value: id,
    label: name,
    detail: [
      hours !== undefined && t('schedule.hours.that_week', { hours: words.hours(hours) }),
      ...obstacles.map((obstacle) => t(`schedule.reasons.${obstacle}`)),
    ]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <>
      <SelectField
        label={t('schedule.fields.assignee')}
        placeholder={t(field.value ? 'schedule.reasons.not_staff' : 'schedule.fields.nobody')}
        options={options}
        onClear={Boolean(field.value) && (() => field.onChange(null))}
        {...field}
      />
      {chosen?.obstacles?.map((obstacle) => (
        <Banner
          key={obstacle}
          icon="warning"
          tone={barsAssigning(obstacle) ? 'bad' : 'warning'}
          message={t(`schedule.warnings.${obstacle}`, { name: chosen.name })}
        />
      ))}
    </>
  );
}
