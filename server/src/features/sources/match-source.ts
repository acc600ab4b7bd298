import type { SourceMatch } from '@bellwether/contract/sources/schemas';
import type { Reading } from '../../core/runtime';
import type { Delivery } from './import/apply-export';
import { selectSources, toSource } from './queries';
import { withReader } from './threads/with-reader';

/** Finds the source that a file belongs to, among a location's or, with null, the chain's. */
export async function matchSource(
  { db, runtime, actor }: Reading,
  locationId: string | null,
  delivery: Delivery,
): Promise<SourceMatch> {
  const candidates = await selectSources(db)
    .where('locationId', locationId ? '=' : 'is', locationId)
    .orderBy('createdAt')
    .execute();
  const { sourceId, ...match } = await withReader(runtime, delivery.sizeBytes, async (reader) =>
    reader.run('recognizeFile', { pages: await delivery.loadPages(), candidates }),
  );
  const source = candidates.find(({ id }) => id === sourceId);
  return { ...match, source: source ? toSource(source, actor) : null };
}
