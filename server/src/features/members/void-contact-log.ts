import type * as routes from '@bellwether/contract/members/routes';
import type { ContactLog } from '@bellwether/contract/members/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { lockMemberFor } from './access';
import { applyContacts } from './apply-contacts';
import { selectContactLogs } from './contact-queries';

export async function voidContactLog(
  work: Work,
  { id }: Parsed<typeof routes.voidContactLog>,
): Promise<ContactLog> {
  const { db, actor, now } = work;
  const log = selectContactLogs(db).where('id', '=', id);
  // The member's lock guards all their logs, so the log is read again under it.
  const member = await lockMemberFor(work, (await log.executeTakeFirstOrThrow(notFound)).memberId);
  const before = await log.executeTakeFirstOrThrow();
  if (before.userId !== actor.id) requireAccess(actor, 'contacts.manage', before.locationId);
  if (before.voidedAt) return before;

  await db.updateTable('contactLogs').set({ voidedAt: now }).where('id', '=', id).execute();
  await applyContacts(work, member, before);
  const after = { ...before, voidedAt: now.toISOString() };
  work.record('contact_log.voided', { before, after });
  return after;
}
