import { deleteMembership, updateMembership } from '@bellwether/contract/people/routes';
import * as requests from '@bellwether/contract/schedule/request-routes';
import {
  deleteShift,
  getWeek,
  pickUpShift,
  saveAvailability,
  saveScheduleSettings,
  updateShift,
} from '@bellwether/contract/schedule/routes';
import { describe, expect, vi } from 'vitest';
import { MINUTE_MS } from '../src/core/calendar';
import { watchCoverage } from '../src/features/schedule/watch-coverage';
import { test } from './support/fixtures';
import {
  addShift,
  askForDayOff,
  claimedRequest,
  limitJobs,
  membershipOf,
  MONDAY,
  nextWeek,
  openRequest,
  shiftsNextWeek,
  takeNews,
  takeNotifications,
  TUESDAY,
} from './support/schedule';

describe('coverage', () => {
  test('goes from open to claimed to approved, and each step is told', async ({ company }) => {
    const { manager, desk, colleague, outsider } = company;
    const [socket, stranger] = [await desk.connect(), await outsider.connect()];
    const { id } = await openRequest(company);
    expect(await takeNews(company)).toEqual({
      Sam: ['shift_assigned'],
      Dee: ['coverage_requested'],
      Jo: ['coverage_requested'],
    });
    await colleague.call(requests.claimCoverage, { id });
    expect(await takeNews(company)).toEqual({ Sam: ['coverage_claimed'], Dee: ['coverage_claimed'] });
    expect(await shiftsNextWeek(company)).toMatchObject([{ assigneeId: desk.id, state: 'published' }]);
    await manager.call(requests.approveCoverage, { id });
    expect(await takeNews(company)).toEqual({ Sam: ['coverage_approved'], Jo: ['coverage_yours'] });
    expect(await shiftsNextWeek(company)).toMatchObject([
      { assigneeId: colleague.id, state: 'covered', coverage: null },
    ]);
    await expect
      .poll(() => socket.heard('coverage:update'))
      .toMatchObject([{ id, state: 'open' }, { state: 'claimed' }, { state: 'approved' }]);
    expect(stranger.heard('coverage:update')).toEqual([]);
  });

  test('reopens when withdrawn, denied or moved, and can be cancelled only while open', async ({
    company,
  }) => {
    const { manager, desk, colleague } = company;
    const { id, shiftId } = await claimedRequest(company);
    const reopened = { state: 'open', coverId: null };
    await expect(desk.call(requests.cancelCoverage, { id })).rejects.toMatchObject({ status: 409 });
    await expect(desk.call(requests.withdrawClaim, { id })).rejects.toMatchObject({ status: 403 });
    expect(await colleague.call(requests.withdrawClaim, { id })).toMatchObject(reopened);
    await colleague.call(requests.claimCoverage, { id });
    expect(await manager.call(requests.denyCoverage, { id })).toMatchObject(reopened);
    await colleague.call(requests.claimCoverage, { id });
    expect((await manager.call(updateShift, { id: shiftId, day: TUESDAY })).coverage).toMatchObject(reopened);
    await expect(manager.call(requests.approveCoverage, { id })).rejects.toMatchObject({
      code: 'coverage_unclaimed',
    });
    await expect(colleague.call(requests.cancelCoverage, { id })).rejects.toMatchObject({ status: 403 });
    expect(await desk.call(requests.cancelCoverage, { id })).toMatchObject({ state: 'cancelled' });
    await expect(colleague.call(requests.claimCoverage, { id })).rejects.toMatchObject({
      code: 'coverage_closed',
    });
  });

  test("is asked once, for one's own shift, and claimed by someone else", async ({ company }) => {
    const { desk, colleague } = company;
    const { id, shiftId } = await openRequest(company);
    await expect(desk.call(requests.requestCoverage, { shiftId })).rejects.toMatchObject({
      code: 'coverage_exists',
    });
    await expect(colleague.call(requests.requestCoverage, { shiftId })).rejects.toMatchObject({
      status: 403,
    });
    await expect(desk.call(requests.claimCoverage, { id })).rejects.toMatchObject({ code: 'coverage_own' });
  });

  test('needs no second approval when a manager takes it', async ({ company }) => {
    const { id } = await openRequest(company);
    expect(await company.manager.call(requests.claimCoverage, { id })).toMatchObject({
      state: 'approved',
      shift: { assigneeId: company.manager.id, state: 'covered' },
    });
  });

  test('is not approved once the claimer has another shift then', async ({ company }) => {
    const { id } = await claimedRequest(company);
    await addShift(company, { assigneeId: company.colleague.id });
    await expect(company.manager.call(requests.approveCoverage, { id })).rejects.toMatchObject({
      code: 'shift_overlaps',
    });
  });

  test('ends when its shift is reassigned, deleted or over', async ({ company }) => {
    const { server, manager, desk } = company;
    const socket = await desk.connect();
    await manager.call(updateShift, { id: (await claimedRequest(company)).shiftId, assigneeId: manager.id });
    await manager.call(deleteShift, { id: (await claimedRequest(company)).shiftId });
    expect((await takeNews(company)).Jo.filter((type) => type === 'coverage_ended')).toHaveLength(2);

    const { id, shift } = await claimedRequest(company);
    await expect
      .poll(() => socket.heard('coverage:update').filter(({ state }) => state === 'cancelled'))
      .toHaveLength(2);
    server.clock.set(shift.end);
    await expect(manager.call(requests.approveCoverage, { id })).rejects.toMatchObject({
      code: 'shift_ended',
    });
    const ended = [{ state: 'cancelled' }, { state: 'cancelled' }];
    expect((await manager.call(requests.listCoverage)).items).toMatchObject(ended);
    await server.runJob(watchCoverage);
    expect(await server.db.selectFrom('coverageRequests').select('state').execute()).toEqual(ended);
  });
});

