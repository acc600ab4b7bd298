import { saveAvailability } from '@bellwether/contract/schedule/routes';
import { readFile } from 'node:fs/promises';
import { addShift, MONDAY, TUESDAY } from '../server/test/support/schedule';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { allowPush } from './support/push';

const NEXT_WEEK = `/schedule?day=${MONDAY}`;

/** A shift's card on a phone, or its block in a tablet's grid. */
const shift = ({ screen }: App, words: RegExp) => screen.button(words).filter({ hasText: /[AP]M/ });
const openSection = ({ screen }: App, name: string) => screen.getByRole('tab', { name }).click();

async function chooseOption({ screen, sheet }: App, option: string) {
  await screen.button('Schedule options').click();
  await sheet.row(option).click();
}

test('acceptance check 6: an unassigned slot is published as an open shift, and staff get a push', async ({
  company,
  open,
}) => {
  const sam = await open(company.server, company.desk, '/schedule');
  const push = await allowPush(sam);
  await push.background();

  const dee = await open(company.server, company.manager);
  const { screen, sheet } = dee;
  await dee.tab('Schedule').click();
  await openSection(dee, 'Templates');
  await screen.button('Add a template').first().click();
  await sheet.field('Name').fill('Usual week');
  await sheet.button('Save').click();
  await screen.button('Add a slot on Tuesday').click();
  await sheet.button('Save').click();
  await screen.button('Generate week').click();
  await sheet.button('Generate drafts').click();
  await sheet.button('Publish 1 draft').click();
  await expect(shift(dee, /Open shift/)).toBeVisible();

  await push.tap(/Open shift at Harbor Yoga: .*Jan 26, 9:00\sAM/);
  await shift(sam, /Open shift/).click();
  await sam.sheet.button('Pick up').click();
  await expect(shift(dee, /Sam Ortiz/)).toBeVisible();
  expect(await push.shown()).toHaveLength(1);
});

test('acceptance check 7: coverage is requested, claimed and approved', async ({ company, open }) => {
  await addShift(company, { assigneeId: company.desk.id });
  const jo = await open(company.server, company.colleague, '/schedule');
  const push = await allowPush(jo);
  await push.background();

  const sam = await open(company.server, company.desk, NEXT_WEEK);
  await shift(sam, /Sam Ortiz/).click();
  await sam.sheet.button('Request coverage').click();
  await push.tap('Sam Ortiz needs cover');
  await jo.screen.button("I'll cover it").click();
  await expect(shift(sam, /Sam Ortiz.*Claimed/)).toBeVisible();

  const dee = await open(company.server, company.manager, '/schedule');
  await openSection(dee, 'Requests 1');
  await dee.screen.button('Approve').click();
  await expect(shift(sam, /Jo Park.*Covered/)).toBeVisible();
  await expect(jo.screen.text('Covered by Jo Park')).toBeVisible();
});

test('a sick call close to the start alerts the manager, who assigns someone in a tap', async ({
  company,
  open,
}) => {
  await addShift(company, { day: '2027-01-21', startTime: '11:00', assigneeId: company.desk.id });
  const dee = await open(company.server, company.manager, '/schedule');
  const push = await allowPush(dee);
  await push.background();

  const sam = await open(company.server, company.desk, '/schedule');
  await shift(sam, /Sam Ortiz/).click();
  await sam.sheet.button("I can't make it").click();
  await push.tap(/Nobody is covering for Sam Ortiz yet.*Jo Park/);
  await dee.screen.button('Assign Jo Park').click();
  await expect(shift(sam, /Jo Park.*Covered/)).toBeVisible();
});

test("one day's leave is that day in Auckland and Honolulu, and approval opens its shift", async ({
  company,
  open,
}) => {
  for (const day of [MONDAY, TUESDAY]) await addShift(company, { day, assigneeId: company.desk.id });
  const sam = await open(company.server, company.desk, '/schedule/requests', {
    timezoneId: 'Pacific/Auckland',
  });
  await sam.screen.button('Request time off').click();
  await sam.sheet.field('First day').fill('2027-01-20');
  await sam.sheet.field('Reason').fill('Dentist');
  await sam.sheet.button('Send request').click();
  await expect(sam.sheet.text("Time off can't start in the past.").first()).toBeVisible();
  await sam.sheet.field('First day').fill(TUESDAY);
  await sam.sheet.button('Send request').click();

  const dee = await open(company.server, company.manager, '/schedule/requests', {
    timezoneId: 'Pacific/Honolulu',
  });
  for (const { screen } of [sam, dee]) {
    await expect(screen.text('Tuesday, Jan 26')).toBeVisible();
    await expect(screen.getByText(/Approval opens 1 shiftTue, Jan 26 · 9:00\sAM – 5:00\sPM$/)).toBeVisible();
  }
  await dee.screen.button('Approve').click();
  await expect(sam.screen.text('Approved')).toBeVisible();
  await sam.goTo(NEXT_WEEK);
  await shift(sam, /Open shift/).click();
  await expect(sam.sheet.text('You have approved time off then.')).toBeVisible();
  await expect(sam.sheet.button('Pick up')).toBeHidden();
});

