import type { Location } from '@bellwether/contract/locations/schemas';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { OptionList } from '@/components/ui/option-list';
import { RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useCurrentLocation, useMe } from '@/hooks/use-me';
import { useSheet } from '@/hooks/use-sheet';
import { chooseLocation } from '@/src/store/location';
import { LocationSheet } from './location-sheet';

interface Props {
  title: string;
  /** For a screen whose other sections need no location. */
  tabs?: ReactNode;
  /** For a screen with no draft to carry across, which then switches without being built again. */
  keepsState?: boolean;
  children: (location: Location) => ReactNode;
}

/** For a screen that needs one location. It starts afresh on a switch, and under "All locations" offers them. */
export function AtOneLocation({ title, tabs, keepsState, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const current = useCurrentLocation();
  const sheet = useSheet();
  if (current) return <Fragment key={keepsState ? undefined : current.id}>{children(current)}</Fragment>;

  return (
    <Screen isFullWidth title={title} subtitle={t('locations.choose')}>
      {tabs}
      {locations.length === 0 ? (
        <EmptyState
          icon="business-outline"
          title={t('locations.none')}
          message={t('locations.none_message')}
          action={{ label: t('locations.add'), onPress: sheet.open }}
        />
      ) : (
        <RowGroup>
          <OptionList
            linkIcon="location"
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            onChoose={chooseLocation}
          />
        </RowGroup>
      )}
      {sheet.isOpen && <LocationSheet onSaved={({ id }) => chooseLocation(id)} onClose={sheet.close} />}
    </Screen>
  );
}
