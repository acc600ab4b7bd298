import * as requests from '@bellwether/contract/access-requests/routes';
import { getMe, signIn } from '@bellwether/contract/auth/routes';
import { createGoal } from '@bellwether/contract/goals/routes';
import { listMembers } from '@bellwether/contract/members/routes';
import * as routes from '@bellwether/contract/people/routes';
import { PastedEmails, type MembershipChanges } from '@bellwether/contract/people/schemas';
import { deleteAccount } from '@bellwether/contract/profile/routes';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import { startCompany, type Company } from './support/company';
import { test } from './support/fixtures';
import { mailedCode, membershipOf } from './support/people';
import type { TestPerson } from './support/test-server';

const refused = (status: number, code?: string) => ({ status, ...(code && { code }) });
const accept = ({ server }: Company, code: string) =>
  server.anonymous.call(routes.acceptInvite, { code, name: 'Noa', password: 'tidy-otter-lantern' });

async function change(company: Company, by: TestPerson, person: TestPerson, changes: MembershipChanges) {
  return by.call(routes.updateMembership, { ...(await membershipOf(company, person)), ...changes });
}

describe('invites', () => {
  test("a manager can't invite an admin or a manager, or anyone to another location or to none", async ({
    company: { manager, harbor, northside },
  }) => {
    for (const invite of [
      { role: 'admin' },
      { role: 'admin', locationId: harbor.id },
      { role: 'manager', locationId: harbor.id },
      { role: 'front_desk', locationIds: [harbor.id, northside.id] },
      { role: 'front_desk' },
    ] as const) {
      await expect(
        manager.call(routes.createInvite, { email: 'noa@example.com', ...invite }),
      ).rejects.toMatchObject(refused(403));
    }
  });

  test('an address with an account just gains the membership, and a deactivated one stays so', async ({
    company: { server, admin, desk, colleague, northside },
  }) => {
    const invite = { role: 'manager', locationId: northside.id } as const;
    await admin.call(routes.createInvite, { ...invite, email: desk.email.toUpperCase() });
    await server.jobs.drain();
    expect((await desk.call(getMe)).locations).toHaveLength(2);
    expect(server.mailbox).toEqual([]);

    await admin.call(routes.deactivatePerson, { id: colleague.id });
    await expect(
      admin.call(routes.createInvite, { ...invite, email: colleague.email }),
    ).rejects.toMatchObject(refused(409, 'person_deactivated'));
  });

  test('one dies when its sender loses the right, or it is resent or revoked', async ({ company }) => {
    const { admin, manager, harbor } = company;
    const { id } = await manager.call(routes.createInvite, {
      email: 'noa@example.com',
      role: 'front_desk',
      locationId: harbor.id,
    });
    const first = await mailedCode(company);
    await change(company, admin, manager, { withheld: ['team.manage'] });
    expect((await admin.call(routes.listInvites)).items).toMatchObject([
      { mailState: 'sent', isLive: false },
    ]);
    await expect(accept(company, first)).rejects.toMatchObject(refused(400, 'code_invalid'));

    await admin.call(routes.resendInvite, { id });
    const second = await mailedCode(company);
    await expect(accept(company, first)).rejects.toMatchObject(refused(400, 'code_invalid'));
    await admin.call(routes.revokeInvite, { id });
    await expect(accept(company, second)).rejects.toMatchObject(refused(400, 'code_invalid'));
  });

  test('one whose mail failed says so, to those who manage it', async ({ onTestFinished }) => {
    const { server, manager, outsider, harbor } = await startCompany({
      ports: { mailer: { send: () => Promise.reject(new Error('550 no such mailbox')) } },
    });
    onTestFinished(server.close);
    await manager.call(routes.createInvite, {
      email: 'noa@example.com',
      role: 'front_desk',
      locationId: harbor.id,
    });
    await server.jobs.drain();
    expect((await manager.call(routes.listInvites)).items).toMatchObject([
      { mailState: 'failed', isLive: true },
    ]);
    expect((await outsider.call(routes.listInvites)).items).toEqual([]);
  });

  test('addresses are read from whatever is pasted', () => {
    expect(
      PastedEmails.parse(
        '"Park, Jo" <Jo@example.com>; sam@example.com\nAri Cole\tari@example.com\r\njo@example.com',
      ),
    ).toEqual(['jo@example.com', 'sam@example.com', 'ari@example.com']);
    expect(PastedEmails.safeParse('jo@example.com sam@@example.com').error?.issues).toMatchObject([
      { params: { values: { email: 'sam@@example.com' } } },
    ]);
  });
});

