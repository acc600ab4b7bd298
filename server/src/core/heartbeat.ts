import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { VERSION } from '../version';
import type { Db } from './database/open-database';
import type { JobRunner } from './job-runner';
import { repeat } from './repeat';
import type { Runtime } from './runtime';

const BEAT_MS = 1000;
/** Socket.IO's adapter takes up to 3 seconds to listen again after losing its connection. */
const SETTLED_BEATS = 5;
const SILENT_BEATS = 15;
// Servers' own clocks can differ, so they all go by the database's.
const NOW = sql<string>`now()`;
const SILENT_SINCE = sql<string>`now() - ${SILENT_BEATS * BEAT_MS} * interval '1 millisecond'`;

export interface Heartbeat {
  /** Says that this server may have missed an event, or failed to pass one on. */
  noteLostConnection: () => void;
  stop: () => Promise<void>;
}

/** Frees their jobs, which the queue would leave locked for four hours. Resolves to whether there were any. */
async function dismissSilentServers(db: Db): Promise<boolean> {
  const silent = await db.deleteFrom('servers').where('seenAt', '<', SILENT_SINCE).returning('id').execute();
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
    where locked_at < ${SILENT_SINCE} and not exists (select from servers where worker_id = locked_by)
    having count(*) > 0`.execute(db);
  return silent.length > 0;
}

/**
 * Events between servers are not stored, so one is lost when its server dies or loses the database just
 * then. Whoever notices counts a disruption, and at that every server has its apps connect again and catch up.
 */
export function startHeartbeat({ db, live, log }: Runtime, jobs: JobRunner): Heartbeat {
  const id = randomUUID();
  let healthyBeats = 0;
  let hasDisruptionToCount = false;
  let knownDisruptions: number | undefined;

  function noteLostConnection(): void {
    healthyBeats = 0;
    hasDisruptionToCount = true;
  }

  async function beat(): Promise<void> {
    const sign = { workerId: jobs.workerId(), seenAt: NOW };
    await db
      .insertInto('servers')
      .values({ id, version: VERSION, startedAt: NOW, ...sign })
      .onConflict((known) => known.column('id').doUpdateSet(sign))
      .execute();
    healthyBeats += 1;

    // After an outage every server looks silent, so each first gives the others time to be heard.
    if (healthyBeats > SILENT_BEATS && (await dismissSilentServers(db))) hasDisruptionToCount = true;
    if (hasDisruptionToCount && healthyBeats >= SETTLED_BEATS) {
      hasDisruptionToCount = false;
      await db
        .updateTable('systemState')
        .set({ disruptions: sql`disruptions + 1` })
        .execute();
    }

    const { disruptions } = await db
      .selectFrom('systemState')
      .select('disruptions')
      .executeTakeFirstOrThrow();
    if (disruptions !== (knownDisruptions ?? disruptions)) live.reconnectOwnSockets();
    knownDisruptions = disruptions;
  }

  const stopBeating = repeat(BEAT_MS, beat, (err) => {
    log.warn({ err }, 'missed a heartbeat');
    noteLostConnection();
  });

  return {
    noteLostConnection,
    async stop() {
      await stopBeating();
      // A row that is left behind makes the others count the disruption instead.
      if (!hasDisruptionToCount)
        await Promise.allSettled([db.deleteFrom('servers').where('id', '=', id).execute()]);
    },
  };
}
