import type { PickedFile } from './media';

const objectUrls: string[] = [];

export function toFormPart({ file }: PickedFile): Blob {
  return file ?? new Blob();
}

export function sizeOf(picked: PickedFile): number {
  return toFormPart(picked).size;
}

export function keepOnDevice(content: ArrayBuffer, _fileName: string): string {
  // An object URL shares the app's origin, so it never gets a type that a browser would run.
  const url = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  objectUrls.push(url);
  return url;
}

export async function handOver(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export async function wipeDeviceFiles(): Promise<void> {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
