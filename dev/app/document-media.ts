import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { Media } from '@/src/services/media';
import { currentSession } from '@/src/store/session';

/** Keeps uploads in the device's document directory. */
export const documentMedia: Media = {
  fetch: async (url) => url,
  async upload({ uri, name, mime }, { ownerType, ownerId = null, locationId = '' }) {
    const id = randomUUID();
    const kept = new File(Paths.document, id);
    await new File(uri).copy(kept);
    return {
      id,
      ownerType,
      ownerId,
      locationId,
      mime,
      fileName: name,
      sizeBytes: kept.size,
      url: kept.uri,
      thumbnailUrl: mime.startsWith('image/') ? kept.uri : null,
      uploadedBy: currentSession()?.userId ?? '',
      createdAt: new Date().toISOString(),
    };
  },
};
