import { uploadAttachment } from '@bellwether/contract/files/routes';
import type { Api } from '@/src/api/create-api';
import { keepOnDevice, toFormPart } from './device-files';
import type { Media, PickedFile } from './media';

/** The name goes as a field of its own, since React Native mangles it in the part's header. */
export function toUploadForm(file: PickedFile, fields: Record<string, string | undefined> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name })) {
    if (value !== undefined) form.append(name, value);
  }
  form.append('file', toFormPart(file));
  return form;
}

export function serverMedia(api: Api): Media {
  return {
    upload: (file, target, onProgress) =>
      api.call(uploadAttachment, {}, { body: toUploadForm(file, target), onProgress }),
    // Through the API rather than expo-image's own loader, which would miss a token's refresh.
    fetch: async (url, fileName) =>
      keepOnDevice((await api.send({ method: 'GET', path: url, isBinary: true })) as ArrayBuffer, fileName),
  };
}
