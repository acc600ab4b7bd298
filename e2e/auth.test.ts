import { expect, test } from './support/fixtures';
import { driveApp } from './support/app';

test('a forgotten password is reset from the mailed link', async ({ company: { server, desk }, open }) => {
  const { screen, sheet, page, alert } = await open(server, null);
  await screen.field('Email').fill(desk.email);
  await screen.field('Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(alert("That email and password don't match.")).toBeVisible();

  await screen.button('Forgot your password?').click();
  await sheet.button('Send reset link').click();
  await expect.poll(() => server.mailbox.length).toBe(1);
  await page.goto(/http\S+/.exec(server.mailbox[0].text)![0]);
  await page.reload();
  await screen.field('New password').fill('password123');
  await screen.button('Set password').click();
  await expect(alert('too common')).toBeVisible();
  await screen.field('New password').fill('tidy-otter-lantern');
  await screen.button('Set password').click();
  await expect(page).toHaveURL(/\/app\/dashboard$/);
});

test('a link opens after signing in', async ({ company: { server, desk }, open }) => {
  const { screen } = await open(server, null, '/sales/goals');
  await screen.field('Email').fill(desk.email);
  await screen.field('Password').fill(desk.password);
  await screen.button('Sign in').click();
  await expect(screen.text('No goals this month')).toBeVisible();
  await expect(screen.button('Set a goal')).toBeHidden();
});

test('two tabs both stay signed in as tokens expire, and sign out together', async ({
  company: { server, desk },
  open,
}) => {
  const first = await open(server, desk);
  const device = first.page.context();
  const underWay = new Set();
  let lastAnswerAt = Date.now();
  device.on('request', (request) => underWay.add(request));
  device.on('requestfailed', (request) => underWay.delete(request));
  device.on('response', (response) => {
    underWay.delete(response.request());
    lastAnswerAt = Date.now();
  });
  const second = driveApp(await device.newPage());
  await second.goTo('/');
  for (const { screen } of [first, second]) await expect(screen.row('Lost sheep open')).toBeVisible();

  for (const { page, header } of [first, first, second, first, second]) {
    // A jump of the clock between a refresh and its retry would expire the new token too, which rightly signs out.
    await expect.poll(() => underWay.size === 0 && Date.now() - lastAnswerAt > 500).toBe(true);
    server.clock.advance(16 * 60_000);
    await Promise.all([
      page.waitForResponse((response) => response.url().includes('/dashboard?') && response.ok()),
      header.button('Refresh').click(),
    ]);
  }

  await first.tab('More').click();
  await first.screen.row('Profile').click();
  await first.screen.button('Sign out').click();
  await expect(second.screen.button('Sign in')).toBeVisible();
});
