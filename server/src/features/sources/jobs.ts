import { sql } from 'kysely';
import { Refusal } from '../../core/refusal';
import type { Job } from '../../core/runtime';
import { openScope } from '../../core/scope';
import { transact } from '../../core/transact';
import { selectSources } from './queries';
import { syncSource } from './sync-source';

/** Pulls one location's sources or, with null, the chain's. Members go first, so that their visits find them. */
const syncLocation: Job<{ locationId: string | null }> = {
  name: 'sync-location',
  async run({ db, runtime }, { locationId }) {
    const sources = await selectSources(db)
      .where('locationId', locationId ? '=' : 'is', locationId)
      .where('url', 'is not', null)
      .orderBy('kind')
      .orderBy('isComplete', 'desc')
      .execute();
    for (const source of sources) {
      await syncSource(openScope(runtime), source).catch((error: unknown) => {
        // A refusal stands in the source's history, and the next round tries again.
        if (!(error instanceof Refusal)) throw error;
      });
    }
  },
};

export const syncStudios: Job = {
  name: 'sync-studios',
  cron: '*/15 * * * *',
  run: (scope) =>
    transact(scope, async ({ db, enqueue }) => {
      const { rows } = await sql<{ locationId: string | null }>`
        select distinct location_id from sources left join locations on locations.id = location_id
        where url is not null and removed_at is null and archived_at is null
      `.execute(db);
      for (const { locationId } of rows) {
        enqueue(
          syncLocation,
          { locationId },
          { key: `sync ${locationId ?? 'chain'}`, maxAttempts: 1, priority: 1 },
        );
      }
    }),
};

export const jobs: Job[] = [syncStudios, syncLocation];