test('a manager adds, reassigns, exports, copies and deletes shifts @tablet', async ({ company, open }) => {
  await company.desk.call(saveAvailability, { unavailable: [{ weekday: 1, start: '16:00', end: '20:00' }] });
  const dee = await open(company.server, company.manager, NEXT_WEEK);
  const { screen, sheet, page } = dee;
  await screen.button('Add a shift').click();
  await sheet.choose('Other…');
  await sheet.field('Job name').fill('Childcare');
  await sheet.button(/^Who/).click();
  await sheet.row('Sam Ortiz').click();
  await expect(sheet.text('Sam Ortiz marked this time as unavailable.')).toBeVisible();
  await sheet.button('Save').click();

  await shift(dee, /Sam Ortiz.*Childcare.*Draft/).click();
  await sheet.button('Edit').click();
  await sheet.field('Ends').fill('15:30');
  await sheet.button(/^Who/).click();
  await sheet.row('Jo Park').click();
  await sheet.button('Save').click();
  await expect(sheet.text('Monday, Jan 25 · 6.5 h')).toBeVisible();
  await sheet.button('Close').click();
  await screen.button('Publish 1 draft').click();
  await expect(shift(dee, /Draft/)).toBeHidden();

  await chooseOption(dee, 'Export hours');
  const [download] = await Promise.all([page.waitForEvent('download'), sheet.button('Export CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Jo Park,${company.colleague.email},1,6.5,0,6.5`,
  );
  await sheet.button('Close').click();

  await screen.button('Next week').click();
  await chooseOption(dee, 'Copy last week');
  await sheet.button('Review the week').click();
  await page.reload();
  await shift(dee, /Jo Park.*Draft/).click();
  await sheet.button('Delete').click();
  await sheet.button('Delete').click();
  await expect(shift(dee, /Jo Park/)).toBeHidden();
});

test('availability and jobs decide what is offered, and Mine spans locations', async ({ company, open }) => {
  const { server, harbor, northside } = company;
  const person = await server.addPerson('front_desk', [harbor, northside], 'Ari Cole');
  await addShift(company);
  await addShift(company, { locationId: northside.id, day: TUESDAY, assigneeId: person.id });
  const ari = await open(server, person, NEXT_WEEK);
  await chooseOption(ari, 'My availability');
  await ari.screen.button('Mark hours on Saturday').click();
  await ari.sheet.getByRole('checkbox', { name: 'Sun' }).click();
  await ari.sheet.button('Save').click();
  await ari.header.button('Back').click();
  await expect(ari.screen.button('Pick up')).toBeVisible();

  const dee = await open(server, company.manager, '/schedule/team');
  await dee.screen.row("Can't work: Sat (All day), Sun (All day)").click();
  await dee.sheet.getByRole('checkbox', { name: 'Instructor' }).click();
  await dee.sheet.button('Save').click();
  await expect(ari.screen.button('Pick up')).toBeHidden();

  await ari.screen.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(shift(ari, /./)).toHaveText(/Northside Pilates/);
});

test('a calendar link is made and revoked', async ({ company, open }) => {
  await addShift(company, { assigneeId: company.desk.id });
  const sam = await open(company.server, company.desk, '/schedule');
  await chooseOption(sam, 'Calendar feed');
  await sam.sheet.button('Make my link').click();
  const url = await sam.sheet.getByText(/shifts\.ics$/).innerText();
  expect(await (await fetch(url)).text()).toContain('DTSTART:20270125T140000Z');
  await sam.sheet.button('Close').click();
  await chooseOption(sam, 'Calendar feed');
  await sam.sheet.button('Revoke link').click();
  await sam.sheet.button('Revoke link').click();
  await expect(sam.sheet.button('Make my link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
