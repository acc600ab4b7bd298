import * as z from 'zod';
import { Role } from '../permissions';
import { Id, Instant, text } from '../primitives';

export const AccessRequestState = z.enum(['pending', 'approved', 'denied']);

export const AccessRequest = z.object({
  id: Id,
  userId: Id,
  userName: z.string(),
  userEmail: z.string(),
  locationId: Id,
  locationName: z.string(),
  requestedRole: Role,
  note: z.string(),
  state: AccessRequestState,
  decidedBy: Id.nullable(),
  createdAt: Instant,
});
export type AccessRequest = z.infer<typeof AccessRequest>;

export const NewAccessRequest = z.object({
  locationId: Id,
  requestedRole: Role.exclude(['admin']).default('front_desk'),
  note: text(1000).default(''),
});
export type NewAccessRequest = z.infer<typeof NewAccessRequest>;
