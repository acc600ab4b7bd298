import { logContact } from '@bellwether/contract/members/routes';
import * as routes from '@bellwether/contract/sources/routes';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { addSource, membersAt, namesByStatus, sample } from '../support/sources';

const REPORT = sample('members-report.csv');
const listOf = (count) =>
  `ID,Name,Last Visit\n${Array.from({ length: count }, (_, id) => `${id},Person ${id},2027-01-20`).join('\n')}`;
const rowVersions = async ({ server }) =>
  (
    await sql`select xmin::text, ctid::text from members union all select xmin::text, ctid::text from source_members order by 1, 2`.execute(
      server.db,
    )
  ).rows;

describe('a members list', () => {
  test('the planner hears of a first list, though it last saw only a preview’s dead rows', async ({
    company,
  }) => {
    const { db } = company.server;
    const source = await addSource(company, 'members');
    await source.preview(listOf(300));
    await sql`analyze members`.execute(db);
    await source.upload(listOf(300));
    const { rows } = await sql`select reltuples from pg_class where relname = 'members'`.execute(db);
    expect(rows).toEqual([{ reltuples: 300 }]);
  });

  test('its preview has the import’s figures, and leaves nothing behind', async ({ company }) => {
    const source = await addSource(company, 'members');
    const preview = await source.preview(REPORT);
    expect(preview.columns).toMatchObject({
      memberId: 'Client ID',
      fullName: 'Client',
      lastVisit: 'Last Visit',
    });
    expect(preview.sample[0]).toMatchObject({
      row: 5,
      values: { fullName: 'Ana Alder', joinedOn: '2025-03-04' },
    });
    expect(preview.result.figures.members).toEqual({ active: 3, lapsed: 3, frozen: 1, cancelled: 1 });
    expect(await membersAt(company)).toEqual([]);
    expect(await source.upload(REPORT)).toMatchObject(preview.result);
  });

  test('the same files again, even at once, rewrite nothing and undo no recovery', async ({ company }) => {
    const [list, visits] = [await addSource(company, 'members'), await addSource(company, 'visits')];
    await Promise.all([list.upload(REPORT), list.upload(REPORT)]);
    await visits.upload(sample('visits-for-members-report.csv'));
    const hugo = (await membersAt(company)).at(-1);
    await company.desk.call(logContact, {
      clientId: 'a',
      memberId: hugo.id,
      method: 'call',
      outcome: 'rebooked',
    });

    const before = await rowVersions(company);
    await Promise.all([list.upload(REPORT), visits.upload(sample('visits-for-members-report.csv'))]);
    expect(await rowVersions(company)).toEqual(before);
    expect(await membersAt(company)).toHaveLength(8);
    expect((await namesByStatus(company)).recovered).toEqual(['Hugo']);
  });

  test('namesakes stay as many people from one file to the next', async ({ company }) => {
    const source = await addSource(company, 'members');
    const list = 'Name,Email\nJo Park,a@example.com\nJo Park,';
    await source.upload(list);
    await source.upload(`${list}\nJo Park,b@example.com`);
    const members = await membersAt(company);
    await source.upload(`${list}\nJo Park,b@example.com`);
    expect(await membersAt(company)).toEqual(members);
  });

  test('awkward text is stored as it was written, and an old email still finds its member', async ({
    company,
  }) => {
    const source = await addSource(company, 'members');
    await source.upload('ID,Name,Email,Plan\n1,=1+1,old@example.com,"a\tb\nc"');
    await source.upload('ID,Name,Email,Plan\n1,"<b>x</b> ""\\n"" 森",new@example.com,"a\tb\nc"');
    await (await addSource(company, 'visits')).upload('Email,Date\nold@example.com,2027-01-20');
    expect(await membersAt(company)).toMatchObject([
      { name: '<b>x</b> "\\n" 森', email: 'new@example.com', plan: 'a b c', lastVisit: '2027-01-20' },
    ]);
  });

  test('someone gone from it is cancelled, and someone whose row can’t be read is not', async ({
    company,
  }) => {
    const source = await addSource(company, 'members');
    await source.upload('Name,Last Visit\nAna,2027-01-10\nBen,2027-01-10\nCora,2027-01-10');
    const result = await source.upload('Name,Last Visit\nAna,2027-01-11\nBen,2027-01-99');
    expect(result.skipped).toEqual([
      { reason: 'bad_date', count: 1, rows: [{ row: 3, value: '2027-01-99' }] },
    ]);
    expect(await namesByStatus(company)).toEqual({ active: ['Ana', 'Ben'], cancelled: ['Cora'] });
  });

  test.for([
    [20, 10, []],
    [55, 44, []],
    [54, 43, [{ type: 'many_cancelled', location: 'Harbor Yoga', cancelled: 11, members: 54 }]],
    [3, 0, [{ type: 'empty_list' }]],
  ])('going from %i to %i members warns of %j', async ([before, after, warnings], { company }) => {
    const source = await addSource(company, 'members');
    await source.upload(listOf(before));
    expect((await source.preview(listOf(after))).warnings).toEqual(warnings);
  });

  test('an older one waits to be confirmed, and even then moves no last visit back', async ({ company }) => {
    const source = await addSource(company, 'members');
    const older = listOf(2).replaceAll('2027-01-20', '2026-11-01');
    await source.upload(listOf(3));
    await expect(source.upload(older, { confirmed: ['empty_list'] })).rejects.toMatchObject({
      status: 422,
      code: 'ask_older_list',
    });
    expect((await namesByStatus(company)).active).toHaveLength(3);
    await source.upload(older, { confirmed: ['older_list'] });
    expect((await membersAt(company)).map(({ status }) => status)).toEqual(['active', 'active', 'cancelled']);
  });

  test('a partial list wins for its people, for as long as it lists them', async ({ company }) => {
    const [list, freezes, phones] = [
      await addSource(company, 'members'),
      await addSource(company, 'members'),
      await addSource(company, 'members'),
    ];
    await list.upload(REPORT);
    await freezes.upload('Name,Freeze End Date\nBen Alder,2027-03-01');
    await phones.upload('Name,Phone\nEva Elm,555-0100');
    await list.upload(REPORT);
    expect((await membersAt(company)).filter(({ status }) => status === 'frozen')).toMatchObject([
      { name: 'Ben Alder', frozenUntil: '2027-03-01', dues: 119 },
      { name: 'Eva Elm', phone: '555-0100' },
    ]);
    await freezes.upload('Name,Freeze End Date\nAna Alder,2027-03-01');
    expect(await namesByStatus(company)).toMatchObject({
      frozen: ['Ana', 'Eva'],
      lapsed: ['Ben', 'Dan', 'Hugo'],
    });
  });

  test('a new complete list takes the old one’s place, and finds its people under new ids', async ({
    company,
  }) => {
    const old = await addSource(company, 'members');
    await old.upload('ID,Name,Status\n1,Ana Alder,Frozen\n2,Ben Birch,Active');
    await (
      await addSource(company, 'members', { isComplete: true })
    ).upload('ID,Name\n2,Ana Alder\n3,Cora Cedar');
    expect(await namesByStatus(company)).toEqual({ active: ['Ana', 'Cora'], cancelled: ['Ben'] });
    expect(await company.admin.call(routes.getSource, { id: old.id })).toMatchObject({ isComplete: false });
  });

  test('with no visit data nobody is lapsed, and then the count starts where the visits do', async ({
    company,
  }) => {
    await (await addSource(company, 'members')).upload('Name,Join Date\nAna,2020-01-01\nBen,2020-01-01');
    expect(await namesByStatus(company)).toEqual({ active: ['Ana', 'Ben'] });
    const visits = await addSource(company, 'visits');
    await visits.upload('Name,Date\nAna,2027-01-15');
    expect(await namesByStatus(company)).toEqual({ active: ['Ana', 'Ben'] });
    await visits.upload('Name,Date\nAna,2026-12-01');
    expect(await namesByStatus(company)).toEqual({ active: ['Ana'], lapsed: ['Ben'] });
  });

  test('removing its source cancels those whom no other source knows', async ({ company }) => {
    const list = await addSource(company, 'members');
    await list.upload('Name\nAna\nBen');
    await (await addSource(company, 'visits')).upload('Name,Date\nAna,2027-01-15');
    await company.manager.call(routes.removeSource, { id: list.id });
    expect(await namesByStatus(company)).toEqual({ active: ['Ana'], cancelled: ['Ben'] });
  });
});

