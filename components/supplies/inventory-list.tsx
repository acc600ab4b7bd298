import type { Location } from '@bellwether/contract/locations/schemas';
import { countLowItems, exportShoppingList, listInventory } from '@bellwether/contract/supplies/routes';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { AddButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { Inline } from '@/components/ui/stack';
import { useDownload } from '@/hooks/use-files';
import { useCan } from '@/hooks/use-me';
import { useNavigation, useParams, useSelection } from '@/hooks/use-navigation';
import { usePages, useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { space } from '@/src/theme';
import { ItemRow } from './item-row';
import { ItemSheet } from './item-sheet';

interface Props {
  /** None under "All locations". */
  location: Location | undefined;
  tabs: ReactNode;
}

function LowStockBar({
  locationId,
  isLowOnly,
}: {
  locationId?: string;
  isLowOnly: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<'Supplies'>();
  const download = useDownload();
  const mayExport = useCan('reports.view');
  const count = useRead(countLowItems, { locationId }).data?.count ?? 0;
  if (count === 0 && !isLowOnly) return null;
  return (
    <Inline wrap style={styles.bar}>
      <Chip
        role="checkbox"
        icon={isLowOnly ? 'checkmark' : 'filter'}
        label={t('supplies.low_count', { count })}
        aria-checked={isLowOnly}
        isActive={isLowOnly}
        onPress={() => navigation.setParams({ show: isLowOnly ? undefined : 'low' })}
      />
      {mayExport && count > 0 && (
        <Button
          kind="quiet"
          icon="download-outline"
          label={t('supplies.shopping_list')}
          isBusy={download.isPending}
          onPress={() =>
            download.openExport(exportShoppingList, { locationId }, `${t('supplies.shopping_list')}.csv`)
          }
        />
      )}
    </Inline>
  );
}

export function InventoryList({ location, tabs }: Props): ReactElement {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection('InventoryItem');
  const isLowOnly = useParams<'Supplies'>().show === 'low';
  const [search, setSearch] = useState<string>();
  const items = usePages(listInventory, { locationId: location?.id, search, low: isLowOnly });
  const sheet = useSheet();
  const add = useCan('inventory.manage') && { label: t('supplies.add'), onPress: sheet.open };

  function explainEmpty(): EmptyStateProps {
    if (search) return { icon: 'search', title: t('common.no_matches') };
    if (isLowOnly) return { icon: 'checkmark-circle-outline', title: t('supplies.none_low') };
    const message = t(add ? 'supplies.none_message' : 'supplies.none_message_staff');
    return { icon: 'cube-outline', title: t('supplies.none'), message, action: add };
  }

  return (
    <ListScreen
      title={t('supplies.title')}
      subtitle={location ? t('supplies.stock_at', { name: location.name }) : t('supplies.stock_everywhere')}
      actions={add && <AddButton {...add} />}
      toolbar={
        <>
          {tabs}
          <SearchBox label={t('supplies.search')} onSearch={setSearch} />
          <LowStockBar locationId={location?.id} isLowOnly={isLowOnly} />
        </>
      }
    >
      <PagedList
        pages={items}
        empty={explainEmpty()}
        renderItem={(item) => (
          <ItemRow item={item} isSelected={item.id === selectedId} onPress={() => select(item.id)} />
        )}
      />
      {sheet.isOpen && <ItemSheet locationId={location?.id} onClose={sheet.close} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', rowGap: 0, marginVertical: -space.hair },
});
