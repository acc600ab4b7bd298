import { sendMessage } from '@bellwether/contract/chat/events';
import { expect, onTestFinished, vi } from 'vitest';
import * as rights from '../../src/core/access/rights';
import { endSessionsOf } from '../../src/features/auth';
import { endSession } from '../../src/features/auth/sessions';
import { removeMemberships } from '../../src/features/people';
import { say, startDm, teamThreadOf } from '../support/chat';
import { test } from '../support/fixtures';
import { startTestServer } from '../support/test-server';

test('after sign-out that device gets no push, and a lost account gets nothing', async ({
  company: { server, desk, colleague },
}) => {
  const dm = await startDm(desk, colleague);
  const [tablet, phone] = [
    await colleague.connect(),
    await (await server.signInAs(colleague.email)).connect(),
  ];
  await server.write((work) => endSession(work, colleague.sessionId, 'session.ended'));
  await say(desk, dm, 'Hello');
  await server.jobs.drain();
  await expect
    .poll(() => phone.heard('push:new'))
    .toMatchObject([{ type: 'direct_message', threadId: dm.id }]);
  expect([tablet.connected, tablet.heard('push:new'), tablet.heard('message:new')]).toEqual([false, [], []]);

  await server.write((work) => endSessionsOf(work, colleague.id));
  await say(desk, dm, 'Still there?');
  expect([phone.connected, phone.heard('message:new').length]).toEqual([false, 1]);
});

/** Makes a change after a session has next been read, and before the answer arrives. */
function overtakeNextRead(change: () => Promise<unknown>) {
  const { findSessionHolder } = rights;
  const spy = vi.spyOn(rights, 'findSessionHolder').mockImplementationOnce(async (db, sessionId) => {
    const holder = await findSessionHolder(db, sessionId);
    await change();
    return holder;
  });
  onTestFinished(() => spy.mockRestore());
}

test('a session that ends during its handshake gets no socket', async ({ company: { server, desk } }) => {
  overtakeNextRead(() => server.write((work) => endSessionsOf(work, desk.id)));
  await expect(desk.connect()).rejects.toThrow('signed_out');
});

test.for(['its handshake', 'an earlier recheck'])(
  'a socket hears nothing of a location that was lost during %s',
  async (moment, { company: { server, harbor, desk } }) => {
    const { live } = server.runtime;
    const own = { userIds: [desk.id] };
    const open = moment === 'its handshake' ? undefined : await desk.connect();
    overtakeNextRead(() => server.write((work) => removeMemberships(work, { userId: desk.id })));
    if (open) await live.recheckAccess(own);
    const socket = open ?? (await desk.connect());

    live.broadcast({ locationId: harbor.id }, 'thread:update', { threadId: "the location's" });
    live.broadcast(own, 'thread:update', { threadId: 'their own' });
    await expect.poll(() => socket.heard('thread:update').at(-1)).toEqual({ threadId: 'their own' });
    expect(socket.heard('thread:update')).not.toContainEqual({ threadId: "the location's" });
  },
);

test("a socket outlives its token's expiry only by presenting a new one", async ({
  company: { server, desk, colleague },
}) => {
  const tokens = [await desk.token(), await colleague.token()];
  const [renewed, expired] = [await desk.connect(), await colleague.connect()];
  server.clock.advance(15 * 60_000 - 4000);
  await expired.emitWithAck('auth:renew', { token: tokens[1] });
  await renewed.emitWithAck('auth:renew', { token: tokens[0] });
  await renewed.emitWithAck('auth:renew', { token: await desk.token() });
  expect(await expired.emitWithAck('auth:renew', { token: await desk.token() })).toMatchObject({
    error: { status: 401 },
  });

  await expect.poll(() => expired.connected, { timeout: 10_000 }).toBe(false);
  await say(colleague, await teamThreadOf(desk), 'Hello');
  await expect.poll(() => renewed.heard('message:new')).toHaveLength(1);
});

test('a malformed or flooding event gets an error, and harms nobody else', async ({
  company: { desk, colleague },
}) => {
  const team = await teamThreadOf(desk);
  const socket = await desk.connect();
  for (const payload of [
    null,
    'text',
    [],
    { threadId: 7 },
    { clientId: 'a', threadId: team.id, body: 'a\0' },
  ]) {
    socket.emit(sendMessage.name, payload);
    expect(await socket.emitWithAck(sendMessage.name, payload)).toMatchObject({ error: { status: 400 } });
  }
  const flood = Promise.all(
    Array.from({ length: 600 }, () => socket.emitWithAck('thread:join', { threadId: team.id })),
  );
  expect(await say(colleague, team, 'Still here')).toMatchObject({ seq: 1 });
  expect((await flood).at(-1)).toMatchObject({ error: { status: 429 } });
});

test('a message reaches a socket on another server, however long it is', async ({
  company: { server, desk, colleague },
}) => {
  const second = await startTestServer({ settings: { DATABASE_URL: server.runtime.config.databaseUrl } });
  try {
    const socket = await (await second.signInAs(colleague.email)).connect();
    const team = await teamThreadOf(desk);
    const sent = [await say(desk, team, 'Short'), await say(desk, team, '🐑'.repeat(4000))];
    await expect.poll(() => socket.heard('message:new')).toEqual(sent);
  } finally {
    await second.close();
  }
});
