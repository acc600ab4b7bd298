import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoicesField } from '@/components/ui/fields/choice-field';
import { OptionSheet } from '@/components/ui/option-list';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';

const MOST_CHIPS = 8;

interface Props extends FieldBinding<string[] | undefined, string[]> {
  locations: Location[];
  hint?: string;
}

/** Any number of locations. A large chain shows only the chosen ones, and searches for more. */
export function LocationsField({ locations, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const chosen = field.value ?? [];
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  const isLarge = options.length > MOST_CHIPS;
  return (
    <>
      <ChoicesField
        label={t('locations.title')}
        options={isLarge ? options.filter(({ value }) => chosen.includes(value)) : options}
        {...field}
      />
      {isLarge && <Button kind="secondary" icon="add" label={t('locations.choose')} onPress={sheet.open} />}
      {sheet.isOpen && (
        <OptionSheet
          title={t('locations.choose')}
          options={options.filter(({ value }) => !chosen.includes(value))}
          onChoose={(id) => field.onChange([...chosen, id])}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
