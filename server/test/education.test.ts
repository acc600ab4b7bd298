import * as routes from '@bellwether/contract/education/routes';
import { listAttachments, uploadAttachment } from '@bellwether/contract/files/routes';
import { deleteAccount } from '@bellwether/contract/profile/routes';
import { describe, expect } from 'vitest';
import { countExpiringTraining, countWaitingCompletions } from '../src/features/education';
import { warnOfExpiry } from '../src/features/education/warn-of-expiry';
import type { Company } from './support/company';
import { addModule } from './support/education';
import { test } from './support/fixtures';
import { inboxOf } from './support/inbox';
import type { TestPerson } from './support/test-server';

const deltasOf = async (person: TestPerson) =>
  (await person.call(routes.listCreditEntries, { userId: person.id })).items
    .map(({ delta }) => delta)
    .reverse();

const completionsOfDesk = async ({ desk, harbor }: Company) =>
  (await desk.call(routes.getTrainingTable, { locationId: harbor.id })).people[0].completions;

describe('completing a module', () => {
  test('it waits for a manager, and confirming it many times at once makes one award', async ({
    company,
  }) => {
    const { desk, manager, admin } = company;
    const moduleId = (await addModule(company)).id;
    const [{ id, state }, again] = await Promise.all(
      [1, 2].map(() => desk.call(routes.markCompletion, { moduleId })),
    );
    expect([state, again.id]).toEqual(['waiting', id]);
    expect(await deltasOf(desk)).toEqual([]);
    expect(await inboxOf(manager)).toEqual(['Sam Ortiz finished CPR. It waits for you to confirm it.']);

    await Promise.all([
      ...[manager, manager, admin].map((person) => person.call(routes.confirmCompletion, { id })),
      admin.request(routes.markCompletion, { moduleId, userId: desk.id }),
    ]);
    expect(await deltasOf(desk)).toEqual([4]);
    expect(await inboxOf(desk)).toEqual([expect.stringContaining('You earned 4 credits.')]);
    await expect(desk.call(routes.markCompletion, { moduleId })).rejects.toMatchObject({
      code: 'training_done',
    });
    await expect(desk.call(routes.dismissCompletion, { id })).rejects.toMatchObject({ status: 409 });
  });

  test('undoing reverses what was awarded, once, even if it was spent or the module has changed', async ({
    company,
  }) => {
    const { desk, manager, admin } = company;
    const moduleId = (await addModule(company)).id;
    const { id, approvedBy } = await manager.call(routes.markCompletion, { moduleId, userId: desk.id });
    expect(approvedBy).toBe(manager.id);
    await admin.call(routes.updateModule, { id: moduleId, credits: 10 });
    await manager.call(routes.changeCredits, { userId: desk.id, delta: -3, reason: 'Workshop' });
    await Promise.all([manager, admin].map((person) => person.request(routes.undoCompletion, { id })));
    expect(await deltasOf(desk)).toEqual([4, -3, -4]);
    expect(await completionsOfDesk(company)).toEqual([]);
  });

  test('a waiting one is withdrawn by its person or declined by a manager, and by nobody else', async ({
    company,
  }) => {
    const { desk, manager, colleague } = company;
    const moduleId = (await addModule(company)).id;
    for (const person of [desk, manager]) {
      const { id } = await desk.call(routes.markCompletion, { moduleId });
      await expect(colleague.call(routes.dismissCompletion, { id })).rejects.toMatchObject({ status: 403 });
      await person.call(routes.dismissCompletion, { id });
      expect(await completionsOfDesk(company)).toEqual([]);
    }
    expect(await inboxOf(desk)).toEqual(['Not confirmed: CPR. Ask Dee Walsh what is still missing.']);
  });

  test("managers don't act on themselves, so a lone manager's goes to the admins", async ({ company }) => {
    const { manager, admin } = company;
    const own = { status: 403, code: 'training_own' };
    const { id } = await manager.call(routes.markCompletion, { moduleId: (await addModule(company)).id });
    await expect(manager.call(routes.confirmCompletion, { id })).rejects.toMatchObject(own);
    await expect(
      manager.call(routes.changeCredits, { userId: manager.id, delta: 9, reason: 'Merit' }),
    ).rejects.toMatchObject(own);
    expect(await inboxOf(admin)).toHaveLength(1);
    await admin.call(routes.confirmCompletion, { id });
    await expect(manager.call(routes.undoCompletion, { id })).rejects.toMatchObject(own);
  });
});

