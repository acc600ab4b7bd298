import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import type { ServerEvents } from '@bellwether/contract/socket-events';

export interface UserSockets {
  emit: <Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    data: ServerEvents[Name],
  ) => void;
}

export interface PushGateway {
  send: (userIds: readonly string[], payload: PushPayload) => Promise<void>;
}

/** A gateway is offered the server's sockets, which don't exist yet when ports are handed in. */
export type OpenPushGateway = (sockets: UserSockets) => PushGateway;
