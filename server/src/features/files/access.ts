import type { Attachment, Owner, OwnerType } from '@bellwether/contract/files/schemas';
import { notFound } from '../../core/refusal';
import type { AttachmentOwner, AttachmentUse, Reading, Scope } from '../../core/runtime';

export function ownerRules({ runtime }: Scope, ownerType: OwnerType): AttachmentOwner {
  const rules = runtime.features.map((feature) => feature.attachmentOwners?.[ownerType]).find(Boolean);
  if (!rules) throw notFound();
  return rules;
}

export function authorizeOwner(
  reading: Reading,
  { ownerType, ownerId }: Owner,
  use: AttachmentUse,
): Promise<{ locationId: string | null }> {
  return ownerRules(reading, ownerType).authorize(reading, ownerId, use);
}

/** A file is read by whoever may read its record, and changed by its uploader or whoever manages the record. */
export async function loadAttachmentFor(
  reading: Reading,
  id: string,
  purpose: 'read' | 'change',
): Promise<Attachment> {
  const attachment = await reading.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { ownerType, ownerId, isJoined } = attachment;
  const isOwn = attachment.uploadedBy === reading.actor.id;
  if (isJoined && ownerId)
    await authorizeOwner(
      reading,
      { ownerType, ownerId },
      purpose === 'read' ? 'read' : isOwn ? 'attach' : 'manage',
    );
  else if (!isOwn) throw notFound();
  return attachment;
}
