import { signIn } from '@bellwether/contract/auth/routes';
import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { PASSWORD } from '../../dev/seed/logins';
import { startCompany, type Company } from '../../server/test/support/company';
import { startTestServer, type TestServer } from '../../server/test/support/test-server';
import { driveApp, type App } from './app';

// Chromium logs every refused or cut request, which tests bring about on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

type Open = (
  server: Pick<TestServer, 'url' | 'anonymous'>,
  person: { email: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<App>;

interface Fixtures {
  company: Company;
  emptyServer: TestServer;
  /** Opens the app on a device of its own, signed in as that person or, with null, signed out. */
  open: Open;
}

export const test = base.extend<Fixtures>({
  async company({ browserName: _browser }, provide) {
    const company = await startCompany();
    company.server.jobs.start();
    await provide(company);
    await company.server.close();
  },

  async emptyServer({ browserName: _browser }, provide) {
    const server = await startTestServer();
    server.jobs.start();
    await provide(server);
    await server.close();
  },

  async open({ browser }, provide) {
    const devices: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (server, person, path = '/', options) => {
      const localStorage = [];
      if (person) {
        const { user, ...tokens } = await server.anonymous.call(signIn, {
          email: person.email,
          password: PASSWORD,
        });
        localStorage.push({
          name: 'session',
          value: JSON.stringify({ version: 1, state: { session: { userId: user.id, ...tokens } } }),
        });
      }
      const device = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      devices.push(device);
      device.on('weberror', (failure) => errors.push(String(failure.error().stack)));
      device.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });
      const app = driveApp(await device.newPage());
      await app.goTo(path);
      return app;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
