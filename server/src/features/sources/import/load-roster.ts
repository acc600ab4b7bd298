import { sql } from 'kysely';
import { localDay } from '../../../core/calendar';
import type { Db } from '../../../core/database/open-database';
import { anyOf } from '../../../core/database/expressions';
import type { Scope } from '../../../core/runtime';
import { MEMBER_LAYOUT } from '../plan/batches';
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

/** In pieces, so that no single row of the answer takes long to receive. */
async function loadMemberLists(db: Db, locationId: string): Promise<string[]> {
  const facts = Object.keys(MEMBER_LAYOUT).map((field) => sql`${sql.ref(field)}, chr(9)`);
  const { rows } = await sql<{ list: string }>`
    select string_agg(line, chr(10)) as list from (
      select row_number() over () / 2500 as piece, concat(${sql.join(facts)}, (
        select string_agg(source_id || chr(9) || knowledge, chr(9)) from source_members where member_id = members.id
      )) as line
      from members where location_id = ${locationId}
    ) lines group by piece
  `.execute(db);
  return rows.map(({ list }) => list);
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
  for (const { id } of studios) roster.memberLists.push(...(await loadMemberLists(db, id)));
  return roster;
}
