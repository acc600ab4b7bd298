import type { OwnerType } from '@bellwether/contract/files/schemas';
import { anyOf } from '../../core/database/expressions';
import type { Writing } from '../../core/runtime';
import type { FileStore } from '../../ports/file-store';
import { thumbnailKey } from './thumbnails';

export async function removeStoredFile(files: FileStore, id: string): Promise<void> {
  await Promise.all([files.remove(id), files.remove(thumbnailKey(id))]);
}

/** Deletes files by id, or all that some records own. The bytes go once the write commits. */
export async function removeAttachments(
  work: Writing,
  which: { ids: readonly string[] } | { ownerType: OwnerType; ownerIds: readonly string[] },
): Promise<void> {
  const all = work.db.deleteFrom('attachments').returningAll();
  const chosen =
    'ids' in which
      ? all.where('id', '=', anyOf(which.ids))
      : all.where('ownerType', '=', which.ownerType).where('ownerId', '=', anyOf(which.ownerIds));
  for (const before of await chosen.execute()) {
    work.record('attachment.deleted', { before, audience: 'company' });
    work.afterCommit(() => removeStoredFile(work.runtime.ports.files, before.id));
  }
}
