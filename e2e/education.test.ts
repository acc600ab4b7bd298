import { requestAccess } from '@bellwether/contract/access-requests/routes';
import { expect, test } from './support/fixtures';

test('a module is done, confirmed with a double tap for one award, spent and undone @tablet', async ({
  company,
  open,
}) => {
  const { screen, sheet, page, alert, goTo } = await open(company.server, company.manager, '/more');
  await screen.row('Education').click();
  await screen.button('Add a module').first().click();
  await sheet.field('Title').fill('CPR');
  await sheet.field('Credits').fill('4');
  await sheet.getByRole('switch', { name: 'It expires' }).click();
  await sheet.field('Valid for (months)').fill('24');
  await page.keyboard.press('Enter');
  await expect(screen.row('Sam Ortiz')).toContainText('To do');

  const desk = await open(company.server, company.desk, '/education');
  await desk.screen.row('CPR').click();
  await desk.screen.button('Mark as done').click();
  await desk.sheet.button('Send to be confirmed').click();
  await expect(desk.screen.text('Waiting to be confirmed')).toBeVisible();

  await screen.button('Confirm').dblclick();
  await expect(desk.screen.text('Jan 21, 2029')).toBeVisible();
  await desk.goTo('/education?section=credits');
  await expect(desk.screen.text('4 credits')).toBeVisible();

  await goTo('/education?section=credits');
  await screen.row('Sam Ortiz').click();
  await screen.button('Spend credits').click();
  await sheet.field('Reason').fill('Workshop');
  await sheet.field('Credits').fill('5');
  await page.keyboard.press('Enter');
  await expect(alert('The balance is 4.')).toBeVisible();
  await sheet.field('Credits').fill('1');
  await page.keyboard.press('Enter');
  await expect(desk.screen.text('3 credits')).toBeVisible();

  await goTo('/education?section=progress');
  await screen.button('Sam Ortiz, CPR: Done').click();
  await sheet.button('Undo').click();
  await sheet.button('Undo').click();
  await expect(screen.button('Sam Ortiz, CPR: To do')).toBeVisible();
  await expect(desk.screen.text('−4')).toBeVisible();
});

test('approvers find access requests in Education', async ({ company, open }) => {
  await company.newcomer.call(requestAccess, {
    locationId: company.harbor.id,
    requestedRole: 'front_desk',
    note: '',
  });
  const { screen } = await open(company.server, company.admin, '/education');
  await screen.getByRole('tab', { name: 'Access requests' }).click();
  await expect(screen.row('Lee Marsh')).toBeVisible();
});
