import type { Acknowledgement } from '@bellwether/contract/socket-events';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { ApiError, unreachable } from '@/src/api/api-error';
import type { Api } from '@/src/api/create-api';
import { currentSession } from '@/src/store/session';
import { createEmitter } from '@/src/utils/emitter';
import type { Realtime, RealtimeEvents } from './realtime';

const ACKNOWLEDGEMENT_MS = 10_000;
const RETRY_MS = 3000;

export function socketRealtime(serverAddress: () => string, api: Api): Realtime {
  const events = createEmitter<RealtimeEvents>();
  let current: Socket | undefined;

  function connect(): () => void {
    let presented = currentSession();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const socket = io(serverAddress(), {
      forceNew: true,
      // Without long polling, several servers need no sticky sessions.
      transports: ['websocket'],
      auth(present) {
        presented = currentSession();
        present({ token: presented?.accessToken });
      },
    });
    current = socket;

    function reconnect(): void {
      clearTimeout(retryTimer);
      if (current === socket && !socket.connected) socket.disconnect().connect();
    }
    function reconnectLater(): void {
      retryTimer = setTimeout(reconnect, RETRY_MS);
    }
    const renewToken = async (): Promise<string | null> => presented && api.renew(presented);

    socket.onAny(events.emit);
    socket.on('connect', () => events.emit('connected', null));
    // Socket.IO retries a lost connection by itself, but not a refused or closed one.
    socket.on('connect_error', (error) => {
      if (error.message === 'signed_out') return void renewToken().then(reconnect, reconnectLater);
      events.emit('unreachable', null);
      if (!socket.active) reconnectLater();
    });
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') reconnect();
    });
    socket.on('auth:expiring', () => {
      // If this fails, the server closes the socket and the next handshake tries again.
      renewToken().then((token) => {
        presented = currentSession();
        socket.emit('auth:renew', { token });
      }, reconnectLater);
    });

    const subscriptions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && reconnect()),
    );
    return () => {
      if (current === socket) current = undefined;
      clearTimeout(retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.disconnect();
    };
  }

  return {
    connect,
    on: events.on,
    async emit(event, payload) {
      if (!current?.connected) throw unreachable();
      const answer: Acknowledgement<never> = await current
        .timeout(ACKNOWLEDGEMENT_MS)
        .emitWithAck(event.name, payload)
        .catch(() => {
          throw unreachable();
        });
      if ('data' in answer) return answer.data;
      const { status, code, values, fields } = answer.error;
      throw new ApiError(status, { code, values }, fields);
    },
  };
}
