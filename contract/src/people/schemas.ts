import * as z from 'zod';
import { refusedAs } from '../errors';
import { Permission, Role } from '../permissions';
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

/** One that is not live has expired, or its sender may no longer send it. */
export const PendingInvite = Invite.extend({ isLive: z.boolean() });
export type PendingInvite = z.infer<typeof PendingInvite>;

const Permissions = z.array(Permission).max(100);

export const Membership = z.object({
  id: Id,
  userId: Id,
  /** Null for an admin, whose membership covers every location. */
  locationId: Id.nullable(),
  locationName: z.string().nullable(),
  role: Role,
  /** Granted beyond the role's defaults. */
  permissions: Permissions,
  /** Taken from the role's defaults. */
  withheld: Permissions,
});
export type Membership = z.infer<typeof Membership>;

export const NewMembership = z.object({ userId: Id, locationId: Id.nullish(), role: Role });
export type NewMembership = z.infer<typeof NewMembership>;

/** `locationId` says where an admin who is given another role will work. */
export const MembershipChanges = Membership.pick({ role: true, permissions: true, withheld: true })
  .extend({ locationId: Id })
  .partial();
export type MembershipChanges = z.infer<typeof MembershipChanges>;

/** A person as those who manage them see them. */
export const Teammate = Person.extend({
  email: z.string(),
  deactivatedAt: Instant.nullable(),
  memberships: z.array(Membership),
});
export type Teammate = z.infer<typeof Teammate>;

export const RoleDefault = z.object({ role: Role.exclude(['admin']), permissions: Permissions });
export type RoleDefault = z.infer<typeof RoleDefault>;

/** The addresses in text pasted from a spreadsheet or a mail's To line. Names around them are passed over. */
export const PastedEmails = z.string().transform((pasted, context) => {
  const candidates = pasted.split(/[\s,;<>"()]+/).filter((word) => word.includes('@'));
  const mistyped = candidates.find((word) => !Email.safeParse(word).success);
  if (mistyped)
    context.addIssue({ code: 'custom', params: { code: 'email_mistyped', values: { email: mistyped } } });
  if (candidates.length === 0) context.addIssue({ code: 'custom', ...refusedAs('email_invalid') });
  return [...new Set(candidates.map((email) => email.toLowerCase()))];
});
