import { savePlan, voidContactLog } from '@bellwether/contract/members/routes';
import { exportRecoveries, getRecoveries, listLapses } from '@bellwether/contract/recoveries/routes';
import { RecoveryFigure } from '@bellwether/contract/recoveries/schemas';
import { expect } from 'vitest';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { addMember, addVisits, logCall, settle } from './support/members';

type Facts = NonNullable<Parameters<typeof addMember>[2]>;

function atHarbor({ server, harbor, manager }: Company) {
  return {
    lapse: (facts?: Facts) => addMember(server, harbor, facts),
    goTo: (day: string) => server.clock.set(`${day}T15:00:00Z`),
    visit: (member: { id: string }, ...days: string[]) => addVisits(server, harbor, member, days),
    async sync({ id }: { id: string }, facts: Facts) {
      await server.db.updateTable('members').set(facts).where('id', '=', id).execute();
      await settle(server, harbor);
    },
    report: (month?: string) => manager.call(getRecoveries, { locationId: harbor.id, month }),
  };
}

test('a rebooking with no later visit is not "came back"', async ({ company }) => {
  const { lapse, goTo, visit, sync, report } = atHarbor(company);
  const member = await lapse();
  await logCall(company.desk, member, 'rebooked');
  goTo('2027-01-25');
  await sync(member, { phone: '555-0100' });
  expect(await report()).toMatchObject({ lapsed: 1, contacted: 1, rebooked: 1, cameBack: 0, rate: 0 });
  await visit(member, '2027-01-25');
  expect(await report()).toMatchObject({ rebooked: 1, cameBack: 1, cameBackAfterContact: 1, rate: 1 });
});

test('a voided log counts nowhere', async ({ company }) => {
  const { lapse, goTo, visit, report } = atHarbor(company);
  const member = await lapse();
  const { id } = await logCall(company.desk, member, 'rebooked');
  goTo('2027-01-25');
  await visit(member, '2027-01-24');
  await company.desk.call(voidContactLog, { id });
  const after = await report();
  expect(after).toMatchObject({
    contacted: 0,
    rebooked: 0,
    cameBackWithoutContact: 1,
    daysToFirstContact: null,
    byStaff: [],
  });
  expect(after.trend.at(-1)).toEqual({
    month: '2027-01',
    cameBackAfterContact: 0,
    cameBackWithoutContact: 1,
  });
});

test('those who cancel stay in the rate, and each figure is the length of its list', async ({ company }) => {
  const { harbor, manager, desk, colleague } = company;
  const { lapse, goTo, visit, sync, report } = atHarbor(company);
  await manager.call(savePlan, { locationId: harbor.id, name: 'Weekly', billingPeriod: 'week' });
  const won = await lapse({ plan: 'Weekly', dues: 30 });
  const [unprompted, quitter] = [
    await lapse({ dues: 99.5 }),
    await lapse({ dues: 500 }),
    await lapse(),
    await lapse(),
  ];
  goTo('2027-01-22');
  await logCall(desk, won, 'rebooked');
  goTo('2027-01-25');
  await logCall(colleague, won, 'left_message');
  await logCall(colleague, quitter, 'declined');
  // They were back before this call, though no sync had shown it yet.
  await logCall(colleague, unprompted, 'rebooked');
  await visit(unprompted, '2027-01-23', '2027-01-25');
  await visit(won, '2027-01-25');
  await sync(quitter, { standing: 'cancelled' });

  const figures = await report();
  expect(figures).toMatchObject({
    lapsed: 5,
    contacted: 2,
    rebooked: 1,
    cancelled: 1,
    cameBack: 2,
    rate: 2 / 5,
    rateAfterContact: 1 / 2,
    rateWithoutContact: 1 / 3,
    daysToFirstContact: 2.5,
    dues: [{ currency: 'USD', monthlyDues: 130, otherDues: 99.5 }],
    byLocation: [{ name: 'Harbor Yoga', lapsed: 5, cameBack: 2 }],
    byStaff: [
      { name: 'Jo Park', contacted: 1, rebooked: 0, cancelled: 1, cameBack: 0, dues: [] },
      {
        name: 'Sam Ortiz',
        contacted: 1,
        rebooked: 1,
        cameBack: 1,
        dues: [{ monthlyDues: 130, otherDues: 0 }],
      },
    ],
  });
  for (const figure of RecoveryFigure.options) {
    expect((await manager.call(listLapses, { figure })).items, figure).toHaveLength(figures[figure]);
    expect((await manager.call(listLapses, { figure, staffId: desk.id })).items).toHaveLength(
      figures.byStaff[1][figure],
    );
  }
});

