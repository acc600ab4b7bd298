import { can, type Permission } from '@bellwether/contract/permissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields/select-field';
import { useMe } from '@/hooks/use-me';
import type { FieldBinding } from '@/hooks/use-schema-form';

const NOWHERE = '';

interface Props extends FieldBinding<string | null | undefined, string> {
  permission: Permission;
  /** For a record that can do without a location: what that is called, and what it means. */
  nowhere?: { label: string; detail: string; onChoose: () => void } | false;
}

/** The location of a new record, among those where the user may add it. It hides where there is nothing to choose. */
export function PlaceField({ permission, nowhere, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const options = [
    ...(nowhere ? [{ ...nowhere, value: NOWHERE }] : []),
    ...me.locations
      .filter(({ id }) => can(me, permission, id))
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (options.length === 1 && options[0]?.value === value) return null;
  return (
    <SelectField
      label={t('locations.one')}
      hint={nowhere && !value ? nowhere.detail : undefined}
      options={options}
      value={value ?? NOWHERE}
      error={error}
      onChange={(chosen) => (nowhere && chosen === NOWHERE ? nowhere.onChoose() : onChange(chosen))}
    />
  );
}
