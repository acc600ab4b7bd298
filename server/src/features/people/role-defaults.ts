import { isGrantable } from '@bellwether/contract/people/rules';
import type { RoleDefault } from '@bellwether/contract/people/schemas';
import type { Page } from '@bellwether/contract/primitives';
import { onePage } from '../../core/database/paging';
import { invalid } from '../../core/refusal';
import type { Scope, Work } from '../../core/runtime';

export async function listRoleDefaults({ db }: Scope): Promise<Page<RoleDefault>> {
  return onePage(
    await db.selectFrom('roleDefaults').selectAll().orderBy('role').$castTo<RoleDefault>().execute(),
  );
}

export async function setRoleDefault(work: Work, { role, permissions }: RoleDefault): Promise<RoleDefault> {
  if (permissions.some((permission) => !isGrantable(permission, role)))
    throw invalid('goals_need_manager', 'permissions');
  const before = await work.db
    .selectFrom('roleDefaults')
    .select(['role as id', 'permissions'])
    .where('role', '=', role)
    .forUpdate()
    .executeTakeFirstOrThrow();
  await work.db.updateTable('roleDefaults').set({ permissions }).where('role', '=', role).execute();
  work.record(`role_default.${role}_updated`, { before, after: { id: role, permissions } });
  work.afterCommit(() => work.runtime.live.recheckAccess('company'));
  return { role, permissions };
}