describe('permissions', () => {
  test("nobody grants what they don't hold, or changes someone above them", async ({ company }) => {
    const { admin, manager, desk } = company;
    await change(company, manager, desk, { permissions: ['schedule.edit'] });
    await expect(change(company, manager, desk, { permissions: ['audit.view'] })).rejects.toMatchObject(
      refused(403),
    );
    await expect(change(company, manager, desk, { role: 'manager' })).rejects.toMatchObject(refused(403));
    for (const above of [admin, manager])
      await expect(change(company, manager, above, { withheld: ['chat.use'] })).rejects.toMatchObject(
        refused(403),
      );
    await expect(change(company, admin, desk, { permissions: ['goals.edit'] })).rejects.toMatchObject(
      refused(400, 'goals_need_manager'),
    );

    for (const person of [manager, desk])
      await change(company, admin, person, { withheld: ['members.view'] });
    await expect(change(company, manager, desk, { withheld: [] })).rejects.toMatchObject(
      refused(403, 'grants_more_than_held'),
    );
  });

  test("a role's new defaults hold on the next request, under each membership's overrides", async ({
    company,
  }) => {
    const { admin, desk, colleague, harbor } = company;
    await change(company, admin, colleague, { permissions: ['members.view'] });
    await admin.call(routes.setRoleDefault, { role: 'front_desk', permissions: ['chat.use'] });
    const statuses = await Promise.all(
      [desk, colleague].map(
        async (person) => (await person.request(listMembers, { locationId: harbor.id })).status,
      ),
    );
    expect(statuses).toEqual([403, 200]);
  });

  test('an open socket stops hearing of a location that was taken away', async ({ company }) => {
    const { admin, desk, colleague, harbor } = company;
    const [removed, remaining] = await Promise.all([desk.connect(), colleague.connect()]);
    await admin.call(routes.deleteMembership, await membershipOf(company, desk));
    await admin.call(createGoal, {
      locationId: harbor.id,
      month: '2027-01',
      metric: 'contacts',
      target: 5,
      rollover: false,
    });
    const goalChanged = expect.objectContaining({ topics: expect.arrayContaining(['goal']) });
    await expect.poll(() => remaining.heard('data:changed')).toContainEqual(goalChanged);
    expect(removed.heard('data:changed')).toContainEqual({ topics: ['access'] });
    expect(removed.heard('data:changed')).not.toContainEqual(goalChanged);
  });

  test('a manager sees only their own team', async ({ company: { manager } }) => {
    expect((await manager.call(routes.listTeammates)).items.map(({ name }) => name)).toEqual([
      'Dee Walsh',
      'Jo Park',
      'Sam Ortiz',
    ]);
  });
});

test('deactivating signs someone out everywhere, and can be undone', async ({
  company: { server, admin, desk },
}) => {
  const socket = await desk.connect();
  await admin.call(routes.deactivatePerson, { id: desk.id });
  await expect.poll(() => socket.connected).toBe(false);
  await expect(server.anonymous.call(signIn, desk)).rejects.toMatchObject(refused(401));

  expect((await admin.call(routes.reactivatePerson, { id: desk.id })).memberships).toHaveLength(1);
  await expect(desk.call(getMe)).rejects.toMatchObject(refused(401));
  await server.anonymous.call(signIn, desk);
});

test('no mix of deletions, demotions, removals and deactivations, even at once, leaves no admin', async ({
  company,
}) => {
  const { server, harbor } = company;
  const ways = [
    (admin: TestPerson) => admin.call(deleteAccount, { password: admin.password }),
    (admin: TestPerson) => admin.call(routes.deactivatePerson, { id: admin.id }),
    (admin: TestPerson) => change(company, admin, admin, { role: 'manager', locationId: harbor.id }),
    async (admin: TestPerson) => admin.call(routes.deleteMembership, await membershipOf(company, admin)),
  ];
  let survivor = company.admin;
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...ways), { minLength: 3, maxLength: 3 }),
    async (chosen) => {
      await survivor.call(routes.createInvite, { email: 'pending@example.com', role: 'admin' });
      const admins = [survivor, await server.addPerson('admin'), await server.addPerson('admin')];
      const results = await Promise.allSettled(admins.map((admin, index) => chosen[index](admin)));
      expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
        { reason: refused(409, 'last_admin') },
      ]);
      survivor = admins[results.findIndex(({ status }) => status === 'rejected')];
      expect((await survivor.call(getMe)).isAdmin).toBe(true);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 15 });
});

test('a request for access is seen by its approvers alone, who give no role above their own, once', async ({
  company,
}) => {
  const { admin, desk, colleague, newcomer, harbor } = company;
  expect((await newcomer.call(requests.listLocationNames)).items[0]).toEqual({
    id: harbor.id,
    name: 'Harbor Yoga',
  });
  const ask = () =>
    newcomer.call(requests.requestAccess, { locationId: harbor.id, requestedRole: 'manager' });
  const { id } = await ask();
  await expect(ask()).rejects.toMatchObject(refused(409, 'access_already_requested'));

  await change(company, admin, desk, { permissions: ['access_requests.approve'] });
  expect(
    await Promise.all(
      [desk, colleague].map(async (person) => (await person.call(requests.listAccessRequests)).items.length),
    ),
  ).toEqual([1, 0]);
  await expect(desk.call(requests.approveAccess, { id })).rejects.toMatchObject(refused(403));
  await desk.call(requests.approveAccess, { id, role: 'front_desk' });
  expect((await newcomer.call(getMe)).grants).toMatchObject([{ role: 'front_desk' }]);
  await expect(admin.call(requests.denyAccess, { id })).rejects.toMatchObject(refused(409));
});
