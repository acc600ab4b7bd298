import { uploadAttachment } from '@bellwether/contract/files/routes';
import sharp from 'sharp';
import type { Company } from './company';

/** As a phone held sideways saves it: 1200 × 800, with the turn and its author in the metadata. */
export async function aPhoto() {
  const bytes = await sharp({ create: { width: 1200, height: 800, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Sam Ortiz' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
}

export function uploadDocument({ manager, harbor }: Company, file: File) {
  return manager.call(uploadAttachment, {
    form: { file, locationId: harbor.id, ownerType: 'location', ownerId: harbor.id },
  });
}
