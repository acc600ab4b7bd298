import { readThread, sendMessage } from '@bellwether/contract/chat/events';
import * as routes from '@bellwether/contract/chat/routes';
import { downloadAttachment, uploadAttachment } from '@bellwether/contract/files/routes';
import { updateLocation } from '@bellwether/contract/locations/routes';
import { listNotifications } from '@bellwether/contract/notifications/routes';
import { expect } from 'vitest';
import { chat } from '../../src/features/chat';
import { notifications } from '../../src/features/notifications';
import { say, startDm, startGroup, teamThreadOf } from '../support/chat';
import { test } from '../support/fixtures';

test('two people have one DM, even if both start it at once', async ({
  company: { desk, colleague, admin },
}) => {
  const [mine, theirs] = await Promise.all([startDm(desk, colleague), startDm(colleague, desk)]);
  expect(mine).toMatchObject({
    id: theirs.id,
    name: 'Jo Park',
    memberIds: expect.arrayContaining([desk.id, colleague.id]),
  });
  expect(theirs.name).toBe('Sam Ortiz');
  expect(await startDm(desk, admin)).toMatchObject({ name: 'Avery Stone' });
  await expect(startDm(desk, desk)).rejects.toMatchObject({ code: 'dm_needs_one_person' });
  await expect(desk.call(routes.addToGroup, { id: mine.id, memberIds: [admin.id] })).rejects.toMatchObject({
    code: 'thread_not_editable',
  });
});

test('a group takes only colleagues, and its history is not unread for a newcomer', async ({
  company: { desk, manager, colleague, outsider },
}) => {
  const group = await startGroup(desk, manager);
  await say(desk, group, 'Before');
  await expect(
    desk.call(routes.addToGroup, { id: group.id, memberIds: [outsider.id] }),
  ).rejects.toMatchObject({ status: 403 });
  await desk.call(routes.addToGroup, { id: group.id, memberIds: [colleague.id] });
  await say(desk, group, 'After');
  expect(await colleague.call(routes.countUnread)).toEqual({ count: 1 });
  expect((await colleague.call(routes.listMessages, { id: group.id })).items).toHaveLength(2);
});

test("a team thread follows its location's name and memberships", async ({
  company: { server, harbor, admin, desk },
}) => {
  const hired = await server.addPerson('front_desk', [harbor]);
  await admin.call(updateLocation, { id: harbor.id, name: 'Harbor Flow' });
  const team = await teamThreadOf(hired);
  expect(team.name).toBe('Harbor Flow');
  expect(team.memberIds).toHaveLength(4);
  await expect(desk.call(routes.leaveGroup, { id: team.id })).rejects.toMatchObject({ status: 409 });

  await server.write((work) => chat.onLeft!(work, { userId: hired.id, locationId: harbor.id }));
  expect((await hired.call(routes.listThreads)).items).toEqual([]);
});

test('only members read a thread and its files, and being an admin opens neither', async ({
  company: { harbor, admin, desk, colleague },
}) => {
  const { id: threadId } = await startDm(desk, colleague);
  const { id } = await desk.call(uploadAttachment, {
    form: {
      locationId: harbor.id,
      ownerType: 'thread',
      ownerId: threadId,
      file: new File(['$184'], 'quote.txt'),
    },
  });
  const statusFor = async (person: typeof desk) => (await person.request(downloadAttachment, { id })).status;
  expect(await statusFor(colleague), 'not yet sent').toBe(404);
  await expect(
    (await colleague.connect()).call(sendMessage, { clientId: 'a', threadId, attachmentId: id }),
  ).rejects.toMatchObject({ status: 404 });

  const message = await (
    await desk.connect()
  ).call(sendMessage, { clientId: 'a', threadId, attachmentId: id });
  expect(message).toMatchObject({ seq: 1, attachment: { fileName: 'quote.txt', sizeBytes: 4 } });
  expect([await statusFor(colleague), await statusFor(admin)]).toEqual([200, 403]);
  await expect(admin.call(routes.listMessages, { id: threadId })).rejects.toMatchObject({ status: 403 });

  await desk.call(routes.deleteMessage, { id: message.id });
  expect(await statusFor(colleague), 'deleted').toBe(404);
});

test('whoever leaves a thread or loses chat stops receiving at once', async ({
  company: { server, desk, manager, colleague, admin },
}) => {
  const group = await startGroup(desk, manager, colleague, admin);
  await say(desk, group, 'Hello all');
  await server.jobs.drain();
  const [left, barred, stayed] = await Promise.all(
    [colleague, manager, admin].map((person) => person.connect()),
  );
  await colleague.call(routes.leaveGroup, { id: group.id });
  await server.db
    .updateTable('memberships')
    .set({ withheld: ['chat.use'] })
    .where('userId', '=', manager.id)
    .execute();

  await say(desk, group, 'Just us now');
  await server.jobs.drain();
  await expect.poll(() => stayed.heard('push:new')).toHaveLength(1);
  expect(stayed.heard('message:new')).toHaveLength(1);
  for (const socket of [left, barred])
    expect([...socket.heard('message:new'), ...socket.heard('push:new')]).toEqual([]);
  expect((await colleague.call(listNotifications)).items).toEqual([]);
});

test("unread counts ignore the clock, and a stale device can't move the marker back", async ({
  company: { server, desk, colleague },
}) => {
  const dm = await startDm(desk, colleague);
  const unread = async (person = colleague) =>
    (await person.call(routes.listThreads)).items.find(({ id }) => id === dm.id)!.unreadCount;
  const [phone, tablet, author] = await Promise.all([
    colleague.connect(),
    colleague.connect(),
    desk.connect(),
  ]);
  await say(desk, dm, 'One', 'Two', 'Three');
  expect([await unread(), await unread(desk)]).toEqual([3, 0]);

  await phone.call(readThread, { threadId: dm.id, seq: 999 });
  await tablet.call(readThread, { threadId: dm.id, seq: 1 });
  expect(await unread()).toBe(0);
  await expect
    .poll(() => author.heard('thread:update'))
    .toContainEqual({ threadId: dm.id, read: { userId: colleague.id, seq: 3 } });

  server.clock.advance(-5 * 60_000);
  const last = await say(desk, dm, 'Four', 'Five');
  expect(await unread()).toBe(2);
  await desk.call(routes.deleteMessage, { id: last.id });
  expect(await unread()).toBe(1);
});

test("a deleted person's messages stay, and their name goes from devices and inboxes", async ({
  company: { server, desk, colleague },
}) => {
  const dm = await startDm(desk, colleague);
  const { revision } = await say(desk, dm, 'One', 'Two');
  await server.write(async (work) => {
    await work.db.updateTable('users').set({ name: 'Former teammate' }).where('id', '=', desk.id).execute();
    for (const feature of [chat, notifications]) await feature.erase!(work, desk.id);
  });

  const { items } = await colleague.call(routes.listMessageChanges, { id: dm.id, after: revision });
  expect(items.map((message) => [message.senderName, message.revision])).toEqual([
    ['Former teammate', 3],
    ['Former teammate', 4],
  ]);
  expect((await colleague.call(listNotifications)).items).toEqual([]);
  await expect(say(colleague, dm, 'Hello?')).rejects.toMatchObject({ code: 'dm_partner_gone' });
});
