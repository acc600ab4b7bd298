import { getDashboard } from '@bellwether/contract/dashboard/routes';
import { updateLocation } from '@bellwether/contract/locations/routes';
import * as routes from '@bellwether/contract/sources/routes';
import { expect, onTestFinished, test } from 'vitest';
import { seed } from '../../../dev/seed';
import { startBookingSystem } from '../support/booking-system';
import { startCompany } from '../support/company';
import { addSource, membersAt, sample } from '../support/sources';
import { startTestServer } from '../support/test-server';
import { syncStudios } from '../../src/features/sources/jobs';

const MINUTE = 60_000;
const SECRET = [{ name: 'Api-Key', value: 'sesame' }];
const twoPages = (request, response) =>
  response.end(sample(`members-page-${request.url.includes('page=2') ? 2 : 1}.json`));

async function serve(answer) {
  const system = await startBookingSystem((request, response) => system.answer(request, response));
  onTestFinished(system.close);
  return Object.assign(system, { answer });
}

async function setUp(kind, path, answer) {
  const [company, system] = [
    await startCompany({ settings: { SOURCE_ALLOWED_HOSTS: '127.0.0.1' } }),
    await serve(answer),
  ];
  onTestFinished(company.server.close);
  const source = await addSource(company, kind, { url: system.url + path, headers: SECRET });
  const dashboard = (person = company.manager) =>
    person.call(getDashboard, { locationId: company.harbor.id });
  return { ...company, company, system, source, dashboard };
}

async function runRound(server) {
  await server.runJob(syncStudios);
  await server.jobs.drain();
}

test('the scheduled round pulls members-page-1.json and -2.json as two pages', async () => {
  const { company, server, system, dashboard } = await setUp('members', '/people', twoPages);
  await runRound(server);
  expect(syncStudios.cron).toBe('*/15 * * * *');
  expect(system.requests.map(({ url, headers }) => [url, headers['api-key']])).toEqual([
    ['/people', 'sesame'],
    ['/people?page=2', 'sesame'],
  ]);
  expect(await membersAt(company)).toMatchObject([
    { externalId: '71', name: 'Pia Spruce', status: 'active' },
    { externalId: '72', status: 'frozen' },
    { externalId: '73', status: 'lapsed', lastVisit: null },
  ]);
  expect(await dashboard()).toMatchObject({
    syncStatus: 'ok',
    syncWay: 'pull',
    activeMembers: 1,
    frozenMembers: 1,
    lapsedMembers: 1,
  });
});

test.for([
  ['pull_refused', (_, response) => response.writeHead(500).end()],
  ['export_web_page', (_, response) => response.end('<html>Sign in</html>')],
  [
    'pull_paging_stuck',
    (_, response) => response.end(sample('members-page-1.json').replace('Pia', 'Changed')),
  ],
])(
  'if page 2 fails with %s nothing changes, and managers see why until a pull succeeds',
  async ([code, secondPage]) => {
    const { company, desk, manager, system, source, dashboard } = await setUp('members', '/people', twoPages);
    await source.sync();
    const before = await membersAt(company);
    system.answer = (request, response) =>
      request.url.includes('page=2')
        ? secondPage(request, response)
        : response.end(sample('members-page-1.json').replace('Pia', 'Changed'));

    await expect(source.sync()).rejects.toMatchObject({ status: 422, code });
    expect(await membersAt(company)).toEqual(before);
    expect(await dashboard()).toMatchObject({ syncStatus: 'error', syncError: { code }, lapsedMembers: 1 });
    expect(await dashboard(desk)).toMatchObject({ syncStatus: 'error', syncError: null });

    system.answer = twoPages;
    await source.sync();
    expect(await dashboard()).toMatchObject({ syncStatus: 'ok' });
    const history = await manager.call(routes.listImports, { id: source.id });
    expect(history.items.map(({ problem }) => problem?.code)).toEqual([undefined, code, undefined]);
  },
);

