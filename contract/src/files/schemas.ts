import * as z from 'zod';
import { Id, Instant, text } from '../primitives';

export const MEGABYTE = 1_048_576;
export const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;

/** A document's owner is its `location`. */
export const OwnerType = z.enum([
  'location',
  'member',
  'thread',
  'task',
  'studio_request',
  'training_module',
  'agreement',
]);
export type OwnerType = z.infer<typeof OwnerType>;

export const Owner = z.object({ ownerType: OwnerType, ownerId: Id });
export type Owner = z.infer<typeof Owner>;

export const FileName = text(255).min(1);

export const Attachment = z.object({
  id: Id,
  locationId: Id,
  ownerType: OwnerType,
  ownerId: Id.nullable(),
  fileName: z.string(),
  sizeBytes: z.number(),
  mime: z.string(),
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  uploadedBy: Id,
  createdAt: Instant,
});
export type Attachment = z.infer<typeof Attachment>;

/** The multipart fields beside `file`. */
export const UploadFields = z.object({
  /** Whose storage it counts against, if its record belongs to no location. */
  locationId: Id.optional(),
  ownerType: OwnerType,
  /** Left out for a record that doesn't exist yet, which joins the file when it is saved. */
  ownerId: Id.optional(),
  fileName: FileName,
});
export type UploadFields = z.infer<typeof UploadFields>;

export const Storage = z.object({
  usedBytes: z.number(),
  limitBytes: z.number(),
  /** What uses the space, largest first. */
  uses: z.array(z.object({ ownerType: OwnerType, usedBytes: z.number() })),
});
export type Storage = z.infer<typeof Storage>;
