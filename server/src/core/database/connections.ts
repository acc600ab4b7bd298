import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import pg from 'pg';
import { repeat } from '../repeat';

const PATIENCE_MS = 5000;
const PROBE_MS = 1000;

// `pg` takes its default role from $USER, which containers often leave unset.
pg.defaults.user ??= userInfo().username;

interface Connections {
  addPool: (options: pg.PoolConfig, Pool?: typeof pg.Pool) => pg.Pool;
  close: () => Promise<void>;
}

/** Pools to one database, whose queries all fail promptly when it stops answering. */
export function connectTo(connectionString: string, onConnectionError: (error: Error) => void): Connections {
  const pools: pg.Pool[] = [];
  const sockets = new Set<Socket>();

  function stream(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  function addPool(options: pg.PoolConfig, Pool = pg.Pool): pg.Pool {
    const pool = new Pool({
      connectionString,
      stream,
      connectionTimeoutMillis: PATIENCE_MS,
      maxLifetimeSeconds: 600,
      ...options,
    });
    // Without both handlers, a dropped connection ends the process.
    pool.on('error', onConnectionError);
    pool.on('connect', (client) => client.on('error', onConnectionError));
    pools.push(pool);
    return pool;
  }

  // A network that drops packets closes nothing, and a time limit on every query would also end a long import.
  const probe = addPool({ max: 1, query_timeout: PATIENCE_MS });
  const stopProbing = repeat(
    PROBE_MS,
    () => probe.query('select'),
    ({ message }) => message.includes('timeout') && sockets.forEach((socket) => socket.destroy()),
  );

  return {
    addPool,
    async close() {
      await stopProbing();
      await Promise.all(pools.map((pool) => pool.end()));
    },
  };
}
