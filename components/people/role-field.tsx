import type { Role } from '@bellwether/contract/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import type { FieldBinding } from '@/hooks/use-schema-form';

export function RoleField<Offered extends Role>({
  roles,
  ...field
}: { roles: Offered[] } & FieldBinding<NoInfer<Offered> | undefined, NoInfer<Offered>>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('people.role')}
      options={roles.map((value) => ({ value, label: t(`common.roles.${value as Role}`) }))}
      {...field}
    />
  );
}
