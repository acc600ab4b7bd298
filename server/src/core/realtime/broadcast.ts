import type { ServerEvents } from '@bellwether/contract/socket-events';
import type { Server } from 'socket.io';
import { roomsOf, type Audience } from './rooms';

export type Broadcast = <Name extends keyof ServerEvents>(
  audience: Audience,
  name: Name,
  data: ServerEvents[Name],
) => void;

type Emission = [rooms: string[], name: string, data: unknown];

/**
 * Reaches this server's sockets at once, and the other servers' in one batch for each turn of the event
 * loop. The adapter's own broadcast would make every event wait for a round trip to PostgreSQL.
 */
export function createBroadcast(io: Server): Broadcast {
  const outgoing: Emission[] = [];
  const emitHere = ([rooms, name, data]: Emission): boolean => io.local.to(rooms).emit(name, data);
  io.on('sockets:emit', (emissions: Emission[]) => emissions.forEach(emitHere));

  return (audience, name, data) => {
    const rooms = roomsOf(audience);
    // To Socket.IO, no rooms means everybody.
    if (rooms.length === 0) return;
    emitHere([rooms, name, data]);
    if (outgoing.length === 0) setImmediate(() => io.serverSideEmit('sockets:emit', outgoing.splice(0)));
    outgoing.push([rooms, name, data]);
  };
}
