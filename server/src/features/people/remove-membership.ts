import type * as routes from '@bellwether/contract/people/routes';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { Work, Writing } from '../../core/runtime';
import { lockMembershipFor, requireAnAdminRemains } from './access';

/** Removes one membership, or all of a person's, and lets each feature do its part. */
export async function removeMemberships(
  work: Writing,
  which: { id: string } | { userId: string },
): Promise<void> {
  const removed = await work.db
    .deleteFrom('memberships')
    .where((row) => row.and(which))
    .returning(['id', 'userId', 'locationId', 'role'])
    .execute();
  if (removed.some(({ role }) => role === 'admin')) await requireAnAdminRemains(work);
  for (const before of removed) {
    const { userId, locationId } = before;
    for (const feature of work.runtime.features) await feature.onLeft?.(work, { userId, locationId });
    work.record('membership.deleted', { before });
    work.afterCommit(() => work.runtime.live.recheckAccess({ userIds: [userId] }));
  }
}

export async function deleteMembership(
  work: Work,
  { id }: Parsed<typeof routes.deleteMembership>,
): Promise<Done> {
  await lockMembershipFor(work, id);
  await removeMemberships(work, { id });
  return DONE;
}
