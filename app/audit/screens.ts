import type { Screens } from '@/src/navigation';
import AuditScreen from './audit-screen';

declare module '@/src/navigation' {
  interface ScreenParams {
    Audit: undefined;
  }
}

export const auditScreens: Screens = {
  Audit: {
    path: 'admin/audit',
    title: 'audit.title',
    component: AuditScreen,
    access: 'audit.view',
    spansLocations: true,
    parent: 'Admin',
    menu: { icon: 'receipt', detail: 'audit.menu_detail', order: 220 },
  },
};
