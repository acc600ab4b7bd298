import { getMe, signIn } from '@bellwether/contract/auth/routes';
import { logContact } from '@bellwether/contract/members/routes';
import { createInvite } from '@bellwether/contract/people/routes';
import * as routes from '@bellwether/contract/profile/routes';
import { sql } from 'kysely';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { seed } from '../../dev/seed';
import { LOGINS } from '../../dev/seed/logins';
import { features } from '../src/features';
import { aPhoto } from './support/files';
import { createClient } from './support/client';
import { test } from './support/fixtures';
import { addMember } from './support/members';
import { startTestServer } from './support/test-server';

const userColumns = features.flatMap((feature) => Object.entries(feature.userColumns ?? {}));

test('every column that refers to users says what deletion does with it', async ({ company }) => {
  const { rows } = await sql<{ name: string }>`
    select conrelid::regclass || '.' || attname as name from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any(conkey) where confrelid = 'users'::regclass
    union select table_name || '.user_id' from information_schema.columns natural join information_schema.tables
    where column_name = 'user_id' and table_schema = 'public' and table_type = 'BASE TABLE'`.execute(
    company.server.db,
  );
  expect(rows.filter(({ name }) => !userColumns.some(([declared]) => declared === name))).toEqual([]);
});

test(
  "after a deletion, the person's name and email are in no column, and each feature did what it declared",
  { timeout: 180_000 },
  async ({ onTestFinished }) => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await server.write((work) => seed(work, 1));
    const admin = await server.signInAs(LOGINS.admin.email);
    const { rows: tables } = await sql<{
      tablename: string;
    }>`select tablename from pg_tables where schemaname = 'public'`.execute(server.db);

    for (const { email } of [LOGINS.desk, LOGINS.manager, LOGINS.newcomer]) {
      const person = await server.signInAs(email);
      await admin.call(createInvite, { email, role: 'front_desk' });
      await person.call(routes.setPhoto, { form: { file: await aPhoto() } });
      await expect(person.call(routes.deleteAccount, { password: 'wrong' })).rejects.toMatchObject({
        status: 400,
        code: 'password_wrong',
      });
      await person.call(routes.deleteAccount, { password: person.password });
      await expect(person.call(getMe)).rejects.toMatchObject({ status: 401 });
      await server.jobs.drain();

      for (const { tablename } of tables) {
        const { rows } =
          await sql`select * from ${sql.table(tablename)} entry where entry::text ~* ${`${person.name}|${email}`}`.execute(
            server.db,
          );
        expect.soft(rows, tablename).toEqual([]);
      }
      for (const [column] of userColumns.filter(([, fate]) => !fate.startsWith('kept'))) {
        const { rows } =
          await sql`select * from ${sql.table(column.split('.')[0])} where ${sql.ref(column)} = ${person.id}`.execute(
            server.db,
          );
        expect.soft(rows, column).toEqual([]);
      }
    }
  },
);

test('a new password needs the old one, and replaces every session with a new one', async ({
  company: { server, desk },
}) => {
  const otherDevice = await server.signInAs(desk.email);
  const password = 'tidy-otter-lantern';
  await expect(
    desk.call(routes.changePassword, { currentPassword: 'wrong', password }),
  ).rejects.toMatchObject({ fields: { currentPassword: "That isn't your password." } });
  const { accessToken } = await desk.call(routes.changePassword, {
    currentPassword: desk.password,
    password,
  });
  for (const old of [desk, otherDevice]) await expect(old.call(getMe)).rejects.toMatchObject({ status: 401 });
  expect((await createClient(server.url, () => accessToken).call(routes.listDevices)).items).toMatchObject([
    { isCurrent: true },
  ]);
  await server.anonymous.call(signIn, { email: desk.email, password });
});

test('a query string that a route does not declare never reaches its handler', async ({
  company: { server, desk },
}) => {
  const headers = { authorization: `Bearer ${await desk.token()}`, 'content-type': 'application/json' };
  await fetch(`${server.url}/me?email=other@example.com`, {
    method: 'PATCH',
    headers,
    body: '{"name":"Samuel"}',
  });
  expect(await desk.call(getMe)).toMatchObject({ name: 'Samuel', email: desk.email });
});

test('a photo is resized, stripped of metadata, and counts against no location', async ({
  company: { server, desk, colleague, newcomer },
}) => {
  await expect(
    desk.call(routes.setPhoto, { form: { file: new File(['<svg/>'], 'me.svg') } }),
  ).rejects.toMatchObject({ status: 422 });
  await desk.call(routes.setPhoto, { form: { file: await aPhoto() } });
  const { width, height, exif } = await sharp(
    await (await colleague.request(routes.getPhoto, { id: desk.id })).arrayBuffer(),
  ).metadata();
  expect([width, height, exif]).toEqual([256, 256, undefined]);
  expect(await readdir(server.filesDir)).toEqual([]);
  expect((await newcomer.request(routes.getPhoto, { id: desk.id })).status).toBe(403);
});

test("the download holds one's own records, and no secret or colleague's", async ({
  company: { server, harbor, desk, colleague },
}) => {
  const member = await addMember(server, harbor);
  for (const person of [desk, colleague])
    await person.call(logContact, {
      clientId: 'one',
      memberId: member.id,
      method: 'call',
      outcome: 'declined',
      note: `By ${person.name}`,
    });
  const data = await desk.call(routes.exportMyData);
  expect(data).toMatchObject({
    profile: { email: desk.email },
    contact_logs: [{ note: 'By Sam Ortiz' }],
    memberships: [{ role: 'front_desk' }],
  });
  expect(JSON.stringify(data)).not.toMatch(/argon2|Jo Park|Priya/);
});
