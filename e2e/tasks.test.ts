import { listTasks } from '@bellwether/contract/tasks/routes';
import { DAY_MS } from '@bellwether/server/core/calendar';
import { runRoutines } from '@bellwether/server/features/tasks/routines/run-routines';
import { aPhoto } from '../server/test/support/files';
import { addShift } from '../server/test/support/schedule';
import { addBoard, addTask } from '../server/test/support/tasks';
import { expect, test } from './support/fixtures';

test('a task is given, opened from its notification, worked and ticked off', async ({ company, open }) => {
  const { server, manager, desk } = company;
  await addTask(company, { title: 'Return the keys', assigneeId: desk.id, dueDate: '2027-01-19' });
  const dee = await open(server, manager, '/tasks/given');
  await dee.screen.button('Add a task').first().click();
  await dee.sheet.field('Title').fill('Order towels');
  await dee.sheet.button(/^Assignee/).click();
  await dee.sheet.row('Sam Ortiz').click();
  await dee.sheet.button('Today').click();
  await dee.sheet.button('Save').click();

  const { screen, header, page, alert, goTo } = await open(server, desk, '/more');
  await expect(screen.row('Tasks')).toContainText('2 due');
  await header.button(/^Notifications/).click();
  await screen.row('Dee Walsh gave you a task').click();
  for (const item of ['Count them', 'Call the laundry']) {
    await screen.field('Add an item').fill(item);
    await page.keyboard.press('Enter');
  }
  await screen.getByRole('checkbox', { name: 'Count them' }).click();
  await expect(dee.screen.row('Order towels')).toContainText('1/2');

  await goTo('/tasks');
  await expect(screen.getByRole('heading', { level: 2 })).toHaveText(['Overdue', 'Today']);
  await screen.getByRole('checkbox', { name: 'Order towels' }).click();
  await expect(dee.screen.text("You aren't waiting on anyone")).toBeVisible();
  await alert('Done: Order towels').getByRole('button', { name: 'Undo' }).click();
  await expect(dee.screen.row('Order towels')).toBeVisible();
});

test('a request with a photo becomes one task, even on a double tap', async ({ company, open }) => {
  const { server, manager, desk } = company;
  await addBoard(company);
  const sam = await open(server, desk, '/tasks/requests');
  await sam.screen.button('Make a request').first().click();
  await sam.sheet.field('What is needed?').fill('The shower drips');
  await sam.sheet.button('Add photos or files').click();
  await sam.pickFile(sam.sheet.row('Choose a photo'), await aPhoto());
  await sam.sheet.button('Send request').click();

  const { screen, sheet } = await open(server, manager, '/tasks/requests');
  await screen.row('The shower drips').click();
  await screen.button('Convert to task').click();
  await sheet.button(/^Board/).click();
  await sheet.row('Spring challenge').click();
  await sheet.button('Make the task').dblclick();
  await screen.row('Its task').click();
  await expect(screen.row('From a studio request')).toContainText('Sam Ortiz');
  await expect(screen.row('photo.jpg')).toBeVisible();

  await expect(sam.screen.row('The shower drips')).toContainText('Now a task');
  expect((await manager.call(listTasks)).items).toMatchObject([{ columnName: 'To do' }]);
});

test('an opening checklist goes to whoever opens, and shows as missed the day after', async ({
  company,
  open,
}) => {
  const { server, manager, desk } = company;
  await addShift(company, { day: '2027-01-21', assigneeId: desk.id });
  const { screen, sheet } = await open(server, manager, '/tasks/routines');
  await screen.button('Add a routine').first().click();
  await sheet.field('Title').fill('Opening checklist');
  await sheet.field('Checklist').fill('Lights\n\nTill\n');
  await sheet.button('Save').click();
  await screen.row('Opening checklist').click();
  await expect(screen.row('Thu, Jan 21')).toContainText(/Sam Ortiz.*0\/2.*Due today/);

  server.clock.advance(DAY_MS);
  await server.runJob(runRoutines);
  await expect(screen.row('Thu, Jan 21')).toContainText('Missed');
});
