import type * as routes from '@bellwether/contract/auth/routes';
import type { Session } from '@bellwether/contract/auth/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { after, MINUTE_MS } from '../../core/calendar';
import { signedOut } from '../../core/refusal';
import type { Scope, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { readRefreshToken, type RefreshClaims } from './refresh-tokens';
import { endSession, issueTokens, SESSION_IDLE_MS } from './sessions';

/** A token stays good until a minute after its successor is first used, so a lost answer signs nobody out. */
async function isSuperseded({ db, now }: Scope, { sessionId, generation }: RefreshClaims): Promise<boolean> {
  const successorUse = await db
    .selectFrom('refreshTokenUses')
    .select('generation')
    .where('sessionId', '=', sessionId)
    .where('generation', '=', generation + 1)
    .where('firstUsedAt', '<', after(now, -MINUTE_MS).toISOString())
    .executeTakeFirst();
  return successorUse !== undefined;
}

async function rotate(work: Writing, claims: RefreshClaims): Promise<Session | undefined> {
  const { db, now } = work;
  const { sessionId } = claims;
  const session = await db
    .selectFrom('sessions')
    .select(['userId', 'generation'])
    .where('id', '=', sessionId)
    .where('expiresAt', '>', now.toISOString())
    .forUpdate()
    .executeTakeFirstOrThrow(signedOut);

  if (await isSuperseded(work, claims)) {
    await endSession(work, sessionId, 'session.revoked');
    return undefined;
  }

  const generation = Math.max(session.generation, claims.generation + 1);
  await db
    .insertInto('refreshTokenUses')
    .values({ ...claims, firstUsedAt: now })
    .onConflict((used) => used.doNothing())
    .execute();
  await db
    .updateTable('sessions')
    .set({ generation, refreshedAt: now, expiresAt: after(now, SESSION_IDLE_MS) })
    .where('id', '=', sessionId)
    .execute();
  return issueTokens(work, session.userId, { sessionId, generation });
}

export async function refreshSession(
  scope: Scope,
  { refreshToken }: Parsed<typeof routes.refreshSession>,
): Promise<Session> {
  const claims = readRefreshToken(scope.runtime.config.appSecret, refreshToken);
  // Refused after the transaction, so that ending a stolen session commits.
  const session = claims && (await transact(scope, (work) => rotate(work, claims)));
  if (!session) throw signedOut();
  return session;
}
