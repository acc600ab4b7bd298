import * as z from 'zod';
import { NewPassword, Password } from '../auth/schemas';
import { Language } from '../language';
import { Id, Instant, Name } from '../primitives';

/** The name of a deleted account. */
export const FORMER_TEAMMATE = 'Former teammate';

export const ProfileChanges = z.object({ name: Name, language: Language.nullable() }).partial();
export type ProfileChanges = z.infer<typeof ProfileChanges>;

export const PasswordChange = z.object({ currentPassword: Password, password: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const DeletionRequest = z.object({ password: Password });

export const Device = z.object({
  id: Id,
  /** Null for the phone app. */
  browser: z.string().nullable(),
  system: z.string().nullable(),
  createdAt: Instant,
  refreshedAt: Instant,
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof Device>;
