import { sql } from 'kysely';
import { localDay } from '../../../core/calendar';
import type { Db } from '../../../core/database/open-database';
import { anyOf } from '../../../core/database/expressions';
import type { Scope } from '../../../core/runtime';
import type { RosterStudio, StoredRoster } from '../plan/roster-types';
import type { StoredSource } from '../queries';

/** The locations that a source can feed: its own, or every open one. */
export async function loadStudios({ db, now }: Scope, { locationId }: StoredSource): Promise<RosterStudio[]> {
  const rows = await db
    .selectFrom('locations')
    .leftJoin('sourceLocations', (join) =>
      join.onRef('locationId', '=', 'id').on(sql<boolean>`is_members_list`),
    )
    .select(['id', 'name', 'sourceStudioId', 'timezone', 'sourceId as membersListId'])
    .where((row) => (locationId ? row('id', '=', locationId) : row('archivedAt', 'is', null)))
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, today: localDay(now, row.timezone) }));
}

async function loadMemberList(db: Db, locationId: string): Promise<string> {
  const { rows } = await sql<{ list: string | null }>`
    select json_agg(known)::text as list from (
      select facts, (
        select coalesce(json_object_agg(source_id, knowledge), '{}') from source_members where member_id = facts.id
      ) as "bySource"
      from (
        select id, location_id as "locationId", external_id as "externalId", name, email, phone, plan, dues::text,
          joined_on as "joinedOn", standing, frozen_until as "frozenUntil", last_visit as "lastVisit"
        from members where location_id = ${locationId}
      ) facts
    ) known
  `.execute(db);
  return rows[0]?.list ?? '[]';
}

export async function loadRoster(scope: Scope, source: StoredSource): Promise<StoredRoster> {
  const { db } = scope;
  const studios = await loadStudios(scope, source);
  const roster: StoredRoster = { studios, sources: [], memberLists: [] };
  if (source.kind === 'sales') return roster;

  roster.sources = await db
    .selectFrom('sources')
    .select(['id', 'kind', 'isComplete', 'locationId'])
    .where('removedAt', 'is', null)
    .where((row) => row('locationId', 'is', null).or('locationId', '=', anyOf(studios.map(({ id }) => id))))
    .execute();
  for (const { id } of studios) roster.memberLists.push(await loadMemberList(db, id));
  return roster;
}
