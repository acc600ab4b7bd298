import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../../ports/file-store';

const EDGE_PIXELS = 640;
const READABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

export const THUMBNAIL_MIME = 'image/webp';
export const thumbnailKey = (id: string): string => `${id}.thumbnail`;

// Pictures take turns, since each is held whole in memory.
let lastTurn: Promise<unknown> = Promise.resolve();

async function shrink(files: FileStore, id: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(await buffer(await files.read(id)))
    .rotate()
    .resize(EDGE_PIXELS, EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** Resolves to whether there is one. A picture that can't be read is still a file worth keeping. */
export async function makeThumbnail(files: FileStore, id: string, detectedMime: string): Promise<boolean> {
  if (!READABLE_TYPES.includes(detectedMime)) return false;
  const turn = lastTurn.then(() => shrink(files, id)).catch(() => undefined);
  lastTurn = turn;
  const thumbnail = await turn;
  if (thumbnail) await files.write(thumbnailKey(id), Readable.from(thumbnail));
  return thumbnail !== undefined;
}
