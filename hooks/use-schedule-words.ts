import { monthOf } from '@bellwether/contract/days';
import { standardJobKey } from '@bellwether/contract/schedule/rules';
import type { ShiftTerms, WeeklyHours } from '@bellwether/contract/schedule/schemas';
import { useTranslation } from 'react-i18next';
import { sharedWording } from '@/src/i18n';
import { capitalize } from '@/src/utils/format';
import { useFormat } from './use-format';

interface ScheduleWords {
  /** "12:00 – 4:00 PM" */
  times: (start: string, end: string) => string;
  /** "12 – 4 PM", for a grid. */
  shortTimes: (start: string, end: string) => string;
  /** The same, or "All day". */
  weeklyHours: (hours: WeeklyHours) => string;
  /** "Jan 18 – 24" */
  days: (from: string, to: string) => string;
  /** "Friday, Jan 22" */
  day: (day: string, weekday?: 'long' | 'short') => string;
  /** "Fri, Jan 22 · 12:00 – 4:00 PM" */
  when: (shift: ShiftTerms) => string;
  hours: (hours: number) => string;
  job: (job: string) => string;
}

const NO_BREAK_SPACE = '\u00a0';
const DAY_PERIOD = /\D*$/;

// Ranges are put together here because Hermes has no `formatRange`.
export function useScheduleWords(): ScheduleWords {
  const { t } = useTranslation();
  const format = useFormat();
  const periodOf = (time: string): string => DAY_PERIOD.exec(format.time(time))?.[0] ?? '';

  const times: ScheduleWords['times'] = (start, end) => {
    const sharesPeriod = start < end && periodOf(start) === periodOf(end);
    const from = sharesPeriod ? format.time(start).replace(DAY_PERIOD, '') : format.time(start);
    // A narrow block wraps at the dash, never between an hour and its "PM".
    return [from, format.time(end)].map((time) => time.replaceAll(' ', NO_BREAK_SPACE)).join(' – ');
  };
  const shortTimes: ScheduleWords['shortTimes'] = (start, end) =>
    periodOf(end) ? times(start, end).replaceAll(':00', '') : times(start, end);
  const day: ScheduleWords['day'] = (date, weekday = 'long') =>
    capitalize(format.day(date, { weekday, month: 'short', day: 'numeric' }));

  return {
    times,
    shortTimes,
    day,
    weeklyHours: ({ start, end }) =>
      start === '00:00' && end === start ? t('schedule.availability.all_day') : shortTimes(start, end),
    when: (shift) => `${day(shift.day, 'short')} · ${times(shift.startTime, shift.endTime)}`,
    hours: (hours) =>
      t('schedule.hours.short', { hours: format.number(hours, { maximumFractionDigits: 2 }) }),
    days(from, to) {
      if (from === to) return day(from);
      const [first, last] = [format.day(from), format.day(to)];
      if (monthOf(from) !== monthOf(to)) return `${first} – ${last}`;
      const dayAlone = (date: string): string => format.day(date, { day: 'numeric' });
      return /^\d/.test(first) ? `${dayAlone(from)} – ${last}` : `${first} – ${dayAlone(to)}`;
    },
    job(job) {
      const key = standardJobKey(job);
      return key ? sharedWording(`exports.jobs.${key}`) : job;
    },
  };
}
