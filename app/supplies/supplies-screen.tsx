import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentsPane } from '@/components/files/documents-pane';
import { AtOneLocation } from '@/components/locations/at-one-location';
import { InventoryList } from '@/components/supplies/inventory-list';
import { ItemDetail } from '@/components/supplies/item-detail';
import { ChipTabs } from '@/components/ui/chips';
import { SplitView } from '@/components/ui/split-view';
import { useCan, useCurrentLocation } from '@/hooks/use-me';
import { useNavigation, useParams } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

const SECTIONS = ['inventory', 'documents'] as const;

export default function SuppliesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentLocation();
  const seesInventory = useCan('inventory.view');
  const seesDocuments = useCan('documents.view');
  const { section: chosen = 'inventory', show, id } = useParams<'Supplies'>();
  useOnLocationSwitch(() => navigation.navigate('Supplies', { section: chosen, show }));

  const title = t('supplies.title');
  const tabs = seesInventory && seesDocuments && (
    <ChipTabs
      options={SECTIONS.map((value) => ({ value, label: t(`supplies.sections.${value}`) }))}
      value={chosen}
      onChange={(section) => navigation.navigate('Supplies', { section })}
    />
  );
  if (!id && seesDocuments && (chosen === 'documents' || !seesInventory)) {
    return (
      <AtOneLocation title={title} tabs={tabs}>
        {(location) => <DocumentsPane location={location} title={title} tabs={tabs} />}
      </AtOneLocation>
    );
  }
  return (
    <SplitView
      list={<InventoryList key={current?.id} location={current} tabs={tabs} />}
      detail={id ? <ItemDetail key={id} id={id} /> : null}
      placeholder={{
        icon: 'cube-outline',
        title: t('supplies.choose'),
        message: t('supplies.choose_message'),
      }}
    />
  );
}
