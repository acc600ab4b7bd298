import * as routes from '@bellwether/contract/sources/routes';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { addSource, salesOf } from '../support/sources';

const salesFile = (...rows) => `Date,Amount,Status\n${rows.join('\n')}`;

test('overlapping exports count nothing twice, and a sale voided since then goes', async ({ company }) => {
  const source = await addSource(company, 'sales');
  await source.upload(salesFile('2027-01-02,1', '2027-01-03,10', '2027-01-04,100', '2027-01-04,100'));
  const result = await source.upload(
    salesFile('2027-01-03,10,Voided', '2027-01-04,100', '2027-01-04,100', '2027-01-05,1000'),
  );
  expect(await salesOf(company, '2027-01')).toEqual([1201, 4]);
  expect(result.figures.sales).toEqual([{ month: '2027-01', currency: 'USD', amount: 1201, count: 4 }]);
});

test('exports that meet in the middle of a day lose nothing, and one of whole days replaces them', async ({
  company,
}) => {
  const source = await addSource(company, 'sales');
  await source.upload(salesFile('2027-01-02 9:00 AM,1', '2027-01-02 11:00 AM,10'));
  await source.upload(salesFile('2027-01-02 1:00 PM,100', '2027-01-03 9:00 AM,1000'));
  expect(await salesOf(company, '2027-01')).toEqual([1111, 4]);
  await source.upload(salesFile('2027-01-02,111'));
  expect(await salesOf(company, '2027-01')).toEqual([1111, 2]);
});

test('an upload that lowers a closed month waits to be confirmed', async ({ company }) => {
  const source = await addSource(company, 'sales');
  await source.upload(salesFile('2026-12-10,100', '2027-01-10,100'));
  await source.upload(salesFile('2027-01-10,60'));
  await expect(source.upload(salesFile('2026-12-10,60'))).rejects.toMatchObject({
    code: 'ask_lowers_closed_month',
    values: { month: '2026-12', before: 100, after: 60 },
  });
  expect(await salesOf(company, '2026-12')).toEqual([100, 1]);
  await source.upload(salesFile('2026-12-10,60'), { confirmed: ['lowers_closed_month'] });
  expect(await salesOf(company, '2026-12')).toEqual([60, 1]);
});

test('a second source on the same days is asked about once, adds up, and can be taken back', async ({
  company,
}) => {
  const [till, shop] = [
    await addSource(company, 'sales', { name: 'Till' }),
    await addSource(company, 'sales'),
  ];
  await till.upload(salesFile('2027-01-10,100'));
  await expect(shop.upload(salesFile('2027-01-10,5'))).rejects.toMatchObject({
    code: 'ask_overlapping_source',
    values: { source: 'Till' },
  });
  await shop.upload(salesFile('2027-01-10,5'), { confirmed: ['overlapping_source'] });
  await shop.upload(salesFile('2027-01-10,7'));
  await till.upload(salesFile('2027-01-10,200'));
  expect(await salesOf(company, '2027-01')).toEqual([207, 2]);
  await company.manager.call(routes.removeSource, { id: shop.id });
  expect(await salesOf(company, '2027-01')).toEqual([200, 1]);
});

test('a chain’s export fills each studio’s own days, and lists the values that are nobody’s', async ({
  company,
}) => {
  const source = await addSource(company, 'sales', { locationId: null });
  const file =
    'Date,Amount,Location\n2027-01-10,1,Harbor Yoga\n2027-01-10,10,Northside Pilates\n2027-01-10,100,Online Store';
  expect((await source.preview(file)).studios).toContainEqual({
    key: 'onlinestore',
    value: 'Online Store',
    rows: 1,
    locationId: null,
  });
  await source.upload(file, { mapping: { studios: { onlinestore: company.harbor.id } } });
  expect([await salesOf(company, '2027-01'), await salesOf(company, '2027-01', company.northside)]).toEqual([
    [101, 2],
    [10, 1],
  ]);
});

test('a location’s source can’t be mapped onto another location', async ({ company }) => {
  const file = 'Date,Amount,Location\n2027-01-10,1,Harbor Yoga\n2027-01-10,10,Elsewhere';
  await (
    await addSource(company, 'sales')
  ).upload(file, { mapping: { studios: { elsewhere: company.northside.id } } });
  expect(await salesOf(company, '2027-01', company.northside)).toEqual([0, 0]);
});

test('a file with no readable amount is refused, and wipes nothing', async ({ company }) => {
  const source = await addSource(company, 'sales');
  await source.upload(salesFile('2027-01-10,100'));
  await expect(source.upload(salesFile('2027-01-10,Card'))).rejects.toMatchObject({
    code: 'export_unreadable_rows',
    values: { row: 2, value: 'Card' },
  });
  expect(await salesOf(company, '2027-01')).toEqual([100, 1]);
});
