import { seedHalfYear } from '../../dev/seed';
import prepareTemplate from '../../server/test/support/template-database';
import { startTestServer } from '../../server/test/support/test-server';

// The real server with the sample chain, in a process of its own, since it can't run under a phone's preset.
const isReleased = new Promise((resolve) => process.once('disconnect', resolve));
const dropDatabases = await prepareTemplate();
const server = await startTestServer();
await server.write(seedHalfYear);
if (process.connected) process.send!({ url: server.url, now: server.clock.now().getTime() });

await isReleased;
await server.close();
await dropDatabases();
