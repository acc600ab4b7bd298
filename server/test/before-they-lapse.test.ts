import { shiftDay } from '@bellwether/contract/days';
import * as routes from '@bellwether/contract/members/routes';
import { describe, expect } from 'vitest';
import { DAY_MS } from '../src/core/calendar';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { addMember, addVisits, logCall, settle } from './support/members';
import { addSource } from './support/sources';

const TODAY = '2027-01-21';

/** That many visits, `every` few days, the last of them `away` days ago. */
function habit({ every, away, visits = 30 }: { every: number; away: number; visits?: number }) {
  return Array.from({ length: visits }, (_unused, nth) => shiftDay(TODAY, -away - nth * every)).reverse();
}

async function slippingAt({ desk, harbor }: Company) {
  const { items } = await desk.call(routes.listMembers, { locationId: harbor.id, status: 'slipping' });
  expect((await desk.call(routes.countMembers, { locationId: harbor.id })).slipping).toBe(items.length);
  return Object.fromEntries(items.map(({ name, slipping }) => [name, slipping]));
}

describe('slipping', () => {
  test("is judged against each member's own habit", async ({ company }) => {
    const habits = {
      'Every Third-Week': habit({ every: 21, away: 14 }),
      'Daily Gone': habit({ every: 1, away: 10 }),
      'Daily Holiday': habit({ every: 1, away: 9 }),
      'Weekly Late': habit({ every: 7, away: 20 }),
      'Weekly Gone': habit({ every: 7, away: 21 }),
      'Few Visits': habit({ every: 2, away: 20, visits: 3 }),
      'Keen Fortnight': habit({ every: 1, away: 20, visits: 14 }),
      'Already Lapsed': habit({ every: 1, away: 31 }),
    };
    const rows = Object.entries(habits).flatMap(([name, days], id) =>
      days.map((day) => `${id + 1},${name},${day}`),
    );
    await (await addSource(company, 'visits')).upload(['Client ID,Name,Visit date', ...rows].join('\n'));
    expect(await slippingAt(company)).toEqual({
      'Weekly Gone': { usualVisitsPerWeek: 1, daysAway: 21 },
      'Daily Gone': { usualVisitsPerWeek: 7, daysAway: 10 },
    });
  });

  test('never holds a frozen member', async ({ company }) => {
    const { server, harbor } = company;
    await addVisits(server, harbor, await addMember(server, harbor), habit({ every: 1, away: 10 }));
    expect(Object.keys(await slippingAt(company))).toHaveLength(1);
    await server.db.updateTable('members').set({ standing: 'frozen' }).execute();
    await settle(server, harbor);
    expect(await slippingAt(company)).toEqual({});
  });

  test('stands as of the last import, and a visit ends it with its follow-up', async ({ company }) => {
    const { server, harbor, desk } = company;
    const member = await addMember(server, harbor);
    await addVisits(server, harbor, member, habit({ every: 1, away: 2 }));
    server.clock.advance(10 * DAY_MS);
    expect(await slippingAt(company)).toEqual({});
    await settle(server, harbor);
    server.clock.advance(DAY_MS);
    expect(await slippingAt(company)).toEqual({ [member.name]: { usualVisitsPerWeek: 7, daysAway: 12 } });

    await logCall(desk, member, 'no_answer');
    await addVisits(server, harbor, member, ['2027-02-01']);
    expect(await desk.call(routes.getMember, member)).toMatchObject({ slipping: null, dueOn: null });
  });
});

test('frozen members are counted by the week of their return, with dues by the month where that is known', async ({
  company: { server, harbor, desk, manager },
}) => {
  const locationId = harbor.id;
  for (const [frozenUntil, plan, dues] of [
    ['2027-01-24', 'Annual', 1200],
    ['2027-01-25', 'Annual', 1500],
    ['2027-01-31', 'Class pack', 90],
    ['2027-06-01', 'Annual', 1200],
    [null, 'Annual', 1200],
  ] as const)
    await addMember(server, harbor, { standing: 'frozen', frozenUntil, plan, dues });
  await manager.call(routes.savePlan, { locationId, name: 'Annual', billingPeriod: 'year' });

  const { weeks } = await desk.call(routes.getFrozenReturns, { locationId });
  expect(weeks.filter(({ members }) => members > 0)).toEqual([
    { weekStart: '2027-01-18', members: 1, monthlyDues: 100, otherDues: 0 },
    { weekStart: '2027-01-25', members: 2, monthlyDues: 125, otherDues: 90 },
  ]);
  const behind = await desk.call(routes.listMembers, {
    locationId,
    status: 'frozen',
    returnWeek: '2027-01-25',
  });
  expect(behind.items.map(({ dues }) => dues)).toEqual([1500, 90]);
  expect((await manager.call(routes.listPlans, { locationId })).items).toMatchObject([
    { name: 'Annual', members: 4, usualDues: 1200, billingPeriod: 'year' },
    { name: 'Class pack', members: 1, billingPeriod: null },
  ]);
});
