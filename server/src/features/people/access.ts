import { mayManage, rolesUpToOwn } from '@bellwether/contract/people/rules';
import { can, type Permission, type Rights, type Role } from '@bellwether/contract/permissions';
import type { Selectable } from 'kysely';
import { loadRights, loadRightsOfEach } from '../../core/access/rights';
import { lockByName } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { conflict, forbidden, notFound, Refusal } from '../../core/refusal';
import type { Reading, Scope, Work } from '../../core/runtime';

interface Place {
  role: Role;
  locationId: string | null;
}

interface InvitedPlaces {
  role: Role;
  locationIds: string[];
}

export const grantsTooMuch = (): Refusal => new Refusal(403, { code: 'grants_more_than_held' });

export function placesOf({ role, locationIds }: InvitedPlaces): Place[] {
  return (role === 'admin' ? [null] : locationIds).map((locationId) => ({ role, locationId }));
}

type RoleDefaults = Pick<Selectable<DB['roleDefaults']>, 'role' | 'permissions'>[];

function loadDefaults({ db }: Scope): Promise<RoleDefaults> {
  return db.selectFrom('roleDefaults').select(['role', 'permissions']).execute();
}

/** Nobody gives a role above their own, or one that holds more than they do. */
function mayGive(defaults: RoleDefaults, giver: Rights, { role, locationId }: Place): boolean {
  if (giver.isAdmin) return true;
  if (!locationId || !rolesUpToOwn(giver, locationId).includes(role)) return false;
  const given = defaults.find((each) => each.role === role);
  return given?.permissions.every((permission) => can(giver, permission as Permission, locationId)) ?? false;
}

export async function requireMayGive(reading: Reading, place: Place): Promise<void> {
  if (!mayGive(await loadDefaults(reading), reading.actor, place)) throw grantsTooMuch();
}

export function mayManageInvite(rights: Rights, invite: InvitedPlaces): boolean {
  const places = placesOf(invite);
  return rights.isAdmin || (places.length > 0 && places.every((place) => mayManage(rights, place)));
}

/** An invite dies when it expires, or when its sender loses the right to send it. */
export async function keepLiveInvites(
  scope: Scope,
  invites: Selectable<DB['invites']>[],
): Promise<Selectable<DB['invites']>[]> {
  const defaults = await loadDefaults(scope);
  const rightsOf = await loadRightsOfEach(
    scope.db,
    invites.flatMap(({ invitedBy }) => invitedBy ?? []),
  );
  return invites.filter((invite) => {
    if (invite.state !== 'pending' || new Date(invite.expiresAt) <= scope.now) return false;
    if (!invite.invitedBy) return true;
    const sender = rightsOf(invite.invitedBy);
    return (
      placesOf(invite).every((place) => mayGive(defaults, sender, place)) && mayManageInvite(sender, invite)
    );
  });
}

export async function lockMembershipFor(
  { db, actor }: Work,
  id: string,
): Promise<Selectable<DB['memberships']>> {
  const membership = await db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const isAboveCaller = !actor.isAdmin && (await loadRights(db, membership.userId)).isAdmin;
  if (!mayManage(actor, membership) || isAboveCaller) throw forbidden();
  return membership;
}

/** Call it after any change that can take an admin away. The lock makes two such changes see each other. */
export async function requireAnAdminRemains({ db }: Scope): Promise<void> {
  await lockByName(db, 'admins');
  await db
    .selectFrom('grants')
    .select('userId')
    .where('locationId', 'is', null)
    .limit(1)
    .executeTakeFirstOrThrow(() => conflict('last_admin'));
}
