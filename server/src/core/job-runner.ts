import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import type { Runtime } from './runtime';
import { openScope } from './scope';

export interface JobRunner {
  /** Works the queue and the schedule until stopped. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Runs what is waiting now, and returns. */
  drain: () => Promise<void>;
}

export function createJobRunner(runtime: Runtime, pgPool: pg.Pool): JobRunner {
  const jobs = runtime.features.flatMap((feature) => feature.jobs ?? []);
  const options: RunnerOptions = {
    pgPool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, async (payload) => void (await job.run(openScope(runtime), payload))]),
    ),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') runtime.log.warn(message);
    }),
  };
  // The next tick does the same work, so a scheduled job is not retried, and never piles up.
  const schedule = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { maxAttempts: 1, jobKey: name } }] : [],
  );
  let runner: Runner | undefined;

  return {
    async start() {
      runner = await run({ ...options, concurrency: 4, parsedCronItems: parseCronItems(schedule) });
    },
    stop: async () => runner?.stop(),
    drain: () => runOnce(options),
  };
}
