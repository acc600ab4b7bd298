import type { User } from '@bellwether/contract/auth/schemas';
import { MAX_ATTACHMENT_BYTES } from '@bellwether/contract/files/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { receiveUpload } from '../../core/http/receive-upload';
import { notFound, Refusal } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { transact } from '../../core/transact';
import { shrinkPicture, THUMBNAIL_MIME } from '../files';
import { updateProfile } from './update-profile';

const EDGE_PIXELS = 256;

async function receivePhoto({ runtime }: Reading, request: FastifyRequest): Promise<Buffer | undefined> {
  const { files } = runtime.ports;
  const key = randomUUID();
  try {
    await receiveUpload(request, MAX_ATTACHMENT_BYTES, (content) => files.write(key, content));
    return await shrinkPicture(files, key, { width: EDGE_PIXELS, height: EDGE_PIXELS, fit: 'cover' });
  } finally {
    await files.remove(key);
  }
}

export async function setPhoto(reading: Reading, request: FastifyRequest): Promise<User> {
  const content = await receivePhoto(reading, request);
  if (!content) throw new Refusal(422, { code: 'photo_unreadable' });
  const userId = reading.actor.id;
  return transact(reading, async (work) => {
    await work.db
      .insertInto('profilePhotos')
      .values({ userId, content })
      .onConflict((older) => older.column('userId').doUpdateSet({ content }))
      .execute();
    // A new address makes every device fetch the new picture.
    return updateProfile(work, { photoUrl: `/people/${userId}/photo?v=${work.now.getTime()}` });
  });
}

export async function removePhoto(work: Work): Promise<User> {
  await work.db.deleteFrom('profilePhotos').where('userId', '=', work.actor.id).execute();
  return updateProfile(work, { photoUrl: null });
}

export async function sendPhoto(
  { db, actor }: Reading,
  userId: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  if (userId !== actor.id) requireAccess(actor, 'staff');
  const { content } = await db
    .selectFrom('profilePhotos')
    .select('content')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return reply.type(THUMBNAIL_MIME).send(content);
}
