import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import Toast from 'react-native-toast-message';
import { describePush } from '@/src/i18n';
import type { PushGateway } from '@/src/services/push-gateway';
import type { Realtime } from '@/src/services/realtime';
import { socketPushGateway } from '@/src/services/socket-push-gateway';
import { createEmitter } from '@/src/utils/emitter';

/** Raises notifications from the socket that it is handed, and inside the app too, which needs no permission. */
export function localPushGateway(realtime: Realtime): PushGateway {
  const gateway = socketPushGateway(realtime);
  const toasts = createEmitter<{ tap: PushPayload }>();

  gateway.onReceive((payload) => {
    const { title, body } = describePush(payload);
    Toast.show({ type: 'info', text1: `${title}\n${body}`, onPress: () => toasts.emit('tap', payload) });
  });

  return {
    ...gateway,
    onOpen(handler) {
      const subscriptions = [gateway.onOpen(handler), toasts.on('tap', handler)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
