import { dayToDate, shiftDay } from '../days';
import { can, type Rights } from '../permissions';
import type { Leave, Obstacle, ShiftTerms, Slot, Teammate, TimeOffRequest, WeeklyHours } from './schemas';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** The jobs that every studio starts with. The app shows these in the reader's language. */
export const STANDARD_JOBS = {
  front_desk: 'Front desk',
  instructor: 'Instructor',
  manager: 'Manager',
} as const;

const plainJob = (job: string): string => job.toLowerCase().replace(/[\s_-]+/g, ' ');

export function isSameJob(first: string, second: string): boolean {
  return plainJob(first) === plainJob(second);
}

/** Names a standard job in the wording, under `exports.jobs`. */
export function standardJobKey(job: string): string | undefined {
  return Object.keys(STANDARD_JOBS).find((key) => isSameJob(key, job));
}

/** Each job once, as it was first spelled. */
export function distinctJobs(jobs: string[]): string[] {
  return jobs.filter((job, index) => jobs.findIndex((other) => isSameJob(job, other)) === index);
}

export function daysOfWeek(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_unused, offset) => shiftDay(weekStart, offset));
}

export function weekdaysFrom(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_unused, offset) => (firstWeekday + offset) % 7);
}

export function weekdayOf(day: string): number {
  return dayToDate(day).getDay();
}

export function toSlot({ day, startTime, endTime, role, assigneeId }: ShiftTerms): Slot {
  return { weekday: weekdayOf(day), start: startTime, end: endTime, role, assigneeId };
}

export function endsNextDay(start: string, end: string): boolean {
  return end <= start;
}

export function endDayOf({ day, startTime, endTime }: ShiftTerms): string {
  return endsNextDay(startTime, endTime) ? shiftDay(day, 1) : day;
}

export function fallsInLeave(shift: ShiftTerms, { from, to }: Leave): boolean {
  return shift.day <= to && `${endDayOf(shift)}T${shift.endTime}` > `${from}T00:00`;
}

export function isAwayOn(day: string, leave: Leave[]): boolean {
  return leave.some(({ from, to }) => from <= day && day <= to);
}

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function startsDuring(inner: WeeklyHours, { weekday, start, end }: WeeklyHours): boolean {
  const length = minutesOf(end) - minutesOf(start) + (endsNextDay(start, end) ? DAY_MINUTES : 0);
  const offset = (inner.weekday - weekday) * DAY_MINUTES + minutesOf(inner.start) - minutesOf(start);
  return (offset + WEEK_MINUTES) % WEEK_MINUTES < length;
}

function overlapWeekly(first: WeeklyHours, second: WeeklyHours): boolean {
  return startsDuring(first, second) || startsDuring(second, first);
}

/** What speaks against this person working a slot in any week. */
export function weeklyObstacles({ jobs, unavailable }: Teammate, slot: Slot): Obstacle[] {
  const obstacles: Obstacle[] = [];
  if (jobs.length > 0 && !jobs.some((job) => isSameJob(job, slot.role))) obstacles.push('other_job');
  if (unavailable.some((hours) => overlapWeekly(hours, slot))) obstacles.push('unavailable');
  return obstacles;
}

/** The same within a template, whose other slots may already have them. */
export function slotObstacles(person: Teammate, slot: Slot, slots: Slot[]): Obstacle[] {
  const isBusy = slots.some(
    (other) => other !== slot && other.assigneeId === person.id && overlapWeekly(other, slot),
  );
  return isBusy ? ['busy', ...weeklyObstacles(person, slot)] : weeklyObstacles(person, slot);
}

/** A manager is only warned of the others. */
export function barsAssigning(obstacle: Obstacle): obstacle is 'not_staff' | 'busy' | 'on_leave' {
  return obstacle === 'not_staff' || obstacle === 'busy' || obstacle === 'on_leave';
}

/** People may take on overtime, or hours that they marked, but not a job that isn't theirs. */
export function barsTaking(obstacle: Obstacle): obstacle is Exclude<Obstacle, 'unavailable' | 'overtime'> {
  return barsAssigning(obstacle) || obstacle === 'other_job';
}

export function mayDecideTimeOff(
  person: Rights & { id: string },
  { userId, locationId }: Pick<TimeOffRequest, 'userId' | 'locationId'>,
): boolean {
  return can(person, 'schedule.approve', locationId) && (person.isAdmin || person.id !== userId);
}

export function isWithdrawable(
  { state, from }: Pick<TimeOffRequest, 'state' | 'from'>,
  today: string,
): boolean {
  return state === 'pending' || (state === 'approved' && from > today);
}
