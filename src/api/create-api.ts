import { refreshSession, signOut } from '@bellwether/contract/auth/routes';
import type { Session } from '@bellwether/contract/auth/schemas';
import { toRequest, type Input, type Output, type Route } from '@bellwether/contract/route';
import type { ApiRequest, Transport } from '@/src/services/transport';
import {
  currentSession,
  forgetSession,
  keepSession,
  useSessionStore,
  type StoredSession,
} from '@/src/store/session';
import { ApiError, hasStatus } from './api-error';

type CallOptions = Pick<ApiRequest, 'body' | 'onProgress' | 'timeoutMs' | 'serverAddress'>;

export interface Api {
  call: <R extends Route>(route: R, input: Input<R>, options?: CallOptions) => Promise<Output<R>>;
  /** Sends with the session's token. A 401 brings one refresh and one retry. */
  send: (request: ApiRequest) => Promise<unknown>;
  /** Resolves to a newer access token than this session's, however many ask at once. */
  renew: (stale: StoredSession) => Promise<string>;
}

const signedOut = (): ApiError => new ApiError(401, { code: 'signed_out' });

/** Asks the server to end this device's session. The device lets go of it whether or not that arrives. */
export function revokeSession(api: Api): void {
  const session = currentSession();
  if (session) void Promise.allSettled([api.call(signOut, { refreshToken: session.refreshToken })]);
}

/** A mailed link can sign someone in on a device that is signed in already. */
export function replaceSession(api: Api, session: Session): void {
  revokeSession(api);
  keepSession(session);
}

export function createApi(transport: Transport): Api {
  let refreshing: Promise<void> | undefined;

  async function refresh({ refreshToken, accessToken }: StoredSession): Promise<void> {
    const isStillCurrent = (): boolean => currentSession()?.accessToken === accessToken;
    // Another browser tab may have refreshed already.
    await useSessionStore.persist.rehydrate();
    if (!isStillCurrent()) return;
    try {
      const renewed = (await transport(toRequest(refreshSession, { refreshToken }))) as Session;
      if (isStillCurrent()) keepSession(renewed);
    } catch (error) {
      // Only the server's own word ends a session, never an outage.
      if (hasStatus(error, 401) && isStillCurrent()) forgetSession();
      throw error;
    }
  }

  async function renew(stale: StoredSession): Promise<string> {
    await (refreshing ??= refresh(stale).finally(() => (refreshing = undefined)));
    const session = currentSession();
    // What one person began must never go out as the next.
    if (session?.userId !== stale.userId) throw signedOut();
    return session.accessToken;
  }

  async function send(request: ApiRequest): Promise<unknown> {
    const session = currentSession();
    if (!session) throw signedOut();
    try {
      return await transport({ ...request, token: session.accessToken });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    const token = await renew(session);
    try {
      return await transport({ ...request, token });
    } catch (error) {
      if (hasStatus(error, 401) && currentSession()?.accessToken === token) forgetSession();
      throw error;
    }
  }

  async function call<R extends Route>(route: R, input: Input<R>, options?: CallOptions): Promise<Output<R>> {
    const request = { ...toRequest(route, input), ...options };
    return (await (route.config.access === 'public' ? transport(request) : send(request))) as Output<R>;
  }

  return { call, send, renew };
}
