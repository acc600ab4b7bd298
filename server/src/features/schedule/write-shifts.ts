import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { AuditAction } from '@bellwether/contract/wording';
import { sql, type UpdateObject } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { notFound } from '../../core/refusal';
import type { Writing } from '../../core/runtime';
import { loadShifts } from './queries';
import type { TimedShift } from './shift-times';

// Adding, changing and removing shifts, each with its audit entries. Callers hold the location's lock.

export interface ShiftToAdd extends TimedShift {
  state: Shift['state'];
  origin?: string;
}

type AuditedShift = Pick<
  Shift,
  'id' | 'locationId' | 'day' | 'startTime' | 'endTime' | 'role' | 'assigneeId' | 'state'
>;

function audited({ id, locationId, day, startTime, endTime, role, assigneeId, state }: Shift): AuditedShift {
  return { id, locationId, day, startTime, endTime, role, assigneeId, state };
}

/** What an audit entry's reader knows a shift by. */
export function aboutShift({ day, startTime, endTime }: Shift): Record<string, string> {
  return { day, startTime, endTime };
}

/** People see their own shifts from whichever location they have open. */
function announceToAssignees(work: Writing, shifts: Shift[]): void {
  const userIds = shifts.flatMap(({ assigneeId, state }) =>
    assigneeId && state !== 'draft' ? [assigneeId] : [],
  );
  work.announce('shift', { userIds: [...new Set(userIds)] });
}

export function theOnly([shift]: Shift[]): Shift {
  if (!shift) throw notFound();
  return shift;
}

export async function addShifts(work: Writing, locationId: string, shifts: ShiftToAdd[]): Promise<Shift[]> {
  const { rows } = await sql<{ id: string }>`
    insert into shifts (location_id, day, start_time, end_time, start, "end", role, assignee_id, state, origin)
    select ${locationId}, added.* from json_to_recordset(${JSON.stringify(shifts)}) as added(
      day date, "startTime" text, "endTime" text, start timestamptz, "end" timestamptz, role text, "assigneeId" uuid,
      state shift_state, origin text)
    returning id`.execute(work.db);
  const added = await loadShifts(
    work,
    rows.map(({ id }) => id),
  );
  for (const shift of added) work.record('shift.created', { after: audited(shift) });
  announceToAssignees(work, added);
  return added;
}

export async function changeShifts(
  work: Writing,
  action: AuditAction,
  shifts: Shift[],
  changes: UpdateObject<DB, 'shifts'>,
): Promise<Shift[]> {
  const before = new Map(shifts.map((shift) => [shift.id, audited(shift)]));
  const ids = [...before.keys()];
  await work.db.updateTable('shifts').set(changes).where('id', '=', anyOf(ids)).execute();
  const changed = await loadShifts(work, ids);
  for (const shift of changed)
    work.record(action, { before: before.get(shift.id), after: audited(shift), about: aboutShift(shift) });
  announceToAssignees(work, [...shifts, ...changed]);
  return changed;
}

export async function removeShifts(work: Writing, shifts: Shift[]): Promise<void> {
  await work.db
    .deleteFrom('shifts')
    .where('id', '=', anyOf(shifts.map(({ id }) => id)))
    .execute();
  for (const shift of shifts) work.record('shift.deleted', { before: audited(shift) });
  announceToAssignees(work, shifts);
}
