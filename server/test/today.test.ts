import { savePlan, updateMember, voidContactLog } from '@bellwether/contract/members/routes';
import {
  approveCoverage,
  claimCoverage,
  requestCoverage,
} from '@bellwether/contract/schedule/request-routes';
import type { NewShift } from '@bellwether/contract/schedule/schemas';
import { createTask } from '@bellwether/contract/tasks/routes';
import { getCallSettings, getToday, listPool, saveCallSettings } from '@bellwether/contract/today/routes';
import type { CallSettings } from '@bellwether/contract/today/schemas';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import type { Company } from './support/company';
import { test } from './support/fixtures';
import { addMember, logCall } from './support/members';
import { addShift, askForDayOff, claimedRequest } from './support/schedule';
import type { TestPerson } from './support/test-server';

const TODAY = '2027-01-21';

function atHarbor(company: Company) {
  const { server, harbor, manager } = company;
  const here = { locationId: harbor.id };
  const dayOf = (person: TestPerson) => person.call(getToday, here);
  return {
    dayOf,
    callsOf: async (person: TestPerson) => (await dayOf(person)).calls.map(({ memberId }) => memberId),
    pool: async () => (await manager.call(listPool, here)).items.map(({ memberId }) => memberId),
    schedule: (person: TestPerson, shift?: Partial<NewShift>) =>
      addShift(company, { day: TODAY, assigneeId: person.id, ...shift }),
    set: async (changes: Partial<CallSettings>) =>
      manager.call(saveCallSettings, { ...(await manager.call(getCallSettings, here)), ...changes }),
    /** With the highest dues first. */
    async lapse(count: number) {
      const members = [];
      for (let nth = 0; nth < count; nth++)
        members.push(await addMember(server, harbor, { dues: 200 - nth }));
      return members;
    },
  };
}

test('promises come first, then ending freezes, then new lapses by monthly dues, and never do-not-contact', async ({
  company,
}) => {
  const { server, harbor, desk, manager } = company;
  const { dayOf, schedule } = atHarbor(company);
  const add = (name: string, facts: Parameters<typeof addMember>[2]) =>
    addMember(server, harbor, { name, ...facts });
  server.clock.set('2027-01-18T15:00:00Z');
  await logCall(desk, await add('Retry', { dues: 900 }), 'no_answer');
  await logCall(desk, await add('Promised', { dues: 1 }), 'interested', { followUpOn: TODAY });
  await logCall(desk, await add('Next week', {}), 'interested', { followUpOn: '2027-01-28' });
  server.clock.set(`${TODAY}T15:00:00Z`);
  await add('Annual', { dues: 1200, plan: 'Annual' });
  await add('Monthly', { dues: 150 });
  await add('Thawing', { standing: 'frozen', frozenUntil: '2027-01-28' });
  await add('Still frozen', { standing: 'frozen', frozenUntil: '2027-01-29' });
  await add('Asked not to', { doNotContact: true });
  await manager.call(savePlan, { locationId: harbor.id, name: 'Annual', billingPeriod: 'year' });
  await schedule(desk);

  const { calls, poolSize } = await dayOf(desk);
  expect(calls.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
    'Promised: promised',
    'Thawing: freeze_ending',
    'Monthly: new_lapse',
    'Annual: new_lapse',
    'Retry: follow_up',
  ]);
  expect(poolSize).toBe(0);
});

test('calls are dealt by hours in a calling job, up to the number each, and the rest are the pool', async ({
  company,
}) => {
  const { desk, colleague, manager, admin } = company;
  const { callsOf, pool, schedule, set, lapse } = atHarbor(company);
  const members = await lapse(8);
  const sizes = () =>
    Promise.all([desk, colleague, manager, admin].map(async (person) => (await callsOf(person)).length));
  expect(await pool()).toHaveLength(8);

  await schedule(desk, { endTime: '15:00' });
  await schedule(colleague, { endTime: '11:00', role: 'front_desk' });
  await schedule(manager, { role: 'Manager' });
  await schedule(admin, { publish: false });
  expect(await sizes()).toEqual([6, 2, 0, 0]);
  await set({ callsEach: 3 });
  expect(await sizes()).toEqual([3, 3, 0, 0]);
  expect(await pool()).toEqual(members.slice(6).map(({ id }) => id));
  await set({ callingJobs: ['Manager'] });
  expect(await sizes()).toEqual([0, 0, 3, 0]);
});

test('a promise stays with whoever made it if they are in, in any job', async ({ company }) => {
  const { server, desk, manager } = company;
  const { callsOf, schedule, lapse } = atHarbor(company);
  server.clock.set('2027-01-18T15:00:00Z');
  const [member] = await lapse(1);
  await logCall(manager, member, 'interested');
  server.clock.set(`${TODAY}T15:00:00Z`);
  await schedule(desk);
  expect(await callsOf(desk)).toEqual([member.id]);
  await schedule(manager, { role: 'Manager' });
  expect([await callsOf(desk), await callsOf(manager)]).toEqual([[], [member.id]]);
});

