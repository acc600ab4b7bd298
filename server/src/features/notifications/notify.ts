import type { NotificationCategory, PushPayload } from '@bellwether/contract/notifications/schemas';
import { sql } from 'kysely';
import type { Actor, Job, Writing } from '../../core/runtime';

interface Notice extends PushPayload {
  category: NotificationCategory;
  /** The start of the earliest shift that it is about, which decides how urgent it is. */
  shiftStart?: Date | string;
}

export const sendPush: Job<{ userIds: string[]; payload: PushPayload }> = {
  name: 'send-push',
  run: ({ runtime }, { userIds, payload }) => runtime.ports.push(runtime.live).send(userIds, payload),
};

/** Tells these people, apart from whoever caused it, once the write commits. */
export async function notify(
  work: Writing & { actor?: Actor },
  recipientIds: readonly string[],
  { category, shiftStart, ...payload }: Notice,
): Promise<void> {
  const userIds = [...new Set(recipientIds)].filter((id) => id !== work.actor?.id);
  if (userIds.length === 0) return;
  await sql`
    insert into notifications (user_id, category, payload, shift_start, created_at)
    select unnest(${userIds}::uuid[]), ${category}, ${JSON.stringify(payload)}, ${shiftStart ?? null}, ${work.now}
  `.execute(work.db);
  work.enqueue(sendPush, { userIds, payload });
  work.announce('inbox', { userIds });
}
