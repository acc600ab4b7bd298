import * as z from 'zod';

export const Role = z.enum(['admin', 'manager', 'front_desk']);
export type Role = z.infer<typeof Role>;

export const Permission = z.enum([
  'dashboard.view',
  'members.view',
  'contacts.log',
  'contacts.manage',
  'goals.view',
  'goals.edit',
  'reports.view',
  'sources.import',
  'schedule.view',
  'schedule.request',
  'schedule.edit',
  'schedule.approve',
  'chat.use',
  'chat.announce',
  'tasks.work',
  'boards.manage',
  'studio_requests.submit',
  'studio_requests.review',
  'training.view',
  'training.manage',
  'credits.award',
  'inventory.view',
  'inventory.adjust',
  'inventory.manage',
  'documents.view',
  'documents.manage',
  'team.manage',
  'access_requests.approve',
  'audit.view',
]);
export type Permission = z.infer<typeof Permission>;

/** What a route, socket event or screen asks of its caller. `staff` is anyone with a membership. */
export type Access = Permission | 'admin' | 'staff' | 'signed-in' | 'public';

/** What one person may do. `grants` hold effective permissions; an admin needs none. */
export const Rights = z.object({
  isAdmin: z.boolean(),
  grants: z.array(z.object({ locationId: z.string(), role: Role, permissions: z.array(Permission) })),
});
export type Rights = z.infer<typeof Rights>;

/** Whether these rights meet `access` at the location or, with none given, anywhere. */
export function can(rights: Rights, access: Access, locationId?: string): boolean {
  if (rights.isAdmin || access === 'public' || access === 'signed-in') return true;
  if (access === 'admin') return false;
  return rights.grants.some(
    (grant) =>
      (locationId === undefined || grant.locationId === locationId) &&
      (access === 'staff' || grant.permissions.includes(access)),
  );
}
