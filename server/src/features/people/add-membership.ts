import { mayManage } from '@bellwether/contract/people/rules';
import type { Membership, NewMembership } from '@bellwether/contract/people/schemas';
import type { Role } from '@bellwether/contract/permissions';
import type { Selectable } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import { conflict, forbidden, invalid, notFound } from '../../core/refusal';
import type { Placement, Work, Writing } from '../../core/runtime';
import { placesOf, requireMayGive } from './access';
import { loadMembership } from './queries';

/** Gives someone a place, and resolves to its id unless they had one there already. */
export async function addMembership(
  work: Writing,
  placement: Placement,
  role: Role,
  givenBy: string,
): Promise<string | undefined> {
  const { db, now } = work;
  const person = await db
    .selectFrom('users')
    .select('deactivatedAt')
    .where('id', '=', placement.userId)
    .where('deletionRequestedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(notFound);
  if (person.deactivatedAt) throw conflict('person_deactivated');

  const after = await db
    .insertInto('memberships')
    .values({ ...placement, role, createdAt: now })
    .onConflict((existing) => existing.doNothing())
    .returning(['id', 'userId', 'locationId', 'role'])
    .executeTakeFirst();
  if (!after) return undefined;
  for (const feature of work.runtime.features) await feature.onJoined?.(work, placement);
  work.record('membership.created', { after, userId: givenBy });
  work.afterCommit(() => work.runtime.live.recheckAccess({ userIds: [placement.userId] }));
  return after.id;
}

export async function addInvitedMemberships(
  work: Writing,
  userId: string,
  invite: Selectable<DB['invites']>,
): Promise<void> {
  for (const { role, locationId } of placesOf(invite))
    await addMembership(work, { userId, locationId }, role, invite.invitedBy ?? userId);
}

export async function createMembership(
  work: Work,
  { userId, role, locationId: named }: NewMembership,
): Promise<Membership> {
  if (role !== 'admin' && !named) throw invalid('field_required', 'locationId');
  const locationId = role === 'admin' ? null : (named ?? null);
  if (!mayManage(work.actor, { role, locationId })) throw forbidden();
  await requireMayGive(work, { role, locationId });
  const id = await addMembership(work, { userId, locationId }, role, work.actor.id);
  if (!id) throw conflict('membership_exists');
  return loadMembership(work, id);
}
