import { signedOut } from '../refusal';
import type { Actor, Scope } from '../runtime';
import { findSessionHolder } from './rights';

export async function requireSessionHolder({ db }: Scope, sessionId: string): Promise<Actor> {
  const actor = await findSessionHolder(db, sessionId);
  if (!actor) throw signedOut();
  return actor;
}

export async function authenticate(scope: Scope, token: unknown): Promise<{ actor: Actor; expiresAt: Date }> {
  if (typeof token !== 'string') throw signedOut();
  const { sessionId, expiresAt } = await scope.runtime.accessTokens.verify(token, scope.now);
  return { actor: await requireSessionHolder(scope, sessionId), expiresAt };
}
