import { readThread } from '@bellwether/contract/chat/events';
import { countUnread, muteThread } from '@bellwether/contract/chat/routes';
import * as routes from '@bellwether/contract/notifications/routes';
import { expect, test as base } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/core/calendar';
import { word } from '../src/core/wording';
import { notify } from '../src/features/notifications';
import { mailUnseen } from '../src/features/notifications/mail-unseen';
import { say, startDm, teamThreadOf } from './support/chat';
import { startCompany } from './support/company';

async function startListening() {
  const pushed: string[] = [];
  const company = await startCompany({
    ports: { push: () => ({ send: async (userIds) => void pushed.push(...userIds) }) },
  });
  const { server, harbor } = company;
  return {
    ...company,
    /** Tells of a shift that starts in so many hours. */
    tellOfShift: (people: { id: string }[], hours: number) =>
      server.write((work) =>
        notify(
          work,
          people.map(({ id }) => id),
          {
            category: 'coverage',
            type: 'direct_message',
            values: { sender: 'Cover needed', text: `In ${hours} hours` },
            path: `/schedule?shift=${hours}`,
            locationId: harbor.id,
            shiftStart: new Date(work.now.getTime() + hours * HOUR_MS),
          },
        ),
      ),
    /** Who has been pushed to since the last call. */
    pushes: async () => server.jobs.drain().then(() => pushed.splice(0).sort()),
    /** The mail that has gone out once so many more minutes have passed. */
    async mailAfter(minutes: number) {
      server.clock.advance(minutes * MINUTE_MS);
      await Promise.all([server.runJob(mailUnseen), server.runJob(mailUnseen)]);
      return server.mailbox.splice(0);
    },
  };
}

const test = base.extend<{ company: Awaited<ReturnType<typeof startListening>> }>({
  async company({ onTestFinished }, provide) {
    const company = await startListening();
    onTestFinished(company.server.close);
    await provide(company);
  },
});

test('neither the sender nor whoever muted the thread is notified, and a thread takes one place in the inbox', async ({
  company: { desk, colleague, manager, pushes },
}) => {
  const team = await teamThreadOf(desk);
  await manager.call(muteThread, { id: team.id, isMuted: true });
  await say(desk, team, 'One', 'Two');
  expect(await pushes()).toEqual([colleague.id, colleague.id]);
  expect((await colleague.call(routes.listNotifications)).items).toMatchObject([
    { payload: { values: { text: 'Two' } }, seenAt: null },
  ]);
  for (const person of [desk, manager]) expect(await person.call(routes.countUnseen)).toEqual({ count: 0 });
  expect(await manager.call(countUnread)).toEqual({ count: 0 });
});

test('a write that fails notifies nobody', async ({ company: { server, desk, pushes } }) => {
  const failing = server.write(async (work) => {
    await notify(work, [desk.id], { category: 'tasks', type: 'direct_message', values: {}, path: '/tasks' });
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  expect([await pushes(), await desk.call(routes.countUnseen)]).toEqual([[], { count: 0 }]);
});

test('a toggle stops push and mail, while the inbox keeps it', async ({
  company: { desk, colleague, tellOfShift, pushes, mailAfter },
}) => {
  await desk.call(routes.updateNotificationSettings, { mutedCategories: ['coverage'] });
  await colleague.call(routes.updateNotificationSettings, { wantsMail: false });
  await colleague.call(routes.updateNotificationSettings, { mutedCategories: ['tasks'] });
  await tellOfShift([desk, colleague], 2);
  expect([await pushes(), await mailAfter(60)]).toEqual([[colleague.id], []]);
  expect(await desk.call(routes.countUnseen)).toEqual({ count: 1 });
});

test('what is unseen after 5 minutes goes out once, in one mail, with links that name the location', async ({
  company: { server, harbor, desk, colleague, tellOfShift, mailAfter },
}) => {
  await tellOfShift([desk, colleague], 30);
  await tellOfShift([desk], 50);
  await colleague.call(routes.markSeen, { path: '/schedule?shift=30', locationId: harbor.id });
  expect(await mailAfter(4)).toEqual([]);

  const mails = await mailAfter(1);
  expect(mails).toMatchObject([{ to: desk.email, subject: 'Cover needed, and 1 more' }]);
  for (const hours of [30, 50])
    expect(mails[0].text).toContain(
      `In ${hours} hours\n${server.url}/app/schedule?shift=${hours}&at=${harbor.id}`,
    );
  expect(await mailAfter(60)).toEqual([]);
});

test('a DM is mailed 15 minutes after the first unread one, and a group message never', async ({
  company: { desk, colleague, manager, mailAfter },
}) => {
  const [unread, read] = [await startDm(desk, colleague), await startDm(desk, manager)];
  for (const thread of [unread, read, await teamThreadOf(desk)]) await say(desk, thread, 'Hello');
  await (await manager.connect()).call(readThread, { threadId: read.id });
  expect(await mailAfter(14)).toEqual([]);
  await say(desk, unread, 'Is {{link}} or $t(errors.invalid) text?');
  expect(await mailAfter(1)).toMatchObject([
    {
      to: colleague.email,
      subject: 'Sam Ortiz',
      text: expect.stringContaining('Is {{link}} or $t(errors.invalid) text?'),
    },
  ]);
});

test('a shift in the next 12 hours is mailed at once', async ({
  company: { server, desk, colleague, tellOfShift },
}) => {
  await tellOfShift([desk], 11);
  await tellOfShift([colleague], 13);
  await server.jobs.drain();
  expect(server.mailbox).toMatchObject([{ to: desk.email }]);
});

test("quiet hours hold back push and mail, but a manager's give way to a shift in the next 12 hours", async ({
  company: { server, desk, manager, tellOfShift, pushes, mailAfter },
}) => {
  const quietHours = { from: '22:00', until: '07:00', timezone: 'America/New_York' };
  for (const person of [desk, manager]) await person.call(routes.updateNotificationSettings, { quietHours });
  server.clock.set('2027-01-22T05:00:00-05:00');

  await tellOfShift([desk, manager], 30);
  expect([await pushes(), await mailAfter(30)]).toEqual([[], []]);
  await tellOfShift([desk, manager], 3);
  expect(await pushes()).toEqual([manager.id]);
  expect(await mailAfter(30)).toMatchObject([{ to: manager.email, subject: 'Cover needed' }]);
  expect((await mailAfter(60)).map(({ to }) => to).sort()).toEqual([manager.email, desk.email]);
});

test("mail that the server refuses is tried again, and doesn't hold up anyone else's", async ({
  company: { server, desk, colleague, tellOfShift, mailAfter },
}) => {
  const { ports } = server.runtime;
  const { mailer } = ports;
  ports.mailer = {
    send: (mail) => (mail.to === desk.email ? Promise.reject(new Error('mailbox full')) : mailer.send(mail)),
  };
  await tellOfShift([desk, colleague], 30);
  expect(await mailAfter(5)).toMatchObject([{ to: colleague.email }]);
  ports.mailer = mailer;
  expect(await mailAfter(5)).toMatchObject([{ to: desk.email }]);
});

base("a location's day and time are worded in the reader's language", () => {
  const values = { defaultValue: '{{day, day}}, {{start, time}}', day: '2027-01-22', start: '18:30' };
  expect(word('en', 'example', values)).toMatch(/^Fri, Jan 22, 6:30\sPM$/);
  expect(word('es', 'example', values)).toBe('vie, 22 ene, 18:30');
});
