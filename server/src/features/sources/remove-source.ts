import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/sources/routes';
import type { Reading, Work } from '../../core/runtime';
import { transact } from '../../core/transact';
import { settleMembers } from '../members';
import { loadSourceFor, lockSource } from './access';
import { recountSales } from './import/daily-sales';
import { loadRoster } from './import/load-roster';
import { Progress } from './import/progress';
import { saveRoster } from './import/save-roster';
import { deleteSales } from './import/save-sales';
import { audienceOf, settingsOf, type StoredSource } from './queries';
import { setProblem, updateSyncStatus } from './sync-status';
import type { Reader } from './threads/reader';
import { withReader } from './threads/with-reader';

async function withdrawFigures(work: Work, source: StoredSource, reader: Reader): Promise<void> {
  if (source.kind === 'sales') return recountSales(work.db, await deleteSales(work.db, source.id));
  const roster = await loadRoster(work, source);
  const changes = await reader.run('planRemoval', { roster, sourceId: source.id });
  await saveRoster(work, source.id, changes, new Progress(work, source.id));
  for (const studio of roster.studios)
    if (changes.cancellations.has(studio.id)) await settleMembers(work, studio);
}

/** Takes back what the source said. Members, their visits and their history stay. */
export async function removeSource(
  reading: Reading,
  { id, onlyIfUnused }: Parsed<typeof routes.removeSource>,
): Promise<Done> {
  const found = await loadSourceFor(reading, id);
  return withReader(reading.runtime, 0, (reader) =>
    transact(reading, async (work) => {
      const { db, now } = work;
      const source = await lockSource(work, found);
      if (onlyIfUnused && source.lastImportAt) return DONE;
      await db
        .updateTable('sources')
        .set({ removedAt: now, url: null, secretHeaders: null, pushTokenHash: null })
        .where('id', '=', id)
        .execute();
      await db
        .updateTable('sourceLocations')
        .set({ isMembersList: false })
        .where('sourceId', '=', id)
        .execute();
      await db.deleteFrom('imports').where('sourceId', '=', id).execute();
      await setProblem(work, id, null);
      if (source.lastImportAt) await withdrawFigures(work, source, reader);
      if (source.lastImportAt || source.problem) await updateSyncStatus(work, source);
      work.record('source.removed', { before: settingsOf(source), audience: audienceOf(source) });
      return DONE;
    }),
  );
}
