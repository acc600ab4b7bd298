import { can } from '@bellwether/contract/permissions';
import { getItem, listAdjustments, listInventory } from '@bellwether/contract/supplies/routes';
import type { InventoryAdjustment } from '@bellwether/contract/supplies/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Ledger, LedgerTotal, type LedgerLine } from '@/components/ui/ledger';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { useListedRecord, usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { AdjustSheet } from './adjust-sheet';
import { ItemSheet } from './item-sheet';

export function ItemDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const query = useListedRecord(getItem, listInventory, id);
  const history = usePages(listAdjustments, { id });
  const elsewhere = useOtherLocationName(query.data?.locationId);
  const adjuster = useSheet();
  const editor = useSheet();

  function describe({ kind, reason, userName, day, time, quantityAfter }: InventoryAdjustment): LedgerLine {
    const title = kind === 'count' && reason ? t('supplies.count_with_note', { reason }) : reason;
    return {
      title: title || t(`supplies.kinds.${kind}`),
      detail: `${format.day(day, { dateStyle: 'medium' })}, ${format.time(time)} · ${userName}`,
      outcome: t('supplies.left', { quantity: format.number(quantityAfter) }),
    };
  }

  return (
    <Loaded query={query} isInset>
      {(item) => (
        <Screen
          title={item.name}
          subtitle={elsewhere}
          actions={
            can(me, 'inventory.manage', item.locationId) && (
              <IconButton icon="create-outline" label={t('supplies.edit')} onPress={editor.open} />
            )
          }
          footer={
            can(me, 'inventory.adjust', item.locationId) && (
              <Button icon="swap-vertical" label={t('supplies.adjust')} onPress={adjuster.open} />
            )
          }
        >
          <LedgerTotal
            label={t('supplies.in_stock')}
            total={item.quantity}
            unit={item.unit}
            note={t('supplies.low_at', { level: format.number(item.lowStockAt) })}
            trailing={item.isLow && <Badge label={t('supplies.low')} tone="bad" />}
          />
          <Ledger entries={history} describe={describe} />
          {adjuster.isOpen && <AdjustSheet item={item} onClose={adjuster.close} />}
          {editor.isOpen && <ItemSheet item={item} locationId={item.locationId} onClose={editor.close} />}
        </Screen>
      )}
    </Loaded>
  );
}
