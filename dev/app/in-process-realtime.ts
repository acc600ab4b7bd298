import type { ClientEvent } from '@bellwether/contract/socket-events';
import { unreachable } from '@/src/api/api-error';
import type { Realtime, RealtimeEvents } from '@/src/services/realtime';
import { createEmitter, type Emitter } from '@/src/utils/emitter';

interface InProcessRealtime extends Realtime {
  /** Plays the server's part: emits an event to the app. */
  receive: Emitter<RealtimeEvents>['emit'];
  /** Sets how an event of the app's is acknowledged. */
  answer: (event: ClientEvent, answer: (payload: unknown) => unknown) => void;
}

export function inProcessRealtime(): InProcessRealtime {
  const events = createEmitter<RealtimeEvents>();
  const answers = new Map<string, (payload: unknown) => unknown>();
  return {
    on: events.on,
    receive: events.emit,
    answer: (event, answer) => answers.set(event.name, answer),
    connect() {
      events.emit('connected', null);
      return () => undefined;
    },
    async emit(event, payload) {
      const answer = answers.get(event.name);
      if (!answer) throw unreachable();
      return answer(payload) as never;
    },
  };
}
