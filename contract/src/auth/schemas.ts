import * as z from 'zod';
import { Language } from '../language';
import { Location } from '../locations/schemas';
import { Rights } from '../permissions';
import { Email, Id, Instant, Name } from '../primitives';

export const User = z.object({
  id: Id,
  email: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  /** Null follows the device. */
  language: Language.nullable(),
  createdAt: Instant,
  deletionRequestedAt: Instant.nullable(),
});
export type User = z.infer<typeof User>;

export const Me = z.object({
  ...User.shape,
  ...Rights.shape,
  locations: z.array(Location),
});
export type Me = z.infer<typeof Me>;

/** With the time until the next midnight at any of their locations, when every figure needs a fresh look. */
export const MeToday = Me.extend({ nextDayInMs: z.number() });
export type MeToday = z.infer<typeof MeToday>;

export const Session = z.object({ accessToken: z.string(), refreshToken: z.string(), user: User });
export type Session = z.infer<typeof Session>;

export const Password = z.string().min(1).max(200);
export const NewPassword = z.string().min(10).max(200);
const Code = z.string().trim().min(1).max(200);

export const Credentials = z.object({ email: Email, password: Password });
export type Credentials = z.infer<typeof Credentials>;

export const WithRefreshToken = z.object({ refreshToken: z.string().max(200) });
export const ResetRequest = z.object({ email: Email });

export const PasswordReset = z.object({ code: Code, password: NewPassword });
export type PasswordReset = z.infer<typeof PasswordReset>;

export const InviteAcceptance = z.object({ code: Code, name: Name, password: NewPassword });
export type InviteAcceptance = z.infer<typeof InviteAcceptance>;
