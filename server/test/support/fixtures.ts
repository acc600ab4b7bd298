import { test as base } from 'vitest';
import { startFaultyLink, type FaultyLink } from '../../../dev/database/faulty-link';
import { startCompany, type Company } from './company';
import { startTestServer, type TestServer } from './test-server';

interface Fixtures {
  company: Company;
  /** Another server of the same company, which reaches the database over a link that can be broken. */
  second: TestServer & { link: FaultyLink };
}

/** A test that gets a company of its own. */
export const test = base.extend<Fixtures>({
  async company({ onTestFinished }, provide) {
    const company = await startCompany();
    onTestFinished(company.server.close);
    await provide(company);
  },

  async second({ company: { server } }, provide) {
    const link = await startFaultyLink(server.runtime.config.databaseUrl);
    const second = await startTestServer({
      settings: { DATABASE_URL: link.url, FILES_DIR: server.filesDir },
    });
    await provide({ ...second, link });
    await second.close();
    await link.close();
  },
});
