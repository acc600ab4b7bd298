import * as z from 'zod';
import { TimeZone } from '../locations/schemas';
import { Day, Id, Instant, text } from '../primitives';

/** A personal or secret field is named without its values. */
const FieldChange = z.union([
  z.object({ hidden: z.literal(true) }),
  z.object({ before: z.unknown(), after: z.unknown() }),
]);
export type FieldChange = z.infer<typeof FieldChange>;

export const AuditLog = z.object({
  id: z.number(),
  locationId: Id.nullable(),
  /** Null for what the server did by itself. */
  userId: Id.nullable(),
  action: z.string(),
  entityType: z.string(),
  entityId: z.string(),
  /** What it is about: a record's title, or a person's id. */
  subject: z.string().nullable(),
  at: Instant,
  diff: z.record(z.string(), FieldChange),
  /** Today's names of the people and locations whose ids it holds. */
  names: z.record(z.string(), z.string()),
});
export type AuditLog = z.infer<typeof AuditLog>;

export const AuditFilter = z.object({
  locationId: Id.optional(),
  userId: Id.optional(),
  action: text(100).optional(),
  from: Day.optional(),
  to: Day.optional(),
  /** The zone of those days. By default the location's, or UTC. */
  timezone: TimeZone.optional(),
});
export type AuditFilter = z.infer<typeof AuditFilter>;
