import { updateLocation } from '@bellwether/contract/locations/routes';
import { assignCover, requestCoverage } from '@bellwether/contract/schedule/request-routes';
import { listTasks, updateTask } from '@bellwether/contract/tasks/routes';
import * as routes from '@bellwether/contract/tasks/routine-routes';
import { expect } from 'vitest';
import { HOUR_MS } from '../../src/core/calendar';
import { remindOfTasks } from '../../src/features/tasks/reminders';
import { runRoutines } from '../../src/features/tasks/routines/run-routines';
import type { Company } from '../support/company';
import { test } from '../support/fixtures';
import { addShift, MONDAY, takeNews } from '../support/schedule';
import { addRoutine, DAILY } from '../support/tasks';

async function historyOf({ admin }: Company, { id }: { id: string }) {
  return (await admin.call(routes.listOccurrences, { id })).items.reverse();
}

const daysOf = async (company: Company, routine: { id: string }) =>
  (await historyOf(company, routine)).map(({ day }) => day);

/** As two servers would. */
async function runAt({ server }: Company, instant: string) {
  server.clock.set(instant);
  await Promise.all([server.runJob(runRoutines), server.runJob(runRoutines)]);
}

test.for([
  ['America/New_York', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-08'],
  // Here the clocks change at midnight itself.
  ['America/Santiago', '2027-04-03', '2027-04-04', '2027-04-05'],
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
])(
  'a daily routine makes one task a day as the clocks change in %s after %s',
  async ([timezone, ...days], { company }) => {
    const { server, admin, harbor } = company;
    await admin.call(updateLocation, { id: harbor.id, timezone });
    server.clock.set(`${days[0]}T16:30:00Z`);
    const routine = await addRoutine(company);
    for (let hour = 0; hour < 48; hour++) {
      server.clock.advance(HOUR_MS);
      await server.runJob(runRoutines);
    }
    expect(await daysOf(company, routine)).toEqual(days);
  },
);

test("a routine for the 31st falls on a shorter month's last day", async ({ company }) => {
  const routine = await addRoutine(company, { repeats: 'monthly', dayOfMonth: 31 });
  await runAt(company, '2028-03-01T15:00:00Z');
  const days = await daysOf(company, routine);
  expect(days.slice(0, 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  expect(days.slice(12)).toEqual(['2028-01-31', '2028-02-29']);
});

test('a weekly routine falls on its weekdays, from the day that it starts', async ({ company }) => {
  await expect(addRoutine(company, { repeats: 'weekly' })).rejects.toMatchObject({
    fields: { weekdays: 'This is required.' },
  });
  await expect(addRoutine(company, { startsOn: '2027-01-20' })).rejects.toMatchObject({
    code: 'routine_starts_in_past',
  });
  const routine = await addRoutine(company, { repeats: 'weekly', weekdays: [0, 4], startsOn: '2027-01-22' });
  expect(routine.nextOn).toBe('2027-01-24');
  await runAt(company, '2027-02-03T23:59:00-05:00');
  expect(await daysOf(company, routine)).toEqual(['2027-01-24', '2027-01-28', '2027-01-31']);
});

test('after downtime each day has its task, only the latest is asked for, and managers see what was missed', async ({
  company,
}) => {
  const { server, desk, manager } = company;
  const routine = await addRoutine(company, {
    goesTo: 'person',
    assigneeId: desk.id,
    steps: ['Lights', 'Till'],
  });
  await desk.call(updateTask, { id: (await historyOf(company, routine))[0].id, state: 'done' });

  await runAt(company, '2027-01-25T15:00:00Z');
  await server.runJob(remindOfTasks);
  expect(await takeNews(company)).toEqual({ Sam: ['task_due'] });
  expect((await desk.call(listTasks, { whose: 'mine', done: false })).items).toMatchObject([
    { dueDate: '2027-01-25', checklist: [{ text: 'Lights', done: false }, { text: 'Till' }] },
  ]);

  await desk.call(updateTask, { id: (await historyOf(company, routine))[1].id, state: 'done' });
  expect((await historyOf(company, routine)).map(({ outcome }) => outcome)).toEqual([
    'done',
    'late',
    'missed',
    'missed',
    'open',
  ]);
  expect((await manager.call(routes.listRoutines)).items).toMatchObject([
    { missedCount: 2, nextOn: '2027-01-26' },
  ]);

  await manager.call(updateTask, { id: (await historyOf(company, routine))[2].id, dueDate: '2027-01-27' });
  expect((await desk.call(listTasks, { whose: 'mine', done: false })).items).toHaveLength(2);
});

test('the opening and closing tasks go with those shifts, until someone chooses otherwise', async ({
  company,
}) => {
  const { server, desk, colleague, manager, admin } = company;
  await addShift(company, { startTime: '05:00', endTime: '06:00' });
  await addShift(company, { startTime: '05:00', endTime: '23:00', assigneeId: admin.id, publish: false });
  const early = await addShift(company, { startTime: '06:00', endTime: '10:00', assigneeId: desk.id });
  await addShift(company, { startTime: '12:00', endTime: '21:00', assigneeId: colleague.id });
  await addShift(company, { startTime: '14:00', endTime: '18:00', assigneeId: manager.id });
  const opening = await addRoutine(company, { startsOn: MONDAY });
  const closing = await addRoutine(company, { startsOn: MONDAY, goesTo: 'closer' });
  async function takersAt(time: string) {
    await runAt(company, `${MONDAY}T${time}:00-05:00`);
    return Promise.all(
      [opening, closing].map(async (routine) => (await historyOf(company, routine))[0].assignee?.name),
    );
  }
  expect(await takersAt('00:00')).toEqual(['Sam Ortiz', 'Jo Park']);

  const { id } = await desk.call(requestCoverage, { shiftId: early.id });
  await admin.call(assignCover, { id, coverId: manager.id });
  await manager.call(updateTask, { id: (await historyOf(company, closing))[0].id, assigneeId: desk.id });
  expect(await takersAt('06:00')).toEqual(['Dee Walsh', 'Sam Ortiz']);

  await takeNews(company);
  await server.runJob(remindOfTasks);
  expect(await takeNews(company)).toEqual({ Dee: ['task_due'] });
});

test('changing or stopping a routine leaves the tasks that it has made', async ({ company }) => {
  const { manager } = company;
  const { id } = await addRoutine(company);
  await manager.call(routes.updateRoutine, { ...DAILY, id, title: 'Open up' });
  await runAt(company, '2027-01-22T15:00:00Z');
  await manager.call(routes.deleteRoutine, { id });
  await runAt(company, '2027-01-23T15:00:00Z');
  expect((await manager.call(listTasks)).items).toMatchObject([
    { title: 'Opening checklist' },
    { title: 'Open up' },
  ]);
});

test('an archived location reopens with no backlog', async ({ company }) => {
  const { admin, harbor } = company;
  const routine = await addRoutine(company);
  await admin.call(updateLocation, { id: harbor.id, archived: true });
  await runAt(company, '2027-02-01T15:00:00Z');
  await admin.call(updateLocation, { id: harbor.id, archived: false });
  await runAt(company, '2027-02-02T15:00:00Z');
  expect(await daysOf(company, routine)).toEqual(['2027-01-21', '2027-02-02']);
});
