import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile } from './media';

const GRANT_READ_URI_PERMISSION = 1;
// Beyond what no file name may hold, Android's parser of file addresses throws on brackets and the like.
const UNSAFE_IN_NAME = /^\.+|[\\/:*?"<>|%#[\]^\p{Cc}]/gu;

const fetchedFiles = (): Directory => new Directory(Paths.cache, 'fetched');

/** Measured, since Android's picker reports a photo's size from before it was compressed. */
export function sizeOf({ uri }: PickedFile): number {
  return new File(uri).size;
}

export function toFormPart({ uri, mime }: PickedFile): Blob {
  // React Native streams the file at `uri` when a part has this shape.
  return { uri, type: mime, name: 'upload' } as unknown as Blob;
}

export function keepOnDevice(content: ArrayBuffer, fileName: string): string {
  const safeName = fileName.replace(UNSAFE_IN_NAME, '_').slice(-80);
  const file = new File(fetchedFiles(), randomUUID(), safeName);
  file.create({ intermediates: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

/** Lets the person open, save or pass on a file that is on the device. */
export async function handOver(uri: string, fileName: string): Promise<void> {
  const share = (): Promise<void> => shareAsync(uri, { dialogTitle: fileName });
  if (Platform.OS === 'ios') return share();
  // Android's share sheet lists no viewers, so it is only for a file that no app opens.
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(share);
}

export async function wipeDeviceFiles(): Promise<void> {
  if (fetchedFiles().exists) fetchedFiles().delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
