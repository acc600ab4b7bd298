import type * as routes from '@bellwether/contract/people/routes';
import type { Person } from '@bellwether/contract/people/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';

type ColleagueQuery = Parsed<typeof routes.listColleagues>;

/** Admins, and the people at one location or at any of the caller's. */
export function selectColleagues(
  { db, actor }: Reading,
  { locationId, permission }: Pick<ColleagueQuery, 'locationId' | 'permission'>,
): SelectQueryBuilder<DB, 'users', Person> {
  const everyone = db.selectFrom('grants').select('userId');
  let staff = everyone;
  if (locationId) staff = staff.where('locationId', '=', locationId);
  else if (!actor.isAdmin)
    staff = staff.where('locationId', '=', anyOf(actor.grants.map((grant) => grant.locationId)));
  if (permission) staff = staff.where(sql<boolean>`${permission} = any(permissions)`);

  return db
    .selectFrom('users')
    .select(['id', 'name', 'photoUrl'])
    .where('id', 'in', staff.unionAll(everyone.where('locationId', 'is', null)));
}

export function listColleagues(
  reading: Reading,
  { locationId, permission, search, ...paging }: ColleagueQuery,
): Promise<Page<Person>> {
  let query = selectColleagues(reading, { locationId, permission });
  if (search) query = query.where(matchesSearch('name', search));
  return fetchPage(query, paging, ['name', 'id']);
}
