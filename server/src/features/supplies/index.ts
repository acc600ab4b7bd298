import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export { countLowStock } from './low-stock';

export const supplies: Feature = {
  endpoints,
  userColumns: { 'inventory_adjustments.user_id': 'kept, text erased' },
  erase: ({ db }, userId) =>
    db.updateTable('inventoryAdjustments').set({ reason: '' }).where('userId', '=', userId).execute(),
};
