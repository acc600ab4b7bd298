import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from './media';

const fetchedFiles = (): Directory => new Directory(Paths.cache, 'fetched');

export function sizeOf({ uri, sizeBytes }: PickedFile): number {
  return sizeBytes ?? new File(uri).size;
}

export function toFormPart({ uri, mime }: PickedFile): Blob {
  // React Native streams the file at `uri` when a part has this shape.
  return { uri, type: mime, name: 'upload' } as unknown as Blob;
}

export function keepOnDevice(content: ArrayBuffer, fileName: string): string {
  const safeName = fileName.replace(/^\.+|[\\/:*?"<>|%#]/g, '_').slice(-80);
  const file = new File(fetchedFiles(), randomUUID(), safeName);
  file.create({ intermediates: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

/** Lets the person open, save or pass on a file that is on the device. */
export function handOver(uri: string, fileName: string): Promise<void> {
  return shareAsync(uri, { dialogTitle: fileName });
}

export async function wipeDeviceFiles(): Promise<void> {
  if (fetchedFiles().exists) fetchedFiles().delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
