import type { Role } from '@bellwether/contract/permissions';
import type { Placement, Writing } from '../../core/runtime';

/** Gives someone a place, unless they have one there already. */
export async function addMembership(
  work: Writing,
  placement: Placement,
  role: Role,
  givenBy: string,
): Promise<void> {
  const after = await work.db
    .insertInto('memberships')
    .values({ ...placement, role, createdAt: work.now })
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!after) return;
  for (const feature of work.runtime.features) await feature.onJoined?.(work, placement);
  work.record('membership.created', { after, userId: givenBy });
  work.afterCommit(() => work.runtime.live.recheckAccess({ userIds: [placement.userId] }));
}

interface InvitedPlaces {
  role: Role;
  locationIds: string[];
  invitedBy: string | null;
}

export async function addInvitedMemberships(
  work: Writing,
  userId: string,
  { role, locationIds, invitedBy }: InvitedPlaces,
): Promise<void> {
  for (const locationId of role === 'admin' ? [null] : locationIds) {
    await addMembership(work, { userId, locationId }, role, invitedBy ?? userId);
  }
}
