import { getDashboard } from '@bellwether/contract/dashboard/routes';
import * as routes from '@bellwether/contract/sources/routes';
import { describe, expect } from 'vitest';
import { createClient } from '../support/client';
import { test } from '../support/fixtures';
import { addSource, formOf, membersAt, salesOf, sample } from '../support/sources';

const OVERSIZE = 'x'.repeat(25 * 1024 * 1024 + 1);
const JSON_TYPE = { 'content-type': 'application/json' };
const dashboardOf = ({ manager, harbor }) => manager.call(getDashboard, { locationId: harbor.id });

describe('upload', () => {
  const match = ({ manager, harbor }, content) =>
    manager.call(routes.matchSource, { locationId: harbor.id, form: formOf(content) });

  test('a first file’s kind is recognised', async ({ company }) => {
    const names = [
      'members-report.csv',
      'members-no-id.csv',
      'members-ambiguous-dates.csv',
      'members-page-1.json',
      'visits-two-studios.csv',
      'visits-for-members-report.csv',
      'sales-line-items.csv',
      'sales-utc.csv',
    ];
    for (const name of names) {
      expect(await match(company, sample(name)), name).toMatchObject({
        source: null,
        kind: name.split('-')[0],
        looksPartial: false,
      });
    }
  });

  test('a later file goes to the source whose mapping fits it', async ({ company }) => {
    const [till, cards, list] = [
      await addSource(company, 'sales'),
      await addSource(company, 'sales'),
      await addSource(company, 'members'),
    ];
    await till.upload(sample('sales-line-items.csv'));
    await cards.upload(sample('sales-utc.csv'), { confirmed: ['overlapping_source'] });
    await list.upload('Name,Status\nAna,Active');
    expect(await match(company, sample('sales-utc-december.csv'))).toMatchObject({
      source: { id: cards.id },
      isCertain: true,
    });
    expect(await match(company, 'Status,Name,Notes\nActive,Ben,')).toMatchObject({ source: { id: list.id } });
    expect(await match(company, 'Name,Status\nAna,Frozen')).toMatchObject({
      source: null,
      looksPartial: true,
    });
    expect(await match(company, 'Name,Status,Date\nAna,Attended,2027-01-10')).toMatchObject({
      source: null,
      kind: 'visits',
    });
  });

  test('an import reports its progress, and leaves one audit entry, its history and a sync time that goes stale', async ({
    company,
  }) => {
    const { server, manager } = company;
    const { id } = await addSource(company, 'visits');
    const socket = await manager.connect();
    const auditLog = () =>
      server.db.selectFrom('auditLog').select(['action', 'userId']).orderBy('id').execute();
    const entriesBefore = (await auditLog()).length;
    const done = await manager.call(routes.importFile, {
      id,
      form: formOf(sample('visits-two-studios.csv')),
    });

    expect((await auditLog()).slice(entriesBefore)).toEqual([
      { action: 'source.imported', userId: manager.id },
    ]);
    await expect
      .poll(() => [...new Set(socket.heard('import:progress').map(({ stage }) => stage))])
      .toEqual(['reading', 'saving', 'counting']);
    expect((await manager.call(routes.listImports, { id })).items).toMatchObject([
      {
        way: 'upload',
        fileName: 'export.csv',
        userName: 'Dee Walsh',
        localTime: '2027-01-21T10:00',
        rowCount: 11,
        skippedCount: 4,
      },
    ]);
    expect(await manager.call(routes.getImport, { id: done.id })).toEqual(done);
    expect(await dashboardOf(company)).toMatchObject({
      syncStatus: 'ok',
      syncWay: 'upload',
      lapsedMembers: 2,
    });
    server.clock.advance(121 * 60_000);
    expect(await dashboardOf(company)).toMatchObject({ syncStatus: 'stale' });
  });

  test('a bad or oversize file names its cause and changes nothing', async ({ company }) => {
    const source = await addSource(company, 'members');
    await expect(source.upload('%PDF-1.7\n')).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('PDF'),
    });
    await expect(source.upload(OVERSIZE)).rejects.toMatchObject({ status: 413 });
    expect(await dashboardOf(company)).toMatchObject({ syncStatus: 'ok', lastSyncedAt: null });
  });

  test('pulls and sources for all locations are the admins’', async ({ company }) => {
    const { manager, harbor } = company;
    const url = 'https://booking.example.com/members?key=secret';
    const [chain, pulled] = [
      await addSource(company, 'sales', { locationId: null }),
      await addSource(company, 'members', { url }),
    ];
    const attempts = await Promise.all([
      manager.request(routes.createSource, { kind: 'sales', name: 'All' }),
      manager.request(routes.createSource, { locationId: harbor.id, kind: 'sales', name: 'API', url }),
      manager.request(routes.updateSource, { id: pulled.id, url: null }),
      manager.request(routes.updateSource, { id: pulled.id, headers: [] }),
      manager.request(routes.importFile, { id: chain.id, form: formOf('') }),
      manager.request(routes.matchSource, { form: formOf('') }),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual(Array(6).fill(403));
    expect((await manager.call(routes.listSources, {})).items).toMatchObject([
      { id: pulled.id, isPulled: true, url: null },
    ]);
  });
});

