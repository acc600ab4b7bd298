import type { ContactLog, MemberStatus, NewContactLog } from '@bellwether/contract/members/schemas';
import type { Insertable } from 'kysely';
import { DAY_MS, localDay } from '../../core/calendar';
import { compileOnce, type Blanks } from '../../core/database/compile-once';
import type { DB } from '../../core/database/generated-types';
import type { Work } from '../../core/runtime';
import { lockMemberFor, type LockedMember } from './access';
import { applyContacts } from './apply-contacts';
import { selectContactLogs } from './contact-queries';

function heldToPastWeek(instant: string | undefined, now: Date): Date {
  if (!instant) return now;
  return new Date(Math.max(now.getTime() - 7 * DAY_MS, Math.min(Date.parse(instant), now.getTime())));
}

/** A queued log belongs to the absence in which it was made, even if the member has come back since. */
async function standingOn(
  { db }: Work,
  member: LockedMember,
  day: string,
): Promise<{ memberStatus: MemberStatus; absence: number }> {
  const current = { memberStatus: member.syncedStatus ?? 'active', absence: member.absence };
  if (day >= (member.statusSince ?? day)) return current;
  const earlier = await db
    .selectFrom('memberStatusChanges')
    .select(['toStatus as memberStatus', 'absence'])
    .where('memberId', '=', member.id)
    .where('changedOn', '<=', day)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return earlier ?? current;
}

const insertUnlessResent = compileOnce((db, log: Blanks<Insertable<DB['contactLogs']>>) =>
  db
    .insertInto('contactLogs')
    .values(log)
    .onConflict((resent) => resent.columns(['userId', 'clientId']).doNothing())
    .returningAll(),
);

export async function logContact(work: Work, contact: NewContactLog): Promise<ContactLog> {
  const { db, actor } = work;
  const member = await lockMemberFor(work, contact.memberId);
  const createdAt = heldToPastWeek(contact.createdAt, work.now);
  const contactedOn = localDay(createdAt, member.timezone);

  const [after] = await insertUnlessResent(db, {
    ...contact,
    ...(await standingOn(work, member, contactedOn)),
    locationId: member.locationId,
    userId: actor.id,
    followUpOn: contact.outcome === 'interested' ? contact.followUpOn : null,
    createdAt,
    contactedOn,
  });
  if (!after)
    return selectContactLogs(db)
      .where('userId', '=', actor.id)
      .where('clientId', '=', contact.clientId)
      .executeTakeFirstOrThrow();

  await applyContacts(work, member, after);
  const { id, locationId, memberId, method, outcome, note, followUpOn } = after;
  work.record('contact_log.created', {
    after: { id, locationId, memberId, method, outcome, note, followUpOn },
  });
  return { ...after, memberName: member.name, userName: actor.name };
}
