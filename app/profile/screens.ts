import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Profile: undefined;
    Devices: undefined;
    Privacy: undefined;
  }
}

export const profileScreens: Screens = {
  Profile: {
    path: 'profile',
    title: 'profile.title',
    load: () => import('./profile-screen'),
    access: 'signed-in',
    parent: 'More',
    menu: { icon: 'person', detail: 'profile.menu_detail', order: 290 },
  },
  Devices: {
    path: 'profile/devices',
    title: 'profile.devices',
    load: () => import('./devices-screen'),
    access: 'signed-in',
    parent: 'Profile',
  },
  Privacy: {
    path: 'profile/privacy',
    title: 'profile.privacy',
    load: () => import('./privacy-screen'),
    access: 'signed-in',
    parent: 'Profile',
  },
};
