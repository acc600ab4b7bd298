import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { addSource, membersAt, namesByStatus, salesOf, sample } from '../support/sources';

// Each result is stated in test/samples/README.md. The JSON pages are in pull.test.ts.

test('members-report.csv', async ({ company }) => {
  const result = await (await addSource(company, 'members')).upload(sample('members-report.csv'));
  expect(result).toMatchObject({ rowCount: 9, skippedCount: 0, figures: { newMembers: 8 } });
  expect(
    (await membersAt(company)).map(({ externalId, name, status }) => [externalId, name, status]),
  ).toEqual([
    ['000417', 'Ana Alder', 'active'],
    ['000418', 'Ben Alder', 'lapsed'],
    ['000502', 'Cora Birch', 'active'],
    ['000533', "Dan O'Cedar", 'lapsed'],
    ['000561', 'Eva Elm', 'frozen'],
    ['000590', 'Finn Fir Jr.', 'cancelled'],
    ['000611', 'Gia Gum', 'active'],
    ['000612', 'Hugo Hazel', 'lapsed'],
  ]);
  expect((await membersAt(company))[2]).toMatchObject({
    plan: 'Unlimited',
    dues: 159,
    email: 'birch@example.com',
    phone: '202-555-0103',
  });
});

test('members-no-id.csv', async ({ company }) => {
  await (await addSource(company, 'members')).upload(sample('members-no-id.csv'));
  expect(await membersAt(company)).toMatchObject([
    { name: 'Inés Muñoz', status: 'active', dues: 89.5 },
    { name: 'Jörg Muñoz', status: 'lapsed', lastVisit: '2026-12-05' },
    { name: 'Kaito 森', status: 'frozen', frozenUntil: '2027-01-26' },
    { name: 'Léa Noyer', status: 'active', dues: 1080 },
  ]);
});

test('members-ambiguous-dates.csv', async ({ company }) => {
  const [source, file] = [await addSource(company, 'members'), sample('members-ambiguous-dates.csv')];
  expect((await source.preview(file)).questions.map(({ type }) => type)).toEqual(['date_order', 'status']);
  await expect(source.upload(file)).rejects.toMatchObject({ status: 422, code: 'ask_date_order' });
  await expect(source.upload(file, { mapping: { dateOrder: 'day_first' } })).rejects.toMatchObject({
    message: 'What does the status “Overdue” mean?',
  });
  expect(await membersAt(company)).toEqual([]);

  await source.upload(file, { mapping: { dateOrder: 'day_first', statuses: { overdue: 'member' } } });
  await source.upload(`${file}4,Pat Sage,Overdue,10/01/2027`);
  expect((await membersAt(company)).map(({ lastVisit }) => lastVisit)).toEqual([
    '2026-12-01',
    '2026-11-12',
    '2026-04-03',
    '2027-01-10',
  ]);
});

test('members-no-identity.csv', async ({ company }) => {
  await expect(
    (await addSource(company, 'members')).upload(sample('members-no-identity.csv')),
  ).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('no id, email or name column'),
  });
});

test('visits-two-studios.csv', async ({ company }) => {
  const result = await (await addSource(company, 'visits')).upload(sample('visits-two-studios.csv'));
  expect(await membersAt(company)).toMatchObject([
    { name: 'Sol Yew', status: 'active' },
    { name: 'Tia Ash', status: 'lapsed', lastVisit: '2026-12-01' },
    { name: 'Uma Beech', status: 'lapsed', lastVisit: '2026-11-20' },
    { name: 'Wyn Holly', status: 'active', lastVisit: '2027-01-16' },
  ]);
  expect(result.figures.newVisits).toBe(6);
  expect(result.skipped).toContainEqual({
    reason: 'other_studio',
    count: 1,
    rows: [{ row: 9, value: 'Val Larch' }],
  });
});

test('visits-for-members-report.csv', async ({ company }) => {
  await (await addSource(company, 'members')).upload(sample('members-report.csv'));
  const result = await (await addSource(company, 'visits')).upload(sample('visits-for-members-report.csv'));
  expect(await namesByStatus(company)).toEqual({
    active: ['Ana', 'Ben', 'Cora', 'Dan', 'Gia'],
    lapsed: ['Hugo'],
    frozen: ['Eva'],
    cancelled: ['Finn'],
  });
  expect((await membersAt(company))[0].lastVisit).toBe('2027-01-19');
  expect(result.skipped).toContainEqual({
    reason: 'matched_nobody',
    count: 1,
    rows: [{ row: 6, value: 'Zed Maple' }],
  });
});

test('sales-line-items.csv', async ({ company }) => {
  await (await addSource(company, 'sales')).upload(sample('sales-line-items.csv'));
  expect([await salesOf(company, '2026-12'), await salesOf(company, '2027-01')]).toEqual([
    [1590, 1],
    [164.45, 3],
  ]);
});

test('sales-utc.csv', async ({ company }) => {
  await (await addSource(company, 'sales')).upload(sample('sales-utc.csv'));
  expect([await salesOf(company, '2026-12'), await salesOf(company, '2027-01')]).toEqual([
    [159, 1],
    [259, 2],
  ]);
});

test.for([
  ['sales-utc-december.csv', 'sales-utc.csv'],
  ['sales-utc.csv', 'sales-utc-december.csv'],
])('%s and then %s', async (files, { company }) => {
  const source = await addSource(company, 'sales');
  for (const file of files) await source.upload(sample(file));
  expect(await salesOf(company, '2026-12')).toEqual([318, 3]);
});