test('a month holds those who were lapsed in it, and what happened in it', async ({ company }) => {
  const { lapse, goTo, visit, report } = atHarbor(company);
  const member = await lapse();
  goTo('2027-01-30');
  await logCall(company.desk, member, 'rebooked');
  expect(await report('2027-02')).toMatchObject({ lapsed: 0, rate: null });
  goTo('2027-03-02');
  await visit(member, '2027-02-03', '2027-03-01');
  expect(await report('2027-01')).toMatchObject({ lapsed: 1, rebooked: 1, cameBack: 0 });
  expect(await report('2027-02')).toMatchObject({ lapsed: 1, rebooked: 0, cameBackAfterContact: 1 });
  expect(await report('2027-03')).toMatchObject({ lapsed: 0 });
});

test('a later export can show that someone was back sooner, or never away', async ({ company }) => {
  const { lapse, goTo, visit, sync, report } = atHarbor(company);
  const [early, regular] = [await lapse(), await lapse()];
  goTo('2027-01-25');
  await logCall(company.desk, early, 'left_message');
  await sync(early, { lastVisit: '2027-01-25' });
  expect(await report()).toMatchObject({ lapsed: 2, cameBackAfterContact: 1 });
  await visit(early, '2027-01-22', '2027-01-25');
  await visit(regular, '2027-01-12', '2027-01-24');
  expect(await report()).toMatchObject({ lapsed: 1, cameBack: 1, cameBackAfterContact: 0 });
});

test('a lapse that no visit accounts for counts nowhere, once the member has lapsed anew elsewhere', async ({
  company,
}) => {
  const { server, harbor, northside } = company;
  const { lapse, report } = atHarbor(company);
  const { id } = await lapse();
  for (const standing of ['frozen', 'active'] as const) {
    await server.db
      .updateTable('members')
      .set({ locationId: northside.id, standing })
      .where('id', '=', id)
      .execute();
    await settle(server, northside);
  }
  expect(await report()).toMatchObject({ lapsed: 1 });
  await settle(server, harbor);
  expect(await report()).toMatchObject({ lapsed: 0 });
});

test("across locations it holds only the caller's, never adds two currencies, and exports no formula", async ({
  company,
}) => {
  const { server, harbor, admin, manager } = company;
  for (const location of [harbor, await server.addLocation({ name: '=1+1', currency: 'EUR' })])
    await addVisits(server, location, await addMember(server, location, { dues: 80 }), ['2027-01-21']);

  expect(await manager.call(getRecoveries)).toMatchObject({ cameBack: 1, byLocation: [{ id: harbor.id }] });
  expect((await (await admin.request(exportRecoveries)).text()).trim().split('\n').slice(1)).toEqual([
    "Location,'=1+1,1,0,0,0,1,1,1,,1,,EUR,0,80",
    'Location,Harbor Yoga,1,0,0,0,1,1,1,,1,,USD,0,80',
    'Location,Northside Pilates,0,0,0,0,0,0,,,,,,,',
    'Total,,2,0,0,0,2,2,1,,1,,EUR,0,80',
    'Total,,,,,,,,,,,,USD,0,80',
  ]);
});
