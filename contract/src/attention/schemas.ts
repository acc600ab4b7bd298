import * as z from 'zod';
import { Day, Id } from '../primitives';

export const ApprovalKind = z.enum([
  'sick_calls',
  'time_off',
  'coverage',
  'access_requests',
  'studio_requests',
  'completions',
]);
export type ApprovalKind = z.infer<typeof ApprovalKind>;

export const ConcernKind = z.enum([
  'failing_sources',
  'open_shifts',
  'never_contacted',
  'goals_behind',
  ...ApprovalKind.options,
  'low_stock',
  'expiring_training',
  'expiring_agreements',
]);
export type ConcernKind = z.infer<typeof ConcernKind>;

const ConcernPlace = z.object({
  /** Null for what belongs to the whole company. */
  locationId: Id.nullable(),
  count: z.number(),
  /** The day that its screen should open on. */
  day: Day.optional(),
});
export type ConcernPlace = z.infer<typeof ConcernPlace>;

/** Something to deal with, and where, the most first. */
export const Concern = z.object({ kind: ConcernKind, count: z.number(), places: z.array(ConcernPlace) });
export type Concern = z.infer<typeof Concern>;
