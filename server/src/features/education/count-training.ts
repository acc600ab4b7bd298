import { noticeHorizon } from '@bellwether/contract/education/rules';
import { sql } from 'kysely';
import type { Scope } from '../../core/runtime';

// Each gives a row for every one of the locations that has any.

/** Training that has expired or is due for renewal. The app lists it at `/education?section=expiring`. */
export async function countExpiringTraining(
  { db }: Scope,
  locations: readonly { id: string; today: string }[],
): Promise<{ locationId: string; count: number }[]> {
  const horizons = locations.map(({ today }) => noticeHorizon(today));
  const { rows } = await sql<{ locationId: string; count: number }>`
    select location_id, count(*) from location_completions
    join unnest(${locations.map(({ id }) => id)}::uuid[], ${horizons}::date[]) as place(location_id, horizon)
      using (location_id)
    where state = 'confirmed' and expires_on <= horizon and expires_on <= ${horizons.toSorted().at(-1) ?? null}
    group by location_id`.execute(db);
  return rows;
}

/** What `viewerId` could confirm, which is never their own. The app lists it at `/education?section=waiting`. */
export async function countWaitingCompletions(
  { db }: Scope,
  locationIds: readonly string[],
  viewerId: string,
): Promise<{ locationId: string; count: number; oldestAt: string }[]> {
  const { rows } = await sql<{ locationId: string; count: number; oldestAt: string }>`
    select location_id, count(*), min(completed_at) as oldest_at from location_completions
    where state = 'waiting' and location_id = any(${locationIds}) and user_id <> ${viewerId}
    group by location_id`.execute(db);
  return rows;
}
