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

/** Gives all of one record's files to another. They count against the same location as before. */
export async function handOverAttachments(work: Work, from: Owner, to: Owner): Promise<void> {
  await work.db
    .updateTable('attachments')
    .set(to)
    .where((row) => row.and(from))
    .execute();
  work.announce('attachment', 'company');
}