describe('who sees what', () => {
  test('staff see their own row and credits, and managers their team', async ({ company }) => {
    const { desk, colleague, manager, harbor, northside } = company;
    const moduleId = (await addModule(company)).id;
    await addModule(company, { title: 'Reformers', locationId: northside.id });
    const tableFor = (person: TestPerson) => person.call(routes.getTrainingTable, { locationId: harbor.id });
    expect(await tableFor(desk)).toMatchObject({ modules: [{ title: 'CPR' }], people: [{ id: desk.id }] });
    expect((await tableFor(manager)).people.map(({ name }) => name)).toEqual([
      'Dee Walsh',
      'Jo Park',
      'Sam Ortiz',
    ]);

    const refusals = await Promise.all([
      desk.request(routes.getBalance, { id: colleague.id }),
      desk.request(routes.listCreditEntries, { userId: colleague.id }),
      desk.request(routes.markCompletion, { moduleId, userId: colleague.id }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  test("a location's module is that location's to confirm, also for someone who works at two", async ({
    company,
  }) => {
    const { server, harbor, northside, desk, manager, outsider } = company;
    const shared = await server.addPerson('front_desk', [harbor, northside]);
    const moduleId = (await addModule(company, { locationId: northside.id })).id;
    await expect(desk.call(routes.markCompletion, { moduleId })).rejects.toMatchObject({ status: 403 });
    const { id } = await shared.call(routes.markCompletion, { moduleId });
    expect(await inboxOf(manager)).toEqual([]);
    await expect(manager.call(routes.confirmCompletion, { id })).rejects.toMatchObject({ status: 403 });
    expect(await outsider.call(routes.confirmCompletion, { id })).toMatchObject({ state: 'confirmed' });
  });

  test("only admins change the whole company's modules, whose files all staff read", async ({ company }) => {
    const { admin, manager, outsider, desk, harbor, server } = company;
    const { id } = await addModule(company);
    const owner = { ownerType: 'training_module', ownerId: id } as const;
    const form = { ...owner, locationId: harbor.id, file: new File(['Push hard'], 'guide.txt') };
    const refusals = await Promise.all([
      manager.request(routes.createModule, { title: 'For all', credits: 1 }),
      manager.request(routes.updateModule, { id, credits: 99 }),
      manager.request(routes.deleteModule, { id }),
      manager.request(uploadAttachment, { form }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    await expect(
      admin.call(routes.updateModule, { id, linkUrl: 'javascript:alert(1)' }),
    ).rejects.toMatchObject({ status: 400 });

    await admin.call(uploadAttachment, { form });
    expect((await outsider.call(listAttachments, owner)).items).toHaveLength(1);
    await manager.call(routes.markCompletion, { moduleId: id, userId: desk.id });
    await admin.call(routes.deleteModule, { id });
    expect(await server.db.selectFrom('attachments').select('id').execute()).toEqual([]);
    expect(await deltasOf(desk)).toEqual([4]);
  });
});

describe('expiry', () => {
  async function certifyDesk(company: Company, completedOn: string) {
    const moduleId = (await addModule(company, { validMonths: 24 })).id;
    return company.manager.call(routes.markCompletion, { moduleId, userId: company.desk.id, completedOn });
  }

  test("the person and their manager are told once, 30 days ahead, in the location's morning", async ({
    company,
  }) => {
    const { server, desk, manager, outsider } = company;
    expect(await certifyDesk(company, '2025-02-21')).toMatchObject({ expiresOn: '2027-02-21' });
    for (const now of ['2027-01-22T03:00:00Z', '2027-01-22T13:05:00Z']) {
      server.clock.set(now);
      await server.runJob(warnOfExpiry);
      expect(await inboxOf(manager)).toEqual([]);
    }
    server.clock.set('2027-01-22T14:05:00Z');
    await Promise.all([server.runJob(warnOfExpiry), server.runJob(warnOfExpiry)]);
    server.clock.set('2027-03-01T15:00:00Z');
    await server.runJob(warnOfExpiry);
    expect(await inboxOf(manager)).toEqual(['Sam Ortiz needs to renew CPR. It expires on Feb 21, 2027.']);
    expect((await inboxOf(desk)).slice(1)).toEqual(['Time to renew CPR. Yours expires on Feb 21, 2027.']);
    expect(await inboxOf(outsider)).toEqual([]);
  });

  test('renewing earns the credits again, and undoing it lets the earlier one stand', async ({ company }) => {
    const { desk, manager } = company;
    const { moduleId } = await certifyDesk(company, '2025-02-01');
    const renew = (completedOn?: string) =>
      manager.call(routes.markCompletion, { moduleId, userId: desk.id, completedOn });
    await expect(renew('2027-01-22')).rejects.toMatchObject({ code: 'training_in_future' });
    const { id } = await renew('2027-01-20');
    expect(await completionsOfDesk(company)).toMatchObject([{ expiresOn: '2029-01-20' }]);
    await expect(renew()).rejects.toMatchObject({
      code: 'training_renewal_early',
      values: { day: '2028-01-21' },
    });

    await manager.call(routes.undoCompletion, { id });
    expect(await completionsOfDesk(company)).toMatchObject([{ state: 'confirmed', expiresOn: '2027-02-01' }]);
    expect(await deltasOf(desk)).toEqual([4, 4, -4]);
  });

  test('a shorter term holds for past completions, which end on the last day of a shorter month', async ({
    company,
  }) => {
    const { moduleId } = await certifyDesk(company, '2025-08-31');
    await company.admin.call(routes.updateModule, { id: moduleId, validMonths: 6 });
    await company.server.runJob(warnOfExpiry);
    expect(await inboxOf(company.manager)).toEqual([
      'Sam Ortiz needs to renew CPR. It expired on Feb 28, 2026.',
    ]);
  });

  test('what expires and what waits are counted where their people work', async ({ company }) => {
    const { server, harbor, northside, colleague, manager, outsider, admin } = company;
    const { moduleId } = await certifyDesk(company, '2025-02-20');
    await admin.call(routes.markCompletion, { moduleId, userId: outsider.id, completedOn: '2025-02-21' });
    await manager.call(routes.markCompletion, { moduleId });
    const { completedAt } = await colleague.call(routes.markCompletion, { moduleId });
    await server.write(async (work) => {
      expect(await countExpiringTraining(work, [harbor, northside])).toEqual([
        { locationId: harbor.id, count: 1 },
      ]);
      expect(await countWaitingCompletions(work, [harbor.id, northside.id], manager.id)).toEqual([
        { locationId: harbor.id, count: 1, oldestAt: completedAt },
      ]);
    });
  });
});

test("spending can't take a balance below zero, even all at once", async ({ company }) => {
  const { desk, manager, harbor } = company;
  const change = (delta: number) =>
    manager.request(routes.changeCredits, { userId: desk.id, delta, reason: 'Workshop' });
  await change(5);
  const answers = await Promise.all([-2, -2, -2, -2].map(change));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
  const { items } = await manager.call(routes.listBalances, { locationId: harbor.id });
  expect(items.map(({ balance }) => balance)).toEqual([0, 0, 1]);
});

test("a deleted account's training and credits go, with the warnings that named it", async ({ company }) => {
  const { server, desk, manager } = company;
  const moduleId = (await addModule(company, { validMonths: 12 })).id;
  await manager.call(routes.markCompletion, { moduleId, userId: desk.id, completedOn: '2026-02-01' });
  await server.runJob(warnOfExpiry);
  expect(await inboxOf(manager)).toHaveLength(1);
  await desk.call(deleteAccount, { password: desk.password });
  await server.jobs.drain();
  for (const table of ['trainingCompletions', 'creditEntries', 'notifications'] as const)
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
});
