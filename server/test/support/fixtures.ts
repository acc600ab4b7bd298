import { test as base } from 'vitest';
import { startCompany, type Company } from './company';

/** A test that gets a company of its own. */
export const test = base.extend<{ company: Company }>({
  async company({ onTestFinished }, provide) {
    const company = await startCompany();
    onTestFinished(company.server.close);
    await provide(company);
  },
});
