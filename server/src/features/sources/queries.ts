import type { Problem } from '@bellwether/contract/errors';
import { can } from '@bellwether/contract/permissions';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { Mapping, Paging } from '@bellwether/contract/sources/mapping';
import type * as routes from '@bellwether/contract/sources/routes';
import type { FeedWay, Source } from '@bellwether/contract/sources/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage } from '../../core/database/paging';
import type { Audience } from '../../core/realtime/rooms';
import { notFound } from '../../core/refusal';
import type { Actor, Reading, Scope } from '../../core/runtime';

interface TypedColumns {
  mapping: Mapping | null;
  paging: Paging;
  problem: Problem | null;
  problemWay: FeedWay | null;
}

export type StoredSource = Omit<Selectable<DB['sources']>, keyof TypedColumns> &
  TypedColumns & { locationName: string | null };

export function selectSources(db: Db): SelectQueryBuilder<DB, 'sources', StoredSource> {
  return db
    .selectFrom('sources')
    .selectAll()
    .select(sql<string | null>`(select name from locations where id = location_id)`.as('locationName'))
    .where('removedAt', 'is', null)
    .$castTo<StoredSource>();
}

export function loadSource({ db }: Scope, id: string): Promise<StoredSource> {
  return selectSources(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function toSource(source: StoredSource, { isAdmin }: Actor): Source {
  return {
    ...source,
    isPulled: source.url !== null,
    url: isAdmin ? source.url : null,
    headerNames: isAdmin ? source.headerNames : [],
    hasPushToken: source.pushTokenHash !== null,
  };
}

export function audienceOf({ locationId }: StoredSource): Audience {
  return locationId ? { locationId } : 'admins';
}

export async function listSources(
  { db, actor }: Reading,
  { locationId, search, ...paging }: Parsed<typeof routes.listSources>,
): Promise<Page<Source>> {
  let query = selectSources(db);
  if (search)
    query = query.where(({ or, exists, selectFrom }) =>
      or([
        matchesSearch('name', search),
        exists(
          selectFrom('locations')
            .select('locations.id')
            .whereRef('locations.id', '=', 'locationId')
            .where(matchesSearch('locations.name', search)),
        ),
      ]),
    );
  if (locationId)
    query = query.where((row) => row('locationId', '=', locationId).or('locationId', 'is', null));
  if (!actor.isAdmin) {
    const own = actor.grants
      .map((grant) => grant.locationId)
      .filter((id) => can(actor, 'sources.import', id));
    query = query.where('locationId', '=', anyOf(own));
  }
  const page = await fetchPage(query, paging, ['kind', 'name', 'id']);
  return { ...page, items: page.items.map((source) => toSource(source, actor)) };
}

type Settings = Pick<
  StoredSource,
  'id' | 'locationId' | 'kind' | 'name' | 'isComplete' | 'mapping' | 'url' | 'paging' | 'secretHeaders'
>;

/** What the audit log follows. A stored problem is left out, since it can quote a member's row. */
export function settingsOf({
  id,
  locationId,
  kind,
  name,
  isComplete,
  mapping,
  url,
  paging,
  secretHeaders,
}: StoredSource): Settings {
  return { id, locationId, kind, name, isComplete, mapping, url, paging, secretHeaders };
}
