import { deleteAccount } from '@bellwether/contract/profile/routes';
import { say, startDm } from '../server/test/support/chat';
import { aPhoto } from '../server/test/support/files';
import { expect, test } from './support/fixtures';

test('someone sets a photo, signs another device out, and changes language', async ({
  company: { server, newcomer },
  open,
}) => {
  const other = await open(server, newcomer);
  const { screen, sheet, header, pickFile } = await open(server, newcomer, '/profile');
  await pickFile(screen.row('Add a photo'), await aPhoto());
  await expect(screen.locator('img')).toHaveJSProperty('naturalWidth', 256);

  await screen.row('Signed-in devices').click();
  await screen.button('Sign out').first().click();
  await sheet.button('Sign out').click();
  await expect(other.screen.button('Sign in')).toBeVisible();

  await header.button('Back').click();
  await screen.row('Language').click();
  await sheet.row('Español').click();
  await expect(screen.button('Eliminar mi cuenta')).toBeVisible();
});

test('a new password signs the other devices out, and this one stays where it is', async ({
  company: { server, desk },
  open,
}) => {
  const other = await open(server, desk);
  const { screen, sheet, alert } = await open(server, desk, '/profile');
  await screen.row('Change password').click();
  await sheet.field('Current password').fill(desk.password);
  await sheet.field('New password').fill('tidy-otter-lantern');
  await sheet.button('Save').click();
  await expect(alert('Password changed')).toBeVisible();
  await expect(other.screen.button('Sign in')).toBeVisible();
  await screen.row('Signed-in devices').click();
  await expect(screen.getByText('This device', { exact: true })).toBeVisible();
});

test('an account is deleted with its password, unless it is the last admin', async ({
  company: { server, admin, desk },
  open,
}) => {
  for (const [person, outcome] of [
    [admin, 'This is the last admin'],
    [desk, 'Your account was deleted'],
  ] as const) {
    const { screen, sheet, alert } = await open(server, person, '/profile');
    await screen.button('Delete my account').click();
    await sheet.field('Password').fill(person.password);
    await sheet.button('Delete my account').click();
    await expect(alert(outcome)).toBeVisible();
  }
});

test("a deleted account's messages stay, under a name in the reader's language", async ({
  company: { server, manager, desk },
  open,
}) => {
  const thread = await startDm(desk, manager);
  await say(desk, thread, 'Former teammate');
  await desk.call(deleteAccount, { password: desk.password });
  const { screen } = await open(server, manager, `/chat/${thread.id}`, { locale: 'es-ES' });
  await expect(screen.text('Alguien que se fue')).toBeVisible();
  await expect(screen.text('Former teammate')).toBeVisible();
});
