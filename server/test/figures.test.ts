import { exportPortfolio, getDashboard, getPortfolio } from '@bellwether/contract/dashboard/routes';
import { createGoal, deleteGoal, listGoals, updateGoal } from '@bellwether/contract/goals/routes';
import { shiftMonth } from '@bellwether/contract/days';
import { logContact, voidContactLog } from '@bellwether/contract/members/routes';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import { HOUR_MS } from '../src/core/calendar';
import { keepShortfalls } from '../src/features/goals/shortfalls';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { addMember, logCall } from './support/members';
import { addSource } from './support/sources';

function goalsAt({ server, harbor, admin }: Company, locationId = harbor.id) {
  return {
    set: (month: string, target = 10_000, rollover = true) =>
      admin.call(createGoal, { locationId, month, metric: 'sales_amount', target, rollover }),
    sell: (date: string, salesAmount: number) =>
      server.db.insertInto('dailyMetrics').values({ locationId, date, salesAmount, salesCount: 1 }).execute(),
    goalOf: async (month: string) => (await admin.call(listGoals, { locationId, month })).items[0],
  };
}

describe('rollover', () => {
  test('targets of 10,000 with 8,000 and then 9,000 achieved carry 2,000 and then 3,000', async ({
    company,
  }) => {
    const { set, sell, goalOf } = goalsAt(company);
    for (const month of ['2027-01', '2027-02']) await set(month);
    await sell('2027-01-10', 8000);

    company.server.clock.set('2027-02-01T04:59:00Z');
    expect((await goalOf('2027-02')).carriedIn).toBe(0);
    company.server.clock.set('2027-02-01T05:00:00Z');
    await sell('2027-02-01', 9000);
    expect(await goalOf('2027-02')).toMatchObject({ carriedIn: 2000, achieved: 9000, progress: 0.75 });

    company.server.clock.set('2027-03-09T15:00:00Z');
    expect((await set('2027-03')).carriedIn).toBe(3000);
    await sell('2027-01-31', 500.1);
    expect((await goalOf('2027-03')).carriedIn).toBe(2499.9);
  });

  test("follows the spec's formula along any run of months, and a month with no goal ends the chain", async ({
    company,
  }) => {
    const { db, clock } = company.server;
    const { set, sell, goalOf } = goalsAt(company);
    const month = fc.record({
      hasGoal: fc.nat(5),
      rollover: fc.nat(4),
      target: fc.integer({ min: 1, max: 100 }),
      sold: fc.integer({ min: -10, max: 150 }),
      jobRuns: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(month, { minLength: 4, maxLength: 8 }), async (months) => {
      for (const table of ['goals', 'dailyMetrics'] as const) await db.deleteFrom(table).execute();
      let carried = 0;
      for (const [index, { hasGoal, rollover, target, sold, jobRuns }] of months.entries()) {
        const current = shiftMonth('2027-01', index);
        clock.set(`${current}-15T15:00:00Z`);
        await sell(`${current}-10`, sold);
        if (hasGoal) await set(current, target, rollover > 0);
        if (jobRuns) await company.server.runJob(keepShortfalls);
        const remaining = Math.max(0, target + carried - sold);
        expect(await goalOf(current)).toEqual(
          hasGoal ? expect.objectContaining({ carriedIn: carried, remaining }) : undefined,
        );
        carried = hasGoal && rollover ? remaining : 0;
      }
    });
    await fc.assert(property, { seed: 2027, numRuns: 15 });
  });

  test('follows a late export, a queued log and a void, however long ago the month closed', async ({
    company,
  }) => {
    const { server, harbor, admin, desk } = company;
    const member = await addMember(server, harbor);
    for (const month of ['2027-01', '2027-02', '2027-03'])
      for (const metric of ['sales_amount', 'contacts'] as const)
        await admin.call(createGoal, { locationId: harbor.id, month, metric, target: 100, rollover: true });
    const mistake = await logCall(desk, member, 'no_answer');
    server.clock.set('2027-03-03T15:00:00Z');
    async function carriedAfter(change: () => unknown) {
      await server.runJob(keepShortfalls);
      await change();
      return (await admin.call(listGoals, { locationId: harbor.id })).items.map((goal) => goal.carriedIn);
    }

    expect(await carriedAfter(() => {})).toEqual([200, 199]);
    const sales = await addSource(company, 'sales');
    expect(await carriedAfter(() => sales.upload('Sale Date,Amount\n2027-01-30,40.5'))).toEqual([159.5, 199]);
    expect(
      await carriedAfter(() => logCall(desk, member, 'no_answer', { createdAt: '2027-02-28T15:00:00Z' })),
    ).toEqual([159.5, 198]);
    expect(await carriedAfter(() => desk.call(voidContactLog, { id: mistake.id }))).toEqual([159.5, 199]);
  });
});

test('a month has one goal for a metric, and a past month is read-only', async ({ company }) => {
  const { set } = goalsAt(company);
  const { id } = await set('2027-01');
  await expect(set('2027-01')).rejects.toMatchObject({ status: 409, code: 'goal_exists' });
  company.server.clock.set('2027-02-02T15:00:00Z');
  for (const write of [
    () => set('2026-12'),
    () => company.admin.call(updateGoal, { id, target: 1 }),
    () => company.admin.call(deleteGoal, { id }),
  ]) {
    await expect(write()).rejects.toMatchObject({ status: 409, code: 'goal_month_closed' });
  }
});

test('a contact at 2027-02-01T07:30Z in Los Angeles counts for January', async ({
  company: { server, admin },
}) => {
  const lakeview = await server.addLocation({ timezone: 'America/Los_Angeles' });
  const member = await addMember(server, lakeview);
  const months = ['2027-01', '2027-02'].map((month) => ({ locationId: lakeview.id, month }));
  for (const month of months)
    await admin.call(createGoal, { ...month, metric: 'contacts', target: 10, rollover: false });
  server.clock.set('2027-02-01T07:30:00Z');
  await admin.call(logContact, {
    clientId: 'late',
    memberId: member.id,
    method: 'call',
    outcome: 'no_answer',
  });
  expect(
    await Promise.all(months.map(async (month) => (await admin.call(listGoals, month)).items[0].achieved)),
  ).toEqual([1, 0]);
});

describe('the dashboard', () => {
  test('draws only measured weeks, and compares with the same day of last month', async ({
    company: { server, harbor, desk },
  }) => {
    const measured = {
      '2026-10-30': 1,
      '2026-11-02': 20,
      '2026-12-20': 30,
      '2026-12-22': 33,
      '2026-12-27': 35,
      '2027-01-19': 34,
    };
    await server.db
      .insertInto('dailyMetrics')
      .values(
        Object.entries(measured).map(([date, frozenMembers]) => ({
          locationId: harbor.id,
          date,
          frozenMembers,
          activeMembers: 400,
          lapsedMembers: 3,
          salesAmount: 100,
        })),
      )
      .execute();
    const dashboard = await desk.call(getDashboard, { locationId: harbor.id });
    expect(dashboard.frozenTrend.map(Object.values)).toEqual([
      ['2026-11-02', 20],
      ['2026-12-14', 30],
      ['2026-12-21', 35],
      ['2027-01-18', 34],
    ]);
    expect(dashboard).toMatchObject({
      frozenMembers: 34,
      lastMonth: { frozenMembers: 30, salesAmount: 100 },
    });
  });

  test("turns stale by the clock, and shows a failure's cause only to those who may import", async ({
    company: { server, harbor, desk, manager },
  }) => {
    const input = { locationId: harbor.id };
    await server.db.updateTable('locations').set({ lastSyncedAt: server.clock.now() }).execute();
    server.clock.advance(2 * HOUR_MS - 60_000);
    expect((await desk.call(getDashboard, input)).syncStatus).toBe('ok');
    server.clock.advance(61_000);
    expect((await desk.call(getDashboard, input)).syncStatus).toBe('stale');
    await server.db
      .updateTable('locations')
      .set({ syncError: JSON.stringify({ code: 'unreachable' }) })
      .execute();
    expect(await desk.call(getDashboard, input)).toMatchObject({ syncStatus: 'error', syncError: null });
    expect((await manager.call(getDashboard, input)).syncError).toEqual({ code: 'unreachable' });
  });
});

test('the portfolio never adds two currencies, and its export holds no formula', async ({ company }) => {
  const { server, admin, northside } = company;
  const madrid = await server.addLocation({ name: '=1+1', currency: 'EUR' });
  await goalsAt(company).set('2027-01', 1);
  await goalsAt(company).sell('2027-01-05', 0.1);
  await goalsAt(company, northside.id).sell('2027-01-05', 0.2);
  await goalsAt(company, madrid.id).sell('2027-01-05', -70);

  expect((await admin.call(getPortfolio)).totals.sales).toEqual([
    { currency: 'USD', salesAmount: 0.3, salesTarget: 1, progress: 0.1 },
    { currency: 'EUR', salesAmount: -70, salesTarget: null, progress: null },
  ]);
  expect((await (await admin.request(exportPortfolio)).text()).split('\n')).toContain("'=1+1,,,,0,EUR,-70,");
});