describe('push', () => {
  const batch = (...sales) =>
    JSON.stringify({ sales: sales.map(([sale_id, date, amount]) => ({ sale_id, date, amount })) });

  test('a batch of sales replaces just those with its ids, and needs them', async ({ company }) => {
    const source = await addSource(company, 'sales');
    await source.push(batch([1, '2027-01-02', 1], [2, '2027-01-03', 10], [3, '2027-01-04', 100]), JSON_TYPE);
    expect(await source.push(batch([1, '2026-12-30', 2], [3, '2027-01-04', 200]), JSON_TYPE)).toMatchObject({
      status: 200,
      rowCount: 2,
    });
    expect([await salesOf(company, '2026-12'), await salesOf(company, '2027-01')]).toEqual([
      [2, 1],
      [210, 2],
    ]);

    expect(await source.push('Date,Amount\n2027-01-03,5')).toMatchObject({
      status: 422,
      code: 'push_needs_sale_ids',
    });
    expect(await dashboardOf(company)).toMatchObject({ syncStatus: 'error', salesAmount: 210 });
    const form = new FormData();
    form.append('file', new File([batch([4, '2027-01-05', 1])], 'sales.json'));
    await source.push(form);
    expect(await dashboardOf(company)).toMatchObject({ syncStatus: 'ok', salesAmount: 211 });
  });

  test('a file that raises a question is held until a person answers it', async ({ company }) => {
    const { id, push } = await addSource(company, 'members');
    expect(await push('Name,Status\nAna,Overdue', { 'content-type': 'text/csv' })).toMatchObject({
      status: 422,
      code: 'ask_status',
    });
    expect((await company.manager.call(routes.previewSync, { id, way: 'push' })).questions).toMatchObject([
      { value: 'Overdue' },
    ]);
    await company.manager.call(routes.syncSource, {
      id,
      way: 'push',
      mapping: { statuses: { overdue: 'frozen' } },
    });
    expect(await membersAt(company)).toMatchObject([{ name: 'Ana', status: 'frozen' }]);
    await expect(company.manager.call(routes.syncSource, { id, way: 'push' })).rejects.toMatchObject({
      code: 'nothing_held',
    });
  });

  test('an oversize body gets its 413', async ({ company }) => {
    expect(await (await addSource(company, 'members')).push(OVERSIZE)).toMatchObject({ status: 413 });
  });

  test('a token pushes to its own source until it is revoked, and does nothing else', async ({ company }) => {
    const [own, other] = [await addSource(company, 'visits'), await addSource(company, 'visits')];
    const { token } = await company.manager.call(routes.issuePushToken, { id: own.id });
    const script = createClient(company.server.url, () => token);
    const statusOf = async (route, { id }) =>
      (await script.request(route, { id, form: formOf('Name,Date\nAna,2027-01-20') })).status;
    expect([
      await statusOf(routes.pushToSource, own),
      await statusOf(routes.pushToSource, other),
      await statusOf(routes.importFile, own),
    ]).toEqual([200, 401, 401]);
    await company.manager.call(routes.revokePushToken, { id: own.id });
    expect(await statusOf(routes.pushToSource, own)).toBe(401);
  });
});
