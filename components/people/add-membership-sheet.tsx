import type { Location } from '@bellwether/contract/locations/schemas';
import { createMembership } from '@bellwether/contract/people/routes';
import { NewMembership, type Teammate } from '@bellwether/contract/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields/select-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { RoleField } from './role-field';

export function AddMembershipSheet({
  person,
  locations,
  onClose,
}: {
  person: Teammate;
  locations: Location[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const { send } = useWrite(createMembership);
  const form = useSchemaForm({
    schema: NewMembership,
    defaults: { userId: person.id, role: 'front_desk', locationId: locations[0]?.id },
    save: (membership) => send(membership).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('people.add_access')} subtitle={person.name} onClose={onClose}>
      <RoleField
        roles={isAdmin ? ['front_desk', 'manager', 'admin'] : ['front_desk']}
        {...form.field('role')}
      />
      {form.values.role === 'admin' ? (
        <Text tone="muted">{t('people.admin_holds_all')}</Text>
      ) : (
        <SelectField
          label={t('people.location')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('locationId')}
        />
      )}
    </FormSheet>
  );
}
