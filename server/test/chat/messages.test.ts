import { sendMessage } from '@bellwether/contract/chat/events';
import * as routes from '@bellwether/contract/chat/routes';
import { listNotifications } from '@bellwether/contract/notifications/routes';
import { expect } from 'vitest';
import { actingAs } from '../../../dev/seed/acting-as';
import { listUnconfirmedMustReads } from '../../src/features/chat';
import { addMembership } from '../../src/features/people';
import { say, startDm, startGroup, teamThreadOf } from '../support/chat';
import { test } from '../support/fixtures';

test('a resend is one message: at once, an hour later, and after it was deleted', async ({
  company: { server, desk, colleague },
}) => {
  const { id } = await startDm(desk, colleague);
  const resend = async () =>
    (await desk.connect()).call(sendMessage, { clientId: 'once', threadId: id, body: 'Hello' });
  const answers = await Promise.all(Array.from({ length: 5 }, resend));
  server.clock.advance(3_600_000);
  answers.push(await resend());
  expect(new Set(answers.map((message) => message.id)).size).toBe(1);

  await desk.call(routes.deleteMessage, { id: answers[0].id });
  await resend();
  expect((await colleague.call(routes.listMessages, { id })).items).toMatchObject([{ seq: 1, body: '' }]);
});

test('messages sent side by side are numbered with no gap, the same text included', async ({
  company: { desk, colleague, manager },
}) => {
  const team = await teamThreadOf(desk);
  await Promise.all([desk, colleague, manager].map((person) => say(person, team, ...Array(10).fill('Yes'))));
  const { items } = await desk.call(routes.listMessages, { id: team.id });
  expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 30 }, (_unused, index) => 30 - index));
});

test('catching up by revision finds edits and deletions, which only the author makes', async ({
  company: { server, desk, colleague },
}) => {
  const dm = await startDm(desk, colleague);
  const [first, second] = [await say(desk, dm, 'At 5'), await say(desk, dm, 'The safe code is swordfish')];
  await expect(colleague.call(routes.editMessage, { id: first.id, body: 'No' })).rejects.toMatchObject({
    status: 403,
  });
  await expect(colleague.call(routes.deleteMessage, { id: first.id })).rejects.toMatchObject({ status: 403 });
  await desk.call(routes.deleteMessage, { id: second.id });
  await desk.call(routes.editMessage, { id: first.id, body: 'At 6' });

  expect(
    (await colleague.call(routes.listMessageChanges, { id: dm.id, after: second.revision })).items,
  ).toMatchObject([
    { seq: 2, revision: 3, body: '', deletedAt: expect.any(String) },
    { seq: 1, revision: 4, body: 'At 6', editedAt: expect.any(String) },
  ]);
  const traces = [
    await colleague.call(listNotifications),
    await server.db.selectFrom('auditLog').selectAll().execute(),
  ];
  expect(JSON.stringify(traces)).not.toContain('swordfish');
});

test('a message holds 4,000 characters, an emoji being one', async ({ company: { desk } }) => {
  const team = await teamThreadOf(desk);
  const listener = await desk.connect();
  const longest = await say(desk, team, '🐑'.repeat(4000));
  await expect.poll(() => listener.heard('message:new')).toEqual([longest]);
  await expect(say(desk, team, 'a'.repeat(4001))).rejects.toMatchObject({
    fields: { body: 'Use at most 4,000 characters.' },
  });
  await expect(say(desk, team, ' \n ')).rejects.toMatchObject({ status: 400 });
});

test("search finds the starts of words, without case or accents, in one's own threads", async ({
  company: { desk, colleague, manager },
}) => {
  await say(desk, await startDm(desk, colleague), "The Café's reformer is broken", 'Lunch?');
  await say(manager, await startDm(manager, colleague), 'A new reformer for the cafe');
  const found = async (search: string) => (await desk.call(routes.searchMessages, { search })).items;
  expect(await found('REFORM cafe')).toMatchObject([{ seq: 1, threadName: 'Jo Park' }]);
  expect(await found("' & ! \\ :*")).toEqual([]);
});

test('a must-read waits for each member until they confirm it, and again after an edit', async ({
  company: { server, desk, colleague, manager },
}) => {
  const { id } = await say(manager, await startGroup(manager, desk, colleague), 'New alarm code from Monday');
  const waiting = () =>
    server.write((work) =>
      Promise.all(
        [manager, desk, colleague].map(
          async (person) => (await listUnconfirmedMustReads(await actingAs(work, person.id))).length,
        ),
      ),
    );
  await manager.call(routes.markMustRead, { id, isMustRead: true });
  expect(await waiting()).toEqual([0, 1, 1]);
  await Promise.all([desk.call(routes.confirmMustRead, { id }), desk.call(routes.confirmMustRead, { id })]);
  expect((await desk.call(routes.confirmMustRead, { id })).confirmedIds).toEqual([manager.id, desk.id]);
  expect(await waiting()).toEqual([0, 0, 1]);
  await manager.call(routes.editMessage, { id, body: 'New alarm code from Tuesday' });
  expect(await waiting()).toEqual([0, 1, 1]);
  await manager.call(routes.deleteMessage, { id });
  expect(await waiting()).toEqual([0, 0, 0]);
});

test("marking a team's must-read takes the permission at that team's location", async ({
  company: { server, harbor, desk, outsider },
}) => {
  await server.write((work) =>
    addMembership(work, { userId: outsider.id, locationId: harbor.id }, 'front_desk', outsider.id),
  );
  const { id } = await say(outsider, await teamThreadOf(desk), 'Listen up');
  await expect(outsider.call(routes.markMustRead, { id, isMustRead: true })).rejects.toMatchObject({
    status: 403,
  });
});
