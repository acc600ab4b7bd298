import type { SystemStatus } from '@bellwether/contract/system/schemas';
import { sql } from 'kysely';
import type { Scope } from '../../core/runtime';
import { VERSION } from '../../version';
import { listFailingJobs } from './failing-jobs';

export async function loadStatus({ db }: Scope): Promise<SystemStatus> {
  const [{ triedAt, error, ...figures }, servers, failingJobs] = await Promise.all([
    db
      .selectFrom('systemState')
      .select([
        'mailTriedAt as triedAt',
        'mailError as error',
        sql<string>`split_part(current_setting('server_version'), ' ', 1)`.as('databaseVersion'),
        sql<number>`(select count(*) from graphile_worker.jobs where last_error is null)`.as('waitingJobs'),
      ])
      .executeTakeFirstOrThrow(),
    db.selectFrom('servers').select(['id', 'version', 'startedAt']).orderBy('startedAt').execute(),
    listFailingJobs(db),
  ]);
  return { ...figures, version: VERSION, servers, failingJobs, mail: { triedAt, error } };
}
