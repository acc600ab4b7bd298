import type { Member, MemberStatus } from '@bellwether/contract/members/schemas';
import type { Permission } from '@bellwether/contract/permissions';
import { compileOnce, type Blanks } from '../../core/database/compile-once';
import { notFound } from '../../core/refusal';
import type { AttachmentUse, Reading, Scope, Work } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { selectMembers } from './queries';

export type LockedMember = {
  id: string;
  locationId: string;
  name: string;
  syncedStatus: MemberStatus | null;
  statusSince: string | null;
  absence: number;
  doNotContact: boolean;
  rebookedOn: string | null;
  timezone: string;
  membersAsOf: string | null;
};

export async function loadMemberFor(reading: Reading, id: string): Promise<Member> {
  const member = await selectMembers(reading.db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  reading.authorize(member.locationId);
  return member;
}

const lockMember = compileOnce((db, { id }: Blanks<{ id: string }>) =>
  db
    .selectFrom('members')
    .innerJoin('locations', 'locations.id', 'members.locationId')
    .select([
      'members.id',
      'locationId',
      'members.name',
      'syncedStatus',
      'statusSince',
      'absence',
      'doNotContact',
      'rebookedOn',
      'timezone',
      'membersAsOf',
    ])
    .where('members.id', '=', id)
    .forNoKeyUpdate('members'),
);

export async function lockMemberFor(work: Work, id: string): Promise<LockedMember> {
  const [member] = await lockMember(work.db, { id });
  if (!member) throw notFound();
  work.authorize(member.locationId);
  return member;
}

export function locateMember({ db }: Scope, id: string): Promise<{ locationId: string }> {
  return db.selectFrom('members').select('locationId').where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

const FILE_PERMISSIONS: Record<AttachmentUse, Permission> = {
  read: 'members.view',
  attach: 'contacts.log',
  manage: 'contacts.manage',
};

export async function authorizeMemberFiles(
  reading: Reading,
  memberId: string,
  use: AttachmentUse,
): Promise<{ locationId: string }> {
  const member = await locateMember(reading, memberId);
  requireAccess(reading.actor, FILE_PERMISSIONS[use], member.locationId);
  return member;
}
