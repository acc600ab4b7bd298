import { listInventory } from '@bellwether/contract/supplies/routes';
import { readFile } from 'node:fs/promises';
import { addItem } from '../server/test/support/supplies';
import { expect, test } from './support/fixtures';

test('the desk uses up stock, and the manager is told and exports a shopping list @tablet', async ({
  company,
  open,
}) => {
  const manager = await open(company.server, company.manager, '/more');
  await manager.screen.row('Supplies').click();
  await manager.screen.button('Add an item').first().click();
  const fields = { Name: 'Paper cups', 'In stock': '10,000', Unit: 'cups', 'Low-stock level': '500' };
  for (const [label, text] of Object.entries(fields)) await manager.sheet.field(label).fill(text);
  await manager.page.keyboard.press('Enter');

  const { screen, sheet, alert, page } = await open(company.server, company.desk, '/supplies');
  await screen.row('Paper cups').click();
  await screen.button('Adjust or count').click();
  await sheet.field('Amount').fill('10,001');
  await sheet.button('Used').click();
  await sheet.button('Save').click();
  await expect(alert("Stock can't go below 0. In stock now: 10,000.")).toBeVisible();
  await sheet.field('Amount').fill('9,500');
  await page.keyboard.press('Enter');
  await expect(screen.text('500 in stock')).toBeVisible();
  await expect(screen.button('Edit item')).toBeHidden();

  const [download] = await Promise.all([
    manager.page.waitForEvent('download'),
    manager.screen.button('Shopping list').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Harbor Yoga,Paper cups,500,500,cups');
  await manager.header.button(/^Notifications/).click();
  await manager.screen.row('Running low: Paper cups').click();
  await expect(manager.screen.text('−9,500')).toBeVisible();
});

test('2,5 counted in Spain is two and a half', async ({ company, open }) => {
  const { id } = await addItem(company);
  const { screen, sheet } = await open(company.server, company.desk, `/supplies/items/${id}`, {
    locale: 'es-ES',
  });
  await screen.button('Ajustar o contar').click();
  await sheet.choose('Contar');
  await sheet.field('Cantidad contada').fill('2,5');
  await sheet.button('Guardar').click();
  await expect(screen.text('hay 2,5')).toBeVisible();
  expect((await company.desk.call(listInventory, {})).items).toMatchObject([{ quantity: 2.5 }]);
});

test('someone who may not see inventory gets the documents alone', async ({
  company: { server, desk },
  open,
}) => {
  await server.db
    .updateTable('memberships')
    .set({ withheld: ['inventory.view'] })
    .where('userId', '=', desk.id)
    .execute();
  const { screen } = await open(server, desk, '/supplies');
  await expect(screen.text('No documents yet')).toBeVisible();
  await expect(screen.getByRole('tab')).toHaveCount(0);
});
