import { MEGABYTE } from '@bellwether/contract/files/schemas';
import { aPhoto, uploadDocument } from '../server/test/support/files';
import { expect, test } from './support/fixtures';

test('acceptance check 10: with 2040 of 2048 MB used, a 20 MB file is refused', async ({ company, open }) => {
  await uploadDocument(company, new File(['x'], 'archive.zip'));
  await company.server.db
    .updateTable('attachments')
    .set({ sizeBytes: 2040 * MEGABYTE })
    .execute();
  const { screen, sheet, alert, pickFile } = await open(
    company.server,
    company.manager,
    '/supplies/documents',
  );
  await expect(screen.text('2,040 MB of 2,048 MB used')).toBeVisible();
  await screen.button('Upload a document').click();
  await pickFile(sheet.row('Choose a file'), new File([new Uint8Array(20 * MEGABYTE)], 'video.mp4'));
  await expect(alert('Storage limit reached for this location.')).toBeVisible();
});

test('a document is uploaded, renamed, opened and deleted', async ({
  company: { server, manager },
  open,
}) => {
  const { screen, sheet, page, pickFile } = await open(server, manager, '/supplies/documents');
  await screen.button('Upload a document').first().click();
  await pickFile(sheet.row('Choose a photo'), await aPhoto());
  await expect(screen.locator('img')).toHaveJSProperty('naturalHeight', 640);

  await screen.button('Rename photo.jpg').click();
  await sheet.field('Name').fill('Plano 平面図');
  await page.keyboard.press('Enter');
  const [download] = await Promise.all([page.waitForEvent('download'), screen.row('平面図').click()]);
  expect(download.suggestedFilename()).toBe('Plano 平面図.jpg');

  await screen.button(/^Delete/).click();
  await sheet.button('Delete').click();
  await expect(screen.text('No documents yet')).toBeVisible();
});

test('an admin files an agreement, which shows as due @tablet', async ({
  company: { server, admin },
  open,
}) => {
  const { screen, sheet, pickFile } = await open(server, admin, '/admin/agreements');
  await screen.button('Add an agreement').first().click();
  await sheet.field('Title').fill('Harbor lease');
  await sheet.button(/^File/).click();
  await pickFile(sheet.row('Choose a file'), new File(['Terms'], 'lease.txt'));
  await sheet.field('Renews on').fill('2027-02-10');
  await sheet.button('Save').click();
  await screen.row('Renewal due').click();
  await expect(screen.row('lease.txt')).toBeVisible();
});
