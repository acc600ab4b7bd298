import { createEmitter } from '@/src/utils/emitter';
import type { AddressedPush, NotificationTray, PushPermission } from './push-gateway';

async function permission(): Promise<PushPermission> {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

export function notificationTray(): NotificationTray {
  const events = createEmitter<{ tap: AddressedPush }>();
  const shown = new Map<string, Notification>();

  return {
    permission,
    askPermission: () => Notification.requestPermission(),
    onTap: (handler) => events.on('tap', handler),
    clear: async () => shown.forEach((notification) => notification.close()),
    async show({ title, body }, push) {
      // One tag shows once, however many tabs raise it. A thread's next message takes its place, and alerts again.
      const { threadId } = push.payload;
      const options = { body, tag: threadId ?? JSON.stringify(push), renotify: threadId !== undefined };
      const notification = new Notification(title, options);
      shown.set(options.tag, notification);
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        events.emit('tap', push);
      });
    },
  };
}
