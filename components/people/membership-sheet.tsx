import { deleteMembership, updateMembership } from '@bellwether/contract/people/routes';
import { RoleDefault, type Membership } from '@bellwether/contract/people/schemas';
import { can, type Permission } from '@bellwether/contract/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { FormSheet } from '@/components/ui/form-sheet';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { PermissionSwitches } from './permission-switches';
import { RoleField } from './role-field';

interface Props {
  name: string;
  /** One at a location; an admin's has nothing to edit. */
  membership: Membership;
  roleDefaults: RoleDefault[];
  onClose: () => void;
}

const without = (permissions: Permission[], others: Permission[]): Permission[] =>
  permissions.filter((permission) => !others.includes(permission));

export function MembershipSheet({ name, membership, roleDefaults, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const update = useWrite(updateMembership);
  const remove = useWrite(deleteMembership);
  const { id, locationId, locationName: location } = membership;
  const defaultsOf = (role: string): Permission[] =>
    roleDefaults.find((each) => each.role === role)?.permissions ?? [];
  const held = without([...defaultsOf(membership.role), ...membership.permissions], membership.withheld);

  // The form holds what the person may do. How that differs from the role's defaults is what gets saved.
  const form = useSchemaForm({
    schema: RoleDefault,
    defaults: { role: membership.role as RoleDefault['role'], permissions: held },
    save: ({ role, permissions }) =>
      update
        .send({
          id,
          role,
          permissions: without(permissions, defaultsOf(role)),
          withheld: without(defaultsOf(role), permissions),
        })
        .then(onClose),
  });
  const { role } = form.values;

  function handleRoleChange(chosen: RoleDefault['role']): void {
    form.field('role').onChange(chosen);
    form.field('permissions').onChange(chosen === membership.role ? held : defaultsOf(chosen));
  }

  return (
    <FormSheet form={form} title={name} subtitle={location ?? undefined} onClose={onClose}>
      {me.isAdmin && <RoleField roles={['front_desk', 'manager']} value={role} onChange={handleRoleChange} />}
      <ConfirmButton
        label={t('people.remove')}
        title={t('people.remove_title', { name, location })}
        message={t('people.remove_message')}
        onConfirm={() => remove.run({ id }, onClose)}
      />
      <PermissionSwitches
        role={role}
        roleDefaults={defaultsOf(role)}
        isOffered={(permission) => held.includes(permission) || can(me, permission, locationId ?? undefined)}
        {...form.field('permissions')}
      />
    </FormSheet>
  );
}
