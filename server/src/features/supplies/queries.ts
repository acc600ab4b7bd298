import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/supplies/routes';
import type { InventoryItem } from '@bellwether/contract/supplies/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { heldAtRow } from '../../core/access/rights';
import { holdsSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';

export const ITEM_FIELDS = [
  'id',
  'locationId',
  'name',
  'unit',
  'quantity',
  'lowStockAt',
  sql<boolean>`not is_stocked`.as('isLow'),
] as const;

export function selectItems({ db }: Reading): SelectQueryBuilder<DB, 'inventoryItems', InventoryItem> {
  return db.selectFrom('inventoryItems').select(ITEM_FIELDS);
}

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
  if (search) query = query.where(holdsSearch(sql.ref('sortName'), search));
  if (low) query = query.where('isStocked', 'is', false);
  return fetchPage(query, paging, ['isStocked', 'sortName', 'id']);
}
