import { fileTypeFromStream, supportedMimeTypes } from 'file-type';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ResizeOptions } from 'sharp';
import type { FileStore } from '../../ports/file-store';

const THUMBNAIL_SIZE: ResizeOptions = { width: 640, height: 640, fit: 'inside', withoutEnlargement: true };
// A file of a few kilobytes can unpack to gigabytes.
const MAX_PIXELS = 70_000_000;
const READABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

export const THUMBNAIL_MIME = 'image/webp';
export const thumbnailKey = (id: string): string => `${id}.thumbnail`;

// Pictures take turns, since each is held whole in memory.
let lastTurn: Promise<unknown> = Promise.resolve();

async function detectMime(files: FileStore, key: string): Promise<string | undefined> {
  const content = await files.read(key);
  return (await fileTypeFromStream(content).finally(() => content.destroy()))?.mime;
}

/** What the bytes say they are. The sender is believed only about types that have no signature, such as text. */
export async function mimeOf(files: FileStore, key: string, claimed: string): Promise<string> {
  return (
    (await detectMime(files, key)) ?? (supportedMimeTypes.has(claimed) ? 'application/octet-stream' : claimed)
  );
}

/** A stored picture, upright, smaller and without its metadata; nothing if it can't be read as one. */
export async function shrinkPicture(
  files: FileStore,
  key: string,
  size: ResizeOptions,
): Promise<Buffer | undefined> {
  if (!READABLE_TYPES.includes((await detectMime(files, key)) ?? '')) return undefined;
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const turn = lastTurn
    .then(async () =>
      sharp(await buffer(await files.read(key)), { limitInputPixels: MAX_PIXELS })
        .rotate()
        .resize(size)
        .webp()
        .toBuffer(),
    )
    .catch(() => undefined);
  lastTurn = turn;
  return turn;
}

/** Resolves to whether there is one. A picture that can't be read is still a file worth keeping. */
export async function makeThumbnail(files: FileStore, id: string): Promise<boolean> {
  const thumbnail = await shrinkPicture(files, id, THUMBNAIL_SIZE);
  if (thumbnail) await files.write(thumbnailKey(id), Readable.from(thumbnail));
  return thumbnail !== undefined;
}
