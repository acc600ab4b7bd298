import { listRoleDefaults, setRoleDefault } from '@bellwether/contract/people/routes';
import { RoleDefault } from '@bellwether/contract/people/schemas';
import { Permission } from '@bellwether/contract/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSwitches } from '@/components/people/permission-switches';
import { RoleComparison } from '@/components/people/role-comparison';
import { FormSheet } from '@/components/ui/form-sheet';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useRead } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

function RoleSheet({ defaults, onClose }: { defaults: RoleDefault; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(setRoleDefault);
  const form = useSchemaForm({
    schema: RoleDefault,
    defaults,
    save: (changed) => send(changed).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(`common.roles.${defaults.role}`)}
      subtitle={t('people.defaults_apply')}
      onClose={onClose}
    >
      <PermissionSwitches role={defaults.role} {...form.field('permissions')} />
    </FormSheet>
  );
}

function RoleRow({ defaults }: { defaults: RoleDefault }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Row
        hasChevron
        title={t(`common.roles.${defaults.role}`)}
        detail={t('people.holds', { held: defaults.permissions.length, total: Permission.options.length })}
        onPress={sheet.open}
      />
      {sheet.isOpen && <RoleSheet defaults={defaults} onClose={sheet.close} />}
    </>
  );
}

export default function RoleDefaultsScreen(): ReactElement {
  const { t } = useTranslation();
  const roles = useRead(listRoleDefaults, {});
  return (
    <Screen title={t('people.defaults')} subtitle={t('people.defaults_detail')}>
      <Loaded query={roles}>
        {({ items }) => (
          <>
            <RowGroup>
              <Row title={t('common.roles.admin')} detail={t('people.admin_holds_all')} />
              {items.map((defaults) => (
                <RoleRow key={defaults.role} defaults={defaults} />
              ))}
            </RowGroup>
            <RoleComparison roles={items} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
