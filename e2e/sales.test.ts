import { createGoal } from '@bellwether/contract/goals/routes';
import { listContactLogs } from '@bellwether/contract/members/routes';
import { readFile } from 'node:fs/promises';
import { addMember } from '../server/test/support/members';
import { expect, test } from './support/fixtures';

test("acceptance check 4: a rebooking recovers the member, and moves the goal on everyone's screen", async ({
  company,
  open,
}) => {
  const { server, harbor, manager, desk } = company;
  await addMember(server, harbor);
  await manager.call(createGoal, {
    locationId: harbor.id,
    month: '2027-01',
    metric: 'recoveries',
    target: 5,
    rollover: false,
  });
  const watching = await open(server, manager, '/sales/goals');
  await expect(watching.screen.text('0 of 5')).toBeVisible();

  const { screen, sheet } = await open(server, desk);
  await screen.row('Lost sheep open').click();
  await screen.row('Priya Raman').click();
  await screen.button('Log contact').click();
  await sheet.choose('Rebooked');
  await sheet.button('Save contact').dblclick();
  await expect(screen.text('Recovered')).toBeVisible();
  await expect(watching.screen.text('1 of 5')).toBeVisible();

  await screen.button('Void log').click();
  await sheet.button('Void log').click();
  await expect(watching.screen.text('0 of 5')).toBeVisible();
});

test('acceptance check 5: 8,000 of 10,000 carries 2,000 when the month closes', async ({
  company: { server, harbor, manager },
  open,
}) => {
  await server.db
    .insertInto('dailyMetrics')
    .values({ locationId: harbor.id, date: '2027-01-10', salesAmount: 8000 })
    .execute();
  const { screen, sheet, page } = await open(server, manager, '/sales/goals');
  await screen.button('Set a goal').click();
  await sheet.field('Target').fill('10,000');
  await sheet.field('Rollover').click();
  await sheet.button('Save').click();
  await expect(screen.text('$8,000 of $10,000')).toBeVisible();

  server.clock.set('2027-02-01T15:00:00Z');
  await page.reload();
  await screen.button('Set a goal').click();
  await sheet.row('Plus the shortfall, now $2,000').click();
  await expect(screen.text('$0 of $12,000')).toBeVisible();
  await expect(screen.text(/\$10,000 target \+ \$2,000 carried/)).toBeVisible();
});

test('a dashboard left open over midnight moves to the new month', async ({
  company: { server, harbor, desk },
  open,
}) => {
  await server.db
    .insertInto('dailyMetrics')
    .values({ locationId: harbor.id, date: '2027-01-10', salesAmount: 8000 })
    .execute();
  server.clock.set('2027-02-01T04:55:00Z');
  const { screen, page } = await open(server, desk);
  await page.clock.install();
  await page.reload({ waitUntil: 'networkidle' });
  await expect(screen.row('Sales this month')).toContainText('$8,000');

  server.clock.advance(6 * 60_000);
  await page.clock.fastForward('06:00');
  await expect(screen.text(/^Monday, Feb 1/)).toBeVisible();
  await expect(screen.row('Sales this month')).toContainText('$0');
});

test('offline, lists stay readable, other writes fail with a toast, and a log waits as pending', async ({
  company: { server, harbor, desk },
  open,
}) => {
  const member = await addMember(server, harbor, { name: '<b>x</b> =1+1' });
  const { screen, sheet, alert, setOffline } = await open(server, desk, '/sales');
  await expect(screen.text('<b>x</b> =1+1')).toBeVisible();
  await setOffline(true);
  await screen.row('<b>x</b>').click();
  await screen.field('Do not contact').click();
  await expect(alert("Can't reach the server")).toBeVisible();

  await screen.button('Log contact').click();
  await sheet.choose('Left message');
  await sheet.button('Save contact').click();
  await expect(screen.text('Pending')).toBeVisible();
  await setOffline(false);
  await expect(screen.button('Void log')).toBeVisible();
  await expect(screen.text('Pending')).toBeHidden();
  expect((await desk.call(listContactLogs, { memberId: member.id })).items).toHaveLength(1);
});

test('with the server away, a restarted app shows the last figures under a banner', async ({
  company: { server, harbor, desk },
  open,
}) => {
  await addMember(server, harbor);
  const { screen, page } = await open(server, desk);
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('lapsedMembers'));
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(screen.text(/couldn't be refreshed/)).toBeVisible();
  await expect(screen.row('Lost sheep open')).toContainText('1');
});

test('the portfolio sorts, exports, and opens a location that is then remembered @tablet', async ({
  company: { server, northside, admin },
  open,
}) => {
  await addMember(server, northside);
  const { screen, header, page } = await open(server, admin);
  await screen.button('Sort by Lost sheep').click();
  await expect(screen.button(/^(Harbor Yoga|Northside Pilates)$/)).toHaveText([
    'Northside Pilates',
    'Harbor Yoga',
  ]);

  const [download] = await Promise.all([page.waitForEvent('download'), screen.button('Export CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Northside Pilates,0,0,1,0,USD,0,');

  await screen.button('Northside Pilates').click();
  await page.reload();
  await expect(header.button('Switch location: Northside Pilates')).toBeVisible();
  await expect(screen.row('Lost sheep open')).toContainText('1');
});
