import { describe, expect } from 'vitest';
import { features } from '../src/features';
import { eventCases, nameOf, routeCases } from './support/all-cases';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { findAdmitted, ONE_OF_EACH } from './support/route-case';

const routes = features.flatMap((feature) => feature.endpoints.map(({ route }) => route));

async function countAuditEntries({ server }: Company) {
  return (await server.db.selectFrom('auditLog').select('id').execute()).length;
}

test('every route that needs sign-in has a case', () => {
  const guarded = routes.filter((route) => route.config.access !== 'public');
  expect(guarded.filter((route) => !routeCases.some((each) => each.route === route)).map(nameOf)).toEqual([]);
});

test('every route is described at /openapi.json', async ({ company }) => {
  const { paths } = await (await fetch(`${company.server.url}/openapi.json`)).json();
  const missing = routes.filter(
    ({ method, url }) => !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
  );
  expect(missing.map(nameOf)).toEqual([]);
});

describe('a request that succeeds for an allowed person is refused to everyone else', () => {
  for (const { route, input: prepare, by, isCallersOwn, unaudited } of routeCases) {
    test(nameOf(route), async ({ company }) => {
      const { server } = company;
      const input = await prepare(company);
      const statusFor = async (client: typeof server.anonymous) =>
        (await client.request(route, input)).status;
      const admitted = await findAdmitted(company, route);

      expect(await statusFor(server.anonymous), 'signed out').toBe(401);
      for (const name of ONE_OF_EACH.filter((each) => !admitted.includes(each)))
        expect(await statusFor(company[name]), name).toBe(403);
      if (!isCallersOwn) {
        expect(await statusFor(company.outsider), 'another location').toBeOneOf([403, 404]);
        if (by !== 'newcomer')
          expect(await statusFor(company.newcomer), 'no membership').toBeOneOf([403, 404]);
      }

      const entriesBefore = await countAuditEntries(company);
      const response = await company[by ?? admitted[0]].request(route, input);
      expect(response.status, await response.text()).toBe(200);
      const isAudited = route.method !== 'GET' && !unaudited;
      expect((await countAuditEntries(company)) > entriesBefore, 'audited').toBe(isAudited);
    });
  }
});

test('every socket event has a case', () => {
  const served = features.flatMap((feature) => feature.socketEndpoints ?? []);
  expect(new Set(eventCases.map(({ event }) => event.name))).toEqual(
    new Set(served.map(({ event }) => event.name)),
  );
});

describe('a socket event that succeeds for an allowed person is refused to everyone else', () => {
  for (const { event, payload: prepare, unaudited } of eventCases) {
    test(event.name, async ({ company }) => {
      const { server, desk, colleague, outsider, newcomer } = company;
      const payload = await prepare(company);
      await expect(server.anonymous.connect()).rejects.toThrow('signed_out');

      await server.db
        .updateTable('memberships')
        .set({ withheld: [event.access] })
        .where('userId', '=', colleague.id)
        .execute();
      for (const person of [colleague, outsider, newcomer]) {
        await expect((await person.connect()).call(event, payload), person.name).rejects.toMatchObject({
          status: 403,
        });
      }

      const socket = await desk.connect();
      const entriesBefore = await countAuditEntries(company);
      await socket.call(event, payload);
      expect((await countAuditEntries(company)) > entriesBefore, 'audited').toBe(!unaudited);

      await server.db.deleteFrom('sessions').where('id', '=', desk.sessionId).execute();
      await expect(socket.call(event, payload), 'session ended').rejects.toMatchObject({ status: 401 });
    });
  }
});
