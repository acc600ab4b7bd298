import type * as routes from '@bellwether/contract/people/routes';
import type { Person } from '@bellwether/contract/people/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql } from 'kysely';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';

export function listColleagues(
  { db, actor }: Reading,
  { locationId, permission, search, ...paging }: Parsed<typeof routes.listColleagues>,
): Promise<Page<Person>> {
  const everyone = db.selectFrom('grants').select('userId');
  let staff = everyone;
  if (locationId) staff = staff.where('locationId', '=', locationId);
  else if (!actor.isAdmin)
    staff = staff.where('locationId', '=', anyOf(actor.grants.map((grant) => grant.locationId)));
  if (permission) staff = staff.where(sql<boolean>`${permission} = any(permissions)`);

  let query = db
    .selectFrom('users')
    .select(['id', 'name', 'photoUrl'])
    .where('id', 'in', staff.unionAll(everyone.where('locationId', 'is', null)));
  if (search) query = query.where(matchesSearch('name', search));
  return fetchPage(query, paging, ['name', 'id']);
}
