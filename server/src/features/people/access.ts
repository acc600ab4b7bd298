import { can, type Rights, type Role } from '@bellwether/contract/permissions';

/** Admins invite anyone. Others invite only front desk, to locations whose team they manage. */
export function mayInvite(
  sender: Rights,
  { role, locationIds }: { role: Role; locationIds: string[] },
): boolean {
  if (sender.isAdmin) return true;
  return (
    role === 'front_desk' &&
    locationIds.length > 0 &&
    locationIds.every((id) => can(sender, 'team.manage', id))
  );
}
