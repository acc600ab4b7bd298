import { downloadAttachment, listAttachments, uploadAttachment } from '@bellwether/contract/files/routes';
import * as routes from '@bellwether/contract/studio-requests/routes';
import { deleteTask, getTask, listTasks, updateTask } from '@bellwether/contract/tasks/routes';
import { expect } from 'vitest';
import { aPhoto } from './support/files';
import { test } from './support/fixtures';
import { takeNews, takeNotifications } from './support/schedule';
import { addBoard, addStudioRequest } from './support/tasks';

const DECIDED = { status: 409, code: 'studio_request_decided' };

test('a request is seen by its submitter and its reviewers, with the new ones first', async ({ company }) => {
  const { desk, colleague, manager, outsider, admin } = company;
  const older = await addStudioRequest(company);
  expect(await takeNews(company)).toEqual({ Dee: ['studio_request_new'] });
  await manager.call(routes.approveStudioRequest, { id: (await addStudioRequest(company)).id });

  for (const person of [desk, manager, admin])
    expect((await person.call(routes.listStudioRequests)).items).toMatchObject([
      { id: older.id },
      { state: 'approved' },
    ]);
  for (const person of [colleague, outsider])
    expect((await person.call(routes.listStudioRequests)).items).toEqual([]);
  await expect(colleague.call(routes.getStudioRequest, { id: older.id })).rejects.toMatchObject({
    status: 403,
  });
  await expect(manager.call(routes.cancelStudioRequest, { id: older.id })).rejects.toMatchObject({
    status: 403,
  });
});

test('a rejection is final, and its submitter is told and reads why', async ({ company }) => {
  const { desk, manager } = company;
  const { id } = await addStudioRequest(company);
  await manager.call(routes.rejectStudioRequest, { id, reason: 'The landlord is on it.' });
  expect((await takeNotifications(company)).Sam).toMatchObject([
    { type: 'studio_request_rejected', path: `/studio-requests/${id}` },
  ]);
  expect(await desk.call(routes.getStudioRequest, { id })).toMatchObject({
    reason: 'The landlord is on it.',
    decider: { name: 'Dee Walsh' },
  });

  await expect(manager.call(routes.approveStudioRequest, { id })).rejects.toMatchObject(DECIDED);
  await expect(manager.call(routes.convertStudioRequest, { id })).rejects.toMatchObject(DECIDED);
  await expect(desk.call(routes.updateStudioRequest, { id, title: 'Other' })).rejects.toMatchObject(DECIDED);
});

test('converting links the two, takes the files along, and tells submitter and assignee', async ({
  company,
}) => {
  const { desk, colleague, manager, outsider, harbor } = company;
  const photo = await desk.call(uploadAttachment, {
    form: { ownerType: 'studio_request', locationId: harbor.id, file: await aPhoto() },
  });
  const { id, title, body } = await addStudioRequest(company, [photo.id]);
  const { doing } = await addBoard(company);
  expect((await colleague.request(downloadAttachment, { id: photo.id })).status).toBe(403);
  await manager.call(routes.approveStudioRequest, { id });
  await expect(
    manager.call(routes.convertStudioRequest, { id, assigneeId: outsider.id }),
  ).rejects.toMatchObject({ status: 400 });
  await takeNews(company);

  const plan = { columnId: doing, assigneeId: colleague.id, dueDate: '2027-01-25' };
  const taskId = (await manager.call(routes.convertStudioRequest, { id, ...plan })).taskId!;
  expect(await colleague.call(getTask, { id: taskId })).toMatchObject({
    ...plan,
    title,
    description: body,
    sourceRequestId: id,
  });
  expect((await colleague.call(listAttachments, { ownerType: 'task', ownerId: taskId })).items).toMatchObject(
    [{ id: photo.id }],
  );
  expect(await takeNews(company)).toEqual({ Sam: ['studio_request_converted'], Jo: ['task_assigned'] });

  await colleague.call(updateTask, { id: taskId, state: 'done' });
  expect(await desk.call(routes.getStudioRequest, { id })).toMatchObject({
    state: 'converted',
    taskId,
    taskState: 'done',
  });
});

test('a request converts once, however it is tapped', async ({ company }) => {
  const { manager, admin } = company;
  const { id } = await addStudioRequest(company);
  const answers = await Promise.all(
    [manager, manager, admin].map((person) => person.request(routes.convertStudioRequest, { id })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);

  const { items } = await manager.call(listTasks);
  expect(items).toHaveLength(1);
  await manager.call(deleteTask, { id: items[0].id });
  await expect(manager.call(routes.convertStudioRequest, { id })).rejects.toMatchObject(DECIDED);
});
