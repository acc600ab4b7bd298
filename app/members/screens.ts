import type { SalesSection } from '@/components/members/sales-tabs';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Sales: { section?: SalesSection; id?: string } | undefined;
    Member: { id: string };
  }
}

export const membersScreens: Screens = {
  Sales: {
    path: 'sales/:section?',
    title: 'members.title',
    load: () => import('./sales-screen'),
    access: ['members.view', 'goals.view', 'reports.view'],
    tab: { icon: 'trending-up', order: 2 },
  },
  Member: {
    path: 'members/:id',
    title: 'members.member',
    load: () => import('./sales-screen'),
    access: 'members.view',
    spansLocations: true,
    parent: 'Sales',
  },
};
