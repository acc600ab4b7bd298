import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { Config } from '../../config';

/** The adapter never hands back a connection that has died, so a few outages would use the pool up. */
function releasingDeadConnections(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}

export function createSocketServer(http: FastifyInstance, pool: pg.Pool, config: Config): Server {
  const io = new Server(http.server, {
    serveClient: false,
    maxHttpBufferSize: 100_000,
    cors: { origin: config.publicUrl },
    adapter: createAdapter(releasingDeadConnections(pool), {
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
