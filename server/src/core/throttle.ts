import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { after } from './calendar';
import { anyOf } from './database/expressions';
import { tooOften } from './refusal';
import type { Scope } from './runtime';
import { hashCode } from './secret-codes';

export interface Throttle {
  key: string;
  attempts: number;
  windowMs: number;
}

/** Who a throttle counts against. One IPv6 subscriber holds a whole /64 of addresses. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/**
 * Counts an attempt against each throttle in turn, across all servers, and refuses at the first that is
 * spent. Call it outside a transaction, or a refusal would roll the count back.
 */
export async function countAttempt({ db, now }: Scope, throttles: Throttle[]): Promise<void> {
  for (const { key, attempts, windowMs } of throttles) {
    const expiresAt = after(now, windowMs);
    const counted = await db
      .insertInto('throttles')
      .values({ key: hashCode(key), attempts: 1, expiresAt })
      .onConflict((existing) =>
        existing.column('key').doUpdateSet({
          attempts: sql`case when throttles.expires_at > ${now} then throttles.attempts + 1 else 1 end`,
          expiresAt: sql`case when throttles.expires_at > ${now} then throttles.expires_at else ${expiresAt} end`,
        }),
      )
      .returning('attempts')
      .executeTakeFirstOrThrow();
    if (counted.attempts > attempts) throw tooOften();
  }
}

/** Takes back an attempt that turned out to be honest. */
export async function refundAttempt({ db }: Scope, throttles: Throttle[]): Promise<void> {
  await db
    .updateTable('throttles')
    .set({ attempts: sql`greatest(attempts - 1, 0)` })
    .where('key', '=', anyOf(throttles.map(({ key }) => hashCode(key))))
    .execute();
}
