import type * as routes from '@bellwether/contract/files/routes';
import { MEGABYTE, type Storage } from '@bellwether/contract/files/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { after, DAY_MS } from '../../core/calendar';
import { lockByName } from '../../core/database/expressions';
import { Refusal } from '../../core/refusal';
import type { Scope, Work } from '../../core/runtime';
import { loadLocation } from '../locations';
import { removeAttachments } from './remove-attachments';

export async function loadStorage(scope: Scope, locationId: string): Promise<Storage> {
  const { storageLimitMb } = await loadLocation(scope, locationId);
  const uses = await scope.db
    .selectFrom('attachments')
    .select(({ fn }) => ['ownerType', fn.sum<number>('sizeBytes').as('usedBytes')])
    .where('locationId', '=', locationId)
    .groupBy('ownerType')
    .orderBy('usedBytes', 'desc')
    .execute();
  return {
    uses,
    usedBytes: uses.reduce((sum, use) => sum + use.usedBytes, 0),
    limitBytes: storageLimitMb * MEGABYTE,
  };
}

export async function requireSpace(work: Work, locationId: string, sizeBytes: number): Promise<void> {
  await lockByName(work.db, `storage ${locationId}`);
  const { usedBytes, limitBytes } = await loadStorage(work, locationId);
  if (usedBytes + sizeBytes > limitBytes) throw new Refusal(413, { code: 'storage_full' });
}

/** Frees space by age alone, so that a manager needn't, and can't, read the files. */
export async function clearChatFiles(
  work: Work,
  { id: locationId, olderThanDays }: Parsed<typeof routes.clearChatFiles>,
): Promise<Storage> {
  work.authorize(locationId);
  const old = await work.db
    .selectFrom('attachments')
    .select('id')
    .where((row) => row.and({ locationId, ownerType: 'thread' }))
    .where('createdAt', '<', after(work.now, -olderThanDays * DAY_MS).toISOString())
    .execute();
  await removeAttachments(work, { ids: old.map(({ id }) => id) });
  work.record('location.chat_files_cleared', {
    after: { id: locationId, olderThanDays, files: old.length },
    locationId,
  });
  return loadStorage(work, locationId);
}
