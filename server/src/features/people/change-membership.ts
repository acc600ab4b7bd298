import type * as routes from '@bellwether/contract/people/routes';
import { isGrantable, mayManage } from '@bellwether/contract/people/rules';
import type { Membership } from '@bellwether/contract/people/schemas';
import { can, Permission } from '@bellwether/contract/permissions';
import type { Parsed } from '@bellwether/contract/route';
import { loadRights } from '../../core/access/rights';
import { forbidden, invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { grantsTooMuch, lockMembershipFor, requireAnAdminRemains } from './access';
import { loadMembership } from './queries';

export async function changeMembership(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateMembership>,
): Promise<Membership> {
  const { db, actor, runtime } = work;
  const before = await lockMembershipFor(work, id);
  const { userId } = before;
  const role = changes.role ?? before.role;
  const locationId = role === 'admin' ? null : (before.locationId ?? changes.locationId);
  if (locationId === undefined) throw invalid('field_required', 'locationId');
  if (!mayManage(actor, { role, locationId })) throw forbidden();

  // Overrides were made against the old role's defaults, so a new role starts without them.
  const kept = role === before.role ? before : { permissions: [], withheld: [] };
  const { permissions = kept.permissions, withheld = kept.withheld } = changes;
  if (changes.permissions?.some((permission) => !isGrantable(permission, role)))
    throw invalid('goals_need_manager', 'permissions');

  const had = await loadRights(db, userId);
  const after = await db
    .updateTable('memberships')
    .set({ role, locationId, permissions, withheld })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (locationId) {
    const has = await loadRights(db, userId);
    const gained = Permission.options.filter(
      (permission) => can(has, permission, locationId) && !can(had, permission, locationId),
    );
    if (!gained.every((permission) => can(actor, permission, locationId))) throw grantsTooMuch();
  }

  if (locationId !== before.locationId) {
    await requireAnAdminRemains(work);
    for (const feature of runtime.features) {
      await feature.onJoined?.(work, { userId, locationId });
      await feature.onLeft?.(work, { userId, locationId: before.locationId });
    }
  }
  work.record('membership.updated', { before, after });
  work.afterCommit(() => runtime.live.recheckAccess({ userIds: [userId] }));
  return loadMembership(work, id);
}
