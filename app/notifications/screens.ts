import type { Screens } from '@/src/navigation';
import InboxScreen from './inbox-screen';
import NotificationSettingsScreen from './notification-settings-screen';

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
    component: InboxScreen,
    access: 'signed-in',
    parent: 'More',
  },
  NotificationSettings: {
    path: 'profile/notifications',
    title: 'notifications.settings',
    component: NotificationSettingsScreen,
    access: 'signed-in',
    parent: 'Profile',
  },
};
