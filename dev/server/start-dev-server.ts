import { directoryFileStore } from '@bellwether/server/adapters/directory-file-store';
import { httpsStudioFeed } from '@bellwether/server/adapters/https-studio-feed';
import { socketPushGateway } from '@bellwether/server/adapters/socket-push-gateway';
import { systemClock } from '@bellwether/server/adapters/system-clock';
import { buildServer, type Server } from '@bellwether/server/build-server';
import { openScope } from '@bellwether/server/core/scope';
import { transact } from '@bellwether/server/core/transact';
import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createDatabase, databaseUrl, dropDatabase, listDatabases } from '../database/local-postgres';
import { seed } from '../seed';
import { addPerson } from '../seed/add-records';
import { LOGINS } from '../seed/logins';
import { startReaderThread } from './reader-thread';
import { sampleStudioFeed } from './sample-studio-feed';
import { terminalMailer } from './terminal-mailer';

const FILES_DIR = fileURLToPath(new URL('../../.data/files', import.meta.url));
// Each checkout has a database of its own, to go with its own files.
const DATABASE = `bellwether_dev_${hash('md5', FILES_DIR).slice(0, 8)}`;
// So that a pull can be tried against a booking system on this machine.
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

interface DevOptions {
  host: string;
  port: number;
  appUrl: string;
  data: 'keep' | 'reset' | 'empty';
}

/** The real server, with the stand-ins handed in. */
export async function startDevServer({ host, port, appUrl, data }: DevOptions): Promise<Server> {
  if (data !== 'keep')
    await Promise.all([dropDatabase(DATABASE), rm(FILES_DIR, { recursive: true, force: true })]);
  if ((await listDatabases(DATABASE)).length === 0) await createDatabase(DATABASE);

  const server = await buildServer({
    logLevel: 'warn',
    config: {
      host,
      port,
      databaseUrl: databaseUrl(DATABASE),
      publicUrl: appUrl,
      appSecret: 'a-secret-that-only-development-ever-uses',
      smtpUrl: 'smtp://localhost',
      mailFrom: 'bellwether@example.com',
      filesDir: FILES_DIR,
      trustProxy: false,
      sourceAllowedHosts: LOOPBACK_HOSTS,
    },
    ports: {
      clock: systemClock,
      files: await directoryFileStore(FILES_DIR),
      mailer: terminalMailer,
      push: socketPushGateway,
      startReaderThread,
      studioFeed: sampleStudioFeed(systemClock, httpsStudioFeed(LOOPBACK_HOSTS)),
    },
  });

  await transact(openScope(server.runtime), async (work) => {
    if (await work.db.selectFrom('users').select('id').executeTakeFirst()) return;
    console.log('Adding sample data…');
    await (data === 'empty' ? addPerson(work, { ...LOGINS.admin, locationIds: [] }) : seed(work));
  });
  server.jobs.start();
  await server.listen();
  return server;
}
