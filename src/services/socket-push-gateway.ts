import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { describePush } from '@/src/i18n';
import { useReadingStore } from '@/src/store/reading';
import { createEmitter } from '@/src/utils/emitter';
import { notificationTray } from './notification-tray';
import type { AddressedPush, PushGateway } from './push-gateway';
import type { Realtime } from './realtime';

/** Raises system notifications from our own socket, so only while the app is running. */
export function socketPushGateway(realtime: Realtime): PushGateway {
  const tray = notificationTray();
  const events = createEmitter<{ receive: PushPayload }>();
  let registeredId: string | undefined;
  let open: ((payload: PushPayload) => void) | undefined;
  let tapped: AddressedPush | undefined;

  /** A tap waits until someone has signed in and the screens are ready, and opens only for its own person. */
  function passOnTap(): void {
    if (!tapped || !registeredId || !open) return;
    if (tapped.userId === registeredId) open(tapped.payload);
    tapped = undefined;
  }

  async function raise(userId: string, payload: PushPayload): Promise<void> {
    if (payload.threadId === useReadingStore.getState().threadId) return;
    events.emit('receive', payload);
    if ((await tray.permission()) === 'granted') await tray.show(describePush(payload), { userId, payload });
  }

  tray.onTap((push) => {
    tapped = push;
    passOnTap();
  });

  return {
    permission: tray.permission,
    askPermission: tray.askPermission,
    onReceive: (handler) => events.on('receive', handler),
    onOpen(handler) {
      open = handler;
      passOnTap();
      return () => (open = undefined);
    },
    register(userId) {
      registeredId = userId;
      passOnTap();
      // One that the system won't show is still in the inbox.
      const stopListening = realtime.on(
        'push:new',
        (payload) => void raise(userId, payload).catch(console.warn),
      );
      return () => {
        registeredId = undefined;
        stopListening();
        void tray.clear();
      };
    },
  };
}
