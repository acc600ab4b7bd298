import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/src/i18n';
import type { AddressedPush, NotificationTray } from './push-gateway';

const CHANNEL_ID = 'alerts';

/** Android shows no banner without a channel, nor even its permission prompt. */
async function openChannel(): Promise<Notifications.NotificationTriggerInput> {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL_ID };
}

/** Android's settings can switch the channel off while the app keeps its permission. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function notificationTray(): NotificationTray {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    clear: Notifications.dismissAllNotificationsAsync,
    show: async (words, push) =>
      Notifications.scheduleNotificationAsync({
        identifier: push.payload.threadId,
        content: { ...words, data: push, sound: true },
        trigger: await openChannel(),
      }),
    onTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data as AddressedPush);
      }
      // The tap that started the app came before any listener.
      handleResponse(Notifications.getLastNotificationResponse());
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    },
    async permission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return (await isChannelOff()) ? 'denied' : 'granted';
      return canAskAgain ? 'undecided' : 'denied';
    },
    async askPermission() {
      await openChannel();
      await Notifications.requestPermissionsAsync();
    },
  };
}
