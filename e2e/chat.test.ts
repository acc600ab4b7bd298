import { say, startDm, teamThreadOf } from '../server/test/support/chat';
import { inThread, send, storedBodies } from './support/chat';
import { expect, test } from './support/fixtures';

test('a group is started, renamed, added to, muted and left @tablet', async ({
  company: { server, desk, admin },
  open,
}) => {
  const sam = await open(server, desk, '/chat');
  const avery = await open(server, admin, '/chat');
  const { screen, sheet } = sam;
  await expect(avery.screen.text('No chats yet')).toBeVisible();

  await screen.button('New').click();
  await sheet.row('New group').click();
  await sheet.field('Group name').fill('Openers');
  await sheet.button('Create group').click();
  await expect(sheet.text('Choose at least one person.')).toBeVisible();
  await sheet.row('Jo Park').click();
  await expect(sheet.row('Kim Varga')).toBeHidden();
  await sheet.button('Create group').click();
  await send(sam, 'Keys are in the drawer');

  await screen.button('Chat details').click();
  await sheet.row('Rename group').click();
  await sheet.field('Group name').fill('Closers');
  await sheet.button('Save').click();
  await sheet.row('Add people').click();
  await sheet.row('Avery Stone').click();
  await sheet.button('Add').click();
  await expect(avery.screen.row('Closers')).toContainText('Sam Ortiz: Keys are in the drawer');

  await sheet.field('Mute').click();
  await expect(sheet.field('Mute')).toBeChecked();
  await sheet.button('Leave group').click();
  await sheet.button('Leave group').click();
  await expect(screen.row('Harbor Yoga team')).toBeVisible();
  await expect(screen.text('Closers')).toHaveCount(0);
});

test("unread counts are right with the device's clock five minutes off, and each thread keeps its draft", async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const { page, screen, tab, header } = await open(server, desk, '/chat');
  await page.clock.setSystemTime(server.clock.now().getTime() + 5 * 60_000);
  await say(colleague, dm, 'One', 'Two');
  await expect(tab('Chat')).toContainText('2');
  await screen.field('2 unread').click();
  await expect(tab('Chat')).not.toContainText(/\d/);
  await screen.field('Message').fill('Half a thought');
  await header.button('Back').click();
  await expect(screen.row('Jo Park')).toContainText('Draft: Half a thought');

  await say(colleague, dm, 'Three');
  await expect(screen.field('1 unread')).toBeVisible();
  await screen.row('Harbor Yoga team').click();
  await expect(screen.field('Message')).toHaveValue('');
  await page.goto(`/app/chat/${dm.id}`);
  await expect(screen.field('Message')).toHaveValue('Half a thought');
});

test('a message is copied, edited and deleted, and its links and files open', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const team = await teamThreadOf(desk);
  const sam = await open(server, desk, `/chat/${team.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const jo = await open(server, colleague, `/chat/${team.id}`);
  const { screen, sheet, page } = sam;
  await screen.field('Message').fill('a'.repeat(4001));
  await page.keyboard.press('Enter');
  await expect(sam.alert('Use at most 4,000 characters.')).toBeVisible();

  await screen.field('Message').fill('Class at 5');
  await page.keyboard.press('Enter');
  await expect(inThread(sam, /seen by 1$/)).toBeVisible();
  expect(await storedBodies(desk, team)).toEqual(['Class at 5']);
  await inThread(sam, 'Class at 5').click();
  await expect(sheet.field('Seen by')).toContainText('Jo Park');
  await sheet.row('Copy text').click();
  await expect(sam.alert('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Class at 5');

  await inThread(sam, 'Class at 5').click();
  await sheet.row('Edit').click();
  await sheet.field('Message').fill('Book (at www.example.com/a_(b)?c=1), not javascript:alert(1).');
  await sheet.button('Save').click();
  await expect(jo.screen.getByRole('link')).toHaveAttribute('href', 'https://www.example.com/a_(b)?c=1');
  await screen.button('Message actions').click();
  await sheet.button('Delete').click();
  await sheet.button('Delete').click();
  await expect(inThread(jo, 'Message deleted')).toBeVisible();

  await screen.button('Attach a photo or file').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), sheet.row('file').click()]);
  await chooser.setFiles(['assets/images/icon.png', 'LOOK.md']);
  await screen.button('Remove LOOK.md').waitFor();
  await screen.button('Send').click();
  await expect(jo.screen.button('icon.png').locator('img')).toHaveJSProperty('naturalWidth', 640);
  const [download] = await Promise.all([jo.page.waitForEvent('download'), jo.screen.row('LOOK.md').click()]);
  expect(download.suggestedFilename()).toBe('LOOK.md');
});

test('search opens an old message among its neighbours @tablet', async ({
  company: { server, desk, colleague },
  open,
}) => {
  await say(
    colleague,
    await startDm(desk, colleague),
    ...Array(30).fill('Before'),
    'The café key is in the safe',
    ...Array(70).fill('After'),
    'Latest',
  );
  const sam = await open(server, desk, '/chat');
  await sam.screen.field('Search chats and messages').fill('cafe');
  await sam.screen.row('Jo Park: The café key').click();
  await expect(sam.screen.text('The café key is in the safe')).toBeInViewport();
  await sam.screen.button('Go to latest').click();
  await expect(inThread(sam, 'Latest')).toBeInViewport();
});

test("a manager marks a must-read, and sees who hasn't confirmed it", async ({
  company: { server, desk, manager },
  open,
}) => {
  const team = await teamThreadOf(desk);
  await say(manager, team, 'New alarm code from Monday');
  const dee = await open(server, manager, `/chat/${team.id}`);
  const sam = await open(server, desk, '/notifications');
  await inThread(dee, 'New alarm code from Monday').click();
  await dee.sheet.row('Mark as must-read').click();
  await expect(dee.screen.button("2 haven't confirmed")).toBeVisible();

  await sam.screen.row('Must-read in Harbor Yoga').click();
  await sam.screen.button("I've read this").click();
  await expect(sam.screen.text('Confirmed')).toBeVisible();
  await dee.screen.button("1 hasn't confirmed").click();
  await expect(dee.sheet.field('Not confirmed yet')).toContainText('Jo Park');
});
