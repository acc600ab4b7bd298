import type { downloadAttachment } from '@bellwether/contract/files/routes';
import type { Parsed } from '@bellwether/contract/route';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { notFound } from '../../core/refusal';
import type { Reading } from '../../core/runtime';
import type { Exchange } from '../../core/serve';
import { loadAttachmentFor } from './access';
import { THUMBNAIL_MIME, thumbnailKey } from './thumbnails';

export async function sendAttachment(
  reading: Reading,
  { id, thumbnail }: Parsed<typeof downloadAttachment>,
  { reply }: Exchange,
): Promise<FastifyReply> {
  const { mime, fileName, thumbnailUrl } = await loadAttachmentFor(reading, id, 'read');
  if (thumbnail && !thumbnailUrl) throw notFound();
  const content = await reading.runtime.ports.files.read(thumbnail ? thumbnailKey(id) : id);
  // Always a download, and sandboxed besides, so that uploaded HTML or SVG never runs in our origin.
  return reply
    .type(thumbnail ? THUMBNAIL_MIME : mime)
    .header('content-disposition', contentDisposition(fileName))
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(content);
}
