import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickedFile } from './media';

const UNKNOWN_MIME = 'application/octet-stream';

export async function pickImages({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    quality: 0.85,
    // An iPhone then hands over JPEG instead of HEIC, which the server can't make a thumbnail of.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize, file }) => ({
    uri,
    file,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: mimeType ?? UNKNOWN_MIME,
    sizeBytes: fileSize,
  }));
}

export async function pickDocuments({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({
    uri,
    file,
    name,
    mime: mimeType ?? UNKNOWN_MIME,
    sizeBytes: size,
  }));
}
