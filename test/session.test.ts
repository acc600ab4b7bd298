import { getMe, refreshSession, signIn } from '@bellwether/contract/auth/routes';
import { serveFixtures } from '@/dev/app/fixtures';
import { inMemoryServer } from '@/dev/app/in-memory-server';
import { LOGINS, PASSWORD } from '@/dev/seed/logins';
import { ApiError, unreachable } from '@/src/api/api-error';
import { createApi } from '@/src/api/create-api';
import { currentSession, keepSession } from '@/src/store/session';

async function withExpiredToken() {
  const server = inMemoryServer();
  serveFixtures(server);
  const transport = jest.fn(server.transport);
  const api = createApi(transport);
  keepSession(await api.call(signIn, { email: LOGINS.desk.email, password: PASSWORD }));
  server.expireTokens();
  const countOf = ({ url }: { url: string }) =>
    transport.mock.calls.filter(([{ path }]) => path === url).length;
  return { server, api, countOf };
}

test('eight requests that get a 401 together cause one refresh', async () => {
  const { api, countOf } = await withExpiredToken();
  const answers = await Promise.all(Array.from({ length: 8 }, () => api.call(getMe, {})));
  expect(answers.map(({ id }) => id)).toEqual(Array(8).fill('desk'));
  expect(countOf(refreshSession)).toBe(1);
});

test.each([new ApiError(503, { code: 'unavailable' }), unreachable()])(
  '%s during a refresh signs nobody out',
  async (outage) => {
    const { server, api } = await withExpiredToken();
    server.answer(refreshSession, () => Promise.reject(outage));
    await expect(api.call(getMe, {})).rejects.toBe(outage);
    expect(currentSession()?.userId).toBe('desk');
  },
);

test.each([refreshSession, getMe])('a second 401, from $url, returns to sign-in', async (route) => {
  const { server, api, countOf } = await withExpiredToken();
  server.answer(route, () => Promise.reject(new ApiError(401, { code: 'signed_out' })));
  await expect(api.call(getMe, {})).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).toBeNull();
  expect(countOf(refreshSession)).toBe(1);
});

test('a request is not retried as whoever signed in meanwhile', async () => {
  const { api, countOf } = await withExpiredToken();
  const next = await api.call(signIn, { email: LOGINS.colleague.email, password: PASSWORD });
  const request = api.call(getMe, {});
  keepSession(next);
  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(countOf(getMe)).toBe(1);
  expect(currentSession()?.userId).toBe('colleague');
});
