import { listAttachments, uploadAttachment } from '@bellwether/contract/files/routes';
import { updateLocation } from '@bellwether/contract/locations/routes';
import { deleteMembership } from '@bellwether/contract/people/routes';
import { deleteAccount, exportMyData } from '@bellwether/contract/profile/routes';
import * as routes from '@bellwether/contract/tasks/routes';
import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import { remindOfTasks } from '../../src/features/tasks/reminders';
import { test } from '../support/fixtures';
import { membershipOf, takeNews, takeNotifications } from '../support/schedule';
import { addBoard, addRoutine, addTask } from '../support/tasks';
import type { TestPerson } from '../support/test-server';

async function titlesFor(person: TestPerson, whose?: 'mine' | 'given') {
  return (await person.call(routes.listTasks, { whose, done: false })).items.map(({ title }) => title);
}

test('"My tasks" spans locations, soonest first, beside those given to others', async ({ company }) => {
  const { server, harbor, northside, desk, outsider } = company;
  const both = await server.addPerson('front_desk', [harbor, northside]);
  const assigneeId = both.id;
  await addTask(company, { title: 'Some day', assigneeId });
  await addTask(company, { title: 'Today', assigneeId, dueDate: '2027-01-21' });
  await addTask(company, { title: 'Finished', assigneeId, state: 'done' });
  await addTask(company, { title: 'My own', assigneeId: desk.id });
  await addTask(company, { title: "Nobody's" });
  await addTask(company, { title: 'Just a card', columnId: (await addBoard(company)).todo });
  await outsider.call(routes.createTask, {
    title: 'Overdue',
    locationId: northside.id,
    assigneeId,
    dueDate: '2027-01-02',
  });

  expect(await titlesFor(both, 'mine')).toEqual(['Overdue', 'Today', 'Some day']);
  expect(await titlesFor(desk, 'given')).toEqual(['Today', 'Some day', "Nobody's"]);
  expect(await titlesFor(outsider)).toEqual(['Overdue']);

  const query = { whose: 'given', done: false, limit: 2 } as const;
  const { nextCursor } = await desk.call(routes.listTasks, query);
  expect((await desk.call(routes.listTasks, { ...query, cursor: nextCursor! })).items).toMatchObject([
    { title: "Nobody's" },
  ]);
});

test('a task with no location or board is between the people on it', async ({ company }) => {
  const { desk, colleague, manager } = company;
  const { id } = await addTask(company, { locationId: null, assigneeId: colleague.id });
  expect(await titlesFor(colleague)).toEqual(['Order towels']);
  expect(await titlesFor(desk)).toEqual(['Order towels']);
  expect(await titlesFor(manager)).toEqual([]);
  await expect(manager.call(routes.getTask, { id })).rejects.toMatchObject({ status: 403 });
  await expect(manager.call(listAttachments, { ownerType: 'task', ownerId: id })).rejects.toMatchObject({
    status: 403,
  });
});

test('the assignee must be able to see the task', async ({ company }) => {
  const { desk, outsider, newcomer } = company;
  const refusal = { status: 400, fields: { assigneeId: expect.stringContaining("can't see tasks here") } };
  await expect(addTask(company, { assigneeId: outsider.id })).rejects.toMatchObject(refusal);
  await expect(addTask(company, { locationId: null, assigneeId: newcomer.id })).rejects.toMatchObject(
    refusal,
  );
  const { id } = await addTask(company);
  await expect(desk.call(routes.updateTask, { id, assigneeId: outsider.id })).rejects.toMatchObject(refusal);
});

test('assigning notifies, and so does the morning of the due day, once', async ({ company }) => {
  const { server, desk, colleague, harbor } = company;
  const { id } = await addTask(company, { assigneeId: desk.id, dueDate: '2027-01-22' });
  await addTask(company, { assigneeId: desk.id, dueDate: '2027-01-23', state: 'done' });
  await desk.call(routes.updateTask, { id, assigneeId: colleague.id });
  await desk.call(routes.updateTask, { id, assigneeId: colleague.id, dueDate: '2027-01-23' });
  expect(await takeNotifications(company)).toEqual({
    Jo: [
      {
        type: 'task_assigned',
        path: `/task/${id}`,
        locationId: harbor.id,
        values: { name: 'Sam Ortiz', title: 'Order towels' },
      },
    ],
  });

  async function newsAt(instant: string) {
    server.clock.set(instant);
    await Promise.all([server.runJob(remindOfTasks), server.runJob(remindOfTasks)]);
    return takeNews(company);
  }
  expect(await newsAt('2027-01-23T07:59:00-05:00')).toEqual({});
  await company.admin.call(updateLocation, { id: harbor.id, timezone: 'America/Chicago' });
  expect(await newsAt('2027-01-23T07:59:00-06:00')).toEqual({});
  expect(await newsAt('2027-01-23T08:00:00-06:00')).toEqual({ Jo: ['task_due'] });
  expect(await newsAt('2027-01-24T08:00:00-06:00')).toEqual({});
});

