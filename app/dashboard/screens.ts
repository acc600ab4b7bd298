import type { Screens } from '@/src/navigation';
import DashboardScreen from './dashboard-screen';

declare module '@/src/navigation' {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardScreens: Screens = {
  Dashboard: {
    path: 'dashboard',
    title: 'dashboard.title',
    component: DashboardScreen,
    access: 'dashboard.view',
    tab: { icon: 'speedometer', order: 1 },
  },
};
