import { createItem, deleteItem, updateItem } from '@bellwether/contract/supplies/routes';
import { NewItem, type InventoryItem } from '@bellwether/contract/supplies/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { NumberField } from '@/components/ui/fields/number-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Inline } from '@/components/ui/stack';
import { useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

interface Props {
  /** With none, the form asks for one. */
  locationId: string | undefined;
  item?: InventoryItem;
  onClose: () => void;
}

export function ItemSheet({ locationId, item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const { deselect } = useSelection('InventoryItem');
  const create = useWrite(createItem);
  const update = useWrite(updateItem);
  const remove = useWrite(deleteItem);
  const form = useSchemaForm({
    schema: NewItem,
    defaults: item ?? { locationId, name: '', unit: '' },
    save: ({ name, unit, lowStockAt, ...opening }) =>
      (item
        ? update.send({ id: item.id, name, unit, lowStockAt })
        : create.send({ ...opening, name, unit, lowStockAt })
      ).then(onClose),
  });
  return (
    <FormSheet form={form} title={t(item ? 'supplies.edit' : 'supplies.add')} onClose={onClose}>
      {!locationId && (
        <SelectField
          label={t('people.location')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('locationId')}
        />
      )}
      <TextField label={t('supplies.name')} autoFocus={!item} {...form.field('name')} />
      <Inline gap="snug">
        {!item && <NumberField grow label={t('supplies.in_stock')} {...form.field('quantity')} />}
        <TextField
          grow
          label={t('supplies.unit')}
          placeholder={t('supplies.unit_example')}
          autoCapitalize="none"
          {...form.field('unit')}
        />
      </Inline>
      <NumberField
        label={t('supplies.level')}
        hint={t('supplies.level_hint')}
        {...form.field('lowStockAt')}
      />
      {item && (
        <ConfirmButton
          icon="trash-outline"
          label={t('common.delete')}
          title={t('supplies.delete_title', { name: item.name })}
          message={t('supplies.delete_message')}
          onConfirm={() => remove.run({ id: item.id }, deselect)}
        />
      )}
    </FormSheet>
  );
}
