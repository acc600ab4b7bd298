import type { Role } from '@bellwether/contract/permissions';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addLocation, addPerson } from '../../../dev/seed/add-records';
import { PASSWORD } from '../../../dev/seed/logins';
import { startReaderThread } from '../../../dev/server/reader-thread';
import { sampleStudioFeed } from '../../../dev/server/sample-studio-feed';
import { directoryFileStore } from '../../src/adapters/directory-file-store';
import { httpsStudioFeed } from '../../src/adapters/https-studio-feed';
import { socketPushGateway } from '../../src/adapters/socket-push-gateway';
import { buildServer } from '../../src/build-server';
import { readConfig } from '../../src/config';
import type { Job, Writing } from '../../src/core/runtime';
import { openScope } from '../../src/core/scope';
import { transact } from '../../src/core/transact';
import type { Ports } from '../../src/ports';
import type { Mail } from '../../src/ports/mailer';
import { createClient } from './client';
import { lendDatabase } from './lend-database';

interface Options {
  /** Where the clock starts; it runs on from there. By default a Thursday, 10:00 in New York. */
  now?: string;
  ports?: Partial<Ports>;
  /** With a `DATABASE_URL` or `FILES_DIR`, it shares another server's. */
  settings?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestPerson = Awaited<ReturnType<TestServer['addPerson']>>;

/** The real server on a free port, with a database, files directory, mailbox and clock of its own. */
export async function startTestServer({ now = '2027-01-21T15:00:00Z', ports, settings }: Options = {}) {
  const database = settings?.DATABASE_URL ? undefined : await lendDatabase();
  const filesDir = await mkdtemp(join(tmpdir(), 'bellwether-files-'));
  const mailbox: Mail[] = [];
  let offset = Date.parse(now) - Date.now();
  const clock = {
    now: () => new Date(Date.now() + offset),
    set: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
  };
  const config = readConfig({
    DATABASE_URL: database?.url,
    PUBLIC_URL: 'http://127.0.0.1',
    APP_SECRET: 'a-secret-that-only-the-tests-ever-use',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'bellwether@example.com',
    FILES_DIR: filesDir,
    PORT: '0',
    ...settings,
  });
  const server = await buildServer({
    config,
    logLevel: 'error',
    ports: {
      clock,
      files: await directoryFileStore(config.filesDir),
      mailer: { send: async (mail) => void mailbox.push(mail) },
      push: socketPushGateway,
      startReaderThread,
      studioFeed: sampleStudioFeed(clock, httpsStudioFeed(config.sourceAllowedHosts)),
      ...ports,
    },
  });
  const url = await server.listen();
  config.publicUrl = url;
  const { runtime } = server;
  const { db } = runtime;
  const write = <Result>(action: (work: Writing) => Promise<Result>) => transact(openScope(runtime), action);
  let people = 0;

  /** A client for someone who exists, with a session that outlasts any move of the clock. */
  async function signInAs(email: string) {
    const user = await db
      .selectFrom('users')
      .select(['id', 'name', 'email'])
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    const session = await db
      .insertInto('sessions')
      .values({
        userId: user.id,
        userAgent: 'test',
        createdAt: clock.now(),
        refreshedAt: clock.now(),
        expiresAt: '2100-01-01',
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const token = () => runtime.accessTokens.issue(session.id, clock.now());
    return { ...user, password: PASSWORD, sessionId: session.id, token, ...createClient(url, token) };
  }

  return {
    url,
    db,
    clock,
    mailbox,
    filesDir,
    runtime,
    write,
    signInAs,
    anonymous: createClient(url),
    /** Jobs wait until a test calls `jobs.drain()` or `jobs.start()`. */
    jobs: server.jobs,
    runJob: <Payload>(job: Job<Payload>, payload?: Payload) => job.run(openScope(runtime), payload!),
    addLocation: (location: Partial<Parameters<typeof addLocation>[1]> = {}) =>
      write((work) => addLocation(work, { name: 'Harbor Yoga', timezone: 'America/New_York', ...location })),
    async addPerson(role: Role, locations: { id: string }[] = [], name = `Person ${people + 1}`) {
      const email = `person${++people}@example.com`;
      await write((work) =>
        addPerson(work, { name, email, role, locationIds: locations.map(({ id }) => id) }),
      );
      return signInAs(email);
    },
    async close() {
      await server.close();
      await Promise.all([database?.giveBack(), rm(filesDir, { recursive: true })]);
    },
  };
}
