import { expect, test } from './support/fixtures';

test('an admin adds, edits, archives and restores a location @tablet', async ({ company, open }) => {
  const { screen, sheet, page, tab } = await open(company.server, company.admin);
  await tab('More').click();
  await screen.row('Admin').click();
  await screen.row('Locations').click();
  await screen.button('Add a location').click();
  await sheet.button('Save').click();
  await expect(sheet.text('This is required.')).toBeVisible();
  await sheet.field('Name').fill('Eastgate Barre');
  await expect(sheet.text('This is required.')).toBeHidden();
  await sheet.button(/^Time zone/).click();
  await sheet.field('Search').fill('madrid');
  await sheet.row('Madrid').click();
  await sheet.field('Name').press('Enter');

  await screen.row('Eastgate Barre').click();
  await screen.button('Edit').click();
  await sheet.field('Storage limit (MB)').fill('10,000');
  await page.keyboard.press('Escape');
  await sheet.button('Cancel').click();
  await sheet.button('Save').click();
  await expect(screen.text('10,000')).toBeVisible();

  await page.reload();
  await screen.button('Archive').click();
  await sheet.button('Archive').click();
  await screen.button('Restore').click();
  await expect(screen.button('Archive')).toBeVisible();
});

test('Back leads out of a link that has no history', async ({ company, open }) => {
  const { screen, header } = await open(
    company.server,
    company.admin,
    `/admin/locations/${company.harbor.id}`,
  );
  for (const title of ['Locations', 'Admin', 'More']) {
    await header.button('Back').click();
    await expect(screen.getByRole('heading', { name: title })).toBeVisible();
  }
});
