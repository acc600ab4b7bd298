import { findApprovers } from '../../core/access/rights';
import { HOUR_MS, MINUTE_MS } from '../../core/calendar';
import type { Job, Scope, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { lockSchedule } from './access';
import { endRequestFor, liveRequestOf, tellOfCoverage, type LiveRequest } from './coverage-steps';
import { findCovers } from './eligibility';
import { loadShifts } from './queries';
import { loadRoster } from './roster';
import { aboutShift } from './write-shifts';

const PATIENCE_MS = 30 * MINUTE_MS;
const SOON_MS = 2 * HOUR_MS;
const NAMES_IN_ALERT = 3;

export function startsSoon({ start }: { start: string }, now: Date): boolean {
  return Date.parse(start) - now.getTime() <= SOON_MS;
}

/** Tells the managers that a sick call has no taker, and who is free. Resolves to those managers. */
export async function alertManagers(work: Writing, request: LiveRequest): Promise<string[]> {
  const { location, shift, coverage } = request;
  await work.db
    .updateTable('coverageRequests')
    .set({ alertedAt: work.now })
    .where('id', '=', coverage.id)
    .execute();
  work.record('coverage_request.escalated', {
    before: coverage,
    after: { ...coverage, alertedAt: work.now },
    about: aboutShift(shift),
  });

  const covers = findCovers(await loadRoster(work, location, [shift]), shift);
  const names = covers
    .slice(0, NAMES_IN_ALERT)
    .map(({ name }) => name)
    .join(', ');
  const managers = await findApprovers(work.db, 'schedule.approve', location.id, coverage.requesterId);
  await tellOfCoverage(work, managers, names ? 'sick_call_unclaimed' : 'sick_call_nobody_free', request, {
    names,
  });
  return managers;
}

/** The live requests whose shift is over, and the sick calls that have waited long enough. */
async function findDue(
  { db, now }: Scope,
  locationId?: string,
): Promise<{ shiftId: string; locationId: string }[]> {
  let query = db
    .selectFrom('coverageRequests as request')
    .innerJoin('shifts', 'shifts.id', 'request.shiftId')
    .select([
      'shiftId',
      'request.locationId',
      'request.state',
      'isSickCall',
      'alertedAt',
      'createdAt',
      'start',
      'end',
    ])
    .where('isUndecided', 'is', true);
  if (locationId) query = query.where('request.locationId', '=', locationId);
  return (await query.execute()).filter((request) => {
    const isUnanswered = request.isSickCall && request.state === 'open' && !request.alertedAt;
    const hasWaited = now.getTime() - Date.parse(request.createdAt) >= PATIENCE_MS;
    return (
      Date.parse(request.end) <= now.getTime() || (isUnanswered && (hasWaited || startsSoon(request, now)))
    );
  });
}

async function settleDue(work: Writing, locationId: string): Promise<void> {
  const location = await lockSchedule(work, locationId);
  const due = await findDue(work, locationId);
  for (const shift of await loadShifts(
    work,
    due.map(({ shiftId }) => shiftId),
  )) {
    const request = liveRequestOf(location, shift);
    if (shift.hasEnded) await endRequestFor(work, location, shift);
    else if (request) await alertManagers(work, request);
  }
}

export const watchCoverage: Job = {
  name: 'watch-coverage',
  cron: '* * * * *',
  async run(scope) {
    const locationIds = new Set((await findDue(scope)).map(({ locationId }) => locationId));
    for (const locationId of locationIds) await transact(scope, (work) => settleDue(work, locationId));
  },
};
