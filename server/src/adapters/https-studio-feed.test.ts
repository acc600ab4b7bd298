import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { startBookingSystem } from '../../test/support/booking-system';
import { httpsStudioFeed } from './https-studio-feed';

async function serve(answer = (_, response) => response.end('ok')) {
  const system = await startBookingSystem(answer);
  onTestFinished(system.close);
  return system;
}

function fetchPage(url, allowed, signal = AbortSignal.timeout(10_000)) {
  const feed = httpsStudioFeed(allowed.map(({ host }) => host));
  return feed.fetchPage({ url, headers: { 'Api-Key': 'secret' }, maxBytes: 1000, signal });
}

const failureOf = (page) => page.catch((error) => error.failure);
const redirectTo = (location) => (_, response) => response.writeHead(302, { location }).end();

test('a listed host gets the secret headers, and its next link is read', async () => {
  const system = await serve((_, response) =>
    response.writeHead(200, { link: '</1>; rel="prev", </3>; rel="next"' }).end('ok'),
  );
  const page = await fetchPage(system.url, [system]);
  expect([String(page.body), page.nextLink]).toEqual(['ok', `${system.url}/3`]);
  expect(system.requests[0].headers['api-key']).toBe('secret');
});

test('a loopback host that isn’t listed is refused by address, by name and over plain HTTP', async () => {
  const system = await serve();
  expect(await failureOf(fetchPage(`https://${system.host}`, []))).toEqual({ cause: 'private_address' });
  const byName = `https://${system.host.replace('127.0.0.1', 'localhost')}`;
  expect(await failureOf(fetchPage(byName, []))).toEqual({ cause: 'private_address' });
  expect(await failureOf(fetchPage(system.url, []))).toEqual({ cause: 'insecure' });
  expect(system.requests).toEqual([]);
});

test('a redirect is checked like the first address', async () => {
  const unlisted = await serve();
  const system = await serve(redirectTo(`https://${unlisted.host}`));
  expect(await failureOf(fetchPage(system.url, [system]))).toEqual({ cause: 'private_address' });
});

test('secret headers don’t follow a redirect to another host', async () => {
  const other = await serve();
  const system = await serve(redirectTo(other.url));
  await fetchPage(system.url, [system, other]);
  expect(other.requests.map(({ headers }) => headers['api-key'])).toEqual([undefined]);
});

test('a short Retry-After is waited for, and a long one is reported', async () => {
  const waits = ['1', '3600'];
  const system = await serve((_, response) =>
    response.writeHead(429, { 'retry-after': waits.shift() }).end(),
  );
  expect(await failureOf(fetchPage(system.url, [system]))).toEqual({
    cause: 'busy',
    retryAfterSeconds: 3600,
  });
  expect(system.requests).toHaveLength(2);
});

test.each([
  [{ cause: 'refused', status: 401 }, (_, response) => response.writeHead(401).end()],
  [{ cause: 'refused', status: 302 }, redirectTo('/again')],
  [
    { cause: 'too_large' },
    (_, response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('x'.repeat(2000))),
  ],
  [{ cause: 'unreachable' }, (request) => request.destroy()],
])('a failure is named: %j', async (failure, answer) => {
  const system = await serve(answer);
  expect(await failureOf(fetchPage(system.url, [system]))).toEqual(failure);
});

test('an answer that never ends times out', async () => {
  const system = await serve((_, response) => response.write('id\n'));
  expect(await failureOf(fetchPage(system.url, [system], AbortSignal.timeout(200)))).toEqual({
    cause: 'timeout',
  });
});
