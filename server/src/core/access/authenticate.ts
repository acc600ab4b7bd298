import { signedOut } from '../refusal';
import type { Actor, Scope } from '../runtime';
import { findSessionHolder } from './rights';

export async function authenticate(
  scope: Scope,
  token: unknown,
  findHolder = (sessionId: string): Promise<Actor | undefined> => findSessionHolder(scope.db, sessionId),
): Promise<{ actor: Actor; expiresAt: Date }> {
  if (typeof token !== 'string') throw signedOut();
  const { sessionId, expiresAt } = await scope.runtime.accessTokens.verify(token, scope.now);
  const actor = await findHolder(sessionId);
  if (!actor) throw signedOut();
  return { actor, expiresAt };
}
