import * as routes from '@bellwether/contract/supplies/routes';
import { expect } from 'vitest';
import { countLowStock } from '../src/features/supplies';
import { test } from './support/fixtures';
import { inboxOf } from './support/inbox';
import { addItem } from './support/supplies';

const reason = 'Used';

test('with 5 in stock, five of ten adjustments of −1 at once succeed, and the history sums to the quantity', async ({
  company,
}) => {
  const { desk, colleague, manager } = company;
  const { id } = await addItem(company, { quantity: 5 });
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_unused, turn) =>
      (turn % 2 ? desk : colleague).request(routes.adjustStock, { id, delta: -1, reason }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(200), ...Array(5).fill(409)]);
  expect(await desk.call(routes.getItem, { id })).toMatchObject({ quantity: 0, isLow: true });
  const { items } = await desk.call(routes.listAdjustments, { id });
  expect(items.map(({ delta }) => delta)).toEqual([-1, -1, -1, -1, -1, 5]);
  expect(items.map(({ quantityAfter }) => quantityAfter)).toEqual([0, 1, 2, 3, 4, 5]);
  expect(await inboxOf(manager)).toHaveLength(1);
});

test('quantities are exact decimals, and a count records the difference', async ({ company }) => {
  const { desk } = company;
  const { id } = await addItem(company, { quantity: 0.1 });
  expect(await desk.call(routes.adjustStock, { id, delta: 0.2, reason })).toMatchObject({ quantity: 0.3 });
  await desk.call(routes.countStock, { id, quantity: 0.1 });
  expect(await desk.call(routes.adjustStock, { id, delta: -0.1, reason })).toMatchObject({ quantity: 0 });
  expect((await desk.call(routes.listAdjustments, { id })).items).toMatchObject([
    { kind: 'change', delta: -0.1, reason, userName: 'Sam Ortiz', day: '2027-01-21', time: '10:00' },
    { kind: 'count', delta: -0.2 },
    { kind: 'change', delta: 0.2 },
    { kind: 'opening', delta: 0.1 },
  ]);
});

test('an adjustment that is empty, unexplained, too fine or too large is refused', async ({ company }) => {
  const { id } = await addItem(company);
  const adjust = (delta: number, why = reason) =>
    company.desk.call(routes.adjustStock, { id, delta, reason: why });
  await expect(adjust(0)).rejects.toMatchObject({ fields: { delta: 'Enter a number other than 0.' } });
  await expect(adjust(1, ' ')).rejects.toMatchObject({ fields: { reason: 'This is required.' } });
  await expect(adjust(0.0004)).rejects.toMatchObject({ fields: { delta: 'Use at most three decimals.' } });
  await expect(adjust(1e9)).rejects.toMatchObject({ code: 'stock_too_large' });
  await expect(adjust(-5.001)).rejects.toMatchObject({ message: "Stock can't go below 0. In stock now: 5." });
  await expect(addItem(company, { quantity: -1 })).rejects.toMatchObject({ status: 400 });
  expect(await company.desk.call(routes.getItem, { id })).toMatchObject({ quantity: 5 });
});

test('managers are told once when an item turns low, and again after it was restocked', async ({
  company,
}) => {
  const { desk, manager, colleague, outsider, admin } = company;
  const { id } = await addItem(company, { quantity: 5, lowStockAt: 2 });
  for (const delta of [-2, -1, -1]) await desk.call(routes.adjustStock, { id, delta, reason });
  expect(await inboxOf(manager)).toEqual(['Running low: Towels. Harbor Yoga is down to 2 (packs).']);

  await desk.call(routes.countStock, { id, quantity: 8 });
  await admin.call(routes.updateItem, { id, lowStockAt: 8 });
  expect(await inboxOf(manager)).toHaveLength(2);
  for (const person of [colleague, outsider, admin]) expect(await inboxOf(person)).toEqual([]);
});

test('low items come first, across pages, and search ignores accents', async ({ company }) => {
  const stock = { Water: 1, bands: 9, Café: 9, socks: 2 };
  for (const [name, quantity] of Object.entries(stock)) await addItem(company, { name, quantity });
  const list = (query: object) =>
    company.desk.call(routes.listInventory, { locationId: company.harbor.id, limit: 3, ...query });
  const first = await list({});
  const second = await list({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'socks',
    'Water',
    'bands',
    'Café',
  ]);
  expect((await list({ low: true })).items).toHaveLength(2);
  expect((await list({ search: 'CAFE' })).items).toMatchObject([{ name: 'Café' }]);
});

test("the shopping list has the low items of one location, or of all the caller's open ones", async ({
  company,
}) => {
  const { admin, manager, harbor, northside, server } = company;
  await addItem(company, { name: '=Soap', quantity: 1.5 });
  await addItem(company, { name: 'Plenty' });
  await addItem(company, { name: 'Socks', quantity: 0, locationId: northside.id });
  const linesFor = async (person: typeof admin, locationId?: string) =>
    (await (await person.request(routes.exportShoppingList, { locationId })).text()).trim().split('\n');
  const harborList = ['Location,Item,In stock,Low-stock level,Unit', "Harbor Yoga,'=Soap,1.5,2,packs"];

  expect(await linesFor(admin)).toEqual([...harborList, 'Northside Pilates,Socks,0,2,packs']);
  expect(await linesFor(admin, harbor.id)).toEqual(harborList);
  expect(await linesFor(manager)).toEqual(harborList);
  expect(await manager.call(routes.countLowItems, {})).toEqual({ count: 1 });
  expect((await manager.call(routes.listInventory, {})).items).toHaveLength(2);
  expect(await server.write((work) => countLowStock(work, [harbor.id]))).toEqual([
    { locationId: harbor.id, count: 1 },
  ]);

  await server.db
    .updateTable('locations')
    .set({ archivedAt: server.clock.now() })
    .where('id', '=', northside.id)
    .execute();
  expect(await linesFor(admin)).toEqual(harborList);
});
