import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { Config } from '../../config';

export function createSocketServer(http: FastifyInstance, pool: pg.Pool, config: Config): Server {
  const io = new Server(http.server, {
    serveClient: false,
    maxHttpBufferSize: 100_000,
    cors: { origin: config.publicUrl },
    adapter: createAdapter(pool, {
      // NOTIFY takes under 8,000 bytes, and the adapter's own threshold leaves no margin.
      payloadThreshold: 7900,
      errorHandler(err) {
        if (!pool.ending) http.log.warn({ err }, 'could not reach the other servers');
      },
    }),
  });
  http.addHook('preClose', async () => void io.engine.close());
  return io;
}
