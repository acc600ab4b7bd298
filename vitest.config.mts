import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    globalSetup: 'server/test/support/template-database.ts',
    maxWorkers: 3,
    // Each test has a server and database of its own, so the files can share loaded modules.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
