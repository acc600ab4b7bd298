import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Locations: undefined;
    Location: { id: string };
  }
}

const locations = {
  title: 'locations.title',
  load: () => import('./locations-screen'),
  access: 'admin',
} as const;

export const locationsScreens: Screens = {
  Locations: {
    ...locations,
    path: 'admin/locations',
    parent: 'Admin',
    menu: { icon: 'business', detail: 'locations.menu_detail', order: 110 },
  },
  Location: { ...locations, path: 'admin/locations/:id', parent: 'Locations' },
};