test("anyone's contact clears a call and moves no other, and voiding it brings the call back", async ({
  company,
}) => {
  const { desk, colleague, manager } = company;
  const { callsOf, dayOf, schedule, set, lapse } = atHarbor(company);
  await lapse(7);
  await set({ callsEach: 3 });
  for (const person of [desk, colleague]) await schedule(person);
  const [[id, ...rest], others] = await Promise.all([callsOf(desk), callsOf(colleague)]);

  const log = await logCall(manager, { id }, 'interested', { followUpOn: TODAY });
  expect([await callsOf(desk), await callsOf(colleague)]).toEqual([rest, others]);
  expect((await dayOf(manager)).callers).toContainEqual(
    expect.objectContaining({ id: desk.id, dealt: 3, made: 1 }),
  );
  await manager.call(voidContactLog, { id: log.id });
  expect(await callsOf(desk)).toEqual([id, ...rest]);

  await desk.call(updateMember, { id, doNotContact: true });
  expect(await callsOf(desk)).not.toContain(id);
  expect(await callsOf(colleague)).toEqual(others);
});

test('a covered shift takes its calls along', async ({ company }) => {
  const { desk, colleague, manager } = company;
  const { callsOf, schedule, lapse } = atHarbor(company);
  await lapse(6);
  await schedule(manager);
  const shift = await schedule(desk, { startTime: '13:00', endTime: '21:00' });
  const calls = await callsOf(desk);
  const { id } = await desk.call(requestCoverage, { shiftId: shift.id });
  await colleague.call(claimCoverage, { id });
  await manager.call(approveCoverage, { id });
  expect(calls).toHaveLength(3);
  expect([await callsOf(desk), await callsOf(colleague)]).toEqual([[], calls]);
});

test('whatever the shifts and contacts, no member is dealt twice and nobody gets more than their number', async ({
  company,
}) => {
  const { server, desk, colleague, manager } = company;
  const { dayOf, pool, schedule, set, lapse } = atHarbor(company);
  const people = [desk, colleague, manager];
  const members = await lapse(9);
  const step = fc.record({
    who: fc.nat(2),
    hours: fc.integer({ min: 1, max: 2 }),
    calls: fc.option(fc.nat(8), { freq: 2 }),
  });
  let date = 21;

  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 4 }),
    fc.array(step, { minLength: 4, maxLength: 6 }),
    async (callsEach, steps) => {
      const day = new Date(Date.UTC(2027, 0, (date += 61))).toISOString().slice(0, 10);
      server.clock.set(`${day}T13:00:00Z`);
      await set({ callsEach });
      const owed = new Set(members.map(({ id }) => id));
      for (const [nth, { who, hours, calls }] of steps.entries()) {
        if (calls === null)
          await schedule(people[who], {
            day,
            startTime: `${10 + 2 * nth}:00`,
            endTime: `${10 + 2 * nth + hours}:00`,
          });
        else
          owed.delete(
            (await logCall(people[who], members[calls], hours === 1 ? 'interested' : 'no_answer')).memberId,
          );

        const [undealt, ...days] = await Promise.all([pool(), ...people.map(dayOf)]);
        const listed = [...undealt, ...days.flatMap((each) => each.calls.map(({ memberId }) => memberId))];
        expect(listed.sort()).toEqual([...owed].sort());
        for (const [index, each] of days.entries()) {
          const made = each.callers.find(({ id }) => id === people[index].id)?.made ?? 0;
          expect(made + each.calls.length).toBeLessThanOrEqual(callsEach);
        }
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 12 });
});

test("a day holds one's own shift and due tasks, and only what one may approve or see", async ({
  company,
}) => {
  const { server, harbor, desk, manager, admin } = company;
  const { dayOf, schedule, lapse } = atHarbor(company);
  await lapse(1);
  await schedule(desk);
  await claimedRequest(company);
  await askForDayOff(company, manager);
  for (const dueDate of [TODAY, '2027-01-22'])
    await manager.call(createTask, { title: dueDate, locationId: harbor.id, assigneeId: desk.id, dueDate });

  expect(await dayOf(desk)).toMatchObject({
    shifts: [{ day: TODAY }],
    tasks: [{ title: TODAY }],
    approvals: [],
  });
  expect(await dayOf(manager)).toMatchObject({
    shifts: [],
    tasks: [],
    approvals: [{ kind: 'coverage', count: 1 }],
  });
  expect((await admin.call(getToday)).approvals.map(({ kind }) => kind)).toEqual(['time_off', 'coverage']);

  await server.db
    .updateTable('memberships')
    .set({ withheld: ['members.view', 'tasks.work'] })
    .where('userId', '=', desk.id)
    .execute();
  expect(await dayOf(desk)).toMatchObject({ calls: [], poolSize: 0, tasks: [] });
  expect(await dayOf(manager)).toMatchObject({ callers: [], poolSize: 1 });
});
