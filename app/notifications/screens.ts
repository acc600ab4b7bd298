import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsScreens: Screens = {
  Inbox: {
    path: 'notifications',
    title: 'notifications.title',
    load: () => import('./inbox-screen'),
    access: 'signed-in',
    parent: 'More',
  },
  NotificationSettings: {
    path: 'profile/notifications',
    title: 'notifications.settings',
    load: () => import('./notification-settings-screen'),
    access: 'signed-in',
    parent: 'Profile',
  },
};