describe('visits', () => {
  test('with no list they create the members, cancelled after a year unseen; with one, drop-ins are none', async ({
    company,
  }) => {
    await (
      await addSource(company, 'visits')
    ).upload('Name,Date\nAna,2026-01-20\nBen,2026-01-23\nCora,2027-01-20');
    expect(await namesByStatus(company)).toEqual({ cancelled: ['Ana'], lapsed: ['Ben'], active: ['Cora'] });
    await (await addSource(company, 'members')).upload('ID,Name\n1,Ana\n2,Ben');
    expect(await namesByStatus(company)).toEqual({ lapsed: ['Ana', 'Ben'], cancelled: ['Cora'] });
  });

  test('a file in which most match nobody waits to be confirmed', async ({ company }) => {
    await (await addSource(company, 'members')).upload(REPORT);
    const file = 'Name,Date\nBen Alder,2027-01-20\nXan Oak,2027-01-20\nYul Oak,2027-01-20';
    await expect((await addSource(company, 'visits')).upload(file)).rejects.toMatchObject({
      code: 'ask_unmatched_visits',
      values: { unmatched: 2, visits: 3 },
    });
  });
});

describe('a source for all locations', () => {
  const visitsOf = (...rows) => `Name,Date,Studio\n${rows.join('\n')}`;

  test('makes a person one member, of the studio that they visit most over all its files', async ({
    company,
  }) => {
    const source = await addSource(company, 'visits', { locationId: null });
    await source.upload(sample('visits-two-studios.csv'), {
      mapping: { columns: { noShow: null, lateCancel: null } },
    });
    expect(await namesByStatus(company, company.northside)).toEqual({ active: ['Val'] });
    await source.upload(visitsOf('Wyn Holly,2027-01-18,Northside Pilates'));
    expect(await namesByStatus(company, company.northside)).toEqual({ active: ['Val'] });
    await source.upload(visitsOf('Wyn Holly,2027-01-19,Northside Pilates'));
    expect(await namesByStatus(company, company.northside)).toEqual({ active: ['Val', 'Wyn'] });
    expect(await membersAt(company)).toHaveLength(3);
  });

  test('moves a member to the studio that its list gives', async ({ company }) => {
    const source = await addSource(company, 'members', { locationId: null });
    await expect(source.upload('ID,Name\n1,Ana')).rejects.toMatchObject({ code: 'ask_studio_column' });
    await source.upload('ID,Name,Home location\n1,Ana,Harbor Yoga\n2,Ben,Harbor Yoga');
    const [ana] = await membersAt(company);
    await source.upload('ID,Name,Home location\n1,Ana,Northside Pilates\n2,Ben,Harbor Yoga');
    await (
      await addSource(company, 'visits', { locationId: null })
    ).upload(visitsOf('Ana,2027-01-19,Harbor Yoga'));
    expect(await membersAt(company, company.northside)).toMatchObject([
      { id: ana.id, lastVisit: '2027-01-19' },
    ]);
    expect(await namesByStatus(company)).toEqual({ active: ['Ben'] });
  });

  test('counts a visit for each studio whose own list has the person', async ({ company }) => {
    const list = 'Name,Email,Last Visit\nAna,ana@example.com,2026-10-01';
    await (await addSource(company, 'members')).upload(list);
    await (await addSource(company, 'members', { locationId: company.northside.id })).upload(list);
    await (
      await addSource(company, 'visits', { locationId: null })
    ).upload(visitsOf('Ana,2027-01-19,Harbor Yoga'));
    expect([await namesByStatus(company), await namesByStatus(company, company.northside)]).toEqual([
      { active: ['Ana'] },
      { active: ['Ana'] },
    ]);
  });
});
