import { MAX_ATTACHMENT_BYTES, UploadFields, type Attachment } from '@bellwether/contract/files/schemas';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { receiveUpload } from '../../core/http/receive-upload';
import { invalid, parseOrRefuse } from '../../core/refusal';
import type { Reading } from '../../core/runtime';
import { transact } from '../../core/transact';
import { authorizeOwner, ownerRules } from './access';
import { removeStoredFile } from './remove-attachments';
import { requireSpace } from './storage';
import { makeThumbnail, mimeOf } from './thumbnails';

/** A file counts against its record's location or, where the record has none, the one that the uploader names. */
async function chargedLocation(
  reading: Reading,
  { ownerType, ownerId, locationId: named }: UploadFields,
): Promise<string> {
  const owner = ownerId ? await authorizeOwner(reading, { ownerType, ownerId }, 'attach') : undefined;
  if (named) reading.authorize(named);
  const locationId = owner?.locationId ?? named;
  if (!locationId) throw invalid('field_required', 'locationId');
  return locationId;
}

export async function uploadAttachment(reading: Reading, request: FastifyRequest): Promise<Attachment> {
  const { files } = reading.runtime.ports;
  const id = randomUUID();
  let mayHaveCommitted = false;
  try {
    const { stored: sizeBytes, ...upload } = await receiveUpload(request, MAX_ATTACHMENT_BYTES, (content) =>
      files.write(id, content),
    );
    const fields = parseOrRefuse(UploadFields, upload.fields);
    const locationId = await chargedLocation(reading, fields);
    const mime = await mimeOf(files, id, upload.claimedMime);
    const hasThumbnail = await makeThumbnail(files, id);
    const isJoined = fields.ownerId !== undefined && !ownerRules(reading, fields.ownerType).joinsLater;

    return await transact(reading, async (work) => {
      await requireSpace(work, locationId, sizeBytes);
      const after = await work.db
        .insertInto('attachments')
        .values({
          ...fields,
          id,
          locationId,
          isJoined,
          sizeBytes,
          hasThumbnail,
          mime,
          uploadedBy: work.actor.id,
          createdAt: work.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      work.record('attachment.created', { after, audience: 'company' });
      mayHaveCommitted = true;
      return after;
    });
  } catch (error) {
    // When the answer to a commit is lost, the row may exist. If it doesn't, the nightly sweep takes the bytes.
    if (!mayHaveCommitted) await removeStoredFile(files, id);
    throw error;
  }
}
