import * as z from 'zod';
import { refusedAs } from '../errors';
import { Day, Id, Instant, Name, text, Time } from '../primitives';

const MAX_QUANTITY = 1_000_000_000;

// A fourth decimal is refused, since storing it would round it.
const Amount = z
  .number()
  .max(MAX_QUANTITY)
  .refine((value) => Number(value.toFixed(3)) === value, refusedAs('quantity_too_fine'));

export const Quantity = Amount.min(0);

export const InventoryItem = z.object({
  id: Id,
  locationId: Id,
  name: z.string(),
  unit: z.string(),
  quantity: z.number(),
  lowStockAt: z.number(),
  /** At or below `lowStockAt`. */
  isLow: z.boolean(),
});
export type InventoryItem = z.infer<typeof InventoryItem>;

export const ItemTerms = z.object({ name: Name, unit: text(30).min(1), lowStockAt: Quantity });
export type ItemTerms = z.infer<typeof ItemTerms>;

export const NewItem = ItemTerms.extend({ locationId: Id, quantity: Quantity });
export type NewItem = z.infer<typeof NewItem>;

export const StockChange = z.object({
  delta: Amount.min(-MAX_QUANTITY).refine((delta) => delta !== 0, refusedAs('number_zero')),
  reason: text(200).min(1),
});
export type StockChange = z.infer<typeof StockChange>;

export const StockCount = z.object({ quantity: Quantity, reason: text(200).default('') });
export type StockCount = z.infer<typeof StockCount>;

export const InventoryAdjustment = z.object({
  id: Id,
  itemId: Id,
  kind: z.enum(['opening', 'change', 'count']),
  delta: z.number(),
  quantityAfter: z.number(),
  reason: z.string(),
  userId: Id,
  userName: z.string(),
  createdAt: Instant,
  /** The location's day and time. */
  day: Day,
  time: Time,
});
export type InventoryAdjustment = z.infer<typeof InventoryAdjustment>;
