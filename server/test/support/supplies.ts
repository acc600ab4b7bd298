import { createItem } from '@bellwether/contract/supplies/routes';
import type { NewItem } from '@bellwether/contract/supplies/schemas';
import type { Company } from './company';

export const TOWELS = { name: 'Towels', unit: 'packs', quantity: 5, lowStockAt: 2 };

export const addItem = ({ admin, harbor }: Company, item: Partial<NewItem> = {}) =>
  admin.call(createItem, { locationId: harbor.id, ...TOWELS, ...item });
