import { daysBetween, monthOf } from '@bellwether/contract/days';
import { nextFollowUp, RECOVERY_DAYS, UNANSWERED_BEFORE_REST } from '@bellwether/contract/members/rules';
import type { MemberStatus } from '@bellwether/contract/members/schemas';
import { sql, type Selectable, type Updateable } from 'kysely';
import { localDay } from '../../core/calendar';
import { compileOnce, type Blanks } from '../../core/database/compile-once';
import type { DB } from '../../core/database/generated-types';
import { sendAhead } from '../../core/database/query-pool';
import type { Writing } from '../../core/runtime';
import { forgetShortfalls } from '../goals';
import type { LockedMember } from './access';
import { recountMembers } from './recount-members';

type StoredLog = Pick<
  Selectable<DB['contactLogs']>,
  'outcome' | 'memberStatus' | 'absence' | 'locationId' | 'contactedOn'
>;

const RECOVERABLE: MemberStatus[] = ['lapsed', 'frozen'];

const selectRecentContacts = compileOnce((db, { memberId }: Blanks<{ memberId: string }>) =>
  db
    .selectFrom('contactLogs')
    .select(['outcome', 'contactedOn', 'followUpOn', 'userId', 'absence'])
    .where('memberId', '=', memberId)
    .where('voidedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(UNANSWERED_BEFORE_REST)),
);

const setOnMember = compileOnce(
  (db, { id, ...changes }: Blanks<Updateable<DB['members']> & { id: string }>) =>
    db.updateTable('members').set(changes).where('id', '=', id).modifyEnd(sendAhead),
);

async function applyFollowUp({ db }: Writing, member: LockedMember): Promise<void> {
  const recent = await selectRecentContacts(db, { memberId: member.id });
  const [latest] = recent;
  await setOnMember(db, {
    id: member.id,
    followUpOn: nextFollowUp(recent.filter((contact) => contact.absence === member.absence)),
    lastOutcome: latest?.outcome ?? null,
    lastContactOn: latest?.contactedOn ?? null,
    lastContactBy: latest?.userId ?? null,
  });
}

/** The first rebooking of an absence is its one recovery, and the last keeps the member recovered. */
async function applyRebookings(work: Writing, member: LockedMember, absence: number): Promise<void> {
  const { db } = work;
  const ofAbsence = { memberId: member.id, absence, outcome: 'rebooked' } as const;
  const rebookings = await db
    .selectFrom('contactLogs')
    .select(['id', 'contactedOn'])
    .where((row) => row.and(ofAbsence))
    .where('memberStatus', 'in', RECOVERABLE)
    .where('voidedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('arrival')
    .execute();
  await db
    .updateTable('contactLogs')
    .set({ isRecovery: sql`id is not distinct from ${rebookings[0]?.id ?? null}` })
    .where((row) => row.and(ofAbsence))
    .execute();
  if (absence !== member.absence) return;

  const latest = rebookings.at(-1)?.contactedOn;
  const stillHolds =
    latest !== undefined && daysBetween(latest, member.membersAsOf ?? latest) <= RECOVERY_DAYS;
  await setOnMember(db, { id: member.id, rebookedOn: stillHolds ? latest : null });
  if (stillHolds !== (member.rebookedOn !== null)) await recountMembers(work, member.locationId);
}

/** Works a member's follow-up and recovery out from their logs, so that voiding one undoes just what it did. */
export async function applyContacts(
  work: Writing,
  member: LockedMember,
  { outcome, memberStatus, absence, locationId, contactedOn }: StoredLog,
): Promise<void> {
  await applyFollowUp(work, member);
  if (outcome === 'rebooked' && RECOVERABLE.includes(memberStatus))
    await applyRebookings(work, member, absence);
  if (monthOf(contactedOn) < monthOf(localDay(work.now, member.timezone)))
    await forgetShortfalls(work.db, [{ locationId, day: contactedOn }]);
}
