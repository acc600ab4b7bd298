import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/system/routes';
import type { FailingJob } from '@bellwether/contract/system/schemas';
import { sql } from 'kysely';
import type { Db } from '../../core/database/open-database';
import type { Job, Work } from '../../core/runtime';

// The queue goes by the database's clock, so this file does too.

export async function listFailingJobs(db: Db): Promise<FailingJob[]> {
  const { rows } = await sql<FailingJob>`
    select task_identifier as name, count(*), (array_agg(last_error order by run_at desc))[1] as last_error,
      min(run_at) filter (where attempts < max_attempts) as retries_at
    from graphile_worker.jobs where last_error is not null group by name order by name`.execute(db);
  return rows;
}

export async function retryJobs(work: Work, { name }: Parsed<typeof routes.retryJobs>): Promise<Done> {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where task_identifier = ${name} and last_error is not null),
      run_at => now(), attempts => 0)`.execute(work.db);
  work.record('system.jobs_retried', { after: { id: name, name }, audience: 'admins' });
  return DONE;
}

/** Removes the jobs that the queue has given up on, whose payloads can name people. */
export const pruneJobs: Job = {
  name: 'prune-jobs',
  cron: '30 4 * * *',
  run: ({ db }) =>
    sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and run_at < now() - interval '14 days'))
    `.execute(db),
};
