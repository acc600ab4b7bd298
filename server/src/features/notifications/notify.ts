import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { sql } from 'kysely';
import type { Actor, Job, Writing } from '../../core/runtime';
import { mailUnseen } from './mail-unseen';
import { isUrgent, mailDueAt, whenToAlert, type Subject } from './rules';
import { loadRecipients } from './settings';

export const sendPush: Job<{ userIds: string[]; subject: Subject; payload: PushPayload }> = {
  name: 'send-push',
  async run(scope, { userIds, subject, payload }) {
    const { ports, live } = scope.runtime;
    const recipient = await loadRecipients(scope, userIds);
    const alerted = userIds.filter((id) => whenToAlert(recipient(id), subject, scope.now) === 'now');
    if (alerted.length > 0) await ports.push(live).send(alerted, payload);
  },
};

/** Tells these people, apart from whoever caused it, once the write commits. */
export async function notify(
  work: Writing & { actor?: Pick<Actor, 'id'> },
  recipientIds: readonly string[],
  { category, shiftStart = null, ...payload }: PushPayload & Subject,
): Promise<void> {
  const { db, now, actor } = work;
  // Sorted, so that two writes lock the same inboxes in the same order.
  const userIds = [...new Set(recipientIds)].filter((id) => id !== actor?.id).sort();
  if (userIds.length === 0) return;
  const subject = { category, shiftStart };
  await sql`
    insert into notifications (user_id, actor_id, category, payload, thread_id, shift_start, created_at, mail_due_at)
    select unnest(${userIds}::uuid[]), ${actor?.id ?? null}, ${category}, ${JSON.stringify(payload)},
      ${payload.threadId ?? null}, ${shiftStart}, ${now}, ${mailDueAt(subject, now)}
    on conflict (thread_id, user_id) do update set
      actor_id = excluded.actor_id, payload = excluded.payload, created_at = excluded.created_at, seen_at = null,
      mail_due_at = coalesce(notifications.mail_due_at, excluded.mail_due_at)
  `.execute(db);
  work.enqueue(sendPush, { userIds, subject, payload });
  if (isUrgent(subject, now)) work.enqueue(mailUnseen, {}, { key: mailUnseen.name });
  work.announce('inbox', { userIds });
}
