import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

type LinkState = 'working' | 'refusing' | 'silent';

export interface FaultyLink {
  /** The same database, reached through the link. */
  url: string;
  /** Breaks every open connection. New ones work. */
  cut: () => void;
  /** Refusing is a database that is down, and silent a network that drops every packet. */
  become: (state: LinkState) => void;
  close: () => Promise<void>;
}

/** A proxy on loopback in front of a database, so that it can fail without PostgreSQL being touched. */
export async function startFaultyLink(databaseUrl: string): Promise<FaultyLink> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const cut = (): void => sockets.forEach((socket) => socket.destroy());
  let state: LinkState = 'working';

  function relay(from: Socket, to: Socket): void {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => state === 'working' && to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => sockets.delete(from) && to.destroy());
  }

  const proxy = createServer((near) => {
    if (state === 'refusing') return near.resetAndDestroy();
    const far = connect(target);
    relay(near, far);
    relay(far, near);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');

  return {
    url: `postgres://${login}@127.0.0.1:${(proxy.address() as AddressInfo).port}/${database}`,
    cut,
    become(next) {
      state = next;
      if (next !== 'silent') cut();
    },
    async close() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}
