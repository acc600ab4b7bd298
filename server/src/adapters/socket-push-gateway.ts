import type { PushGateway, UserSockets } from '../ports/push-gateway';

export function socketPushGateway(sockets: UserSockets): PushGateway {
  return { send: async (userIds, payload) => sockets.emit(userIds, 'push:new', payload) };
}
