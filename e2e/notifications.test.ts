import { getNotificationSettings } from '@bellwether/contract/notifications/routes';
import { notify } from '../server/src/features/notifications';
import { say, startDm, teamThreadOf } from '../server/test/support/chat';
import { inThread, send } from './support/chat';
import { expect, test } from './support/fixtures';
import { allowPush } from './support/push';

test('acceptance check 8: a DM reaches someone backgrounded as a push, which opens the thread', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const jo = await open(server, colleague);
  const push = await allowPush(jo);
  await push.background();

  const sam = await open(server, desk, '/chat');
  await sam.screen.button('New').click();
  await sam.sheet.row('Jo Park').click();
  await send(sam, 'Can you open tomorrow?');

  await expect(jo.header.button('Notifications, 1 new')).toBeVisible();
  await push.tap('Sam Ortiz: Can you open tomorrow?');
  await expect(inThread(jo, 'Can you open tomorrow?')).toBeInViewport();
  await expect(jo.header.button('Notifications')).toBeVisible();
});

test('the open thread raises no alert until its tab is hidden', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const jo = await open(server, colleague, `/chat/${dm.id}`);
  const push = await allowPush(jo);
  await expect(jo.screen.text('Write the first one below.')).toBeVisible();
  await say(desk, dm, 'Being read');
  await say(desk, await teamThreadOf(desk), 'Elsewhere');
  await push.see('Elsewhere');
  await expect(inThread(jo, 'Being read')).toBeVisible();
  await push.background();
  await say(desk, dm, 'Hidden');
  await expect.poll(push.shown).toEqual(['Harbor Yoga: Sam Ortiz: Elsewhere', 'Sam Ortiz: Hidden']);
  await expect(jo.tab('Chat')).toContainText('2');
});

test("a push switches to its record's location, as does a mailed link after signing in", async ({
  company: { server, harbor, northside },
  open,
}) => {
  const floater = await server.addPerson('front_desk', [harbor, northside]);
  const running = await open(server, floater);
  const push = await allowPush(running);
  await server.write((work) =>
    notify(work, [floater.id], {
      category: 'shifts',
      type: 'direct_message',
      values: { sender: 'Northside', text: 'Take a look' },
      path: '/sales/goals',
      locationId: northside.id,
      shiftStart: work.now,
    }),
  );
  await push.tap('Take a look');

  await expect.poll(() => server.mailbox).toHaveLength(1);
  const cold = await open(server, null, /\/app(\S+)/.exec(server.mailbox[0].text)![1]);
  await cold.page.getByLabel('Email').fill(floater.email);
  await cold.page.getByLabel('Password', { exact: true }).fill(floater.password);
  await cold.page.keyboard.press('Enter');

  for (const { header, page } of [running, cold]) {
    await expect(header.text('Northside Pilates')).toBeVisible();
    await expect(page).toHaveURL('/app/sales/goals');
  }
});

test('permission is asked for in Chat and, once denied, a banner says where to allow it', async ({
  company: { server, desk },
  open,
}) => {
  const { screen, sheet, page } = await open(server, desk, '/chat');
  await expect(screen.button('Turn on')).toBeVisible();
  // Granting an empty list denies everything else.
  await page.context().grantPermissions([]);
  await screen.button('Turn on').click();
  await expect(screen.text("You won't be alerted to new messages.")).toBeVisible();

  await screen.button('Settings').click();
  await expect(sheet.text(/Set Notifications to Allow/)).toBeVisible();
  await page.context().grantPermissions(['notifications']);
  await sheet.button('Done').click();
  await expect(screen.text('Notifications are off')).toBeHidden();
});

test('toggles and quiet hours are set from the inbox', async ({ company: { server, desk }, open }) => {
  const { header, screen, sheet } = await open(server, desk);
  await header.button('Notifications').click();
  await screen.button('Notification settings').click();
  for (const toggle of ['Tasks', 'Supplies', 'Email me what I miss']) await screen.field(toggle).click();
  await screen.row('Quiet hours').click();
  await sheet.field('Until').fill('22:00');
  await sheet.button('Save').click();
  await expect(sheet.text('Choose an end that differs from the start.')).toBeVisible();
  await sheet.field('Until').fill('06:30');
  await sheet.button('Save').click();

  await expect(screen.row('Quiet hours')).toContainText('10:00 PM – 6:30 AM');
  expect(await desk.call(getNotificationSettings)).toEqual({
    mutedCategories: ['tasks', 'supplies'],
    wantsMail: false,
    wantsMondayMail: true,
    quietHours: { from: '22:00', until: '06:30', timezone: 'America/New_York' },
  });
});
