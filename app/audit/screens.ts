import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Audit: undefined;
  }
}

export const auditScreens: Screens = {
  Audit: {
    path: 'admin/audit',
    title: 'audit.title',
    load: () => import('./audit-screen'),
    access: 'audit.view',
    spansLocations: true,
    parent: 'Admin',
    menu: { icon: 'receipt', detail: 'audit.menu_detail', order: 220 },
  },
};
