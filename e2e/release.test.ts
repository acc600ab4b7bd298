import { acceptInvite } from '@bellwether/contract/people/routes';
import { requestReset, signIn } from '@bellwether/contract/auth/routes';
import { sendMessage } from '@bellwether/contract/chat/events';
import { searchMessages, startThread } from '@bellwether/contract/chat/routes';
import { getHealth } from '@bellwether/contract/system/routes';
import getPort from 'get-port';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createDatabase, throwawayName } from '../dev/database/local-postgres';
import { PASSWORD, STUDIOS, TEAM } from '../dev/seed/logins';
import { startSmtpInbox } from '../dev/server/smtp-inbox';
import { teamThreadOf } from '../server/test/support/chat';
import { createClient } from '../server/test/support/client';
import { expect, test } from './support/fixtures';

// These tests are of what `npm run build` makes.

async function startBuiltServer() {
  const [port, inbox] = [await getPort(), await startSmtpInbox()];
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: await createDatabase(throwawayName(process.env.TEMPLATE_DATABASE!)),
    PUBLIC_URL: url,
    PORT: String(port),
    APP_SECRET: 'a-secret-that-only-the-tests-ever-use',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'bellwether@example.com',
    FILES_DIR: test.info().outputPath('files'),
  };
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env,
    timeout: 60_000,
    killSignal: 'SIGKILL',
  });
  const ended = Promise.all([text(child.stdout), once(child, 'exit')]).finally(inbox.close);
  const anonymous = createClient(url);
  await expect(() => anonymous.call(getHealth)).toPass();
  return { url, env, child, ended, inbox, anonymous };
}

test('no bundle holds anything from dev/, or a test login', async () => {
  const sample = [
    PASSWORD,
    ...Object.values(STUDIOS).map(({ name }) => name),
    ...Object.values(TEAM).flatMap(({ name, email }) => [name, email]),
  ];
  // The phones' bundles are in dist/ too, once `npm run build:phones` has made them.
  for (const folder of ['server/dist', 'dist']) {
    const bundles = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js'));
    expect(bundles).not.toEqual([]);
    for (const name of bundles) {
      const code = await readFile(join(folder, name), 'utf8');
      expect(
        sample.filter((words) => code.includes(words)),
        name,
      ).toEqual([]);
      const { sources } = JSON.parse(await readFile(join(folder, `${name}.map`), 'utf8'));
      expect(
        sources.filter((path: string) => /^[./]*dev\/|@bellwether\/dev/.test(path)),
        name,
      ).toEqual([]);
    }
  }
});

test('the built server takes its first admin, and logs requests by id with no secret or message', async () => {
  const { url, env, child, ended, inbox, anonymous } = await startBuiltServer();
  const [email, body] = ['owner@example.com', 'The alarm code is quince'];
  const link = execFileSync(process.execPath, ['server/dist/invite-admin.js', email], {
    env,
    encoding: 'utf8',
  });
  const code = new URL(link).searchParams.get('code')!;
  const page = await fetch(link);
  expect(await page.text()).toContain('<title>Bellwether</title>');
  expect(page.headers.get('strict-transport-security')).toContain('max-age=31536000');
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self';");

  const { accessToken, refreshToken, user } = await anonymous.call(acceptInvite, {
    code,
    name: 'Avery Stone',
    password: PASSWORD,
  });
  const admin = createClient(url, () => accessToken);
  const notes = await admin.call(startThread, { type: 'group', name: 'Notes', memberIds: [user.id] });
  await (await admin.connect()).call(sendMessage, { clientId: 'first', threadId: notes.id, body });
  const { headers } = await admin.request(searchMessages, { search: 'quince' });
  await anonymous.call(requestReset, { email });
  await expect.poll(() => inbox.mails).toHaveLength(1);
  child.kill();

  const [log] = await ended;
  expect(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({ reqId: headers.get('x-request-id'), route: searchMessages.url, status: 200 }),
  );
  const resetCode = inbox.mails[0].text.match(/code=(\S+)/)![1];
  for (const secret of [code, resetCode, accessToken, refreshToken, PASSWORD, email, 'quince'])
    expect(log).not.toContain(secret);
});

test('SIGTERM lets a request in flight finish', async () => {
  const { url, child, ended, anonymous } = await startBuiltServer();
  const slow = request(url + signIn.url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  child.kill('SIGTERM');
  await expect(() => expect(anonymous.call(getHealth)).rejects.toThrow()).toPass();

  const [answer] = await once(
    slow.end(JSON.stringify({ email: 'nobody@example.com', password: PASSWORD })),
    'response',
  );
  expect(JSON.parse(await text(answer))).toMatchObject({ code: 'credentials_wrong' });
  expect((await ended)[1]).toEqual([0, null]);
});

test('an open app offers a new release, and its outbox outlasts the reload', async ({ company, open }) => {
  const { server, desk } = company;
  const thread = await teamThreadOf(desk);
  const app = await open(server, desk, '/more');
  let isHoldingMessages = true;
  await app.page.routeWebSocket(/socket\.io/, (device) => {
    const upstream = device.connectToServer();
    device.onMessage(
      (packet) => (isHoldingMessages && packet.includes(sendMessage.name)) || upstream.send(packet),
    );
  });
  await app.goTo(`/chat/${thread.id}`);
  await app.screen.field('Message').fill('Back in five');
  await app.screen.button('Send').click();
  await expect(app.screen.text('Pending')).toBeVisible();
  await expect(app.header.button('Reload')).toBeHidden();

  await app.page.route(
    '/app/',
    (route) => route.fulfill({ contentType: 'text/html', body: '<script src="/app/next.js"></script>' }),
    { times: 1 },
  );
  await expect(async () => {
    server.runtime.live.reconnectOwnSockets();
    await expect(app.header.button('Reload')).toBeVisible({ timeout: 5000 });
  }).toPass();
  isHoldingMessages = false;
  await Promise.all([app.page.waitForEvent('load'), app.header.button('Reload').click()]);
  await expect
    .poll(async () => (await teamThreadOf(desk)).lastMessage)
    .toMatchObject({ body: 'Back in five', seq: 1 });
  await expect(app.screen.text('Back in five')).toBeVisible();
  await expect(app.header.button('Reload')).toBeHidden();
});

test('Admin → System sends a test email', async ({ company: { server, admin }, open }) => {
  const app = await open(server, admin, '/admin');
  await app.screen.row('System').click();
  await app.screen.button('Send a test email').click();
  await expect(app.screen.text(/^The last email went out/)).toBeVisible();
  expect(server.mailbox).toMatchObject([{ to: admin.email }]);
});
