import { Worker } from 'node:worker_threads';
import { systemClock } from './adapters/system-clock';
import { directoryFileStore } from './adapters/directory-file-store';
import { httpsStudioFeed } from './adapters/https-studio-feed';
import { smtpMailer } from './adapters/smtp-mailer';
import { socketPushGateway } from './adapters/socket-push-gateway';
import { buildServer } from './build-server';
import { readConfig } from './config';
import { runProgram } from './run-program';

await runProgram(async () => {
  const config = readConfig(process.env);
  const server = await buildServer({
    config,
    logLevel: 'info',
    ports: {
      clock: systemClock,
      files: await directoryFileStore(config.filesDir),
      mailer: smtpMailer(config),
      push: socketPushGateway,
      startReaderThread: (options) => new Worker(new URL('./reader-thread.js', import.meta.url), options),
      studioFeed: httpsStudioFeed(config.sourceAllowedHosts),
    },
  });
  server.jobs.start();
  await server.listen();
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
});
