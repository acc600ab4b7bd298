import type { Attachment, UploadFields } from '@bellwether/contract/files/schemas';

export interface PickedFile {
  name: string;
  uri: string;
  mime: string;
  /** In a browser, the file itself. */
  file?: File;
}

export type UploadTarget = Omit<UploadFields, 'fileName'>;

export interface Media {
  upload: (
    file: PickedFile,
    target: UploadTarget,
    onProgress?: (share: number) => void,
  ) => Promise<Attachment>;
  /** Brings what a `url` holds onto the device, and resolves to its local address. */
  fetch: (url: string, fileName: string) => Promise<string>;
}
