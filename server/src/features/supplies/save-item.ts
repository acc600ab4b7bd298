import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/supplies/routes';
import type { InventoryItem, NewItem } from '@bellwether/contract/supplies/schemas';
import type { Work } from '../../core/runtime';
import { lockItemFor } from './access';
import { tellIfTurnedLow } from './low-stock';
import { ITEM_FIELDS } from './queries';

export async function createItem(work: Work, item: NewItem): Promise<InventoryItem> {
  const after = await work.db
    .insertInto('inventoryItems')
    .values(item)
    .returning(ITEM_FIELDS)
    .executeTakeFirstOrThrow();
  await work.db
    .insertInto('inventoryAdjustments')
    .values({
      kind: 'opening',
      reason: '',
      itemId: after.id,
      delta: after.quantity,
      quantityAfter: after.quantity,
      userId: work.actor.id,
      createdAt: work.now,
    })
    .execute();
  work.record('inventory_item.created', { after });
  return after;
}

export async function updateItem(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateItem>,
): Promise<InventoryItem> {
  const before = await lockItemFor(work, id);
  const after = await work.db
    .updateTable('inventoryItems')
    .set({ name: before.name, ...changes })
    .where('id', '=', id)
    .returning(ITEM_FIELDS)
    .executeTakeFirstOrThrow();
  work.record('inventory_item.updated', { before, after });
  await tellIfTurnedLow(work, before, after);
  return after;
}

export async function deleteItem(work: Work, { id }: Parsed<typeof routes.deleteItem>): Promise<Done> {
  const before = await lockItemFor(work, id);
  await work.db.deleteFrom('inventoryItems').where('id', '=', id).execute();
  work.record('inventory_item.deleted', { before });
  return DONE;
}
