import { requestAccess } from '@bellwether/contract/access-requests/routes';
import { createAgreement } from '@bellwether/contract/agreements/routes';
import { listConcerns } from '@bellwether/contract/attention/routes';
import { createGoal } from '@bellwether/contract/goals/routes';
import { listMembers } from '@bellwether/contract/members/routes';
import { updateNotificationSettings } from '@bellwether/contract/notifications/routes';
import { claimCoverage, requestCoverage } from '@bellwether/contract/schedule/request-routes';
import { createItem } from '@bellwether/contract/supplies/routes';
import { getToday } from '@bellwether/contract/today/routes';
import { describe, expect, vi } from 'vitest';
import { sendMondayMail } from '../src/features/attention/send-monday-mail';
import { newAgreement } from './route-cases/agreements';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { addMember, addVisits, logCall } from './support/members';
import { addShift, askForDayOff } from './support/schedule';
import type { TestPerson } from './support/test-server';

async function concernsOf(person: TestPerson, locationId?: string) {
  const { items } = await person.call(listConcerns, { locationId });
  return Object.fromEntries(items.map(({ kind, count }) => [kind, count]));
}

function withhold({ server }: Company, person: TestPerson, withheld: string[]) {
  return server.db.updateTable('memberships').set({ withheld }).where('userId', '=', person.id).execute();
}

describe('needs attention', () => {
  test('counts the lost sheep whom nobody has tried, who are the list behind it', async ({ company }) => {
    const { server, harbor, northside, admin, manager, desk } = company;
    const untried = await addMember(server, harbor);
    await logCall(desk, await addMember(server, harbor), 'no_answer');
    await addMember(server, harbor, { doNotContact: true });
    for (const name of ['Ana', 'Ben']) await addMember(server, northside, { name });

    expect((await admin.call(listConcerns)).items).toEqual([
      {
        kind: 'never_contacted',
        count: 3,
        places: [
          { locationId: northside.id, count: 2 },
          { locationId: harbor.id, count: 1 },
        ],
      },
    ]);
    expect(await concernsOf(manager)).toEqual({ never_contacted: 1 });
    expect(
      (await manager.call(listMembers, { locationId: harbor.id, status: 'never_contacted' })).items,
    ).toMatchObject([untried]);
  });

  test('takes in an open shift within 48 hours, and an approval after two days', async ({ company }) => {
    const { server, manager } = company;
    await addShift(company);
    await askForDayOff(company);
    server.clock.set('2027-01-23T13:59:00Z');
    expect(await concernsOf(manager)).toEqual({});
    server.clock.set('2027-01-23T15:01:00Z');
    expect(await concernsOf(manager)).toEqual({ open_shifts: 1, time_off: 1 });
    server.clock.set('2027-01-25T22:01:00Z');
    expect(await concernsOf(manager)).toEqual({ time_off: 1 });
  });

  test('takes in a sick call at once, as Today does, until someone claims it', async ({ company }) => {
    const { manager, desk, colleague } = company;
    const shift = await addShift(company, { assigneeId: desk.id });
    const { id } = await desk.call(requestCoverage, { shiftId: shift.id, isSickCall: true });
    expect(await concernsOf(manager)).toEqual({ sick_calls: 1 });
    expect((await manager.call(getToday)).approvals).toMatchObject([{ kind: 'sick_calls', count: 1 }]);
    await colleague.call(claimCoverage, { id });
    expect(await concernsOf(manager)).toEqual({});
    expect((await manager.call(getToday)).approvals).toMatchObject([{ kind: 'coverage', count: 1 }]);
  });

  test('holds only what each may see', async ({ company }) => {
    const { server, harbor, northside, admin, manager, outsider, newcomer } = company;
    const locationId = harbor.id;
    await server.db
      .updateTable('locations')
      .set({ syncError: '{"code": "unreachable"}' })
      .where('id', '=', locationId)
      .execute();
    await server.db
      .insertInto('dailyMetrics')
      .values({ locationId, date: '2027-01-10', salesAmount: 75, salesCount: 74 })
      .execute();
    for (const metric of ['sales_amount', 'sales_count'] as const)
      await manager.call(createGoal, { locationId, month: '2027-01', metric, target: 100, rollover: false });
    await manager.call(createItem, { locationId, name: 'Towels', unit: 'each', quantity: 1, lowStockAt: 5 });
    await newcomer.call(requestAccess, { locationId, requestedRole: 'front_desk', note: '' });
    for (const renewsOn of ['2027-02-01', '2028-02-01'])
      await admin.call(createAgreement, { ...(await newAgreement(company)), renewsOn });
    server.clock.set('2027-01-24T15:00:00Z');

    const ofManager = { failing_sources: 1, goals_behind: 1, low_stock: 1 };
    expect(await concernsOf(manager)).toEqual(ofManager);
    expect(await concernsOf(admin)).toEqual({ ...ofManager, access_requests: 1, expiring_agreements: 1 });
    expect([await concernsOf(admin, northside.id), await concernsOf(outsider)]).toEqual([{}, {}]);
    await withhold(company, manager, ['sources.import', 'goals.view']);
    expect(await concernsOf(manager)).toEqual({ low_stock: 1 });
  });
});

