import { SetupError } from '@bellwether/server/config';
import { runProgram } from '@bellwether/server/run-program';
import getPort from 'get-port';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startExpo } from '../../scripts/expo';
import { LOGINS, PASSWORD } from '../seed/logins';
import { startDevServer } from './start-dev-server';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new SetupError('This machine is on no network, so --lan has no address to open.');
  return found.address;
}

await runProgram(async () => {
  const flag = { type: 'boolean' } as const;
  const { reset, empty, lan } = parseArgs({ options: { reset: flag, empty: flag, lan: flag } }).values;
  const hostname = lan ? lanAddress() : 'localhost';
  const [port, appPort] = [await getPort({ port: 3000 }), await getPort({ port: 8081 })];
  const [serverUrl, appUrl] = [`http://${hostname}:${port}`, `http://${hostname}:${appPort}`];

  const server = await startDevServer({
    host: hostname,
    port,
    appUrl,
    data: empty ? 'empty' : reset ? 'reset' : 'keep',
  });
  const expo = startExpo(['start', 'dev', '--port', String(appPort), lan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });

  const accounts = await server.runtime.db.selectFrom('users').select('email').execute();
  const logins = Object.entries(LOGINS).filter(([, login]) =>
    accounts.some(({ email }) => email === login.email),
  );
  console.log(`\nBellwether: ${appUrl}/app\nAPI:        ${serverUrl}/openapi.json`);
  if (lan)
    console.log(
      `On a phone on this network, open the first address, or exp://${hostname}:${appPort} in Expo Go.`,
    );
  console.log(`\nTest logins, all with the password ${PASSWORD}`);
  for (const [who, { email }] of logins) console.log(`  ${who.padEnd(10)} ${email}`);

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => expo.kill());
  expo.once('exit', () => void server.close());
});
