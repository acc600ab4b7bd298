import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickedFile } from './media';

const UNKNOWN_MIME = 'application/octet-stream';

/** Android turns a HEIC into a JPEG, but reports the original's name. */
function nameOfCopy(uri: string, original?: string | null): string {
  const copy = uri.slice(uri.lastIndexOf('/') + 1);
  return original ? original.replace(/\.\w+$/, '') + copy.slice(copy.lastIndexOf('.')) : copy;
}

export async function pickImages({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    quality: 0.85,
    // An iPhone then hands over JPEG instead of HEIC, which the server can't make a thumbnail of.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, file }) => ({
    uri,
    file,
    name: file?.name ?? nameOfCopy(uri, fileName),
    mime: mimeType ?? UNKNOWN_MIME,
  }));
}

export async function pickDocuments({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, file }) => ({
    uri,
    file,
    name,
    mime: mimeType ?? UNKNOWN_MIME,
  }));
}
