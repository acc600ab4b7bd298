import { LowStockBadge } from '@/components/supplies/low-stock-badge';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Supplies: { section?: 'inventory' | 'documents'; show?: 'low'; id?: string } | undefined;
    InventoryItem: { id: string };
  }
}

const supplies = { title: 'supplies.title', load: () => import('./supplies-screen') } as const;

export const suppliesScreens: Screens = {
  Supplies: {
    ...supplies,
    path: 'supplies/:section?',
    access: ['inventory.view', 'documents.view'],
    parent: 'More',
    menu: { icon: 'cube', detail: 'supplies.menu_detail', order: 140, Badge: LowStockBadge },
  },
  InventoryItem: {
    ...supplies,
    path: 'supplies/items/:id',
    access: 'inventory.view',
    spansLocations: true,
    parent: 'Supplies',
  },
};
