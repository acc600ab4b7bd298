import * as z from 'zod';
import { Attachment } from '../files/schemas';
import { Day, Id, Name, text } from '../primitives';

export const RENEWAL_NOTICE_DAYS = 30;

export const Agreement = z.object({
  id: Id,
  title: z.string(),
  parties: z.string(),
  /** None means the whole company. */
  locationIds: z.array(Id),
  attachmentId: Id,
  attachment: Attachment,
  signedOn: Day.nullable(),
  renewsOn: Day.nullable(),
  isRenewalDue: z.boolean(),
});
export type Agreement = z.infer<typeof Agreement>;

export const NewAgreement = z.object({
  title: Name,
  parties: text(500).optional(),
  locationIds: z.array(Id).max(5000),
  attachmentId: Id,
  signedOn: Day.nullish(),
  renewsOn: Day.nullish(),
});
export type NewAgreement = z.infer<typeof NewAgreement>;
