import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/supplies/routes';
import type { InventoryItem } from '@bellwether/contract/supplies/schemas';
import { sql, type Expression } from 'kysely';
import { conflict } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockItemFor } from './access';
import { tellIfTurnedLow } from './low-stock';
import { ITEM_FIELDS } from './queries';

interface Movement {
  kind: 'change' | 'count';
  quantity: number | Expression<number>;
  reason: string;
}

/** PostgreSQL does the arithmetic, so that 0.1 and 0.2 make 0.3. */
async function moveStock(
  work: Work,
  before: InventoryItem,
  { kind, quantity, reason }: Movement,
): Promise<InventoryItem> {
  const after = await work.db
    .updateTable('inventoryItems')
    .set({ quantity })
    .where('id', '=', before.id)
    .returning(ITEM_FIELDS)
    .executeTakeFirstOrThrow();
  await work.db
    .insertInto('inventoryAdjustments')
    .values({
      kind,
      reason,
      itemId: before.id,
      delta: sql`${after.quantity}::numeric - ${before.quantity}::numeric`,
      quantityAfter: after.quantity,
      userId: work.actor.id,
      createdAt: work.now,
    })
    .execute();
  work.record(kind === 'count' ? 'inventory_item.counted' : 'inventory_item.adjusted', { before, after });
  await tellIfTurnedLow(work, before, after);
  return after;
}

export async function adjustStock(
  work: Work,
  { id, delta, reason }: Parsed<typeof routes.adjustStock>,
): Promise<InventoryItem> {
  const item = await lockItemFor(work, id);
  if (-delta > item.quantity) throw conflict('stock_insufficient', { quantity: item.quantity });
  return moveStock(work, item, { kind: 'change', quantity: sql`quantity + ${delta}`, reason });
}

export async function countStock(
  work: Work,
  { id, ...count }: Parsed<typeof routes.countStock>,
): Promise<InventoryItem> {
  return moveStock(work, await lockItemFor(work, id), { kind: 'count', ...count });
}
