import type * as routes from '@bellwether/contract/people/routes';
import type { Membership, Person, Teammate } from '@bellwether/contract/people/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type SelectQueryBuilder } from 'kysely';
import { locationsWith } from '../../core/access/rights';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading } from '../../core/runtime';

type ColleagueQuery = Parsed<typeof routes.listColleagues>;

/** Admins, and the people at one location or at any of the caller's. */
export function selectColleagues(
  { db, actor }: Reading,
  { locationId, permission }: Pick<ColleagueQuery, 'locationId' | 'permission'>,
): SelectQueryBuilder<DB, 'users', Person> {
  const locationIds = locationId
    ? [locationId]
    : !actor.isAdmin && actor.grants.map((grant) => grant.locationId);
  const isThere = locationIds ? sql`location_id = any(${locationIds})` : sql`true`;
  const holdsIt = permission ? sql`${permission} = any(permissions)` : sql`true`;
  return db
    .selectFrom('users')
    .select(['id', 'name', 'photoUrl'])
    .where(
      sql<boolean>`id in (select user_id from grants where location_id is null or ${isThere} and ${holdsIt})`,
    );
}

export function listColleagues(
  reading: Reading,
  { locationId, permission, withFormer, search, ...paging }: ColleagueQuery,
): Promise<Page<Person>> {
  let query = selectColleagues(reading, { locationId, permission });
  if (withFormer && reading.actor.isAdmin) query = query.clearWhere();
  if (search) query = query.where(matchesSearch('name', search));
  return fetchPage(query, paging, ['name', 'id']);
}

/** The memberships at the locations whose team the caller manages. */
function selectMemberships({ db, actor }: Reading): SelectQueryBuilder<DB, 'memberships', Membership> {
  const all = db
    .selectFrom('memberships')
    .select(['memberships.id', 'userId', 'locationId', 'role', 'permissions', 'withheld'])
    .select(sql`(select name from locations where id = location_id)`.as('locationName'))
    .$castTo<Membership>();
  return actor.isAdmin ? all : all.where('locationId', '=', anyOf(locationsWith(actor, 'team.manage')));
}

export function loadMembership(reading: Reading, id: string): Promise<Membership> {
  return selectMemberships(reading).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function listMemberships(
  reading: Reading,
  { locationId, ...paging }: Parsed<typeof routes.listMemberships>,
): Promise<Page<Membership>> {
  return fetchPage(
    selectMemberships(reading).where((row) => row.and({ locationId })),
    paging,
    ['id'],
  );
}

function selectPeople(reading: Reading): SelectQueryBuilder<DB, 'users', Omit<Teammate, 'memberships'>> {
  const all = reading.db
    .selectFrom('users')
    .select(['id', 'name', 'photoUrl', 'email', 'deactivatedAt'])
    .where('deletionRequestedAt', 'is', null);
  return reading.actor.isAdmin
    ? all
    : all.where('id', 'in', selectMemberships(reading).clearSelect().select('userId'));
}

function membershipsOf(reading: Reading, people: { id: string }[]): Promise<Membership[]> {
  return selectMemberships(reading)
    .where('userId', '=', anyOf(people.map(({ id }) => id)))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function loadTeammate(reading: Reading, id: string): Promise<Teammate> {
  const person = await selectPeople(reading).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return { ...person, memberships: await membershipsOf(reading, [person]) };
}

export async function listTeammates(
  reading: Reading,
  { search, deactivated, ...paging }: Parsed<typeof routes.listTeammates>,
): Promise<Page<Teammate>> {
  let query = selectPeople(reading).where('deactivatedAt', deactivated ? 'is not' : 'is', null);
  if (search)
    query = query.where((row) => row.or([matchesSearch('name', search), matchesSearch('email', search)]));
  const page = await fetchPage(query, paging, ['name', 'id']);
  const memberships = await membershipsOf(reading, page.items);
  return {
    ...page,
    items: page.items.map((person) => ({
      ...person,
      memberships: memberships.filter(({ userId }) => userId === person.id),
    })),
  };
}
