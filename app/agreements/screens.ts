import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Agreements: undefined;
    Agreement: { id: string };
  }
}

const agreements = {
  title: 'agreements.title',
  load: () => import('./agreements-screen'),
  access: 'admin',
} as const;

export const agreementsScreens: Screens = {
  Agreements: {
    ...agreements,
    path: 'admin/agreements',
    parent: 'Admin',
    menu: { icon: 'document-text', detail: 'agreements.menu_detail', order: 210 },
  },
  Agreement: { ...agreements, path: 'admin/agreements/:id', parent: 'Agreements' },
};
