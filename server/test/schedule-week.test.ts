import { listAudit } from '@bellwether/contract/audit/routes';
import { exportMyData } from '@bellwether/contract/profile/routes';
import { updateLocation } from '@bellwether/contract/locations/routes';
import { approveCoverage, approveTimeOff } from '@bellwether/contract/schedule/request-routes';
import * as routes from '@bellwether/contract/schedule/routes';
import ICAL from 'ical.js';
import { describe, expect } from 'vitest';
import { openScope } from '../src/core/scope';
import { loadDayShifts } from '../src/features/schedule';
import { test } from './support/fixtures';
import {
  addShift,
  addTemplate,
  askForDayOff,
  claimedRequest,
  generate,
  limitJobs,
  MONDAY,
  nextWeek,
  shiftsNextWeek,
  slot,
  takeNews,
  TUESDAY,
} from './support/schedule';

describe('generating a week', () => {
  test('follows the clocks when they go forward', async ({ company }) => {
    const { created, notes } = await generate(
      company,
      [
        slot(6, '09:00', '12:00'),
        slot(6, '22:00', '06:00'),
        slot(0, '02:00', '03:00'),
        slot(0, '09:00', '12:00'),
      ],
      '2027-03-08',
    );
    expect(created).toMatchObject([
      { start: '2027-03-13T14:00:00.000Z' },
      { day: '2027-03-13', startTime: '22:00', endTime: '06:00', hours: 7 },
      { start: '2027-03-14T13:00:00.000Z' },
    ]);
    expect(notes).toMatchObject([{ startTime: '02:00', outcome: 'skipped', reason: 'clocks_change' }]);
  });

  test('keeps a Sunday-night shift in the week in which it starts', async ({ company }) => {
    const { manager, desk } = company;
    await generate(company, [slot(0, '22:00', '06:00', desk)]);
    const weekAfter = { ...nextWeek(company), weekStart: '2027-02-01' };
    expect((await manager.call(routes.publishWeek, weekAfter)).items).toEqual([]);
    expect((await manager.call(routes.getWeek, weekAfter)).shifts).toEqual([]);
    const { shifts, people } = await manager.call(routes.getWeek, nextWeek(company));
    expect(shifts).toMatchObject([{ day: '2027-01-31', end: '2027-02-01T11:00:00.000Z' }]);
    expect(people.find(({ id }) => id === desk.id)?.hours).toBe(8);
  });

  test('runs across the new year', async ({ company }) => {
    const { created } = await generate(
      company,
      [0, 1, 2, 3, 4, 5, 6].map((weekday) => slot(weekday, '09:00', '17:00')),
      '2026-12-28',
    );
    expect(created.map(({ day }) => day)).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  test('skips what clashes at any location, and keeps what merely touches', async ({ company }) => {
    const { server, harbor, northside } = company;
    const ari = await server.addPerson('front_desk', [harbor, northside], 'Ari Cole');
    await addShift(company, {
      locationId: northside.id,
      startTime: '22:00',
      endTime: '04:00',
      assigneeId: ari.id,
    });
    const { created, notes } = await generate(company, [
      slot(1, '02:00', '08:00', ari),
      slot(1, '07:00', '09:00', ari),
      slot(1, '18:00', '22:00', ari),
      slot(2, '02:00', '08:00', ari),
      slot(2, '04:00', '06:00', ari),
    ]);
    expect(created.map(({ day, startTime }) => [day, startTime])).toEqual([
      [MONDAY, '02:00'],
      [MONDAY, '18:00'],
      [TUESDAY, '04:00'],
    ]);
    expect(notes).toMatchObject([
      { day: MONDAY, startTime: '07:00', outcome: 'skipped', reason: 'busy' },
      { day: TUESDAY, startTime: '02:00', outcome: 'skipped', reason: 'busy', assigneeName: 'Ari Cole' },
    ]);
  });

  test('leaves a slot unassigned when its person is on leave or has left', async ({ company }) => {
    const { server, manager, desk, colleague } = company;
    const { id } = await addTemplate(company, [
      slot(1, '09:00', '17:00', desk),
      slot(2, '09:00', '17:00', colleague),
    ]);
    await manager.call(approveTimeOff, { id: (await askForDayOff(company)).id });
    await server.db.deleteFrom('memberships').where('userId', '=', colleague.id).execute();
    expect(await manager.call(routes.generateWeek, { id, weekStart: MONDAY })).toMatchObject({
      created: [
        { assigneeId: null, state: 'draft' },
        { assigneeId: null, state: 'draft' },
      ],
      notes: [
        { outcome: 'unassigned', reason: 'on_leave' },
        { outcome: 'unassigned', reason: 'not_staff', assigneeName: 'Jo Park' },
      ],
    });
  });

  test('adds nothing the second time, even at the same moment or after a pick-up', async ({ company }) => {
    const { manager, admin, desk, colleague } = company;
    const { id } = await addTemplate(company, [
      slot(1, '09:00', '17:00'),
      slot(1, '09:00', '17:00'),
      slot(2, '09:00', '17:00', desk),
    ]);
    await Promise.all(
      [manager, admin].map((person) => person.call(routes.generateWeek, { id, weekStart: MONDAY })),
    );
    const { items } = await manager.call(routes.publishWeek, nextWeek(company));
    expect(items).toHaveLength(3);
    await colleague.call(routes.pickUpShift, { id: items[0].id });
    const again = await manager.call(routes.generateWeek, { id, weekStart: MONDAY });
    expect(again.created).toEqual([]);
    expect(again.notes.map(({ reason }) => reason)).toEqual(Array(3).fill('already_there'));
  });

  test('copying last week gives a covered shift back to its usual person', async ({ company }) => {
    const { manager, desk } = company;
    await manager.call(approveCoverage, { id: (await claimedRequest(company)).id });
    const week = { ...nextWeek(company), weekStart: '2027-02-01' };
    expect((await manager.call(routes.copyLastWeek, week)).created).toMatchObject([
      { day: '2027-02-01', startTime: '09:00', assigneeId: desk.id, state: 'draft' },
    ]);
    expect((await manager.call(routes.copyLastWeek, week)).created).toEqual([]);
  });
});

describe('templates', () => {
  test('name only people who work there', async ({ company }) => {
    await expect(addTemplate(company, [slot(1, '09:00', '17:00', company.outsider)])).rejects.toMatchObject({
      status: 400,
      code: 'shift_assignee_not_staff',
    });
  });

  test("refuse a save that would undo someone else's", async ({ company }) => {
    const { id, revision } = await addTemplate(company);
    await company.admin.call(routes.updateTemplate, { id, revision, slots: [slot(2, '09:00', '17:00')] });
    await expect(
      company.manager.call(routes.updateTemplate, { id, revision, slots: [] }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

describe('publishing', () => {
  test('hides drafts and their hours from staff until then', async ({ company }) => {
    const { server, manager, desk, harbor } = company;
    const { created } = await generate(company, [slot(1, '06:00', '12:00', desk), slot(1, '12:00', '18:00')]);
    const seen = async () => {
      const { shifts, people } = await desk.call(routes.getWeek, nextWeek(company));
      expect(
        (await desk.call(routes.listShifts, { locationId: harbor.id, from: MONDAY, to: MONDAY })).items,
      ).toEqual(shifts);
      expect(await loadDayShifts(openScope(server.runtime), harbor.id, MONDAY)).toEqual(shifts);
      return { states: shifts.map(({ state }) => state), hours: people.map(({ hours }) => hours) };
    };
    expect(await seen()).toEqual({ states: [], hours: [null, null, 0] });
    await expect(desk.call(routes.pickUpShift, { id: created[1].id })).rejects.toMatchObject({ status: 404 });
    await manager.call(routes.publishWeek, nextWeek(company));
    expect(await seen()).toEqual({ states: ['published', 'open'], hours: [null, null, 6] });
  });

  test('by two managers at once sends one notification a person', async ({ company }) => {
    const { server, manager, harbor, desk } = company;
    const second = await server.addPerson('manager', [harbor], 'Noa Benítez');
    await limitJobs(company, await server.addPerson('front_desk', [harbor], 'Ari Cole'), ['Instructor']);
    for (const person of [manager, second]) await limitJobs(company, person, ['Manager']);
    await generate(company, [
      slot(1, '09:00', '17:00', desk),
      slot(2, '09:00', '17:00', desk),
      slot(3, '09:00', '17:00'),
      slot(4, '09:00', '17:00'),
    ]);
    const rounds = await Promise.all(
      [manager, second].map((person) => person.call(routes.publishWeek, nextWeek(company))),
    );
    expect(rounds.map(({ items }) => items.length).sort()).toEqual([0, 4]);
    expect(await takeNews(company)).toEqual({ Sam: ['shifts_published_and_open'], Jo: ['shifts_open'] });
  });
});

describe('single shifts', () => {
  test('ten people pick one up at once, and one gets it', async ({ company }) => {
    const { id } = await addShift(company);
    const takers = await Promise.all(
      Array.from({ length: 10 }, () => company.server.addPerson('front_desk', [company.harbor])),
    );
    const answers = await Promise.all(takers.map((taker) => taker.request(routes.pickUpShift, { id })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
    expect(await answers.find(({ ok }) => !ok)!.json()).toMatchObject({ code: 'shift_taken' });
    expect(await shiftsNextWeek(company)).toMatchObject([
      { state: 'published', assigneeId: takers[answers.findIndex(({ ok }) => ok)].id },
    ]);
  });

  test('one person picks up clashing shifts at two locations at once, and gets one', async ({ company }) => {
    const { server, harbor, northside } = company;
    const ari = await server.addPerson('front_desk', [harbor, northside]);
    const shifts = [await addShift(company), await addShift(company, { locationId: northside.id })];
    const answers = await Promise.all(shifts.map(({ id }) => ari.request(routes.pickUpShift, { id })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    await expect(
      server.db.updateTable('shifts').set({ assigneeId: ari.id, state: 'published' }).execute(),
    ).rejects.toMatchObject({ constraint: 'shift_overlaps' });
  });

  test("nobody picks one up on leave, in a job that isn't theirs, or once it has ended", async ({
    company,
  }) => {
    const { server, manager, desk, colleague } = company;
    const { id, end } = await addShift(company);
    await manager.call(approveTimeOff, { id: (await askForDayOff(company)).id });
    await limitJobs(company, colleague, ['Instructor']);
    await expect(desk.call(routes.pickUpShift, { id })).rejects.toMatchObject({
      code: 'shift_taker_on_leave',
    });
    await expect(colleague.call(routes.pickUpShift, { id })).rejects.toMatchObject({
      code: 'shift_taker_other_job',
    });
    expect(await shiftsNextWeek(company, colleague)).toMatchObject([{ obstacle: 'other_job' }]);
    server.clock.set(end);
    await expect(manager.call(routes.pickUpShift, { id })).rejects.toMatchObject({ code: 'shift_ended' });
  });

  test('changing a published one tells those it affects, and changing a draft tells nobody', async ({
    company,
  }) => {
    const { manager, desk, colleague } = company;
    const draft = await addShift(company, { day: TUESDAY, assigneeId: desk.id, publish: false });
    await manager.call(routes.updateShift, { id: draft.id, assigneeId: colleague.id });
    await manager.call(routes.deleteShift, { id: draft.id });
    const { id } = await addShift(company, { assigneeId: desk.id });
    await manager.call(routes.updateShift, { id, endTime: '17:00' });
    await manager.call(routes.updateShift, { id, endTime: '18:00' });
    expect(await takeNews(company)).toEqual({ Sam: ['shift_assigned', 'shift_changed'] });
    expect(await manager.call(routes.updateShift, { id, assigneeId: null })).toMatchObject({
      state: 'open',
      hours: 9,
    });
    expect(await takeNews(company)).toEqual({ Sam: ['shift_removed'], Jo: ['shift_open'] });
    await manager.call(routes.updateShift, { id, assigneeId: colleague.id });
    await manager.call(routes.deleteShift, { id });
    expect(await takeNews(company)).toEqual({ Jo: ['shift_assigned', 'shift_removed'] });
  });

  test("a manager is warned of hours that someone can't work, and refused a clash or a stranger", async ({
    company,
  }) => {
    const { desk, outsider } = company;
    await desk.call(routes.saveAvailability, { unavailable: [{ weekday: 6, start: '20:00', end: '10:00' }] });
    const sunday = { day: '2027-01-31', assigneeId: desk.id };
    expect((await addShift(company, { ...sunday, endTime: '10:00' })).warnings).toEqual(['unavailable']);
    expect((await addShift(company, { ...sunday, startTime: '10:00' })).warnings).toEqual([]);
    await expect(addShift(company, sunday)).rejects.toMatchObject({ status: 409, code: 'shift_overlaps' });
    await expect(addShift(company, { assigneeId: outsider.id })).rejects.toMatchObject({ status: 400 });
  });

  test("keep their wall-clock times when the location's zone is corrected", async ({ company }) => {
    const { admin, desk, harbor } = company;
    await addShift(company, { assigneeId: desk.id });
    await addShift(company, { assigneeId: desk.id, startTime: '17:00', endTime: '20:00' });
    await admin.call(updateLocation, { id: harbor.id, timezone: 'America/Chicago' });
    expect(await shiftsNextWeek(company)).toMatchObject([
      { startTime: '09:00', start: '2027-01-25T15:00:00.000Z' },
      { start: '2027-01-25T23:00:00.000Z' },
    ]);
  });
});

test('hours count across locations, are flagged past the limit, and export without drafts', async ({
  company,
}) => {
  const { server, manager, harbor, northside } = company;
  const ari = await server.addPerson('front_desk', [harbor, northside], '=Ari');
  await addShift(company, { assigneeId: ari.id, locationId: northside.id, endTime: '09:00' });
  await addShift(company, { assigneeId: ari.id, day: TUESDAY, endTime: '01:00' });
  const hours = async () =>
    (await manager.call(routes.getWeek, nextWeek(company))).people.find(({ id }) => id === ari.id);
  expect(await hours()).toMatchObject({ hours: 40, isOvertime: false });
  await addShift(company, { assigneeId: ari.id, day: '2027-01-28', endTime: '09:30', publish: false });
  expect(await hours()).toMatchObject({ hours: 40.5, isOvertime: true });
  await manager.call(routes.saveScheduleSettings, { locationId: harbor.id, overtimeHours: 44 });
  expect(await hours()).toMatchObject({ isOvertime: false });
  expect((await ari.call(routes.getWeek, nextWeek(company))).elsewhere).toMatchObject([
    { locationId: northside.id },
  ]);

  const csv = await (
    await manager.request(routes.exportHours, { locationId: harbor.id, from: MONDAY, to: '2027-01-31' })
  ).text();
  expect(csv).toBe(
    `Name,Email,Shifts,Hours,Hours at other locations,Total hours\n'=Ari,${ari.email},1,16,24,40\n`,
  );
});

test('a calendar feed holds published shifts until it is replaced, revoked or its owner deactivated', async ({
  company,
}) => {
  const { server, desk, colleague } = company;
  await addShift(company, { assigneeId: desk.id, role: 'Towels, mats; more' });
  await addShift(company, { assigneeId: desk.id, day: TUESDAY, publish: false });
  await addShift(company, { assigneeId: colleague.id });
  const newLink = async () => (await desk.call(routes.createCalendarFeed)).url!;
  const first = await newLink();
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(first)).text()));
  const events = calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  expect(
    events.map(({ summary, startDate, endDate }) => [summary, String(startDate), String(endDate)]),
  ).toEqual([['Towels, mats; more · Harbor Yoga', '2027-01-25T14:00:00Z', '2027-01-25T22:00:00Z']]);
  expect(events[0].component.getFirstPropertyValue('url')).toContain(`at=${company.harbor.id}`);

  const second = await newLink();
  expect((await fetch(first)).status).toBe(404);
  await desk.call(routes.revokeCalendarFeed);
  expect((await fetch(second)).status).toBe(404);
  const third = await newLink();
  await server.db
    .updateTable('users')
    .set({ deactivatedAt: server.clock.now() })
    .where('id', '=', desk.id)
    .execute();
  expect((await fetch(third)).status).toBe(404);
});

test('"Download my data" holds one’s own published shifts, and no drafts', async ({ company }) => {
  const { desk, colleague } = company;
  const { id } = await addShift(company, { assigneeId: desk.id });
  await addShift(company, { assigneeId: desk.id, day: TUESDAY, publish: false });
  await addShift(company, { assigneeId: colleague.id });
  expect(await desk.call(exportMyData)).toMatchObject({ shifts: [{ id, day: MONDAY, hours: 8 }] });
});

test('an audit entry says which shift it is about, though its day stayed the same', async ({ company }) => {
  const { desk, admin } = company;
  const { id } = await addShift(company);
  await desk.call(routes.pickUpShift, { id });
  expect((await admin.call(listAudit, { action: 'shift.picked_up' })).items).toMatchObject([
    { diff: { day: { after: MONDAY }, startTime: { after: '09:00' }, state: { before: 'open' } } },
  ]);
});
