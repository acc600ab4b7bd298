import { MEGABYTE } from '@bellwether/contract/files/schemas';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { invalid, Refusal } from '../refusal';

interface Upload<Stored> {
  /** The text fields, with `fileName` taken from the file's own part unless one was sent. */
  fields: Record<string, unknown>;
  claimedMime: string;
  stored: Stored;
}

/**
 * Reads a multipart request with one file, whichever order its parts come in. It reads to the end even when
 * it refuses, because a client that is still sending would get a reset instead of the answer.
 */
export async function receiveUpload<Stored>(
  request: FastifyRequest,
  maxBytes: number,
  store: (content: Readable) => Promise<Stored>,
): Promise<Upload<Stored>> {
  const fields = new Map<string, unknown>();
  let file: (Omit<Upload<Stored>, 'fields'> & { fileName: string }) | undefined;
  let failure: unknown;

  const options = {
    limits: { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 100_000 },
    throwFileSizeLimit: false,
  };
  for await (const part of request.parts(options)) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    try {
      file = { fileName: part.filename, claimedMime: part.mimetype, stored: await store(part.file) };
    } catch (error) {
      failure = error;
      part.file.resume();
    }
    if (part.file.truncated)
      failure = new Refusal(413, { code: 'file_too_large', values: { megabytes: maxBytes / MEGABYTE } });
  }

  if (failure) throw failure;
  if (!file) throw invalid('file_missing', 'file');
  const { fileName, ...received } = file;
  return { ...received, fields: { fileName, ...Object.fromEntries(fields) } };
}
