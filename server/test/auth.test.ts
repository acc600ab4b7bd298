import * as auth from '@bellwether/contract/auth/routes';
import { acceptInvite, createInvite } from '@bellwether/contract/people/routes';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { readConfig } from '../src/config';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/core/calendar';
import { issueAdminInvite } from '../src/features/people';
import { createClient } from './support/client';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { codeIn, mailedCode } from './support/people';

const NEW_PASSWORD = 'tidy-otter-lantern';

const statusWith = async ({ server }: Company, accessToken: string) =>
  (await createClient(server.url, () => accessToken).request(auth.getMe)).status;

describe('signing in', () => {
  test('compares emails without case, and answers the same for a wrong password and an unknown address', async ({
    company: { server, desk },
  }) => {
    const { call, request } = server.anonymous;
    expect((await call(auth.signIn, { ...desk, email: ` ${desk.email.toUpperCase()} ` })).user.id).toBe(
      desk.id,
    );
    const [wrong, unknown] = await Promise.all(
      [desk.email, 'nobody@example.com'].map((email) =>
        request(auth.signIn, { email, password: 'not the password' }),
      ),
    );
    expect([wrong.status, await wrong.json()]).toEqual([401, await unknown.json()]);
  });

  test("throttles one person's failures, without locking out a colleague on the same network", async ({
    company: { server, desk, colleague },
  }) => {
    const attempt = async (credentials: { email: string; password: string }) =>
      (await server.anonymous.request(auth.signIn, credentials)).status;
    const statuses = await Promise.all(
      Array.from({ length: 14 }, () => attempt({ ...desk, password: 'guess' })),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    expect([await attempt(desk), await attempt(colleague)]).toEqual([429, 200]);
    server.clock.advance(15 * MINUTE_MS);
    expect(await attempt(desk)).toBe(200);
  });

  test('counts the addresses of one IPv6 network as one caller', async ({ company: { server, desk } }) => {
    const attemptFrom = async (address: string) =>
      (
        await fetch(server.url + auth.signIn.url, {
          method: 'POST',
          headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
          body: JSON.stringify({ email: desk.email, password: 'guess' }),
        })
      ).status;
    await Promise.all(Array.from({ length: 10 }, (_, host) => attemptFrom(`2001:db8:0:1::${host}`)));
    expect([await attemptFrom('2001:db8:0:1:a::b'), await attemptFrom('2001:db8:0:2::1')]).toEqual([
      429, 401,
    ]);
  });

  test('an access token lasts 15 minutes', async ({ company }) => {
    const { accessToken } = await company.server.anonymous.call(auth.signIn, company.desk);
    company.server.clock.advance(14 * MINUTE_MS);
    expect(await statusWith(company, accessToken)).toBe(200);
    company.server.clock.advance(MINUTE_MS);
    expect(await statusWith(company, accessToken)).toBe(401);
  });

  test('signing out revokes the tokens and closes the socket at once', async ({ company }) => {
    const { anonymous, url } = company.server;
    const session = await anonymous.call(auth.signIn, company.desk);
    const socket = await createClient(url, () => session.accessToken).connect();
    await anonymous.call(auth.signOut, session);
    expect(await statusWith(company, session.accessToken)).toBe(401);
    await expect(anonymous.call(auth.refreshSession, session)).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
  });
});

test('an old refresh token is good until a minute after its successor is first used, and then ends the session', async ({
  company: { server, desk },
}) => {
  const refresh = ({ refreshToken }: { refreshToken: string }) =>
    server.anonymous.call(auth.refreshSession, { refreshToken });
  const first = await server.anonymous.call(auth.signIn, desk);
  const lost = await refresh(first);
  expect(lost.refreshToken).not.toBe(first.refreshToken);

  server.clock.advance(DAY_MS);
  const third = await refresh(await refresh(first));
  server.clock.advance(50_000);
  expect((await refresh(first)).refreshToken).toBe(third.refreshToken);

  server.clock.advance(11_000);
  await expect(refresh(first)).rejects.toMatchObject({ status: 401 });
  await expect(refresh(third)).rejects.toMatchObject({ status: 401 });
});

describe('a reset code', () => {
  test('survives a refused password, works once, is stored hashed and signs other devices out', async ({
    company,
  }) => {
    const { server, desk } = company;
    const { call } = server.anonymous;
    expect(await call(auth.requestReset, { email: 'nobody@example.com' })).toEqual(
      await call(auth.requestReset, desk),
    );
    const code = await mailedCode(company);
    expect(server.mailbox.map(({ to }) => to)).toEqual([desk.email]);
    expect(JSON.stringify(await server.db.selectFrom('resetCodes').selectAll().execute())).not.toContain(
      code,
    );

    for (const password of ['too short', 'Password123', 'Ｐassword123', '1234567890']) {
      await expect(call(auth.confirmReset, { code, password })).rejects.toMatchObject({
        status: 400,
        fields: { password: expect.any(String) },
      });
    }
    await call(auth.confirmReset, { code, password: NEW_PASSWORD });
    await expect(call(auth.confirmReset, { code, password: NEW_PASSWORD })).rejects.toMatchObject({
      code: 'code_invalid',
    });
    await expect(desk.call(auth.getMe)).rejects.toMatchObject({ status: 401 });
    await call(auth.signIn, { email: desk.email, password: NEW_PASSWORD });
    const { passwordHash } = await server.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', desk.id)
      .executeTakeFirstOrThrow();
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('expires after an hour', async ({ company }) => {
    const { anonymous, clock } = company.server;
    await anonymous.call(auth.requestReset, company.desk);
    const code = await mailedCode(company);
    clock.advance(HOUR_MS);
    await expect(anonymous.call(auth.confirmReset, { code, password: NEW_PASSWORD })).rejects.toMatchObject({
      code: 'code_invalid',
    });
  });
});

describe('an invite', () => {
  test('works once, and for seven days', async ({ company }) => {
    const { server, admin, harbor } = company;
    const accept = (code: string) =>
      server.anonymous.call(acceptInvite, { code, name: 'Noa', password: NEW_PASSWORD });
    const codes = [];
    for (const email of ['prompt@example.com', 'late@example.com']) {
      await admin.call(createInvite, { email, role: 'manager', locationId: harbor.id });
      codes.push(await mailedCode(company));
    }
    server.clock.advance(7 * DAY_MS - HOUR_MS);
    const { accessToken } = await accept(codes[0]);
    expect((await createClient(server.url, () => accessToken).call(auth.getMe)).grants).toMatchObject([
      { locationId: harbor.id, role: 'manager' },
    ]);
    server.clock.advance(HOUR_MS);
    for (const code of codes) await expect(accept(code)).rejects.toMatchObject({ code: 'code_invalid' });
  });

  test('from the operator makes an existing account an admin and sets its password', async ({
    company: { server, desk },
  }) => {
    const link = await issueAdminInvite(
      { db: server.db, now: server.clock.now() },
      server.runtime.config,
      desk.email,
    );
    await server.anonymous.call(acceptInvite, {
      code: codeIn(link),
      name: desk.name,
      password: NEW_PASSWORD,
    });
    const { accessToken } = await server.anonymous.call(auth.signIn, {
      email: desk.email,
      password: NEW_PASSWORD,
    });
    expect(await createClient(server.url, () => accessToken).call(auth.getMe)).toMatchObject({
      id: desk.id,
      isAdmin: true,
    });
  });
});

test.for(['update audit_log set user_id = null', 'delete from audit_log', 'truncate audit_log'])(
  'the database refuses: %s',
  async (statement, { company }) => {
    await expect(sql.raw(statement).execute(company.server.db)).rejects.toThrow(
      'The audit log cannot be changed',
    );
  },
);

test('every answer tells a browser to keep to HTTPS', async ({ company: { server } }) => {
  for (const path of ['/health', '/me', '/nowhere', '/members/%zz', '/socket.io/?EIO=4&transport=polling']) {
    const { headers } = await fetch(server.url + path);
    expect(headers.get('strict-transport-security'), path).toBe('max-age=31536000; includeSubDomains');
  }
});

test('every missing or wrong setting is named', () => {
  expect(() => readConfig({ PUBLIC_URL: 'http://ops.example.com', APP_SECRET: 'short' })).toThrow(
    /^DATABASE_URL .*\nPUBLIC_URL must use HTTPS.*\nAPP_SECRET must be 32.*\nSMTP_URL .*\nMAIL_FROM .*\nFILES_DIR .*$/,
  );
});
