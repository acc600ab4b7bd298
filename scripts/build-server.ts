import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import server from '../server/package.json' with { type: 'json' };

const OUTPUT = 'server/dist';

await rm(OUTPUT, { recursive: true, force: true });
await build({
  entryPoints: ['server/src/main.ts', 'server/src/invite-admin.ts', 'server/src/reader-thread.ts'],
  outdir: OUTPUT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it goes into the bundle. Libraries stay in node_modules.
  external: Object.keys(server.dependencies).filter((name) => name !== '@bellwether/contract'),
});
