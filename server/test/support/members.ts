import { logContact } from '@bellwether/contract/members/routes';
import type { ContactOutcome, NewContactLog } from '@bellwether/contract/members/schemas';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { DB } from '../../src/core/database/generated-types';
import { loadLocation } from '../../src/features/locations';
import { settleMembers } from '../../src/features/members';
import type { TestPerson, TestServer } from './test-server';

/** Works the location's statuses out as of the server's clock, as every sync does. */
export function settle(server: TestServer, location: { id: string }) {
  return server.write(async (work) => settleMembers(work, await loadLocation(work, location.id)));
}

/** A member as a sync would leave them; lapsed unless the facts say otherwise. */
export async function addMember(
  server: TestServer,
  location: { id: string },
  facts: Partial<Insertable<DB['members']>> = {},
) {
  const member = await server.db
    .insertInto('members')
    .values({
      locationId: location.id,
      externalId: randomUUID(),
      name: 'Priya Raman',
      standing: 'active',
      lastVisit: '2026-11-01',
      updatedAt: server.clock.now(),
      ...facts,
    })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  await settle(server, location);
  return member;
}

/** Syncs a member's visits on these days, of which the last must be the latest. */
export async function addVisits(
  server: TestServer,
  location: { id: string },
  { id }: { id: string },
  days: string[],
) {
  await server.db
    .insertInto('visits')
    .values(days.map((visitedOn) => ({ memberId: id, visitedOn })))
    .execute();
  await server.db
    .updateTable('members')
    .set({ lastVisit: days.at(-1) })
    .where('id', '=', id)
    .execute();
  await settle(server, location);
}

export function logCall(
  by: TestPerson,
  { id }: { id: string },
  outcome: ContactOutcome,
  details: Partial<NewContactLog> = {},
) {
  return by.call(logContact, { clientId: randomUUID(), memberId: id, method: 'call', outcome, ...details });
}
