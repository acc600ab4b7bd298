import type { Session } from '@bellwether/contract/auth/schemas';
import { after, DAY_MS } from '../../core/calendar';
import type { Scope, Writing } from '../../core/runtime';
import type { Exchange } from '../../core/serve';
import { loadUser } from './queries';
import { refreshTokenFor, type RefreshClaims } from './refresh-tokens';

/** A device that goes unused this long must sign in again. */
export const SESSION_IDLE_MS = 30 * DAY_MS;

export async function issueTokens(scope: Scope, userId: string, claims: RefreshClaims): Promise<Session> {
  const { accessTokens, config } = scope.runtime;
  return {
    accessToken: await accessTokens.issue(claims.sessionId, scope.now),
    refreshToken: refreshTokenFor(config.appSecret, claims),
    user: await loadUser(scope, userId),
  };
}

export async function startSession(
  work: Writing,
  userId: string,
  { request, language }: Exchange,
): Promise<Session> {
  const { db, now } = work;
  const userAgent = request.headers['user-agent']?.slice(0, 300) ?? '';
  const { id, generation } = await db
    .insertInto('sessions')
    .values({ userId, userAgent, createdAt: now, refreshedAt: now, expiresAt: after(now, SESSION_IDLE_MS) })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  await db.updateTable('users').set({ deviceLanguage: language }).where('id', '=', userId).execute();
  work.record('session.started', { after: { id }, userId, audience: { userIds: [userId] } });
  return issueTokens(work, userId, { sessionId: id, generation });
}

export async function endSession(
  work: Writing,
  id: string,
  action: 'session.ended' | 'session.revoked',
): Promise<void> {
  const ended = await work.db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirst();
  if (!ended) return;
  const audience = { userIds: [ended.userId] };
  work.record(action, { before: { id }, userId: ended.userId, audience });
  work.afterCommit(() => work.runtime.live.recheckAccess(audience));
}

/** Signs a person out everywhere, and voids the reset links that could sign them back in. */
export async function endSessionsOf(work: Writing, userId: string): Promise<void> {
  await work.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await work.db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  work.afterCommit(() => work.runtime.live.recheckAccess({ userIds: [userId] }));
}
