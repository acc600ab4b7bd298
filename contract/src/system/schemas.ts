import * as z from 'zod';
import { Id, Instant } from '../primitives';

/** All the failing runs of one kind of job. */
export const FailingJob = z.object({
  name: z.string(),
  count: z.number(),
  lastError: z.string(),
  /** Null once the queue has given up on all of them. */
  retriesAt: Instant.nullable(),
});
export type FailingJob = z.infer<typeof FailingJob>;

/** How the last mail fared. */
export const MailStatus = z.object({ triedAt: Instant.nullable(), error: z.string().nullable() });
export type MailStatus = z.infer<typeof MailStatus>;

export const SystemStatus = z.object({
  version: z.string(),
  databaseVersion: z.string(),
  servers: z.array(z.object({ id: Id, version: z.string(), startedAt: Instant })),
  mail: MailStatus,
  waitingJobs: z.number(),
  failingJobs: z.array(FailingJob),
});
export type SystemStatus = z.infer<typeof SystemStatus>;
