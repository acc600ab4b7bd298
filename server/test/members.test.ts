import { getDashboard } from '@bellwether/contract/dashboard/routes';
import { createGoal, listGoals } from '@bellwether/contract/goals/routes';
import * as routes from '@bellwether/contract/members/routes';
import type { ContactOutcome, NewContactLog } from '@bellwether/contract/members/schemas';
import { describe, expect } from 'vitest';
import { DAY_MS } from '../src/core/calendar';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { addMember, logCall, settle } from './support/members';

type Facts = Parameters<typeof addMember>[2];

async function follow({ server, harbor, desk, manager }: Company, facts?: Facts) {
  const { id } = await addMember(server, harbor, facts);
  const locationId = harbor.id;
  const months = ['2027-01', '2027-02', '2027-03'];
  for (const month of months)
    await manager.call(createGoal, { locationId, month, metric: 'recoveries', target: 5, rollover: false });
  return {
    id,
    log: (outcome: ContactOutcome, details: Partial<NewContactLog> = {}, by = desk) =>
      logCall(by, { id }, outcome, details),
    member: () => desk.call(routes.getMember, { id }),
    dashboard: () => desk.call(getDashboard, { locationId }),
    recoveries: async () =>
      (await Promise.all(months.map((month) => desk.call(listGoals, { locationId, month })))).reduce(
        (sum, { items }) => sum + items[0].achieved,
        0,
      ),
    async syncAfter(days: number, changed?: Facts) {
      server.clock.advance(days * DAY_MS);
      if (changed) await server.db.updateTable('members').set(changed).where('id', '=', id).execute();
      await settle(server, harbor);
    },
  };
}

describe('a rebooking', () => {
  test('outlasts the next sync, and a later visit makes the member active', async ({ company }) => {
    const { log, member, dashboard, syncAfter, recoveries } = await follow(company);
    await log('rebooked');
    expect(await dashboard()).toMatchObject({ activeMembers: 1, lapsedMembers: 0, contacts: 1 });
    await syncAfter(1);
    expect(await member()).toMatchObject({ status: 'recovered', dueOn: null });
    await syncAfter(1, { lastVisit: '2027-01-23' });
    expect([(await member()).status, await recoveries()]).toEqual(['active', 1]);
  });

  test('with no visit after 14 days puts them back on their list, in the same lapse', async ({ company }) => {
    const { log, member, syncAfter, recoveries } = await follow(company);
    await log('rebooked');
    await syncAfter(14);
    expect((await member()).status).toBe('recovered');
    await syncAfter(1);
    expect(await member()).toMatchObject({ status: 'lapsed', dueOn: '2027-01-21' });
    await log('rebooked');
    expect([(await member()).status, await recoveries()]).toEqual(['recovered', 1]);
  });

  test('counts once however many people log it, and again for a new lapse', async ({ company }) => {
    const { log, syncAfter, recoveries } = await follow(company);
    await Promise.all(
      [company.desk, company.colleague, company.manager].map((by) => log('rebooked', {}, by)),
    );
    expect(await recoveries()).toBe(1);
    await syncAfter(45, { lastVisit: '2027-01-23' });
    await log('rebooked');
    expect(await recoveries()).toBe(2);
  });

  test('of a frozen member counts as frozen while the source says so', async ({ company }) => {
    const { log, member, dashboard, syncAfter } = await follow(company, { standing: 'frozen' });
    await log('rebooked');
    expect(await dashboard()).toMatchObject({ activeMembers: 0, frozenMembers: 1 });
    await syncAfter(2, { standing: 'active' });
    expect((await member()).status).toBe('recovered');
    expect(await dashboard()).toMatchObject({ activeMembers: 1, frozenMembers: 0, lapsedMembers: 0 });
  });

  test('of an active member is no recovery, unless it was queued while they were still lapsed', async ({
    company,
  }) => {
    const { log, member, syncAfter, recoveries } = await follow(company);
    await syncAfter(2, { lastVisit: '2027-01-23' });
    await log('rebooked');
    expect(await recoveries()).toBe(0);
    await log('rebooked', { createdAt: '2027-01-21T18:00:00Z' });
    expect([(await member()).status, await recoveries()]).toEqual(['active', 1]);
  });
});

