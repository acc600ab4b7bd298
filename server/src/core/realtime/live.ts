import type { ServerEvents } from '@bellwether/contract/socket-events';
import type { Topic } from '@bellwether/contract/topics';
import type { FastifyBaseLogger } from 'fastify';
import type { Server } from 'socket.io';
import type { UserSockets } from '../../ports/push-gateway';
import type { Db } from '../database/open-database';
import { createBroadcast, type Broadcast } from './broadcast';
import { roomsOf, seat, type Audience } from './rooms';
import { createSessionReader, type SessionReader } from './session-reader';

const GATHER_MS = 50;

/** Reaches open sockets on every server. Call it after the commit. */
export interface Live extends UserSockets {
  broadcast: Broadcast;
  announce: (topic: Topic, audience: Audience) => void;
  /** Who holds a session, for a socket that is about to take its rooms. */
  findHolder: SessionReader['findHolder'];
  /** Reads these people's sessions and rights again: sockets change rooms or close, and screens follow. */
  recheckAccess: (audience: Audience) => Promise<void>;
  /** Drops this server's connections. Each app comes back, is checked afresh, and fetches what it missed. */
  reconnectOwnSockets: () => void;
}

export function createLive(io: Server, db: Db, log: FastifyBaseLogger): Live {
  const broadcast = createBroadcast(io);
  const { findHolder, noteChange } = createSessionReader(db);
  const gathered = new Map<string, { audience: Audience; topics: Set<Topic> }>();

  function announceGathered(): void {
    for (const { audience, topics } of gathered.values()) {
      const locationId =
        typeof audience === 'object' && 'locationId' in audience ? audience.locationId : undefined;
      broadcast(audience, 'data:changed', { topics: [...topics], locationId });
    }
    gathered.clear();
  }

  async function recheckOwnSockets(rooms: string[]): Promise<void> {
    noteChange(rooms);
    const sockets = [...io.sockets.sockets.values()].filter((socket) =>
      rooms.some((room) => socket.rooms.has(room)),
    );
    for (const socket of sockets) {
      // A socket whose rights can't be read is closed too; the app connects again.
      const holder = await findHolder(socket.data.sessionId).catch((err: unknown) =>
        log.warn({ err }, 'could not recheck a socket'),
      );
      if (!holder) socket.disconnect(true);
      else if (socket.connected) {
        await seat(socket, holder);
        socket.emit('data:changed', { topics: ['access'] } satisfies ServerEvents['data:changed']);
      }
    }
  }
  io.on('access:recheck', recheckOwnSockets);

  return {
    broadcast,
    findHolder,
    emit: (userIds, name, data) => broadcast({ userIds }, name, data),
    announce(topic, audience) {
      if (gathered.size === 0) setTimeout(announceGathered, GATHER_MS).unref();
      const key = roomsOf(audience).join();
      gathered.set(key, { audience, topics: (gathered.get(key)?.topics ?? new Set<Topic>()).add(topic) });
    },
    reconnectOwnSockets() {
      noteChange('any');
      io.sockets.sockets.forEach((socket) => socket.conn.close());
    },
    recheckAccess(audience) {
      io.serverSideEmit('access:recheck', roomsOf(audience));
      return recheckOwnSockets(roomsOf(audience));
    },
  };
}
