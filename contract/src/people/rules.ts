import { can, Role, type Permission, type Rights } from '../permissions';

/** The roles, lowest first, up to the one that these rights have at a location. */
export function rolesUpToOwn(rights: Rights, locationId: string | null): Role[] {
  const own = rights.isAdmin ? 'admin' : rights.grants.find((grant) => grant.locationId === locationId)?.role;
  return own ? Role.options.slice(Role.options.indexOf(own)).reverse() : [];
}

/** Admins manage every membership. Others manage only front desk, where they manage the team. */
export function mayManage(
  rights: Rights,
  { role, locationId }: { role: Role; locationId: string | null },
): boolean {
  return (
    rights.isAdmin || (role === 'front_desk' && locationId !== null && can(rights, 'team.manage', locationId))
  );
}

export function isGrantable(permission: Permission, role: Role): boolean {
  return permission !== 'goals.edit' || role !== 'front_desk';
}
