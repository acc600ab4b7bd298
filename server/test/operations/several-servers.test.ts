import { signIn } from '@bellwether/contract/auth/routes';
import { updateLocation } from '@bellwether/contract/locations/routes';
import { createInvite } from '@bellwether/contract/people/routes';
import { signOutDevice } from '@bellwether/contract/profile/routes';
import { getSystemStatus } from '@bellwether/contract/system/routes';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createDatabase, dropDatabase, throwawayName } from '../../../dev/database/local-postgres';
import { openDatabase } from '../../src/core/database/open-database';
import { say, startDm } from '../support/chat';
import { uploadDocument } from '../support/files';
import { test } from '../support/fixtures';

const eventually = (check: () => unknown, timeout = 5000) => vi.waitFor(check, { timeout });

test('two servers migrate an empty database at the same moment', async ({ onTestFinished }) => {
  const name = throwawayName(process.env.TEMPLATE_DATABASE!);
  const url = await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  for (const { db, close } of await Promise.all([1, 2].map(() => openDatabase(url, console.error)))) {
    expect(await db.selectFrom('roleDefaults').select('role').execute()).toHaveLength(2);
    await close();
  }
});

test('messages, changes and files cross from one server to the other', async ({ company, second }) => {
  const { admin, manager, desk, harbor } = company;
  const deskThere = await second.signInAs(desk.email);
  const socket = await deskThere.connect();

  // The long one is more than a NOTIFY can carry.
  const bodies = ['Hello', '語'.repeat(4000)];
  await say(manager, await startDm(manager, desk), ...bodies);
  await eventually(() => expect(socket.heard('message:new')).toMatchObject(bodies.map((body) => ({ body }))));

  await admin.call(updateLocation, { id: harbor.id, name: 'Harbor Flow' });
  await eventually(() =>
    expect(socket.heard('data:changed')).toContainEqual(
      expect.objectContaining({ topics: expect.arrayContaining(['location']) }),
    ),
  );

  const { url } = await uploadDocument(company, new File(['Keys are in the safe'], 'keys.txt'));
  const headers = { authorization: `Bearer ${await deskThere.token()}` };
  expect(await (await fetch(second.url + url, { headers })).text()).toBe('Keys are in the safe');
  expect((await admin.call(getSystemStatus)).servers).toHaveLength(2);
});

test('failed sign-ins count across servers, and a sign-out closes a socket on the other', async ({
  company,
  second,
}) => {
  const { server, desk } = company;
  const guess = { email: desk.email, password: 'not-the-password' };
  const statuses = [];
  for (let turn = 0; turn < 12; turn++)
    statuses.push((await (turn % 2 ? server : second).anonymous.request(signIn, guess)).status);
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);

  const deskThere = await second.signInAs(desk.email);
  const socket = await deskThere.connect();
  await desk.call(signOutDevice, { id: deskThere.sessionId });
  await eventually(() => expect(socket.connected).toBe(false));
});

test('each job runs once', async ({ company, second }) => {
  const { server, admin, harbor } = company;
  server.jobs.start();
  second.jobs.start();
  const emails = Array.from({ length: 30 }, (_unused, index) => `invited${index + 10}@example.com`);
  await Promise.all(
    emails.map((email) => admin.call(createInvite, { email, role: 'front_desk', locationId: harbor.id })),
  );
  await eventually(async () => expect((await admin.call(getSystemStatus)).waitingJobs).toBe(0));
  expect([...server.mailbox, ...second.mailbox].map(({ to }) => to).sort()).toEqual(emails);
});

test('a server that missed a sign-out while cut off closes that socket, and hears the other again', async ({
  company,
  second,
}) => {
  const { manager, desk } = company;
  const deskThere = await second.signInAs(desk.email);
  const socket = await deskThere.connect();
  second.link.become('refusing');
  await desk.call(signOutDevice, { id: deskThere.sessionId });
  second.link.become('working');
  await eventually(() => expect(socket.connected).toBe(false), 15_000);
  await expect(deskThere.connect()).rejects.toThrow('signed_out');

  const again = await (await second.signInAs(desk.email)).connect();
  await say(manager, await startDm(manager, desk), 'Back?');
  await eventually(() => expect(again.heard('message:new')).toMatchObject([{ body: 'Back?' }]));
});

test(
  "a dead server's job is taken over, and apps are made to catch up",
  { timeout: 60_000 },
  async ({ company }) => {
    const { server, admin, desk } = company;
    await admin.call(createInvite, { email: 'invited@example.com', role: 'admin' });
    await sql`
    insert into servers values (gen_random_uuid(), '1.0.0', 'killed', now(), now());
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()`.execute(server.db);
    server.jobs.start();
    const socket = await desk.connect();

    await eventually(() => expect(server.mailbox).toMatchObject([{ to: 'invited@example.com' }]), 45_000);
    await eventually(() => expect(socket.connected).toBe(false));
    expect((await admin.call(getSystemStatus)).servers).toHaveLength(1);
  },
);
