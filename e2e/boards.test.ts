import { moveTask, updateTask } from '@bellwether/contract/tasks/routes';
import { addBoard } from '../server/test/support/tasks';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { fingerOn, middleOf, mouseOn } from './support/pointers';

const MANY = Array.from({ length: 30 }, (_, index) => `Card ${index + 10}`);

const cardsIn = ({ screen }: App, name: string) => screen.getByRole('list', { name }).getByRole('listitem');

test('acceptance check 9: a dragged card keeps its column and position after a relaunch', async ({
  company,
  open,
  hasTouch,
}) => {
  const { server, desk, colleague } = company;
  const { id, cards, doing, layout } = await addBoard(company, ['Shirts', 'Posters', 'Email', 'Café']);
  for (const title of ['Café', 'Email'])
    await desk.call(moveTask, { id: cards[title].id, columnId: doing, position: 0 });
  const onlooker = await open(server, colleague, `/boards/${id}`);
  const app = await open(server, desk, `/boards/${id}`);
  const pointer = hasTouch ? await fingerOn(app.page) : mouseOn(app.page);

  const start = await middleOf(app.screen.row('Shirts'));
  const { y } = await middleOf(app.screen.row('Café'));
  await pointer.grab(start);
  await pointer.moveTo({ x: start.x + 170, y });
  await pointer.release();

  const doingNow = ['Email', 'Shirts', 'Café'];
  await expect(cardsIn(app, 'Doing')).toHaveText(doingNow);
  await expect(cardsIn(onlooker, 'Doing')).toHaveText(doingNow);
  await expect(app.page, 'the drop opened no card').toHaveURL(`/app/boards/${id}`);
  await app.page.reload();
  await expect(cardsIn(app, 'Doing')).toHaveText(doingNow);
  expect(await layout()).toEqual([['Posters'], doingNow, [], []]);
});

test('a swipe scrolls and never moves a card, while a held card scrolls the board at its edges', async ({
  company,
  open,
}) => {
  const { id, layout } = await addBoard(company, MANY);
  const app = await open(company.server, company.desk, `/boards/${id}`);
  const { screen, page } = app;
  const finger = await fingerOn(page);
  const first = await middleOf(screen.row('Card 10'));

  await finger.swipe({ x: first.x, y: first.y + 400 }, first);
  await expect(screen.row('Card 10')).not.toBeInViewport();
  await page.reload();
  expect(await layout()).toEqual([MANY, [], [], []]);

  await finger.grab(await middleOf(screen.row('Card 10')));
  await finger.moveTo({ x: first.x, y: 770 });
  await expect(screen.row('Card 39')).toBeInViewport({ ratio: 1 });
  await finger.moveTo({ x: 388, y: 400 });
  await expect(screen.text('Waiting')).toBeInViewport({ ratio: 1 });
  await finger.release();
  await expect.poll(layout).toEqual([MANY.slice(1), [], [], ['Card 10']]);
});

test('a move shows at once, and goes back if it is refused @tablet-only', async ({ company, open }) => {
  const { id } = await addBoard(company, ['Shirts', 'Posters']);
  const app = await open(company.server, company.desk, `/boards/${id}`);
  const held = new Promise<() => Promise<void>>(
    (resolve) => void app.page.route('**/move', (route) => resolve(() => route.continue())),
  );
  const mouse = mouseOn(app.page);
  await mouse.grab(await middleOf(app.screen.row('Shirts')));
  await mouse.moveTo(await middleOf(app.screen.row('Posters')));
  await mouse.release();
  const sendMove = await held;
  await expect(cardsIn(app, 'To do')).toHaveText(['Posters', 'Shirts']);

  await company.server.db.updateTable('boards').set({ isArchived: true }).execute();
  await sendMove();
  await expect(app.alert('This board is archived')).toBeVisible();
  await expect(cardsIn(app, 'To do')).toHaveText(['Shirts', 'Posters']);
});

test('text typed in one card never shows in the next @tablet', async ({ company, open, hasTouch }) => {
  const { id, cards } = await addBoard(company, ['Shirts', 'Posters']);
  const { screen, sheet, header, page } = await open(company.server, company.desk, `/boards/${id}`);
  async function switchTo(title: string) {
    if (hasTouch) await header.button('Back').click();
    await (hasTouch ? screen.row(title).tap() : screen.row(title).press('Enter'));
    await expect(screen.getByRole('heading', { name: title })).toBeVisible();
  }
  await screen.row('Shirts').click();
  await screen.field('Write a comment').fill('Which sizes?');
  await screen.field('Add an item').fill('Get a quote');

  await switchTo('Posters');
  await expect(screen.field('Write a comment')).toHaveValue('');
  await expect(screen.field('Add an item')).toHaveValue('');
  await switchTo('Shirts');
  await expect(screen.field('Write a comment')).toHaveValue('Which sizes?');

  await screen.button('Edit task').click();
  await sheet.field('Title').fill('Prize shirts');
  await company.colleague.call(updateTask, { id: cards.Shirts.id, description: 'Organic cotton' });
  await page.keyboard.press('Enter');
  await expect(screen.getByRole('heading', { name: 'Prize shirts' })).toBeVisible();
  await expect(screen.text('Organic cotton')).toBeVisible();
});

test('a manager sets up a board, and moves a card without dragging', async ({ company, open }) => {
  const app = await open(company.server, company.manager, '/tasks/boards');
  const { screen, sheet, header, page } = app;
  async function enter(label: string, text: string) {
    await sheet.field(label).fill(text);
    await page.keyboard.press('Enter');
  }
  await expect(screen.text('No boards yet')).toBeVisible();
  await screen.button('Add a board').first().click();
  await enter('Name', 'Repairs');
  await screen.button('Add column').click();
  await enter('Name', 'Quoted');
  await screen.button('Add card to To do').click();
  await enter('Title', 'Fix the shower');

  await screen.row('Fix the shower').click();
  await screen.button('Move to…').click();
  await sheet.choose('Quoted');
  await sheet.button('Move').click();
  await header.button('Back').click();
  await expect(cardsIn(app, 'Quoted')).toHaveText(['Fix the shower']);

  await screen.button('Edit column Quoted').click();
  await sheet.button('Remove column').click();
  await sheet.choose('Doing');
  await sheet.button('Remove column').click();
  await expect(cardsIn(app, 'Doing')).toHaveText(['Fix the shower']);
});
