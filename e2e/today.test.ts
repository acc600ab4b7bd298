import { listContactLogs } from '@bellwether/contract/members/routes';
import { readFile } from 'node:fs/promises';
import type { Company } from '../server/test/support/company';
import { addMember, addVisits, logCall } from '../server/test/support/members';
import { addShift } from '../server/test/support/schedule';
import { expect, test } from './support/fixtures';

async function dealToDesk(company: Company) {
  const { server, harbor, desk } = company;
  await addShift(company, { day: '2027-01-21', assigneeId: desk.id });
  const members = [];
  for (const [nth, name] of ['Priya Raman', 'Tom Okafor', 'Elena Marsh'].entries())
    members.push(await addMember(server, harbor, { name, dues: 150 - nth, phone: '555-0101' }));
  return members;
}

test("a front-desk shift's calls are made from the Dashboard, one tap each, offline too @tablet", async ({
  company,
  open,
}) => {
  const { server, harbor, desk } = company;
  await dealToDesk(company);
  const { screen, sheet, setOffline } = await open(server, desk);
  const calling = (name: string) => expect(screen.getByRole('heading', { name })).toBeVisible();

  await screen.row('3 calls').click();
  await screen.row('Sam Ortiz · Front desk').click();
  await expect(sheet.button("I can't make it")).toBeVisible();
  await sheet.button('Close').click();
  await screen.button('Start calling').click();
  await calling('Priya Raman');
  await screen.button('Rebooked').dblclick();
  await calling('Tom Okafor');
  await expect(screen.text('Priya Raman: Rebooked')).toBeVisible();
  await setOffline(true);
  await screen.button('Interested').click();
  await sheet.button('Save contact').click();
  await calling('Elena Marsh');
  await screen.button('No answer').click();
  await expect(screen.text("You've made all your calls.")).toBeVisible();

  await setOffline(false);
  await expect(screen.text('3 of 3 made')).toBeVisible();
  const { items } = await desk.call(listContactLogs, { locationId: harbor.id });
  expect(items.map(({ memberName, outcome }) => `${memberName}: ${outcome}`).sort()).toEqual([
    'Elena Marsh: no_answer',
    'Priya Raman: rebooked',
    'Tom Okafor: interested',
  ]);
});

test("a colleague's contact clears a call without changing who is on screen, and a manager's limit makes a pool", async ({
  company,
  open,
}) => {
  const { server, desk, colleague, manager } = company;
  const [priya] = await dealToDesk(company);
  const { screen, header } = await open(server, desk, '/today');
  await screen.button('Start calling').click();
  await logCall(colleague, priya, 'left_message');
  await expect(screen.text('This call is no longer on the list.')).toBeVisible();
  await expect(screen.getByRole('heading', { name: priya.name })).toBeVisible();
  await header.button('Back').click();

  const managing = await open(server, manager, '/today');
  await managing.screen.button('Call settings').click();
  await managing.sheet.field('Calls a day for each person').fill('2');
  await managing.sheet.button('Save').click();
  await expect(screen.getByRole('tab')).toHaveText(['Mine 1', 'Pool 1']);
});

test("an owner's Monday: from the portfolio to the proof, and to what needs attention @tablet", async ({
  company: { server, harbor, northside, admin, desk },
  open,
}) => {
  const member = await addMember(server, harbor, { plan: 'Annual', dues: 1200 });
  await logCall(desk, member, 'rebooked');
  await addVisits(server, harbor, member, ['2027-01-21']);
  await addMember(server, harbor, { name: 'Tom Okafor' });
  await addMember(server, northside, { name: 'Elena Marsh' });
  const { screen, sheet, header, page, switchLocation } = await open(server, admin);

  await screen.row('Who came back').click();
  await screen.row('1 of 3 lost sheep came back').click();
  await expect(sheet.row('Priya Raman')).toContainText('Came back Jan 21');
  await sheet.button('Close').click();
  const [download] = await Promise.all([page.waitForEvent('download'), screen.button('Export CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Staff member,Sam Ortiz,1,1,1,0,1,0');

  await page.goBack();
  await screen.row('2 lost sheep never contacted').click();
  await sheet.row('Northside Pilates').click();
  await expect(header.button('Switch location: Northside Pilates')).toBeVisible();
  await expect(screen.row('Elena Marsh')).toBeVisible();

  await switchLocation('Harbor Yoga');
  await screen.getByRole('tab', { name: 'Recoveries' }).click();
  await screen.button('Set billing periods').click();
  await sheet.button(/^Annual/).click();
  await sheet.row('Yearly').click();
  await sheet.button('Close').click();
  await expect(screen.row('from those who came back')).toContainText('$100');
});

test('Sales shows who is slipping with the evidence, and who returns from a freeze in which week', async ({
  company: { server, harbor, desk },
  open,
}) => {
  const weekly = ['2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28'];
  await addVisits(server, harbor, await addMember(server, harbor), weekly);
  for (const [name, frozenUntil] of [
    ['Tom Okafor', '2027-01-26'],
    ['Elena Marsh', '2027-02-03'],
  ])
    await addMember(server, harbor, { name, standing: 'frozen', frozenUntil, dues: 90 });

  const { screen } = await open(server, desk, '/sales/slipping');
  await expect(screen.row('Priya Raman')).toContainText('Came once a week, none for 24 days');
  await screen.getByRole('tab', { name: 'Frozen 2' }).click();
  await screen.button('Feb 1, Members: 1, $90').click();
  await expect(screen.row('Last visit')).toHaveText([/Elena Marsh/]);
});