describe('the Monday mail', () => {
  async function mailAt({ server }: Company, instant: string) {
    server.clock.set(instant);
    await server.runJob(sendMondayMail);
    return Object.fromEntries(
      server.mailbox.splice(0).map(({ to, subject, text }) => [to, `${subject}\n${text}`]),
    );
  }

  test('goes once, on Monday morning, to the admins and managers who want it', async ({ company }) => {
    const { admin, manager, outsider } = company;
    const readersAt = async (instant: string) => Object.keys(await mailAt(company, instant)).sort();
    await outsider.call(updateNotificationSettings, { wantsMondayMail: false });
    expect(await readersAt('2027-01-24T15:00:00Z')).toEqual([]);
    expect(await readersAt('2027-01-25T11:05:00Z')).toEqual([]);
    expect(await readersAt('2027-01-25T12:05:00Z')).toEqual([admin.email, manager.email]);
    expect(await readersAt('2027-01-25T13:05:00Z')).toEqual([]);

    vi.spyOn(company.server.runtime.ports.mailer, 'send').mockRejectedValueOnce(new Error('mail is down'));
    const first = await readersAt('2027-02-01T12:05:00Z');
    expect(first).toHaveLength(1);
    expect([...first, ...(await readersAt('2027-02-02T12:05:00Z'))].sort()).toEqual([
      admin.email,
      manager.email,
    ]);
  });

  test("has last week's figures and what needs attention, for the reader's own locations", async ({
    company,
  }) => {
    const { server, harbor, northside, admin, manager, outsider, desk } = company;
    const sales = { '2027-01-17': 5, '2027-01-18': 100, '2027-01-24': 20.5, '2027-01-25': 7 };
    for (const [date, salesAmount] of Object.entries(sales))
      await server.db
        .insertInto('dailyMetrics')
        .values({ locationId: harbor.id, date, salesAmount })
        .execute();
    const member = await addMember(server, harbor);
    await logCall(desk, member, 'rebooked');
    await addVisits(server, harbor, member, ['2027-01-21']);
    await addMember(server, northside);
    await server.db.updateTable('users').set({ language: 'es' }).where('id', '=', outsider.id).execute();

    const mails = await mailAt(company, '2027-01-25T12:05:00Z');
    expect(mails[manager.email]).toContain('Mon, Jan 18 – Sun, Jan 24');
    expect(mails[manager.email]).toContain(
      'Harbor Yoga\n  Sales: $120.50 · Contacts: 1 · Rebooked: 1 · Came back: 1',
    );
    expect(mails[manager.email]).not.toContain('Northside');
    expect(mails[admin.email]).toContain(
      `1 lost sheep never contacted\n  Northside Pilates (1): ${server.url}/app/sales/never_contacted?at=${northside.id}`,
    );
    expect(mails[outsider.email]).toContain('1 ausente sin contactar');
  });
});
