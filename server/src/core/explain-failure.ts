import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { conflict, invalid, notFound, Refusal } from './refusal';
import { isErrorCode } from './wording';

// Connection trouble, deadlock, exhausted resources, and shutdown: trying again later can work.
const PASSING_SQL_STATES = /^(08|40|53|57)/;
const LOST_CONNECTION =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|connect ENOENT|Connection terminated|timeout exceeded|not queryable/;

function explainDatabaseError({ code = '', constraint }: pg.DatabaseError): Refusal | undefined {
  // A constraint that is named after an error code speaks for itself.
  if (constraint && isErrorCode(constraint)) return conflict(constraint);
  if (code === '23503') return notFound();
  if (code === '23505' || code === '23P01') return conflict('conflict');
  if (code.startsWith('22')) return invalid('malformed');
  return PASSING_SQL_STATES.test(code) ? new Refusal(503, { code: 'unavailable' }) : undefined;
}

function explain(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof pg.DatabaseError) return explainDatabaseError(error);
  if (!(error instanceof Error)) return undefined;
  const { statusCode = 500, code } = error as { statusCode?: number; code?: string };
  if (code === 'ENOSPC' || code === 'EDQUOT') return new Refusal(507, { code: 'disk_full' });
  if (statusCode === 413) return new Refusal(413, { code: 'too_large' });
  if (statusCode === 404) return notFound();
  if (statusCode < 500) return invalid('malformed');
  return LOST_CONNECTION.test(`${code} ${error.message}`)
    ? new Refusal(503, { code: 'unavailable' })
    : undefined;
}

/** Turns whatever a handler threw into the answer for its caller, and logs what is the server's fault. */
export function explainFailure(error: unknown, log: FastifyBaseLogger): Refusal {
  const refusal = explain(error) ?? new Refusal(500, { code: 'unexpected' });
  if (refusal.status >= 500) log.error({ err: error }, 'request failed');
  return refusal;
}
