import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardScreens: Screens = {
  Dashboard: {
    path: 'dashboard',
    title: 'dashboard.title',
    load: () => import('./dashboard-screen'),
    access: 'dashboard.view',
    tab: { icon: 'speedometer', order: 1 },
  },
};
