import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    People: undefined;
    Team: undefined;
    Person: { id: string };
    RoleDefaults: undefined;
  }
}

export const peopleScreens: Screens = {
  People: {
    path: 'admin/people',
    title: 'people.title',
    load: () => import('./people-screen'),
    access: 'admin',
    parent: 'Admin',
    menu: { icon: 'people', detail: 'people.menu_detail', order: 120 },
  },
  Team: {
    path: 'team',
    title: 'people.team',
    load: () => import('./people-screen'),
    access: 'team.manage',
    spansLocations: true,
    parent: 'More',
    menu: { icon: 'people', detail: 'people.menu_detail', order: 201, isNotForAdmins: true },
  },
  Person: {
    path: 'people/:id',
    title: 'people.title',
    load: () => import('./people-screen'),
    access: 'team.manage',
    spansLocations: true,
    parent: 'Team',
  },
  RoleDefaults: {
    path: 'admin/permissions',
    title: 'people.defaults',
    load: () => import('./role-defaults-screen'),
    access: 'admin',
    parent: 'Admin',
    menu: { icon: 'key', detail: 'people.defaults_detail', order: 140 },
  },
};
