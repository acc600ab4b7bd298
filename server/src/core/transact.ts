import { sql, type RawBuilder } from 'kysely';
import { audienceOf, insertionOf, toAuditEntry, writeAuditEntries, type AuditEntry } from './audit';
import { sendAhead } from './database/query-pool';
import type { Actor, JobOptions, Scope, Writing } from './runtime';

interface QueuedJob extends JobOptions {
  name: string;
  payload: unknown;
}

/** One round trip for both. */
function auditedWithJobs(entries: AuditEntry[], at: Date, jobs: QueuedJob[]): RawBuilder<unknown> {
  return sql`
    ${sendAhead} with audited as (${insertionOf(JSON.stringify(entries), at)})
    select graphile_worker.add_job(name, payload, job_key => key, max_attempts => "maxAttempts", priority => priority) is null
    from json_to_recordset(${JSON.stringify(jobs)}) as job(name text, payload json, key text, "maxAttempts" integer, priority integer)
  `;
}

/** One write: the change, its audit entries and its jobs commit together, and sockets hear of it afterwards. */
export async function transact<Given extends Scope & { actor?: Actor }, Result>(
  scope: Given,
  write: (work: Given & Writing) => Promise<Result>,
): Promise<Result> {
  const { live, log } = scope.runtime;
  const entries: AuditEntry[] = [];
  const jobs: QueuedJob[] = [];
  const effects: (() => unknown)[] = [];

  const writing: Omit<Writing, keyof Scope> = {
    afterCommit: (effect) => effects.push(effect),
    announce: (topic, audience) => effects.push(() => live.announce(topic, audience)),
    enqueue: (job, payload, options) => jobs.push({ name: job.name, payload, ...options }),
    record(action, change) {
      const entry = toAuditEntry(action, { userId: scope.actor?.id, ...change });
      entries.push(entry);
      writing.announce(entry.entityType, change.audience ?? audienceOf(entry));
    },
  };

  const result = await scope.db.transaction().execute(async (db) => {
    const written = await write({ ...scope, ...writing, db });
    if (jobs.length > 0) await auditedWithJobs(entries, scope.now, jobs).execute(db);
    else if (entries.length > 0) await writeAuditEntries(db, scope.now, entries);
    return written;
  });

  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      // The write stands, so its caller must not be told that it failed.
      log.error({ err }, 'an effect failed after commit');
    }
  }
  return result;
}
