import { Logger, parseCronItems, run, runOnce, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import { repeat } from './repeat';
import type { Runtime } from './runtime';
import { openScope } from './scope';

const RESTART_MS = 1000;

export interface JobRunner {
  /** Works the queue and the schedule until stopped. */
  start: () => void;
  /** Resolves once the jobs under way have finished. */
  stop: () => Promise<void>;
  /** Runs what is waiting now, and returns. */
  drain: () => Promise<void>;
  /** The name under which this server locks the jobs that it runs. */
  workerId: () => string | null;
}

export function createJobRunner(runtime: Runtime, pgPool: pg.Pool): JobRunner {
  const jobs = runtime.features.flatMap((feature) => feature.jobs ?? []);
  const options: RunnerOptions = {
    pgPool,
    noHandleSignals: true,
    // Unless they are batched, a job's ending that fails to be stored ends the whole process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, async (payload) => void (await job.run(openScope(runtime), payload))]),
    ),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') runtime.log.warn(message);
    }),
  };
  // The next tick does the same work, so a scheduled job is not retried, and never piles up.
  const parsedCronItems = parseCronItems(
    jobs.flatMap(({ name, cron }) =>
      cron ? [{ task: name, match: cron, options: { maxAttempts: 1, jobKey: name } }] : [],
    ),
  );
  let workerId: string | null = null;
  let stopRestarting: (() => Promise<void>) | undefined;
  let askToStop: (reason: 'asked') => void;
  const askedToStop = new Promise<'asked'>((resolve) => (askToStop = resolve));

  /**
   * Also resolves when the queue needs a fresh start after losing its connection: it gives up if that
   * happens as a job ends, and never finds another job if it happens as it starts.
   */
  async function workUntilStopped(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (workerId = workerPool.id));
    const failedToFetch = new Promise((resolve) => events.once('worker:getJob:error', resolve));
    const runner = await run({ ...options, events, parsedCronItems, concurrency: 4 });
    const isStillRunning = await Promise.race([runner.promise, failedToFetch, askedToStop]);
    if (isStillRunning) await runner.stop();
  }

  return {
    start() {
      stopRestarting = repeat(RESTART_MS, workUntilStopped, (err) =>
        runtime.log.warn({ err }, 'the job queue stopped'),
      );
    },
    async stop() {
      askToStop('asked');
      await stopRestarting?.();
    },
    drain: () => runOnce(options),
    workerId: () => workerId,
  };
}
