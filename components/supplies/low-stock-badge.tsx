import { countLowItems } from '@bellwether/contract/supplies/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { useCan, useCurrentLocation } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';

export function LowStockBadge(): ReactElement | null {
  const { t } = useTranslation();
  const locationId = useCurrentLocation()?.id;
  const count = useRead(countLowItems, { locationId }, { enabled: useCan('inventory.view') }).data?.count;
  return count ? <Badge label={t('supplies.low_count', { count })} tone="bad" /> : null;
}
