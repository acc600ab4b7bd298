import type { SalesSection } from '@/components/members/sales-tabs';
import type { Screens } from '@/src/navigation';
import SalesScreen from './sales-screen';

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
    component: SalesScreen,
    access: ['members.view', 'goals.view'],
    tab: { icon: 'trending-up', order: 2 },
  },
  Member: {
    path: 'members/:id',
    title: 'members.member',
    component: SalesScreen,
    access: 'members.view',
    spansLocations: true,
    parent: 'Sales',
  },
};
