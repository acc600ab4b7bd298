import { exportAudit, listAudit } from '@bellwether/contract/audit/routes';
import type { AuditFilter } from '@bellwether/contract/audit/schemas';
import { getMe } from '@bellwether/contract/auth/routes';
import { updateLocation } from '@bellwether/contract/locations/routes';
import { logContact } from '@bellwether/contract/members/routes';
import { updateMembership } from '@bellwether/contract/people/routes';
import { updateProfile } from '@bellwether/contract/profile/routes';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { test } from './support/fixtures';
import { addMember } from './support/members';
import { membershipOf } from './support/people';

test('entries hold before and after, and name personal fields without their values', async ({
  company: { admin, desk },
}) => {
  await desk.call(updateProfile, { name: 'Samuel Ortiz', language: 'es' });
  const [entry] = (await admin.call(listAudit)).items;
  expect(entry).toMatchObject({
    action: 'user.updated',
    userId: desk.id,
    entityId: desk.id,
    names: { [desk.id]: 'Samuel Ortiz' },
  });
  expect(entry.diff).toEqual({ name: { hidden: true }, language: { before: null, after: 'es' } });
});

test("entries are filtered by location, user, action and the location's days", async ({ company }) => {
  const { server, admin, manager, harbor, northside } = company;
  server.clock.set('2027-01-23T03:00:00Z');
  for (const { id } of [harbor, northside]) await admin.call(updateLocation, { id, storageLimitMb: 100 });
  const find = async (filter: AuditFilter, reader = admin) =>
    (await reader.call(listAudit, { action: 'location.updated', ...filter })).items.map(
      ({ entityId }) => entityId,
    );

  expect(await find({ userId: admin.id })).toEqual([northside.id, harbor.id]);
  expect(await find({ userId: manager.id })).toEqual([]);
  expect(await find({ locationId: harbor.id, from: '2027-01-22', to: '2027-01-22' })).toEqual([harbor.id]);
  expect(await find({ locationId: harbor.id, from: '2027-01-23' })).toEqual([]);

  await admin.call(updateMembership, {
    ...(await membershipOf(company, manager)),
    permissions: ['audit.view'],
  });
  expect(await find({}, manager)).toEqual([harbor.id]);
  await expect(find({ locationId: northside.id }, manager)).rejects.toMatchObject({ status: 403 });
});

test('the export reads as sentences, and a member named =1+1 stays text', async ({
  company: { server, harbor, admin, desk },
}) => {
  const member = await addMember(server, harbor, { name: '=1+1' });
  await desk.call(logContact, {
    clientId: 'one',
    memberId: member.id,
    method: 'call',
    outcome: 'declined',
    note: 'Has a bad knee',
  });
  const csv = await (await admin.request(exportAudit, { userId: desk.id })).text();
  expect(csv).toContain(",Sam Ortiz,logged a contact,'=1+1,Harbor Yoga,");
  expect(csv).not.toContain('knee');
});

test('a write whose entry cannot be stored fails, and leaves nothing', async ({
  company: { server, desk },
}) => {
  await sql`alter table audit_log add constraint refuses check (false) not valid`.execute(server.db);
  onTestFinished(
    async () => void (await sql`alter table audit_log drop constraint refuses`.execute(server.db)),
  );

  expect((await desk.request(updateProfile, { name: 'Samuel Ortiz' })).ok).toBe(false);
  expect(await desk.call(getMe)).toMatchObject({ name: 'Sam Ortiz' });
});
