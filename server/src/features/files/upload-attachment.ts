import {
  MAX_ATTACHMENT_BYTES,
  MEGABYTE,
  UploadFields,
  type Attachment,
} from '@bellwether/contract/files/schemas';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromStream } from 'file-type';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { lockByName } from '../../core/database/expressions';
import { receiveUpload } from '../../core/http/receive-upload';
import { invalid, parseOrRefuse, Refusal } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { transact } from '../../core/transact';
import type { FileStore } from '../../ports/file-store';
import { loadLocation } from '../locations';
import { authorizeOwner, ownerRules } from './access';
import { removeStoredFile } from './remove-attachments';
import { makeThumbnail } from './thumbnails';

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

async function requireSpace(work: Work, locationId: string, sizeBytes: number): Promise<void> {
  await lockByName(work.db, `storage ${locationId}`);
  const { storageLimitMb } = await loadLocation(work, locationId);
  const { usedBytes } = await work.db
    .selectFrom('attachments')
    .select(sql<number>`coalesce(sum(size_bytes), 0)`.as('usedBytes'))
    .where('locationId', '=', locationId)
    .executeTakeFirstOrThrow();
  if (usedBytes + sizeBytes > storageLimitMb * MEGABYTE) throw new Refusal(413, { code: 'storage_full' });
}

async function detectMime(files: FileStore, id: string): Promise<string | undefined> {
  const content = await files.read(id);
  return (await fileTypeFromStream(content).finally(() => content.destroy()))?.mime;
}

export async function uploadAttachment(reading: Reading, request: FastifyRequest): Promise<Attachment> {
  const { files } = reading.runtime.ports;
  const id = randomUUID();
  try {
    const { stored: sizeBytes, ...upload } = await receiveUpload(request, MAX_ATTACHMENT_BYTES, (content) =>
      files.write(id, content),
    );
    const fields = parseOrRefuse(UploadFields, upload.fields);
    const locationId = await chargedLocation(reading, fields);
    const detectedMime = await detectMime(files, id);
    const hasThumbnail = detectedMime !== undefined && (await makeThumbnail(files, id, detectedMime));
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
          mime: detectedMime ?? upload.claimedMime,
          uploadedBy: work.actor.id,
          createdAt: work.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      work.record('attachment.created', { after, audience: 'company' });
      return after;
    });
  } catch (error) {
    await removeStoredFile(files, id);
    throw error;
  }
}