describe('follow-ups', () => {
  test.for([
    [['no_answer'], '2027-01-23'],
    [['left_message'], '2027-01-24'],
    [['declined'], '2027-03-22'],
    [['no_answer', 'left_message', 'no_answer'], '2027-03-22'],
    [['no_answer', 'no_answer', 'interested', 'no_answer'], '2027-01-23'],
    [['interested'], '2027-02-09'],
  ] as const)('%s comes due on %s', async ([outcomes, dueOn], { company }) => {
    const { log, member } = await follow(company);
    for (const outcome of outcomes) await log(outcome, { followUpOn: '2027-02-09' });
    expect((await member()).dueOn).toBe(dueOn);
  });

  test('the latest-made log decides, not the last to arrive', async ({ company }) => {
    const { log, member } = await follow(company);
    await log('no_answer');
    await log('declined', { createdAt: '2027-01-20T15:00:00Z' });
    expect(await member()).toMatchObject({ lastOutcome: 'no_answer', dueOn: '2027-01-23' });
  });

  test('a frozen member comes due 7 days before the freeze ends, unless they may not be contacted', async ({
    company,
  }) => {
    const { id, log, member } = await follow(company, { standing: 'frozen', frozenUntil: '2027-02-20' });
    await log('declined');
    expect((await member()).dueOn).toBe('2027-02-13');
    expect((await company.desk.call(routes.updateMember, { id, doNotContact: true })).dueOn).toBeNull();
  });
});

describe('a log', () => {
  test('is saved once for its clientId, and its time is held to the past week', async ({ company }) => {
    const { log, dashboard } = await follow(company);
    const copies = await Promise.all(
      [1, 2, 3].map(() => log('no_answer', { clientId: 'same', createdAt: '2026-06-01T00:00:00Z' })),
    );
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    expect(copies[0].contactedOn).toBe('2027-01-14');
    expect((await log('no_answer', { createdAt: '2028-01-01T00:00:00Z' })).contactedOn).toBe('2027-01-21');
    expect((await dashboard()).contacts).toBe(2);
  });

  test('is voided by its author or a manager, which undoes its effects', async ({ company }) => {
    const { log, member, dashboard, recoveries } = await follow(company);
    await log('left_message');
    const [first, second] = [await log('rebooked'), await log('rebooked')];
    await expect(company.colleague.call(routes.voidContactLog, { id: first.id })).rejects.toMatchObject({
      status: 403,
    });
    await company.desk.call(routes.voidContactLog, { id: first.id });
    expect([(await member()).status, await recoveries()]).toEqual(['recovered', 1]);
    await company.manager.call(routes.voidContactLog, { id: second.id });
    expect(await member()).toMatchObject({
      status: 'lapsed',
      lastOutcome: 'left_message',
      dueOn: '2027-01-24',
    });
    expect(await dashboard()).toMatchObject({ lapsedMembers: 1, contacts: 1 });
    expect(await recoveries()).toBe(0);
  });

  test("is announced to the location's screens and the admins', and to nobody else's", async ({
    company,
  }) => {
    const { log } = await follow(company);
    const [colleague, admin, outsider] = await Promise.all(
      [company.colleague, company.admin, company.outsider].map((person) => person.connect()),
    );
    await log('no_answer');
    const change = { topics: expect.arrayContaining(['contact_log']), locationId: company.harbor.id };
    for (const socket of [colleague, admin])
      await expect.poll(() => socket.heard('data:changed')).toContainEqual(change);
    expect(outsider.heard('data:changed')).not.toContainEqual(change);
  });
});

describe('lists', () => {
  test('put those due first, and page without gap or repeat', async ({
    company: { server, harbor, desk },
  }) => {
    const added = [];
    for (const name of ['Ana', 'Ben', 'Ben', 'Cora', 'Dan'])
      added.push(await addMember(server, harbor, { name }));
    await desk.call(routes.logContact, {
      clientId: 'a',
      memberId: added[0].id,
      method: 'call',
      outcome: 'no_answer',
    });
    await desk.call(routes.updateMember, { id: added[3].id, doNotContact: true });
    const names = [];
    let cursor: string | null | undefined;
    while (cursor !== null) {
      const page = await desk.call(routes.listMembers, {
        locationId: harbor.id,
        status: 'lapsed',
        limit: 1,
        cursor,
      });
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    }
    expect(names).toEqual(['Ben', 'Ben', 'Dan', 'Ana', 'Cora']);
    expect(await desk.call(routes.countMembers, { locationId: harbor.id })).toMatchObject({
      lapsed: 5,
      due: 3,
    });
  });

  test('search ignores case, accents and order, finds the cancelled, and takes % as text', async ({
    company: { server, harbor, desk },
  }) => {
    await addMember(server, harbor, { name: 'Inés Muñoz', standing: 'cancelled', phone: '(202) 555-0101' });
    await addMember(server, harbor, { name: 'Søren Ash' });
    const find = async (search?: string) =>
      (await desk.call(routes.listMembers, { locationId: harbor.id, search })).items.map(({ name }) => name);
    for (const search of ['MUNOZ, ines', '202-555-0101']) expect(await find(search)).toEqual(['Inés Muñoz']);
    for (const search of ['soren', undefined]) expect(await find(search)).toEqual(['Søren Ash']);
    expect(await find('%')).toEqual([]);
  });
});
