import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/supplies/routes';
import type { InventoryAdjustment } from '@bellwether/contract/supplies/schemas';
import { wallClock } from '../../core/calendar';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { loadLocation } from '../locations';
import { loadItemFor } from './access';

export async function listAdjustments(
  reading: Reading,
  { id: itemId, ...paging }: Parsed<typeof routes.listAdjustments>,
): Promise<Page<InventoryAdjustment>> {
  const { timezone } = await loadLocation(reading, (await loadItemFor(reading, itemId)).locationId);
  const query = reading.db
    .selectFrom('inventoryAdjustments as adjustment')
    .innerJoin('users', 'users.id', 'adjustment.userId')
    .selectAll('adjustment')
    .select('users.name as userName')
    .where('itemId', '=', itemId);
  const page = await fetchPage(query, paging, ['seq'], 'desc');
  return {
    ...page,
    items: page.items.map((row) => {
      const moment = wallClock(row.createdAt, timezone);
      return { ...row, day: moment.slice(0, 10), time: moment.slice(11) };
    }),
  };
}
