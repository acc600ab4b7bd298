import type { InventoryItem } from '@bellwether/contract/supplies/schemas';
import { notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { selectItems } from './queries';

export async function loadItemFor(
  reading: Reading,
  id: string,
  query = selectItems(reading),
): Promise<InventoryItem> {
  const item = await query.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  reading.authorize(item.locationId);
  return item;
}

export function lockItemFor(work: Work, id: string): Promise<InventoryItem> {
  return loadItemFor(work, id, selectItems(work).forUpdate());
}