describe('a sick call', () => {
  test('asks only those who could take it, then alerts managers once after 30 minutes', async ({
    company,
  }) => {
    const { server, harbor, manager, desk, colleague } = company;
    const hire = (name: string) => server.addPerson('front_desk', [harbor], name);
    const rested = await hire('Zoe');
    await limitJobs(company, manager, ['Manager']);
    await manager.call(saveScheduleSettings, { locationId: harbor.id, overtimeHours: 16 });
    await addShift(company, { day: TUESDAY, assigneeId: colleague.id });
    await addShift(company, { endTime: '10:00', assigneeId: (await hire('Busy')).id });
    await addShift(company, { day: TUESDAY, endTime: '17:30', assigneeId: (await hire('Overtime')).id });
    await manager.call(requests.approveTimeOff, { id: (await askForDayOff(company, await hire('Away'))).id });
    await (
      await hire('Unavailable')
    ).call(saveAvailability, { unavailable: [{ weekday: 1, start: '00:00', end: '00:00' }] });
    const shift = await addShift(company, { assigneeId: desk.id });
    await takeNews(company);

    const { id } = await desk.call(requests.requestCoverage, { shiftId: shift.id, isSickCall: true });
    expect(await takeNews(company)).toEqual({ Jo: ['sick_call'], Zoe: ['sick_call'] });
    const wait = async (minutes: number) => {
      server.clock.advance(minutes * MINUTE_MS);
      await server.runJob(watchCoverage);
      return takeNotifications(company);
    };
    expect(await wait(28)).toEqual({});
    expect(await wait(2)).toMatchObject({
      Dee: [{ type: 'sick_call_unclaimed', values: { names: 'Zoe, Jo Park' } }],
    });
    expect(await wait(30)).toEqual({});

    expect((await manager.call(requests.listCovers, { id })).items).toMatchObject([
      { name: 'Zoe', hours: 0 },
      { name: 'Jo Park', hours: 8 },
    ]);
    expect(await manager.call(requests.assignCover, { id, coverId: rested.id })).toMatchObject({
      state: 'approved',
      shift: { assigneeId: rested.id },
    });
    expect(await takeNews(company)).toEqual({ Sam: ['coverage_approved'], Zoe: ['coverage_yours'] });
  });

  test('alerts managers at once within 2 hours of the start, and a claim still needs approval', async ({
    company,
  }) => {
    const { desk, colleague } = company;
    const shift = await addShift(company, { day: '2027-01-21', startTime: '11:30', assigneeId: desk.id });
    const { id } = await desk.call(requests.requestCoverage, { shiftId: shift.id, isSickCall: true });
    expect(await takeNews(company)).toEqual({
      Sam: ['shift_assigned'],
      Jo: ['sick_call'],
      Dee: ['sick_call_unclaimed'],
    });
    expect(await colleague.call(requests.claimCoverage, { id })).toMatchObject({
      state: 'claimed',
      shift: { assigneeId: desk.id },
    });
  });
});

