import * as z from 'zod';
import { Id, Values } from '../primitives';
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
});
export type PushPayload = z.infer<typeof PushPayload>;
