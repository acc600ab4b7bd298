import * as z from 'zod';
import { refusedAs } from '../errors';
import { Day, Id, Instant, Name, text } from '../primitives';

export const SyncStatus = z.enum(['ok', 'stale', 'error']);
export type SyncStatus = z.infer<typeof SyncStatus>;

export const Location = z.object({
  id: Id,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  /** The first day of its week, from 0 for Sunday. */
  firstWeekday: z.number(),
  sourceStudioId: z.string(),
  storageLimitMb: z.number(),
  lastSyncedAt: Instant.nullable(),
  syncStatus: SyncStatus,
  archivedAt: Instant.nullable(),
  /** The date there now. The app never works this out from its own clock. */
  today: Day,
});
export type Location = z.infer<typeof Location>;

function isTimeZone(timeZone: string): boolean {
  try {
    // Newer engines also take a bare offset, which knows nothing of daylight saving.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const TimeZone = text(64).refine(isTimeZone, refusedAs('timezone_unknown'));

export const NewLocation = z.object({
  name: Name,
  timezone: TimeZone,
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  firstWeekday: z.int().min(0).max(6).optional(),
  sourceStudioId: text(120).optional(),
  storageLimitMb: z.int().min(1).max(10_000_000).optional(),
});
export type NewLocation = z.infer<typeof NewLocation>;

export const LocationChanges = NewLocation.extend({ archived: z.boolean() }).partial();
export type LocationChanges = z.infer<typeof LocationChanges>;
