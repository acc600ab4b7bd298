import { isGrantable } from '@bellwether/contract/people/rules';
import { Permission, type Role } from '@bellwether/contract/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { byArea } from './permission-areas';

interface Props extends FieldBinding<Permission[]> {
  role: Role;
  /** Shown beside each switch. */
  roleDefaults?: Permission[];
  isOffered?: (permission: Permission) => boolean;
}

export function PermissionSwitches({
  role,
  roleDefaults,
  isOffered,
  value,
  onChange,
}: Props): ReactElement[] {
  const { t } = useTranslation();
  const offered = Permission.options.filter((each) => isGrantable(each, role) && (isOffered?.(each) ?? true));
  return byArea(offered).map(({ area, permissions }) => (
    <Stack key={area}>
      <Text role="heading" aria-level={2} variant="row" tone="accent">
        {t(`people.areas.${area}`)}
      </Text>
      {permissions.map((permission) => (
        <SwitchField
          key={permission}
          label={t(`permissions.${permission}`)}
          hint={
            roleDefaults && t(roleDefaults.includes(permission) ? 'people.default_on' : 'people.default_off')
          }
          value={value.includes(permission)}
          onChange={(isOn) =>
            onChange(Permission.options.filter((each) => (each === permission ? isOn : value.includes(each))))
          }
        />
      ))}
    </Stack>
  ));
}
