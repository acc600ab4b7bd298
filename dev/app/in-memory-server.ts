import { refreshSession, signIn, signOut } from '@bellwether/contract/auth/routes';
import type { Session } from '@bellwether/contract/auth/schemas';
import { DONE } from '@bellwether/contract/primitives';
import type { Input, Output, Route } from '@bellwether/contract/route';
import { ApiError } from '@/src/api/api-error';
import type { Transport } from '@/src/services/transport';
import { LOGINS, PASSWORD } from '../seed/logins';

export type LoginKey = keyof typeof LOGINS;
type Answer<R extends Route> = (input: Input<R>, caller: LoginKey) => Output<R> | Promise<Output<R>>;

export interface InMemoryServer {
  transport: Transport;
  /** Sets or replaces a route's answer. */
  answer: <R extends Route>(route: R, answer: Answer<R>) => void;
  expireTokens: () => void;
}

export function sampleUser(id: LoginKey): Session['user'] {
  const { name, email } = LOGINS[id];
  return {
    id,
    name,
    email,
    photoUrl: null,
    language: null,
    createdAt: '2026-01-05T15:00:00.000Z',
    deletionRequestedAt: null,
  };
}

/** Signs in the seeded users, and serves the answers that it is given. It holds no business rule. */
export function inMemoryServer(): InMemoryServer {
  const answers = new Map<Route, Answer<Route>>();
  const holders = new Map<string | undefined, LoginKey>();
  const answer: InMemoryServer['answer'] = (route, given) => answers.set(route, given as Answer<Route>);
  let issued = 0;

  function sessionFor(caller: LoginKey): Session {
    const accessToken = `token-${++issued}`;
    holders.set(accessToken, caller);
    return { accessToken, refreshToken: caller, user: sampleUser(caller) };
  }

  answer(signIn, ({ email, password }) => {
    const caller = (Object.keys(LOGINS) as LoginKey[]).find((key) => LOGINS[key].email === email);
    if (!caller || password !== PASSWORD) throw new ApiError(401, { code: 'credentials_wrong' });
    return sessionFor(caller);
  });
  answer(refreshSession, ({ refreshToken }) => sessionFor(refreshToken as LoginKey));
  answer(signOut, () => DONE);

  const transport: Transport = async ({ method, path, query, body, token }) => {
    for (const [route, given] of answers) {
      const match = new RegExp(`^${route.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
      if (route.method !== method || !match) continue;
      if (route.config.access !== 'public' && !holders.has(token))
        throw new ApiError(401, { code: 'signed_out' });
      return given({ ...query, ...(body as object), ...match.groups }, holders.get(token) as LoginKey);
    }
    throw new ApiError(404, { code: 'not_found' });
  };
  return { transport, answer, expireTokens: () => holders.clear() };
}
