import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/studio-requests/routes';
import type { StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { locationsWith } from '../../core/access/rights';
import { anyOf, matchesSearch, personIn } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import type { Reading, Scope } from '../../core/runtime';

export function selectRequests({ db }: Scope): SelectQueryBuilder<DB, 'studioRequests', StudioRequest> {
  return db
    .selectFrom('studioRequests')
    .selectAll()
    .select((row) => {
      const task = row.selectFrom('tasks').whereRef('sourceRequestId', '=', 'studioRequests.id');
      return [
        personIn('submittedBy').as('submitter'),
        personIn<StudioRequest['decider']>('decidedBy').as('decider'),
        task.select('tasks.id').as('taskId'),
        task.select('tasks.state').as('taskState'),
      ];
    });
}

export function listRequests(
  reading: Reading,
  { locationId, state, search, ...paging }: Parsed<typeof routes.listStudioRequests>,
): Promise<Page<StudioRequest>> {
  const { actor } = reading;
  let query = selectRequests(reading).where((row) => row.and({ locationId, state }));
  if (!actor.isAdmin) {
    const reviewed = locationsWith(actor, 'studio_requests.review');
    query = query
      .where('locationId', '=', anyOf(actor.grants.map((grant) => grant.locationId)))
      .where((row) => row('submittedBy', '=', actor.id).or('locationId', '=', anyOf(reviewed)));
  }
  if (search) query = query.where(matchesSearch('title', search));
  return fetchPage(query, paging, ['isNew', 'createdAt', 'id'], 'desc');
}

/** How many requests wait for review at each of these locations that has any, and since when. */
export function countNewStudioRequests(
  { db }: Scope,
  locationIds: readonly string[],
): Promise<{ locationId: string; count: number; oldestAt: string }[]> {
  return db
    .selectFrom('studioRequests')
    .select(['locationId', sql<number>`count(*)`.as('count'), sql<string>`min(created_at)`.as('oldestAt')])
    .where('locationId', '=', anyOf(locationIds))
    .where('isNew', 'is', true)
    .groupBy('locationId')
    .execute();
}
