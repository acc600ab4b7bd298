import { requestReset, signIn } from '@bellwether/contract/auth/routes';
import { createInvite } from '@bellwether/contract/people/routes';
import { getSystemStatus } from '@bellwether/contract/system/routes';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { DAY_MS } from '../../src/core/calendar';
import { features } from '../../src/features';
import { say, startDm } from '../support/chat';
import { test } from '../support/fixtures';
import type { TestServer } from '../support/test-server';

const pruners = features
  .flatMap(({ jobs = [] }) => jobs)
  .filter(({ name, cron }) => cron && name.startsWith('prune-'));

async function pruneAndCount({ db, runJob }: TestServer) {
  for (const job of pruners) await runJob(job);
  const counts = [];
  for (const table of ['sessions', 'resetCodes', 'throttles', 'invites', 'notifications'] as const)
    counts.push([table, (await db.selectFrom(table).selectAll().execute()).length]);
  return Object.fromEntries(counts);
}

test('sessions, codes, invites and notifications are pruned once they are old, and no sooner', async ({
  company,
}) => {
  const { server, admin, manager, desk } = company;
  const before = await pruneAndCount(server);
  await server.anonymous.call(signIn, desk);
  await server.anonymous.call(requestReset, desk);
  await admin.call(createInvite, { email: 'invited@example.com', role: 'admin' });
  await say(manager, await startDm(manager, desk), 'Hello');
  await server.jobs.drain();
  expect(await pruneAndCount(server)).toEqual({
    sessions: before.sessions + 1,
    resetCodes: 1,
    throttles: 5,
    invites: 1,
    notifications: 1,
  });

  server.clock.advance(100 * DAY_MS);
  expect(await pruneAndCount(server)).toEqual(before);
});

test('a job that was given up on is listed for two weeks', async ({ company: { server, admin } }) => {
  await sql`
    select graphile_worker.permanently_fail_jobs(
      array[(graphile_worker.add_job(name, run_at => now() - age::interval)).id], 'No luck')
    from (values ('recent', '13 days'), ('old', '15 days')) job(name, age)`.execute(server.db);
  await pruneAndCount(server);
  expect((await admin.call(getSystemStatus)).failingJobs).toEqual([
    { name: 'recent', count: 1, lastError: 'No luck', retriesAt: null },
  ]);
});
