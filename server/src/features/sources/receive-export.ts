import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from '@bellwether/contract/primitives';
import { Answers } from '@bellwether/contract/sources/imports';
import { MAX_EXPORT_BYTES, MAX_EXPORT_MB } from '@bellwether/contract/sources/rules';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { receiveUpload } from '../../core/http/receive-upload';
import { invalid, parseOrRefuse, Refusal } from '../../core/refusal';
import type { Delivery } from './import/apply-export';

const Fields = z.object({ fileName: text(255).optional(), answers: Answers });

/** Reads an oversize body to its end, so that its sender gets the refusal and not a reset. */
async function spool(content: Readable, path: string): Promise<number> {
  let sizeBytes = 0;
  async function* withinLimit(): AsyncGenerator<Buffer> {
    for await (const chunk of content as AsyncIterable<Buffer>) {
      sizeBytes += chunk.length;
      if (sizeBytes <= MAX_EXPORT_BYTES) yield chunk;
    }
  }
  await writeFile(path, withinLimit());
  if (sizeBytes > MAX_EXPORT_BYTES)
    throw new Refusal(413, { code: 'file_too_large', values: { megabytes: MAX_EXPORT_MB } });
  return sizeBytes;
}

function parseAnswers(field: unknown): unknown {
  try {
    return typeof field === 'string' ? JSON.parse(field) : (field ?? {});
  } catch {
    throw invalid('malformed', 'answers');
  }
}

/** Keeps the request's file on disk while it waits for its turn. A push may send the file as its whole body. */
export async function receiveExport<Result>(
  request: FastifyRequest,
  way: 'upload' | 'push',
  handle: (delivery: Delivery) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'bellwether-export-'));
  const path = join(directory, 'content');
  try {
    const { stored: sizeBytes, fields } =
      way === 'push' && !request.isMultipart()
        ? { stored: await spool(request.raw, path), fields: { answers: {} } }
        : await receiveUpload(request, MAX_EXPORT_BYTES, (content) => spool(content, path));
    // Only a person answers, so a push token can neither change the mapping nor confirm a warning.
    const answers = way === 'push' ? {} : parseAnswers(fields.answers);
    return await handle({
      way,
      sizeBytes,
      loadPages: async () => [await readFile(path)],
      ...parseOrRefuse(Fields, { ...fields, answers }),
    });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
