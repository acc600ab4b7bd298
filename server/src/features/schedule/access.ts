import { can, type Rights } from '@bellwether/contract/permissions';
import type { Shift, Template } from '@bellwether/contract/schedule/schemas';
import { lockByName } from '../../core/database/expressions';
import { notFound } from '../../core/refusal';
import type { Reading, Work, Writing } from '../../core/runtime';
import { loadLocation, type StoredLocation } from '../locations';
import { loadShift, TEMPLATE_FIELDS } from './queries';

type ScheduleTable = 'shifts' | 'scheduleTemplates' | 'coverageRequests' | 'timeOffRequests';

/** Writes to one location's schedule take turns, so that what each has read still holds when it commits. */
export async function lockSchedule(work: Writing, locationId: string): Promise<StoredLocation> {
  await lockByName(work.db, `schedule:${locationId}`);
  return loadLocation(work, locationId);
}

/** Makes other locations wait to book these people. Taken once, after the location's lock, in one order. */
export async function lockPeople({ db }: Writing, userIds: string[]): Promise<void> {
  for (const id of [...new Set(userIds)].sort()) await lockByName(db, `bookings:${id}`);
}

/** Checks the caller's access where the record lives, and says where that is. */
export async function authorizeRecord(reading: Reading, table: ScheduleTable, id: string): Promise<string> {
  const { locationId } = await reading.db
    .selectFrom(table)
    .select('locationId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  reading.authorize(locationId);
  return locationId;
}

export async function lockScheduleOf(work: Work, table: ScheduleTable, id: string): Promise<StoredLocation> {
  return lockSchedule(work, await authorizeRecord(work, table, id));
}

export function maySee(rights: Rights, { state, locationId }: Shift): boolean {
  return can(rights, state === 'draft' ? 'schedule.edit' : 'schedule.view', locationId);
}

export async function lockShiftFor(
  work: Work,
  id: string,
): Promise<{ location: StoredLocation; shift: Shift }> {
  const location = await lockScheduleOf(work, 'shifts', id);
  const shift = await loadShift(work, id);
  if (!maySee(work.actor, shift)) throw notFound();
  return { location, shift };
}

export async function lockTemplateFor(
  work: Work,
  id: string,
): Promise<{ location: StoredLocation; template: Template }> {
  const location = await lockScheduleOf(work, 'scheduleTemplates', id);
  const template = await work.db
    .selectFrom('scheduleTemplates')
    .select(TEMPLATE_FIELDS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { location, template };
}
