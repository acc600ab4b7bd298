import type * as routes from '@bellwether/contract/access-requests/routes';
import type { AccessRequest } from '@bellwether/contract/access-requests/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type SelectQueryBuilder } from 'kysely';
import { locationsWith } from '../../core/access/rights';
import { anyOf } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage, onePage } from '../../core/database/paging';
import type { Reading, Scope } from '../../core/runtime';

export function selectAccessRequests(db: Db): SelectQueryBuilder<DB, 'accessRequests', AccessRequest> {
  return db
    .selectFrom('accessRequests')
    .selectAll()
    .select([
      sql<string>`(select name from users where id = user_id)`.as('userName'),
      sql<string>`(select email from users where id = user_id)`.as('userEmail'),
      sql<string>`(select name from locations where id = location_id)`.as('locationName'),
    ]);
}

export function listAccessRequests(
  { db, actor }: Reading,
  { state, ...paging }: Parsed<typeof routes.listAccessRequests>,
): Promise<Page<AccessRequest>> {
  let query = selectAccessRequests(db);
  if (!actor.isAdmin)
    query = query.where((row) =>
      row('userId', '=', actor.id).or(
        'locationId',
        '=',
        anyOf(locationsWith(actor, 'access_requests.approve')),
      ),
    );
  if (state) query = query.where('state', '=', state);
  return fetchPage(query, paging, ['isPending', 'createdAt', 'id'], 'desc');
}

export async function listLocationNames({ db }: Scope): Promise<Page<{ id: string; name: string }>> {
  return onePage(
    await db
      .selectFrom('locations')
      .select(['id', 'name'])
      .where('archivedAt', 'is', null)
      .orderBy('name')
      .execute(),
  );
}

/** A row for each of these locations that has requests waiting. */
export function countWaitingAccess(
  { db }: Scope,
  locationIds: string[],
): Promise<{ locationId: string; count: number; oldestAt: string }[]> {
  return db
    .selectFrom('accessRequests')
    .select(({ fn }) => ['locationId', fn.countAll<number>().as('count'), fn.min('createdAt').as('oldestAt')])
    .where('locationId', '=', anyOf(locationIds))
    .where('state', '=', sql.lit('pending'))
    .groupBy('locationId')
    .execute();
}
