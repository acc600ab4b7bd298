import * as z from 'zod';
import { Role } from '../permissions';
import { Email, Id, Instant } from '../primitives';

/** A teammate as any colleague may see them. */
export const Person = z.object({ id: Id, name: z.string(), photoUrl: z.string().nullable() });
export type Person = z.infer<typeof Person>;

export const Invite = z.object({
  id: Id,
  email: z.string(),
  role: Role,
  locationIds: z.array(Id),
  /** An address that already has an account is `accepted` at once. */
  state: z.enum(['pending', 'accepted', 'revoked']),
  mailState: z.enum(['queued', 'sent', 'failed']),
  expiresAt: Instant,
  createdAt: Instant,
});
export type Invite = z.infer<typeof Invite>;

export const NewInvite = z.object({
  email: Email,
  role: Role,
  locationId: Id.nullish(),
  /** Further locations, for someone who works at several. */
  locationIds: z.array(Id).max(500).default([]),
});
export type NewInvite = z.infer<typeof NewInvite>;