describe('time off', () => {
  test('for Tuesday shows, then opens, a Monday-night shift but not one that ends at midnight', async ({
    company,
  }) => {
    const { manager, desk, colleague } = company;
    const night = await addShift(company, { startTime: '22:00', endTime: '04:00', assigneeId: desk.id });
    await addShift(company, { day: TUESDAY, assigneeId: desk.id, publish: false });
    const { id, affectedShifts } = await askForDayOff(company, desk, TUESDAY);
    expect(affectedShifts).toMatchObject([{ id: night.id }]);
    expect((await manager.call(requests.listTimeOff)).items).toMatchObject([
      { affectedShifts: [{ id: night.id }, { state: 'draft' }] },
    ]);
    await takeNews(company);

    await manager.call(requests.approveTimeOff, { id });
    expect(await shiftsNextWeek(company)).toMatchObject([
      { state: 'open', assigneeId: null },
      { state: 'draft', assigneeId: null },
    ]);
    expect(await takeNews(company)).toEqual({ Sam: ['time_off_approved'], Jo: ['shift_open'] });

    await addShift(company, { startTime: '18:00', endTime: '00:00', assigneeId: colleague.id });
    expect((await askForDayOff(company, colleague, TUESDAY)).affectedShifts).toEqual([]);
  });

  for (const serverZone of ['Pacific/Auckland', 'Pacific/Honolulu']) {
    test(`follows the location's calendar, with the server in ${serverZone}`, async ({
      company,
      onTestFinished,
    }) => {
      vi.stubEnv('TZ', serverZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverZone);
      const { server, admin } = company;
      for (const [timezone, yesterday, today] of [
        ['Pacific/Auckland', '2027-01-21', '2027-01-22'],
        ['Pacific/Honolulu', '2027-01-20', '2027-01-21'],
      ]) {
        const { id: locationId } = await server.addLocation({ timezone });
        const person = await server.addPerson('front_desk', [{ id: locationId }]);
        for (const day of ['2027-01-21', '2027-01-22', '2027-01-23'])
          await addShift(company, { locationId, day, assigneeId: person.id });
        await expect(
          person.call(requests.requestTimeOff, { locationId, from: yesterday, to: today }),
        ).rejects.toMatchObject({ code: 'time_off_in_past' });
        await expect(
          person.call(requests.requestTimeOff, { locationId, from: today, to: yesterday }),
        ).rejects.toMatchObject({ fields: { to: "The end can't be before the start." } });
        const { id } = await person.call(requests.requestTimeOff, { locationId, from: today, to: today });
        expect(await admin.call(requests.approveTimeOff, { id })).toMatchObject({
          from: today,
          to: today,
          affectedShifts: [{ day: today }],
        });
      }
    });
  }

  test('is filed at each location, and holds everywhere except where it was denied', async ({ company }) => {
    const { server, harbor, northside, manager, outsider } = company;
    const ari = await server.addPerson('front_desk', [harbor, northside]);
    const { id } = await ari.call(requests.requestTimeOff, {
      locationId: harbor.id,
      from: MONDAY,
      to: MONDAY,
      everywhere: true,
    });
    const { items } = await outsider.call(requests.listTimeOff);
    expect(items).toMatchObject([{ locationId: northside.id, state: 'pending' }]);
    await manager.call(requests.approveTimeOff, { id });
    const shift = await addShift(company, { locationId: northside.id });
    await expect(ari.call(pickUpShift, { id: shift.id })).rejects.toMatchObject({
      code: 'shift_taker_on_leave',
    });
    await outsider.call(requests.denyTimeOff, { id: items[0].id });
    expect(await ari.call(pickUpShift, { id: shift.id })).toMatchObject({ assigneeId: ari.id });
  });

  test('is listed first while it is undecided', async ({ company }) => {
    await askForDayOff(company);
    await company.manager.call(requests.approveTimeOff, {
      id: (await askForDayOff(company, company.colleague)).id,
    });
    const first = await company.manager.call(requests.listTimeOff, { limit: 1 });
    const second = await company.manager.call(requests.listTimeOff, { cursor: first.nextCursor! });
    expect([...first.items, ...second.items]).toMatchObject([{ state: 'pending' }, { state: 'approved' }]);
  });

  test('is withdrawn at every location at once', async ({ company }) => {
    const { server, harbor, northside } = company;
    const ari = await server.addPerson('front_desk', [harbor, northside]);
    const { id } = await ari.call(requests.requestTimeOff, {
      locationId: harbor.id,
      from: MONDAY,
      to: MONDAY,
      everywhere: true,
    });
    await ari.call(requests.cancelTimeOff, { id });
    expect((await ari.call(requests.listTimeOff)).items).toMatchObject([
      { state: 'cancelled' },
      { state: 'cancelled' },
    ]);
  });

  test('keeps its reason from colleagues and from the audit log', async ({ company }) => {
    const { server, manager, desk, colleague } = company;
    await manager.call(requests.approveTimeOff, { id: (await askForDayOff(company)).id });
    for (const reader of [desk, manager])
      expect((await reader.call(requests.listTimeOff)).items).toMatchObject([{ reason: 'Dentist' }]);
    const week = await colleague.call(getWeek, nextWeek(company));
    expect(week.people.find(({ id }) => id === desk.id)?.leave).toEqual([{ from: MONDAY, to: MONDAY }]);
    const audit = await server.db.selectFrom('auditLog').selectAll().execute();
    expect(
      JSON.stringify([
        week,
        audit,
        await colleague.call(requests.listTimeOff),
        await takeNotifications(company),
      ]),
    ).not.toContain('Dentist');
  });

  test("is nobody's own to approve, except an admin's", async ({ company }) => {
    const { manager, admin, harbor } = company;
    const { id } = await askForDayOff(company, manager);
    expect(await takeNews(company)).toEqual({ Avery: ['time_off_pending'] });
    await expect(manager.call(requests.approveTimeOff, { id })).rejects.toMatchObject({
      status: 403,
      code: 'time_off_own',
    });
    expect(await manager.call(requests.countWaitingRequests, { locationId: harbor.id })).toEqual({
      count: 0,
    });
    expect(await admin.call(requests.countWaitingRequests, { locationId: harbor.id })).toEqual({ count: 1 });
    expect(
      await admin.call(requests.approveTimeOff, { id: (await askForDayOff(company, admin)).id }),
    ).toMatchObject({ state: 'approved' });
  });

  test('is asked for once, and can be withdrawn until it begins', async ({ company }) => {
    const { server, manager, desk } = company;
    const [monday, tuesday] = [await askForDayOff(company), await askForDayOff(company, desk, TUESDAY)];
    await expect(askForDayOff(company)).rejects.toMatchObject({ code: 'time_off_exists' });
    for (const { id } of [monday, tuesday]) await manager.call(requests.approveTimeOff, { id });
    server.clock.set('2027-01-26T04:00:00Z');
    await expect(desk.call(requests.cancelTimeOff, { id: monday.id })).rejects.toMatchObject({
      code: 'time_off_begun',
    });
    expect(await desk.call(requests.cancelTimeOff, { id: tuesday.id })).toMatchObject({ state: 'cancelled' });
    expect((await desk.call(requests.listTimeOff, { current: true })).items).toMatchObject([
      { id: monday.id },
    ]);
  });
});

