import type * as routes from '@bellwether/contract/auth/routes';
import type { Credentials, Session } from '@bellwether/contract/auth/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { MINUTE_MS } from '../../core/calendar';
import { Refusal } from '../../core/refusal';
import type { Scope } from '../../core/runtime';
import type { Exchange } from '../../core/serve';
import { countAttempt, networkOf, refundAttempt, type Throttle } from '../../core/throttle';
import { transact } from '../../core/transact';
import { passwordMatches } from './passwords';
import { readRefreshToken } from './refresh-tokens';
import { endSession, startSession } from './sessions';

const credentialsWrong = (): Refusal => new Refusal(401, { code: 'credentials_wrong' });

/** Narrowest first: one person's mistakes are stopped long before they count against their studio's Wi-Fi. */
function signInThrottles(email: string, network: string): Throttle[] {
  const windowMs = 15 * MINUTE_MS;
  return [
    { key: `sign-in ${email} ${network}`, attempts: 10, windowMs },
    { key: `sign-in ${email}`, attempts: 100, windowMs },
    { key: `sign-in ${network}`, attempts: 500, windowMs },
  ];
}

export async function signIn(
  scope: Scope,
  { email, password }: Credentials,
  exchange: Exchange,
): Promise<Session> {
  const throttles = signInThrottles(email, networkOf(exchange.request.ip));
  await countAttempt(scope, throttles);
  const user = await scope.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw credentialsWrong();

  const session = await transact(scope, async (work) => {
    // Looked at again under a lock, in case the password changed while it was being checked.
    await work.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .where('deactivatedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(credentialsWrong);
    return startSession(work, user.id, exchange);
  });
  await refundAttempt(scope, throttles);
  return session;
}

export async function signOut(scope: Scope, { refreshToken }: Parsed<typeof routes.signOut>): Promise<Done> {
  const claims = readRefreshToken(scope.runtime.config.appSecret, refreshToken);
  if (claims) await transact(scope, (work) => endSession(work, claims.sessionId, 'session.ended'));
  return DONE;
}
