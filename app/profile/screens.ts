import type { Screens } from '@/src/navigation';
import DevicesScreen from './devices-screen';
import PrivacyScreen from './privacy-screen';
import ProfileScreen from './profile-screen';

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
    component: ProfileScreen,
    access: 'signed-in',
    parent: 'More',
    menu: { icon: 'person', detail: 'profile.menu_detail', order: 290 },
  },
  Devices: {
    path: 'profile/devices',
    title: 'profile.devices',
    component: DevicesScreen,
    access: 'signed-in',
    parent: 'Profile',
  },
  Privacy: {
    path: 'profile/privacy',
    title: 'profile.privacy',
    component: PrivacyScreen,
    access: 'signed-in',
    parent: 'Profile',
  },
};
