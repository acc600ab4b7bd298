import type { StartReaderThread } from '@bellwether/server/ports/reader-thread';
import { Worker } from 'node:worker_threads';

/** Runs the reader from its TypeScript source. */
export const startReaderThread: StartReaderThread = (options) =>
  new Worker(new URL('./reader-thread-entry.mjs', import.meta.url), { ...options, execArgv: [] });