test("leaving opens someone's coming shifts there, and drops their claims and pending time off", async ({
  company,
}) => {
  const { harbor, manager, colleague } = company;
  const worked = await addShift(company, { day: '2027-01-20', assigneeId: colleague.id });
  await addShift(company, { day: TUESDAY, assigneeId: colleague.id });
  await claimedRequest(company);
  await askForDayOff(company, colleague);
  await takeNews(company);
  await manager.call(deleteMembership, await membershipOf(company, colleague));
  expect(await shiftsNextWeek(company)).toMatchObject([{ coverage: { state: 'open' } }, { state: 'open' }]);
  expect(
    (await manager.call(getWeek, { locationId: harbor.id, weekStart: '2027-01-18' })).shifts,
  ).toMatchObject([{ id: worked.id, assigneeId: colleague.id }]);
  expect((await manager.call(requests.listTimeOff)).items).toMatchObject([{ state: 'cancelled' }]);
  expect(await takeNews(company)).toEqual({ Sam: ['shift_open', 'coverage_reopened'] });
  expect(await manager.call(updateShift, { id: worked.id, endTime: '16:00' })).toMatchObject({ hours: 7 });
});

test('someone who is made an admin keeps their shifts', async ({ company }) => {
  const { admin, manager } = company;
  await addShift(company, { assigneeId: manager.id });
  await admin.call(updateMembership, { ...(await membershipOf(company, manager)), role: 'admin' });
  expect(await shiftsNextWeek(company)).toMatchObject([{ assigneeId: manager.id }]);
});
