import * as z from 'zod';
import { refusedAs } from '../errors';
import { TimeZone } from '../locations/schemas';
import { Id, Instant, Time, Values } from '../primitives';
import type { NotificationType } from '../wording';

/** What a notification is about. Each category is one of Profile's toggles. */
export const NotificationCategory = z.enum([
  'direct_messages',
  'group_messages',
  'shifts',
  'coverage',
  'approvals',
  'tasks',
  'training',
  'supplies',
]);
export type NotificationCategory = z.infer<typeof NotificationCategory>;

export const PushPayload = z.object({
  /** Names its `title` and `body` in the wording, which `values` fill in. */
  type: z.string() as unknown as z.ZodType<NotificationType>,
  values: Values,
  /** The screen that it opens, as the linking config spells it, with the record's ids. */
  path: z.string(),
  locationId: Id.optional(),
  threadId: Id.optional(),
  /** The number of the thread's message that it tells of. */
  seq: z.number().optional(),
});
export type PushPayload = z.infer<typeof PushPayload>;

export const InboxEntry = z.object({
  id: z.number(),
  category: NotificationCategory,
  payload: PushPayload,
  createdAt: Instant,
  seenAt: Instant.nullable(),
});
export type InboxEntry = z.infer<typeof InboxEntry>;

export const QuietHours = z
  .object({ from: Time, until: Time, timezone: TimeZone })
  .refine(({ from, until }) => from !== until, refusedAs('quiet_hours_empty', 'until'));
export type QuietHours = z.infer<typeof QuietHours>;

export const NotificationSettings = z.object({
  /** These reach the inbox, but bring neither push nor mail. */
  mutedCategories: z.array(NotificationCategory).max(NotificationCategory.options.length),
  wantsMail: z.boolean(),
  /** Last week's figures and what needs attention, for those who may see reports. */
  wantsMondayMail: z.boolean(),
  quietHours: QuietHours.nullable(),
});
export type NotificationSettings = z.infer<typeof NotificationSettings>;
