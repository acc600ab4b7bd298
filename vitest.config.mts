import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The files that go through every route are short, and so would start last, but take longest. */
class SweepsFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isSweep = ({ moduleId }: TestSpecification): number =>
      Number(/every-route|malformed-input/.test(moduleId));
    return (await super.sort(files)).sort((first, second) => isSweep(second) - isSweep(first));
  }
}

export default defineConfig({
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    globalSetup: 'server/test/support/template-database.ts',
    maxWorkers: 3,
    sequence: { sequencer: SweepsFirst },
    // Each test has a server and database of its own, so the files can share loaded modules.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
