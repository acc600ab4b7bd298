import type { ClientEvent, ServerEvents } from '@bellwether/contract/socket-events';
import type * as z from 'zod';
import type { Emitter } from '@/src/utils/emitter';

export interface RealtimeEvents extends ServerEvents {
  connected: null;
  /** An attempt to connect has failed. More will follow. */
  unreachable: null;
}

export interface Realtime {
  /** Connects as the signed-in person and stays connected, until the returned function is called. */
  connect: () => () => void;
  on: Emitter<RealtimeEvents>['on'];
  /** Resolves to the acknowledgement's data, or rejects with an `ApiError`. Nothing is queued. */
  emit: <Event extends ClientEvent>(
    event: Event,
    payload: z.input<Event['payload']>,
  ) => Promise<z.output<Event['result']>>;
}