test('the address gets the studio’s id, and the days from a week before the last success', async () => {
  const { admin, harbor, server, system, source } = await setUp(
    'sales',
    '/{studioId}?from={from}&to={to}',
    (_, response) => response.end('[]'),
  );
  await expect(source.sync()).rejects.toMatchObject({ code: 'pull_no_studio_id' });
  await admin.call(updateLocation, { id: harbor.id, sourceStudioId: 'a/b&c' });
  await source.sync();
  server.clock.set('2027-02-01T03:00:00Z');
  await source.sync();
  expect(system.requests.map(({ url }) => url)).toEqual([
    '/a%2Fb%26c?from=2026-01-21&to=2027-01-21',
    '/a%2Fb%26c?from=2027-01-14&to=2027-01-31',
  ]);
});

test('no pull is made until a long Retry-After has run out', async () => {
  const { server, system, source } = await setUp('members', '/', (_, response) =>
    response.writeHead(429, { 'retry-after': '1800' }).end(),
  );
  await runRound(server);
  server.clock.advance(15 * MINUTE);
  await runRound(server);
  await expect(source.sync()).rejects.toMatchObject({ code: 'pull_busy' });
  expect(system.requests).toHaveLength(1);
  server.clock.advance(16 * MINUTE);
  await runRound(server);
  expect(system.requests).toHaveLength(2);
});

test('a location is as fresh as its oldest pulled source, whatever is uploaded', async () => {
  const { company, server, system, source, dashboard } = await setUp('members', '/people', twoPages);
  const { createdAt } = await source.sync();
  server.clock.advance(121 * MINUTE);
  system.answer = (_, response) => response.end(sample('sales-utc.csv'));
  await (await addSource(company, 'sales', { url: system.url })).sync();
  await (await addSource(company, 'visits')).upload('Name,Date\nPia Spruce,2027-01-21');
  expect(await dashboard()).toMatchObject({ syncStatus: 'stale', lastSyncedAt: createdAt, salesAmount: 259 });
});

test('a secret header is stored encrypted, never returned, and goes to no other host', async () => {
  const other = await serve(twoPages);
  const firstPage = JSON.stringify({ people: [{ id: 1, name: 'Ana' }], next: `${other.url}/?page=2` });
  const { admin, server, system, source } = await setUp('members', '/', (_, response) =>
    response.end(firstPage),
  );
  const { id } = source;
  const kept = await admin.call(routes.updateSource, {
    id,
    url: `${system.url}/v2`,
    headers: [{ name: 'Api-Key' }],
  });
  await source.sync();
  expect([system, other].map(({ requests }) => requests[0].headers['api-key'])).toEqual([
    'sesame',
    undefined,
  ]);

  const stored = [
    await server.db.selectFrom('sources').selectAll().execute(),
    await server.db.selectFrom('auditLog').selectAll().execute(),
  ];
  expect(JSON.stringify([kept, stored])).not.toContain('sesame');
  await expect(admin.call(routes.updateSource, { id, url: other.url })).rejects.toMatchObject({
    code: 'header_value_needed',
  });
});

test('by default, a loopback address is refused', async () => {
  const [company, system] = [await startCompany(), await serve(twoPages)];
  onTestFinished(company.server.close);
  const source = await addSource(company, 'members', { url: `https://${system.host}` });
  await expect(source.sync()).rejects.toMatchObject({ code: 'pull_private_address' });
});

test('a round on the sample feed keeps the seed’s figures', { timeout: 120_000 }, async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { studios } = await server.write(seed);
  const figures = () =>
    server.db.selectFrom('dailyMetrics').selectAll().orderBy('locationId').orderBy('date').execute();
  const seeded = await figures();
  await runRound(server);
  expect(await figures()).toEqual(seeded);
  expect(seeded.findLast(({ locationId }) => locationId === studios.harbor.id)).toMatchObject({
    lapsedMembers: 3,
  });
  expect(await server.db.selectFrom('imports').select('problem').execute()).toEqual(
    Array(24).fill({ problem: null }),
  );
});
