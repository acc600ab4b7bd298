import { updateLocation } from '@bellwether/contract/locations/routes';
import { listSources } from '@bellwether/contract/sources/routes';
import type { Locator } from '@playwright/test';
import { SAMPLE_FEED_ORIGIN } from '../dev/server/sample-studio-feed';
import { syncStudios } from '../server/src/features/sources/jobs';
import { startBookingSystem } from '../server/test/support/booking-system';
import { startCompany } from '../server/test/support/company';
import { addSource, sample } from '../server/test/support/sources';
import { expect, test } from './support/fixtures';

/** Answers the file picker that the button opens: with a sample by name, or with a name and its content. */
async function pick(button: Locator, ...files: (string | [string, string])[]) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  const contents = files.map((file) => (typeof file === 'string' ? [file, sample(file)] : file));
  await (
    await chooser
  ).setFiles(
    contents.map(([name, content]) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })),
  );
}

test('acceptance check 3: after the stand-in returns 3 lapsed members, the lost-sheep list shows 3 rows', async ({
  company,
  open,
}) => {
  const { server, admin, desk, harbor } = company;
  await admin.call(updateLocation, { id: harbor.id, sourceStudioId: 'HY-01' });
  await addSource(company, 'members', { url: `${SAMPLE_FEED_ORIGIN}/studios/{studioId}/members` });
  const { screen, tab } = await open(server, desk);
  await tab('Sales').click();
  await server.runJob(syncStudios);
  await expect(screen.getByRole('tab', { name: 'Lost sheep 3' })).toBeVisible();
  await expect(screen.row('Last visit')).toHaveCount(3);
});

test('a new owner goes from unedited exports to a recovered member @tablet', async ({
  emptyServer,
  open,
}) => {
  const owner = await emptyServer.addPerson('admin');
  const { screen, sheet, tab } = await open(emptyServer, owner, '/', { timezoneId: 'America/New_York' });
  await screen.row('Add a location').click();
  await sheet.field('Name').fill('Harbor Yoga');
  await sheet.button('Save').click();
  await screen.row('Bring its data').click();

  await pick(
    screen.button('Upload exports'),
    'sales-line-items.csv',
    'visits-for-members-report.csv',
    ['notes.pdf', '%PDF-1.7\n'],
    'members-report.csv',
  );
  for (const seen of ['Cora Birch', 'Row 6 · Zed Maple', '$164.45']) {
    await expect(sheet.text(seen)).toBeVisible();
    await sheet.button('Import').click();
  }
  await expect(sheet.text(/This is a PDF file/)).toBeVisible();
  await sheet.button('Done').click();

  await screen.row('Visits for members report').click();
  await screen.row('5 rows · 2 skipped').click();
  await expect(sheet.text('Row 5 · No-show')).toBeVisible();
  await sheet.button('Close').click();

  await tab('Sales').click();
  await screen.row('Hugo Hazel').click();
  await screen.button('Log contact').click();
  await sheet.choose('Rebooked');
  await sheet.button('Save contact').click();
  await expect(screen.text('Recovered').first()).toBeVisible();
});

test('a manager answers a file’s questions once, and the next file needs no step', async ({
  company: { server, manager },
  open,
}) => {
  const { screen, sheet } = await open(server, manager, '/sources');
  await pick(screen.button('Upload exports'), 'members-no-identity.csv');
  await expect(sheet.text(/no id, email or name column/)).toBeVisible();
  await sheet.button('Close').click();
  await sheet.button('Done').click();
  await expect.poll(async () => (await manager.call(listSources, {})).items).toEqual([]);

  await pick(screen.button('Upload exports'), 'members-ambiguous-dates.csv');
  await expect(sheet.button('2 questions to answer')).toBeDisabled();
  await sheet.choose('Day first');
  await sheet.choose('Frozen');
  await expect(sheet.text('Last visit: Dec 1, 2026')).toBeVisible();
  await sheet.row('Overdue').click();
  await sheet.row('Member').click();
  await sheet.button('Import').click();
  await sheet.button('Done').click();

  await pick(screen.button('Upload exports'), [
    'next.csv',
    `${sample('members-ambiguous-dates.csv')}4,Pat Sage,Overdue,10/01/2027`,
  ]);
  await expect(sheet.text('Imported · 4 rows')).toBeVisible();
  await sheet.button('Done').click();

  await pick(screen.button('Upload exports'), 'members-ambiguous-dates.csv', [
    'empty.csv',
    'Member ID,Name,Status,Last Visit',
  ]);
  await expect(sheet.text('This members list is empty.')).toBeVisible();
  await sheet.button('Import anyway').click();
  await expect(sheet.text('Imported · 0 rows')).toBeVisible();
});

