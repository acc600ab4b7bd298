import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { startExpo } from './expo';

const OUTPUT = 'dist/web';

// By itself, Metro would use only one of two cores.
const workers = `--max-workers=${availableParallelism()}`;
const [exitCode] = await once(
  startExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', OUTPUT, workers]),
  'exit',
);
if (exitCode !== 0) process.exit(1);

// Compressed once here, so that the server never spends time on it.
for (const name of await readdir(OUTPUT, { recursive: true })) {
  if (!/\.(js|css|html|ttf)$/.test(name)) continue;
  const path = join(OUTPUT, name);
  const content = await readFile(path);
  await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
  await writeFile(
    `${path}.br`,
    brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
