import { monthOf } from '@bellwether/contract/days';
import type * as routes from '@bellwether/contract/locations/routes';
import type { Location, SyncStatus } from '@bellwether/contract/locations/schemas';
import type { Rights } from '@bellwether/contract/permissions';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { HOUR_MS, localDay } from '../../core/calendar';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading, Scope } from '../../core/runtime';

const STALE_AFTER_MS = 2 * HOUR_MS;

type LocationRow = Selectable<DB['locations']>;
export type StoredLocation = LocationRow & Location;

/** Judged by the clock on every read, so that figures turn stale even when no job runs. */
function syncStatusOf({ syncError, lastSyncedAt }: LocationRow, now: Date): SyncStatus {
  if (syncError) return 'error';
  return lastSyncedAt && now.getTime() - Date.parse(lastSyncedAt) > STALE_AFTER_MS ? 'stale' : 'ok';
}

export function toLocation(row: LocationRow, now: Date): StoredLocation {
  return { ...row, syncStatus: syncStatusOf(row, now), today: localDay(now, row.timezone) };
}

function locationsOf(db: Db, rights: Rights): SelectQueryBuilder<DB, 'locations', LocationRow> {
  const all = db.selectFrom('locations').selectAll();
  return rights.isAdmin ? all : all.where('id', '=', anyOf(rights.grants.map((grant) => grant.locationId)));
}

export async function loadLocation({ db, now }: Scope, id: string): Promise<StoredLocation> {
  return toLocation(
    await db.selectFrom('locations').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound),
    now,
  );
}

/** Every open location that these rights reach, by name. */
export async function loadLocationsFor({ db, now }: Scope, rights: Rights): Promise<StoredLocation[]> {
  const rows = await locationsOf(db, rights)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map((row) => toLocation(row, now));
}

/** The location that a request names or, with none, all of the caller's. */
export async function loadAskedLocations(
  reading: Reading,
  id: string | undefined,
): Promise<StoredLocation[]> {
  return id ? [await loadLocation(reading, id)] : loadLocationsFor(reading, reading.actor);
}

/** A month is the current one until it has ended at every location. */
export function currentMonthOf(locations: StoredLocation[], now: Date): string {
  return monthOf(locations.map(({ today }) => today).sort()[0] ?? now.toISOString());
}

export async function listLocations(
  { db, actor, now }: Reading,
  { search, archived, ...paging }: Parsed<typeof routes.listLocations>,
): Promise<Page<Location>> {
  let query = locationsOf(db, actor).where('archivedAt', archived ? 'is not' : 'is', null);
  if (search) query = query.where(matchesSearch('name', search));
  const page = await fetchPage(query, paging, ['name', 'id']);
  return { ...page, items: page.items.map((row) => toLocation(row, now)) };
}
