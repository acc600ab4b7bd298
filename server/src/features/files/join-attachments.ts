import type { Attachment, Owner } from '@bellwether/contract/files/schemas';
import { anyOf } from '../../core/database/expressions';
import { notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';

/** Gives the caller's own waiting uploads to the record that they were made for. */
export async function joinAttachments(
  { db, actor }: Work,
  ids: readonly string[],
  { ownerType, ownerId }: Owner,
): Promise<Attachment[]> {
  const joined = await db
    .updateTable('attachments')
    .set({ ownerId, isJoined: true })
    .where('id', '=', anyOf(ids))
    .where((row) => row.and({ ownerType, uploadedBy: actor.id, isJoined: false }))
    .returningAll()
    .execute();
  if (joined.length < new Set(ids).size) throw notFound();
  return joined;
}