test('an admin sets up a paged pull, and the scheduled job changes an open dashboard @tablet', async ({
  open,
}) => {
  const pages = [sample('members-page-1.json'), sample('members-page-2.json')];
  const system = await startBookingSystem(({ url = '', headers }, response) => {
    const page = pages[url.includes('p=2') ? 1 : 0];
    response.writeHead(headers['api-key'] !== 'sesame' ? 401 : page ? 200 : 500).end(page);
  });
  const { server, admin, manager } = await startCompany({ settings: { SOURCE_ALLOWED_HOSTS: system.host } });
  server.jobs.start();
  try {
    const { screen, sheet, switchLocation } = await open(server, admin, '/more');
    await switchLocation('Harbor Yoga');
    await screen.row('Studio data').click();
    await screen.button('Add a source').click();
    await sheet.field('Name').fill('People API');
    await sheet.button('Save').click();
    await screen.row('Pull every 15 minutes').click();
    await sheet.field('Address').fill(`${system.url}/people`);
    await sheet.button('Add a secret header').click();
    await sheet.field('Header').fill('Api-Key');
    await sheet.field('Secret value').fill('sesame');
    await sheet.choose('Page number');
    await sheet.field('Parameter in the address').fill('p');
    await sheet.button('Save and preview').click();
    await expect(sheet.text('Rae Willow')).toBeVisible();
    await sheet.button('Import').click();
    await expect(screen.row('3 rows')).toBeVisible();

    const dashboard = (await open(server, manager)).screen;
    await expect(dashboard.row('Lost sheep open')).toHaveText(/open1\b/);
    pages[1] = pages[1].replace('1900-01-01', '2027-01-21');
    await server.runJob(syncStudios);
    await expect(dashboard.row('Lost sheep open')).toHaveText(/open0\b/);

    const secondPage = pages.pop();
    await server.runJob(syncStudios);
    await expect(dashboard.text(/answered with an error \(HTTP 500\)/)).toBeVisible();
    await expect(dashboard.row('Active members')).toHaveText(/members2\b/);
    pages.push(secondPage);
    await screen.button('Sync now').click();
    await expect(dashboard.text(/The last sync failed/)).toBeHidden();
  } finally {
    system.close();
    await server.close();
  }
});

test('a pushed file waits for a manager’s answer, and its source can be removed @tablet', async ({
  company,
  open,
}) => {
  await addSource(company, 'members', { name: 'Nightly list' });
  const { screen, sheet } = await open(company.server, company.manager, '/sources');
  await screen.row('Nightly list').click();
  await screen.row('Push from a script').click();
  await sheet.button('Make a token').click();
  const [, authorization, url] = /Authorization: (.+)" .* (\S+)$/.exec(await sheet.text(/^curl/).innerText());
  await sheet.button('Close').click();
  await fetch(url, { method: 'POST', headers: { authorization }, body: 'Name,Status\nAna Alder,Overdue' });

  await screen.button('Review').click();
  await sheet.choose('Member');
  await sheet.button('Import').click();
  await expect(screen.row('1 row')).toBeVisible();
  await expect(screen.button('Review')).toBeHidden();

  await screen.button('Remove').click();
  await sheet.button('Remove').click();
  await expect(screen.text("Bring your studio's data")).toBeVisible();
});
