import { pathToConcern } from '@bellwether/contract/attention/rules';
import type { Concern, ConcernKind } from '@bellwether/contract/attention/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/option-list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useCurrentLocation, useMe } from '@/hooks/use-me';
import { useOpenPath } from '@/hooks/use-open-path';
import { useSheet } from '@/hooks/use-sheet';
import { sharedWording } from '@/src/i18n';
import type { IconName } from '@/src/navigation';

const ICONS: Record<ConcernKind, IconName> = {
  failing_sources: 'cloud-offline',
  open_shifts: 'hand-left',
  never_contacted: 'call',
  goals_behind: 'flag',
  sick_calls: 'medkit',
  time_off: 'airplane',
  coverage: 'swap-horizontal',
  access_requests: 'person-add',
  studio_requests: 'file-tray-full',
  completions: 'school',
  low_stock: 'cube',
  expiring_training: 'ribbon',
  expiring_agreements: 'document-text',
};

/** Opens the place to deal with it, asking first at which location if there are several. */
export function ConcernRow({
  concern: { kind, count, places },
  rule,
}: {
  concern: Concern;
  rule?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const spansLocations = useCurrentLocation() === undefined;
  const openPath = useOpenPath();
  const sheet = useSheet();
  const title = sharedWording(`concerns.${kind}`, { count });
  const nameOf = (locationId?: string | null): string =>
    locations.find(({ id }) => id === locationId)?.name ?? '';
  const firstName = nameOf(places[0]?.locationId);

  function openPlace(index: number): void {
    const place = places[index];
    if (place) openPath(pathToConcern(kind, place), place.locationId);
  }

  return (
    <>
      <Row
        hasChevron
        icon={ICONS[kind]}
        title={title}
        onPress={places.length > 1 ? sheet.open : () => openPlace(0)}
      >
        {spansLocations && firstName !== '' && (
          <Text variant="detail" tone="plain">
            {t('attention.where', { name: firstName, count: places.length - 1 })}
          </Text>
        )}
        {rule !== undefined && <Text variant="detail">{rule}</Text>}
      </Row>
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={places.map((place, index) => ({
            value: index,
            label: nameOf(place.locationId),
            detail: sharedWording(`concerns.${kind}`, { count: place.count }),
          }))}
          onChoose={openPlace}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
