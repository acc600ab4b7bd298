import type { InventoryItem } from '@bellwether/contract/supplies/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useOtherLocationName } from '@/hooks/use-other-location-name';

interface Props {
  item: InventoryItem;
  isSelected: boolean;
  onPress: () => void;
}

export function ItemRow({ item, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const elsewhere = useOtherLocationName(item.locationId);
  return (
    <Row
      {...row}
      title={item.name}
      detail={elsewhere ?? t('supplies.low_at', { level: format.number(item.lowStockAt) })}
      trailing={
        <>
          {item.isLow && <Badge label={t('supplies.low')} tone="bad" />}
          <Stack style={styles.stock}>
            <Text variant="card">{format.number(item.quantity)}</Text>
            <Text variant="detail" numberOfLines={1}>
              {item.unit}
            </Text>
          </Stack>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ stock: { alignItems: 'flex-end', minWidth: 52, maxWidth: '40%' } });
