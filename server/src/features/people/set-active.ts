import type { Teammate } from '@bellwether/contract/people/schemas';
import type { Work } from '../../core/runtime';
import { endSessionsOf } from '../auth';
import { requireAnAdminRemains } from './access';
import { loadTeammate } from './queries';

/** A deactivated person keeps their memberships, out of force, so that it can be undone. */
export async function setActive(work: Work, id: string, isActive: boolean): Promise<Teammate> {
  const { db, now } = work;
  const changed = await db
    .updateTable('users')
    .set({ deactivatedAt: isActive ? null : now })
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .where('deactivatedAt', isActive ? 'is not' : 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!changed) return loadTeammate(work, id);

  await requireAnAdminRemains(work);
  if (!isActive) await endSessionsOf(work, id);
  for (const placement of await db
    .selectFrom('memberships')
    .select(['userId', 'locationId'])
    .where('userId', '=', id)
    .execute()) {
    for (const feature of work.runtime.features)
      await feature[isActive ? 'onJoined' : 'onLeft']?.(work, placement);
  }
  work.record(isActive ? 'user.reactivated' : 'user.deactivated', { after: changed });
  return loadTeammate(work, id);
}
