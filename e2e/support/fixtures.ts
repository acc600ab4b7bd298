import { signIn } from '@bellwether/contract/auth/routes';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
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

/** Signs in the pages that load from now on. A context's `storageState` would open a window of its own for that. */
async function handSession(page: Page, server: Pick<TestServer, 'anonymous'>, { email }: { email: string }) {
  const { user, ...tokens } = await server.anonymous.call(signIn, { email, password: PASSWORD });
  return page.addInitScript(
    (session) => localStorage.setItem('session', JSON.stringify({ version: 1, state: { session } })),
    { userId: user.id, ...tokens },
  );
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
      const device = await browser.newContext({ baseURL: server.url, ...options });
      devices.push(device);
      device.on('weberror', (failure) => errors.push(String(failure.error().stack)));
      device.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });
      const app = driveApp(await device.newPage());
      const signingIn = person && (await handSession(app.page, server, person));
      await app.goTo(path);
      await signingIn?.dispose();
      return app;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
