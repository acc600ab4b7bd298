import type { Routine } from '@bellwether/contract/tasks/schemas';
import type { TFunction } from 'i18next';
import type { Format } from '@/src/utils/format';

export function describeRhythm(
  { repeats, weekdays, dayOfMonth }: Routine,
  t: TFunction,
  format: Format,
): string {
  const days = [...weekdays].sort().map((weekday) => format.weekday(weekday, 'short'));
  return t(`tasks.routines.rhythms.${repeats}`, { days: days.join(', '), day: dayOfMonth });
}

export function describeTaker({ goesTo, assignee }: Routine, t: TFunction): string {
  return goesTo === 'person'
    ? (assignee?.name ?? t('tasks.unassigned'))
    : t(`tasks.routines.takers.${goesTo}`);
}
