import { createLocation, getLocationOptions, updateLocation } from '@bellwether/contract/locations/routes';
import { NewLocation, type Location } from '@bellwether/contract/locations/schemas';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/ui/fields/number-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

interface Props {
  location?: Location;
  onSaved?: (location: Location) => void;
  onClose: () => void;
}

/** A new location is most likely where the device is. */
function likelyLocation(): NewLocation {
  return {
    name: '',
    timezone: getCalendars()[0].timeZone ?? 'UTC',
    currency: getLocales()[0].currencyCode ?? 'USD',
    firstWeekday: 1,
    sourceStudioId: '',
    storageLimitMb: 2048,
  };
}

export function LocationSheet({ location, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezones = [], currencies = [] } = useRead(getLocationOptions, {}).data ?? {};
  const create = useWrite(createLocation);
  const update = useWrite(updateLocation);
  const form = useSchemaForm({
    schema: NewLocation,
    defaults: location ?? likelyLocation(),
    async save(values) {
      const saved = await (location ? update.send({ ...values, id: location.id }) : create.send(values));
      onClose();
      onSaved?.(saved);
    },
  });

  return (
    <FormSheet form={form} title={t(location ? 'locations.edit' : 'locations.add')} onClose={onClose}>
      <TextField
        label={t('locations.name')}
        autoFocus={!location}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <SelectField
        label={t('locations.timezone')}
        options={[...new Set([form.values.timezone, ...timezones])].map((zone) => ({
          value: zone,
          label: format.timeZone(zone),
        }))}
        {...form.field('timezone')}
      />
      <SelectField
        label={t('locations.currency')}
        options={currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))}
        {...form.field('currency')}
      />
      <SelectField
        label={t('locations.first_weekday')}
        options={[1, 2, 3, 4, 5, 6, 0].map((weekday) => ({ value: weekday, label: format.weekday(weekday) }))}
        {...form.field('firstWeekday')}
      />
      <TextField
        label={t('locations.source_studio_id')}
        hint={t('locations.source_studio_id_hint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('sourceStudioId')}
      />
      <NumberField label={t('locations.storage_limit')} {...form.field('storageLimitMb')} />
    </FormSheet>
  );
}
