import { listLocations } from '@bellwether/contract/locations/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationDetail } from '@/components/locations/location-detail';
import { LocationSheet } from '@/components/locations/location-sheet';
import { ChipTabs } from '@/components/ui/chips';
import { AddButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { SplitView } from '@/components/ui/split-view';
import { useFormat } from '@/hooks/use-format';
import { useSelection } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';

const SHELVES = ['open', 'archived'] as const;

function LocationList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { selectedId, select } = useSelection('Location');
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('open');
  const [search, setSearch] = useState<string>();
  const locations = usePages(listLocations, { search, archived: shelf === 'archived' });
  const sheet = useSheet();
  const add = { label: t('locations.add'), onPress: sheet.open };
  const empty = {
    open: { title: t('locations.none'), message: t('locations.none_message'), action: add },
    archived: { title: t('locations.none_archived'), message: t('locations.none_archived_message') },
  };

  return (
    <ListScreen
      title={t('locations.title')}
      subtitle={t('locations.menu_detail')}
      actions={<AddButton {...add} />}
      toolbar={
        <>
          <ChipTabs
            options={SHELVES.map((value) => ({ value, label: t(`locations.${value}`) }))}
            value={shelf}
            onChange={setShelf}
          />
          <SearchBox label={t('locations.search')} onSearch={setSearch} />
        </>
      }
    >
      <PagedList
        pages={locations}
        empty={
          search
            ? { icon: 'search', title: t('common.no_matches') }
            : { icon: 'business-outline', ...empty[shelf] }
        }
        renderItem={({ id, name, timezone }) => (
          <Row
            hasChevron
            icon="business"
            title={name}
            detail={format.timeZone(timezone)}
            isSelected={id === selectedId}
            onPress={() => select(id)}
          />
        )}
      />
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </ListScreen>
  );
}

export default function LocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedId } = useSelection('Location');
  return (
    <SplitView
      list={<LocationList />}
      detail={selectedId ? <LocationDetail key={selectedId} id={selectedId} /> : null}
      placeholder={{ icon: 'business-outline', title: t('locations.choose') }}
    />
  );
}
