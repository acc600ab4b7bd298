import { dayToDate, lastDayOf, monthOf, shiftDay } from '../days';
import { can, type Rights } from '../permissions';
import type { RoutinePlan, Task } from './schemas';

type Someone = Rights & { id: string };
type Recurrence = Pick<RoutinePlan, 'repeats' | 'weekdays' | 'dayOfMonth'>;

/** How far back a routine's missed tasks are counted. */
export const MISSED_WITHIN_DAYS = 30;

/** What belongs to no location is open to whoever works tasks at any. */
export function mayWorkTasks(rights: Rights, locationId: string | null): boolean {
  return can(rights, 'tasks.work', locationId ?? undefined);
}

/** The whole company's boards are the admins' to manage. */
export function mayManageBoards(rights: Rights, locationId: string | null): boolean {
  return locationId ? can(rights, 'boards.manage', locationId) : rights.isAdmin;
}

/** With neither a location nor a board, a task is between the people on it. */
export function isPersonal({ locationId, boardId }: Task): boolean {
  return !locationId && !boardId;
}

export function peopleOn({ createdBy, assignedBy, assigneeId }: Task): string[] {
  return [createdBy, assignedBy, assigneeId].filter((id) => id !== null);
}

export function maySeeTask(person: Someone, task: Task): boolean {
  if (!mayWorkTasks(person, task.locationId)) return false;
  return !isPersonal(task) || person.isAdmin || peopleOn(task).includes(person.id);
}

export function mayDeleteTask(person: Someone, task: Task): boolean {
  return task.createdBy === person.id || mayManageBoards(person, task.locationId);
}

export function urgencyOf(dueDate: string | null, today: string): 'overdue' | 'today' | 'later' {
  if (!dueDate || dueDate > today) return 'later';
  return dueDate === today ? 'today' : 'overdue';
}

function fallsOn({ repeats, weekdays, dayOfMonth }: Recurrence, day: string): boolean {
  const date = dayToDate(day);
  if (repeats === 'weekly') return weekdays.includes(date.getDay());
  if (repeats === 'daily') return true;
  return date.getDate() === Math.min(dayOfMonth, dayToDate(lastDayOf(monthOf(day))).getDate());
}

/** The first day after this one on which a routine falls. */
export function nextOccurrence(recurrence: Recurrence, after: string): string {
  let day = shiftDay(after, 1);
  while (!fallsOn(recurrence, day)) day = shiftDay(day, 1);
  return day;
}
