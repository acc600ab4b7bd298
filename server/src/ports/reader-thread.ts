import type { Worker, WorkerOptions } from 'node:worker_threads';

/** Starts `reader-thread.ts`. Only an entry point knows whether that is a bundle or the source. */
export type StartReaderThread = (options: WorkerOptions) => Worker;
