import { shiftDay } from '@bellwether/contract/days';
import type { Rights } from '@bellwether/contract/permissions';
import { mayDecideTimeOff } from '@bellwether/contract/schedule/rules';
import { sql, type Expression } from 'kysely';
import type { Scope } from '../../core/runtime';

// Each gives a row for every one of the locations that has any.

interface Queue {
  locationId: string;
  count: number;
  oldestAt: string;
}

/** The requests that this approver could decide. */
export async function countWaitingTimeOff(
  { db }: Scope,
  locationIds: string[],
  approver: Rights & { id: string },
): Promise<Queue[]> {
  const decidesOwnAt = locationIds.filter((locationId) =>
    mayDecideTimeOff(approver, { userId: approver.id, locationId }),
  );
  const { rows } = await sql<Queue>`
    select location_id, count(*), min(created_at) as oldest_at from time_off_requests
    where location_id = any(${locationIds}) and is_undecided
      and (user_id <> ${approver.id} or location_id = any(${decidesOwnAt}))
    group by location_id`.execute(db);
  return rows;
}

async function countCoverage(
  { db, now }: Scope,
  locationIds: string[],
  which: Expression<boolean>,
): Promise<Queue[]> {
  const { rows } = await sql<Queue>`
    select location_id, count(*), min(created_at) as oldest_at from coverage_requests
    where location_id = any(${locationIds}) and is_undecided and ${which}
      and (select shifts.end from shifts where id = shift_id) > ${now}
    group by location_id`.execute(db);
  return rows;
}

export function countClaimedCoverage(scope: Scope, locationIds: string[]): Promise<Queue[]> {
  return countCoverage(scope, locationIds, sql`state = 'claimed'`);
}

export function countUnclaimedSickCalls(scope: Scope, locationIds: string[]): Promise<Queue[]> {
  return countCoverage(scope, locationIds, sql`state = 'open' and is_sick_call`);
}

/** The open shifts that haven't ended and start by then, with the day of the first. */
export async function countOpenShifts(
  { db, now }: Scope,
  locationIds: string[],
  until: Date,
): Promise<{ locationId: string; count: number; day: string }[]> {
  // The days only narrow the search, with room for any zone and a shift that began the day before.
  const [from, to] = [
    shiftDay(now.toISOString().slice(0, 10), -2),
    shiftDay(until.toISOString().slice(0, 10), 1),
  ];
  const { rows } = await sql<{ locationId: string; count: number; day: string }>`
    select location_id, count(*), min(day) as day from shifts
    where location_id = any(${locationIds}) and day between ${from} and ${to}
      and state = 'open' and shifts.end > ${now} and start <= ${until}
    group by location_id`.execute(db);
  return rows;
}