test('checklist items ticked by different people at once all stay ticked', async ({ company }) => {
  const { desk, colleague } = company;
  const { id, checklist } = await addTask(company, { checklist: [...'abcdefgh'].map((text) => ({ text })) });
  await Promise.all([
    ...checklist.map((item, index) =>
      (index % 2 ? desk : colleague).call(routes.updateChecklistItem, { id, itemId: item.id, done: true }),
    ),
    desk.call(routes.addChecklistItem, { id, text: 'new' }),
    colleague.call(routes.updateTask, { id, title: 'Order mats' }),
  ]);
  expect(await desk.call(routes.getTask, { id })).toMatchObject({
    title: 'Order mats',
    checklist: [...checklist.map((item) => ({ ...item, done: true })), { text: 'new', done: false }],
  });
});

test('a comment reaches those on the task and earlier commenters, and only its author rewrites it', async ({
  company,
}) => {
  const { desk, colleague, manager } = company;
  const { id } = await addTask(company);
  const { id: commentId } = await colleague.call(routes.addComment, { id, body: 'White?' });
  expect(await takeNews(company)).toEqual({ Sam: ['task_commented'] });
  await desk.call(routes.addComment, { id, body: 'Grey.' });
  expect(await takeNews(company)).toEqual({ Jo: ['task_commented'] });

  await expect(manager.call(routes.updateComment, { id, commentId, body: 'Pink?' })).rejects.toMatchObject({
    status: 403,
  });
  await expect(desk.call(routes.deleteComment, { id, commentId })).rejects.toMatchObject({ status: 403 });
  expect((await desk.call(routes.listComments, { id })).items).toMatchObject([
    { body: 'Grey.' },
    { body: 'White?' },
  ]);
  await manager.call(routes.deleteComment, { id, commentId });
  expect((await desk.call(routes.listComments, { id })).items).toHaveLength(1);
});

test('its author or a manager deletes a task, and its files go with it', async ({ company }) => {
  const { server, colleague, manager } = company;
  const { id } = await addTask(company, { assigneeId: colleague.id });
  await colleague.call(uploadAttachment, {
    form: { ownerType: 'task', ownerId: id, file: new File(['x'], 'quote.txt') },
  });
  await expect(colleague.call(routes.deleteTask, { id })).rejects.toMatchObject({ status: 403 });
  await manager.call(routes.deleteTask, { id });
  const stored = await readdir(server.filesDir, { recursive: true, withFileTypes: true });
  expect(stored.filter((entry) => entry.isFile())).toEqual([]);
});

test('someone who leaves a location comes off its open tasks and routines, and keeps the others', async ({
  company,
}) => {
  const { server, admin, desk, harbor, northside } = company;
  const leaver = await server.addPerson('front_desk', [harbor, northside]);
  const assigneeId = leaver.id;
  const open = await addTask(company, { assigneeId });
  const done = await addTask(company, { assigneeId, state: 'done' });
  await addRoutine(company, { goesTo: 'person', assigneeId });
  await admin.call(routes.createTask, { title: 'Elsewhere', locationId: northside.id, assigneeId });

  await admin.call(deleteMembership, await membershipOf(company, leaver));
  expect(await desk.call(routes.getTask, { id: open.id })).toMatchObject({ assigneeId: null });
  expect(await desk.call(routes.getTask, { id: done.id })).toMatchObject({ assigneeId });
  expect(await titlesFor(desk, 'given')).toEqual(['Order towels']);
  expect(await server.db.selectFrom('routines').select('assigneeId').execute()).toEqual([
    { assigneeId: null },
  ]);
  expect(await leaver.call(exportMyData)).toMatchObject({ tasks: [{ title: 'Elsewhere' }] });
});

test("a deleted account takes its comments and notes to self along, and leaves the studio's work", async ({
  company,
}) => {
  const { server, admin, desk, colleague } = company;
  const { id } = await addTask(company);
  await desk.call(routes.addComment, { id, body: 'Call me on 555-0100.' });
  await addTask(company, { title: 'See the dentist', locationId: null, assigneeId: desk.id });
  await addTask(company, { title: 'Water the plants', locationId: null, assigneeId: colleague.id });

  await desk.call(deleteAccount, { password: desk.password });
  await server.jobs.drain();
  expect(await titlesFor(admin)).toEqual(['Order towels', 'Water the plants']);
  expect((await admin.call(routes.listComments, { id })).items).toEqual([]);
  expect(JSON.stringify(await server.db.selectFrom('auditLog').selectAll().execute())).not.toMatch(
    /dentist|555-0100/,
  );
});
