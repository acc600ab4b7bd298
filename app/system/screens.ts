import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    System: undefined;
  }
}

export const systemScreens: Screens = {
  System: {
    path: 'admin/system',
    title: 'system.title',
    load: () => import('./system-screen'),
    access: 'admin',
    parent: 'Admin',
    menu: { icon: 'pulse', detail: 'system.menu_detail', order: 310 },
  },
};
