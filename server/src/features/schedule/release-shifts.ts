import { can } from '@bellwether/contract/permissions';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import { sql } from 'kysely';
import { loadRights } from '../../core/access/rights';
import type { Placement, Writing } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { lockSchedule } from './access';
import { endRequestFor, liveRequestOf, takeStep, tellOfCoverage } from './coverage-steps';
import { tellOfNewShifts } from './notices';
import { loadShifts, loadShiftsAhead } from './queries';
import { changeShifts } from './write-shifts';

/** Takes shifts off their person. Published ones open and are offered; drafts stay drafts. */
export async function releaseShifts(
  work: Writing,
  location: StoredLocation,
  shifts: Shift[],
): Promise<Shift[]> {
  for (const shift of shifts) await endRequestFor(work, location, shift);
  const released = await changeShifts(work, 'shift.opened', shifts, {
    assigneeId: null,
    state: sql`case when state = 'draft' then state else 'open' end`,
  });
  await tellOfNewShifts(work, location, released);
  return released;
}

async function releaseAt(work: Writing, userId: string, locationId: string): Promise<void> {
  const { db } = work;
  const location = await lockSchedule(work, locationId);
  const ahead = await loadShiftsAhead(work, [userId]);
  await releaseShifts(
    work,
    location,
    ahead.filter((shift) => shift.locationId === locationId),
  );

  const claims = await db
    .selectFrom('coverageRequests')
    .select('shiftId')
    .where('locationId', '=', locationId)
    .where('coverId', '=', userId)
    .where('state', '=', 'claimed')
    .execute();
  const claimed = await loadShifts(
    work,
    claims.map(({ shiftId }) => shiftId),
  );
  for (const request of claimed.flatMap((shift) => liveRequestOf(location, shift) ?? [])) {
    await takeStep(work, 'coverage_request.reopened', request, { state: 'open', coverId: null });
    await tellOfCoverage(work, [request.coverage.requesterId], 'coverage_reopened', request);
  }

  const withdrawn = await db
    .updateTable('timeOffRequests')
    .set({ state: 'cancelled' })
    .where('userId', '=', userId)
    .where('locationId', '=', locationId)
    .where('state', '=', 'pending')
    .returning(['id', 'locationId', 'userId', 'from', 'to', 'state'])
    .execute();
  for (const after of withdrawn)
    work.record('time_off_request.cancelled', {
      before: { ...after, state: 'pending' },
      after,
      about: { from: after.from, to: after.to },
    });
}

/** An admin has no list of locations, so look for where they still have something. */
async function findCommitments({ db, now }: Writing, userId: string): Promise<string[]> {
  const { rows } = await sql<{ locationId: string }>`
    select location_id from shifts where assignee_id = ${userId} and shifts.end > ${now}
    union select location_id from coverage_requests where cover_id = ${userId} and state = 'claimed'
    union select location_id from time_off_requests where user_id = ${userId} and state = 'pending'
    order by location_id`.execute(db);
  return rows.map(({ locationId }) => locationId);
}

/** Opens the coming shifts of someone who has left, and drops their claims and pending time off. */
export async function releasePerson(work: Writing, { userId, locationId }: Placement): Promise<void> {
  const rights = await loadRights(work.db, userId);
  for (const id of locationId ? [locationId] : await findCommitments(work, userId)) {
    if (!can(rights, 'staff', id)) await releaseAt(work, userId, id);
  }
}
