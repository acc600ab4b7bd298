import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/supplies/routes';
import type { InventoryAdjustment, InventoryItem } from '@bellwether/contract/supplies/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { heldAtRow } from '../../core/access/rights';
import { wallClock } from '../../core/calendar';
import { matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading } from '../../core/runtime';
import { loadLocation } from '../locations';

export const ITEM_FIELDS = [
  'id',
  'locationId',
  'name',
  'unit',
  'quantity',
  'lowStockAt',
  sql<boolean>`not is_stocked`.as('isLow'),
] as const;

/** The items that the caller may see, at one location or all that are open. */
export function visibleItems(
  { db, actor }: Reading,
  locationId: string | undefined,
): SelectQueryBuilder<DB, 'inventoryItems', object> {
  const all = db.selectFrom('inventoryItems').where(heldAtRow(actor, 'inventory.view'));
  const archived = db.selectFrom('locations').select('id').where('archivedAt', 'is not', null);
  return locationId ? all.where('locationId', '=', locationId) : all.where('locationId', 'not in', archived);
}

export function listInventory(
  reading: Reading,
  { locationId, search, low, ...paging }: Parsed<typeof routes.listInventory>,
): Promise<Page<InventoryItem>> {
  let query = visibleItems(reading, locationId).select([...ITEM_FIELDS, 'isStocked', 'sortName']);
  if (search) query = query.where(matchesSearch('name', search));
  if (low) query = query.where('isStocked', 'is', false);
  return fetchPage(query, paging, ['isStocked', 'sortName', 'id']);
}

export async function loadItemFor(
  reading: Reading,
  id: string,
  { lock = false } = {},
): Promise<InventoryItem> {
  const query = reading.db.selectFrom('inventoryItems').select(ITEM_FIELDS).where('id', '=', id);
  const item = await (lock ? query.forUpdate() : query).executeTakeFirstOrThrow(notFound);
  reading.authorize(item.locationId);
  return item;
}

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
