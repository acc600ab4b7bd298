import type { Language } from '@bellwether/contract/language';
import type { InventoryItem } from '@bellwether/contract/supplies/schemas';
import { findHolders, heldAtRow } from '../../core/access/rights';
import { anyOf } from '../../core/database/expressions';
import type { CsvRow } from '../../core/http/send-csv';
import type { Reading, Scope, Work } from '../../core/runtime';
import { word } from '../../core/wording';
import { loadLocation } from '../locations';
import { notify } from '../notifications';
import { visibleItems } from './queries';

const SHOPPING_COLUMNS = ['location', 'name', 'quantity', 'lowStockAt', 'unit'] as const;

/** A row for each of these locations that has low items. The app lists them at `/supplies?show=low`. */
export function countLowStock(
  { db }: Scope,
  locationIds: readonly string[],
): Promise<{ locationId: string; count: number }[]> {
  return db
    .selectFrom('inventoryItems')
    .select(['locationId', db.fn.countAll<number>().as('count')])
    .where('isStocked', 'is', false)
    .where('locationId', '=', anyOf(locationIds))
    .groupBy('locationId')
    .execute();
}

export function countLowItems(reading: Reading, locationId: string | undefined): Promise<{ count: number }> {
  return visibleItems(reading, locationId)
    .select(reading.db.fn.countAll<number>().as('count'))
    .where('isStocked', 'is', false)
    .executeTakeFirstOrThrow();
}

export async function tabulateShoppingList(
  reading: Reading,
  locationId: string | undefined,
  language: Language,
): Promise<CsvRow[]> {
  const items = await visibleItems(reading, locationId)
    .innerJoin('locations', 'locations.id', 'locationId')
    .select(['locations.name as location', 'inventoryItems.name', 'quantity', 'lowStockAt', 'unit'])
    .where(heldAtRow(reading.actor, 'reports.view'))
    .where('isStocked', 'is', false)
    .orderBy('location')
    .orderBy('sortName')
    .execute();
  return [
    SHOPPING_COLUMNS.map((column) => word(language, `exports.shopping_list.${column}`)),
    ...items.map((item) => SHOPPING_COLUMNS.map((column) => item[column])),
  ];
}

/** Managers hear when an item crosses its level, and not again until it has been restocked. */
export async function tellIfTurnedLow(
  work: Work,
  before: InventoryItem,
  after: InventoryItem,
): Promise<void> {
  if (before.isLow || !after.isLow) return;
  const { id, locationId, name, quantity, unit } = after;
  const location = await loadLocation(work, locationId);
  await notify(
    work,
    await findHolders(work.db, 'inventory.manage', locationId, { admins: 'if nobody else' }),
    {
      type: 'stock_low',
      category: 'supplies',
      path: `/supplies/items/${id}`,
      locationId,
      values: { name, quantity, unit, location: location.name },
    },
  );
}
