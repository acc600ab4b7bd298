import type { Problem } from '@bellwether/contract/errors';
import type { FeedWay } from '@bellwether/contract/sources/schemas';
import { sql } from 'kysely';
import { after, DAY_MS } from '../../core/calendar';
import type { Writing } from '../../core/runtime';
import type { StoredSource } from './queries';

export interface Failure {
  way: FeedWay;
  problem: Problem;
  /** A pushed file to keep until a person has answered for it. */
  held?: Uint8Array;
}

/** Keeps why the source's last pull or push failed, or with null that it didn't. */
export async function setProblem(
  { db, now }: Writing,
  sourceId: string,
  failure: Failure | null,
): Promise<void> {
  const waitMs = failure?.problem.code === 'pull_busy' ? Number(failure.problem.values?.seconds) * 1000 : 0;
  await db
    .with('released', (query) => query.deleteFrom('heldPushes').where('sourceId', '=', sourceId))
    .updateTable('sources')
    .set({
      problem: failure && JSON.stringify(failure.problem),
      problemWay: failure?.way ?? null,
      pullAgainAt: waitMs ? after(now, Math.min(waitMs, DAY_MS)) : null,
    })
    .where('id', '=', sourceId)
    .execute();
  if (failure?.held)
    await db
      .insertInto('heldPushes')
      .values({ sourceId, content: Buffer.from(failure.held) })
      .execute();
}

/** Works out the sync time and error of each location that the source feeds, from all of that location's sources. */
export async function updateSyncStatus({ db, announce }: Writing, source: StoredSource): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update locations set (last_synced_at, sync_way, sync_error) = (
      select coalesce(min(last_import_at) filter (where url is not null), max(last_import_at)),
        case when bool_or(url is not null and last_import_at is not null) then 'pull'
          else (array_agg(last_import_way order by last_import_at desc nulls last))[1] end,
        (array_agg(problem order by kind, id) filter (where problem is not null))[1]
      from sources
      where removed_at is null and (
        location_id = locations.id
        or id = any (array(select source_id from source_locations where location_id = locations.id))
      )
    )
    where id = any (array(select location_id from source_locations where source_id = ${source.id}) || ${source.locationId}::uuid)
    returning id
  `.execute(db);
  for (const { id } of rows) announce('figures', { locationId: id });
}
