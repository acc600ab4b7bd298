import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chips';
import { OptionSheet } from '@/components/ui/option-list';
import { Text } from '@/components/ui/text';
import { useCurrentLocation, useMe } from '@/hooks/use-me';
import { useSheet } from '@/hooks/use-sheet';
import { ALL_LOCATIONS, chooseLocation } from '@/src/store/location';

export function LocationSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, locations } = useMe();
  const current = useCurrentLocation();
  const sheet = useSheet();
  if (!isAdmin && !current) return <Text variant="card">{t('common.app_name')}</Text>;

  const everywhere = { id: ALL_LOCATIONS, name: t('locations.all') };
  const { id, name } = current ?? everywhere;
  const options = (isAdmin ? [everywhere, ...locations] : locations).map((location) => ({
    value: location.id,
    label: location.name,
  }));

  function handleChoose(locationId: string): void {
    void selectionAsync();
    chooseLocation(locationId);
  }

  return (
    <>
      <Chip
        isActive
        icon="location"
        trailingIcon="chevron-down"
        label={name}
        aria-label={t('locations.switch_from', { name })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('locations.switch')}
          options={options}
          value={id}
          onChoose={handleChoose}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
