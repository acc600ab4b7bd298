import type { FastifyInstance, LogLevel } from 'fastify';
import type { Config } from './config';
import { openDatabase } from './core/database/open-database';
import { startHeartbeat, type Heartbeat } from './core/heartbeat';
import { createHttpServer } from './core/http/create-http-server';
import { mountEndpoints } from './core/http/mount-endpoints';
import { serveWebApp } from './core/http/serve-web-app';
import { createJobRunner, type JobRunner } from './core/job-runner';
import { watchedMailer } from './core/mail';
import { acceptSockets } from './core/realtime/accept-sockets';
import { createLive } from './core/realtime/live';
import { createSocketServer } from './core/realtime/socket-server';
import type { Runtime } from './core/runtime';
import { createAccessTokens } from './core/access/access-tokens';
import { features } from './features';
import { WEB_APP_DIR } from './paths';
import type { Ports } from './ports';

interface ServerOptions {
  config: Config;
  ports: Ports;
  logLevel: LogLevel;
}

export interface Server {
  http: FastifyInstance;
  runtime: Runtime;
  jobs: JobRunner;
  /** Resolves to the address that it listens on. */
  listen: () => Promise<string>;
  /** Finishes the requests and jobs in flight, then lets go of the database. */
  close: () => Promise<void>;
}

export async function buildServer({ config, ports, logLevel }: ServerOptions): Promise<Server> {
  const http = await createHttpServer(config, logLevel);
  const { log } = http;
  let heartbeat: Heartbeat | undefined;
  const database = await openDatabase(config.databaseUrl, (err) => {
    log.warn({ err }, 'database connection lost');
    heartbeat?.noteLostConnection();
  });
  const { db, backgroundPool } = database;
  const io = createSocketServer(http, backgroundPool, config);
  const live = createLive(io, db, log);
  const accessTokens = await createAccessTokens(config.appSecret);
  const mailer = watchedMailer(ports, db);
  const runtime: Runtime = { config, ports: { ...ports, mailer }, db, live, log, accessTokens, features };
  const jobs = createJobRunner(runtime, backgroundPool);

  mountEndpoints(http, runtime);
  acceptSockets(io, runtime);
  await serveWebApp(http, WEB_APP_DIR);
  await http.ready();

  return {
    http,
    runtime,
    jobs,
    listen() {
      heartbeat = startHeartbeat(runtime, jobs);
      return http.listen({ host: config.host, port: config.port });
    },
    async close() {
      // A kept-alive connection that is busy just now would otherwise hold the server open for a minute more.
      const idleSweep = setInterval(() => http.server.closeIdleConnections(), 100);
      await Promise.all([http.close(), jobs.stop()]).finally(() => clearInterval(idleSweep));
      await heartbeat?.stop();
      await io.of('/').adapter.close();
      await database.close();
    },
  };
}
