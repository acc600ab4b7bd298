import * as routes from '@bellwether/contract/tasks/board-routes';
import { createTask, getTask, listTasks, moveTask, updateTask } from '@bellwether/contract/tasks/routes';
import { MAX_CARDS } from '@bellwether/contract/tasks/schemas';
import fc from 'fast-check';
import { generateNKeysBetween } from 'fractional-indexing';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { addBoard, addTask } from '../support/tasks';

test('order stays exact through any moves', { timeout: 60_000 }, async ({ company }) => {
  const { cards, todo, doing, done, waiting, layout } = await addBoard(company, 'abcdefg');
  const expected = await layout();
  const moves = fc.tuple(fc.constantFrom(...'abcdefg'), fc.nat(3), fc.nat(8));

  for (const [title, column, position] of fc.sample(moves, { seed: 9, numRuns: 150 })) {
    for (const titles of expected) if (titles.includes(title)) titles.splice(titles.indexOf(title), 1);
    expected[column].splice(position, 0, title);
    const columnId = [todo, doing, done, waiting][column];
    const moved = await company.desk.call(moveTask, { id: cards[title].id, columnId, position });
    expect(moved.position).toBe(expected[column].indexOf(title));
    expect(await layout()).toEqual(expected);
  }
});

test('a gap that has been split a thousand times still takes cards', async ({ company }) => {
  const { db } = company.server;
  const { cards, todo, layout } = await addBoard(company, 'abc');
  await db
    .updateTable('tasks')
    .set({ rank: `a0${'0'.repeat(197)}1` })
    .where('id', '=', cards.b.id)
    .execute();

  for (const title of 'cbc')
    await company.desk.call(moveTask, { id: cards[title].id, columnId: todo, position: 1 });
  expect((await layout())[0]).toEqual([...'acb']);
  expect(
    await db
      .selectFrom('tasks')
      .select('rank')
      .where(sql`length(rank)`, '>', 5)
      .execute(),
  ).toEqual([]);
});

test('people moving cards to one place at once each get a place of their own', async ({ company }) => {
  const { desk, colleague } = company;
  const { cards, todo, layout } = await addBoard(company, 'abcdefghij');
  await Promise.all(
    [...'cdefghij'].map((title, index) =>
      (index % 2 ? desk : colleague).call(moveTask, { id: cards[title].id, columnId: todo, position: 1 }),
    ),
  );

  const entries = await company.server.db
    .selectFrom('auditLog')
    .select('subject')
    .where('action', '=', 'task.moved')
    .orderBy('id', 'desc')
    .execute();
  expect((await layout())[0]).toEqual(['a', ...entries.map(({ subject }) => subject), 'b']);
});

test.for([
  { other: 'free', outcome: { boardName: 'Other', state: 'done' } },
  { other: 'busy', outcome: { code: 'conflict' } },
])(
  'a change that waited while its card left for a $other board ends as $outcome',
  async ({ other, outcome }, { company }) => {
    const { server, harbor, manager, desk } = company;
    const first = await addBoard(company, 'a');
    const second = await manager.call(routes.createBoard, {
      locationId: harbor.id,
      name: 'Other',
      columns: [{ name: 'Ideas' }],
    });
    const [leaving, working] = [
      await server.db.startTransaction().execute(),
      await server.db.startTransaction().execute(),
    ];
    await leaving.selectFrom('boards').select('id').where('id', '=', first.id).forNoKeyUpdate().execute();
    await leaving.updateTable('tasks').set({ boardId: second.id, columnId: second.columns[0].id }).execute();
    if (other === 'busy')
      await working.selectFrom('boards').select('id').where('id', '=', second.id).forNoKeyUpdate().execute();

    const change = desk.call(updateTask, { id: first.cards.a.id, state: 'done' }).catch((error) => error);
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await waiting.execute(server.db)).rows, { timeout: 10_000 })
      .toHaveLength(1);
    await leaving.commit().execute();
    const result = await change;
    await working.commit().execute();
    expect(result).toMatchObject(outcome);
  },
);

test('a move from an outdated board writes only that card', async ({ company }) => {
  const { server, desk, colleague } = company;
  const { cards, todo, doing, layout } = await addBoard(company, 'abcd');
  const versions = () =>
    server.db
      .selectFrom('tasks')
      .select(['title', sql`ctid`.as('version')])
      .orderBy('title')
      .execute();
  for (const title of 'cd')
    await colleague.call(moveTask, { id: cards[title].id, columnId: doing, position: 0 });

  const [, ...others] = await versions();
  await desk.call(moveTask, { id: cards.a.id, columnId: todo, position: 3 });
  expect((await versions()).slice(1)).toEqual(others);
  expect(await layout()).toEqual([['b', 'a'], ['d', 'c'], [], []]);
});

test("a card's column and its state never disagree", async ({ company }) => {
  const { desk, manager } = company;
  const { cards, todo, doing, done, waiting } = await addBoard(company, 'a');
  const { id } = cards.a;

  expect(await desk.call(moveTask, { id, columnId: doing, position: 0 })).toMatchObject({ state: 'doing' });
  expect(await desk.call(moveTask, { id, columnId: waiting, position: 0 })).toMatchObject({ state: 'doing' });
  expect(await desk.call(updateTask, { id, state: 'done' })).toMatchObject({
    columnId: done,
    completedOn: '2027-01-21',
  });
  expect(await desk.call(updateTask, { id, state: 'todo' })).toMatchObject({
    columnId: todo,
    completedOn: null,
  });
  expect(await desk.call(createTask, { title: 'b', columnId: done, state: 'todo' })).toMatchObject({
    state: 'done',
  });

  await manager.call(routes.updateColumn, { id: todo, state: 'doing' });
  expect(await desk.call(getTask, { id })).toMatchObject({ columnId: todo, state: 'doing' });
  expect(await desk.call(updateTask, { id, state: 'todo' })).toMatchObject({ columnId: waiting });
  await manager.call(routes.updateColumn, { id: waiting, state: 'done' });
  await expect(desk.call(updateTask, { id, state: 'todo' })).rejects.toMatchObject({
    code: 'no_column_for_state',
  });
});

test('a column that changes its state while cards arrive gives it to them all', async ({ company }) => {
  const { desk, manager } = company;
  const { id, cards, waiting } = await addBoard(company, 'abcdef');
  const move = (title: string) =>
    desk.call(moveTask, { id: cards[title].id, columnId: waiting, position: 0 });
  await Promise.all([
    ...[...'abc'].map(move),
    manager.call(routes.updateColumn, { id: waiting, state: 'done' }),
    ...[...'def'].map(move),
  ]);
  const { columns } = await desk.call(routes.getBoard, { id });
  expect(columns[3].tasks.map(({ state }) => state)).toEqual(Array(6).fill('done'));
});

test('columns are added, renamed, reordered and removed without losing cards', async ({ company }) => {
  const { manager } = company;
  const { id, cards, todo, done, waiting } = await addBoard(company, 'abc');
  await manager.call(moveTask, { id: cards.b.id, columnId: done, position: 0 });
  await manager.call(routes.addColumn, { id, name: 'Ideas' });
  await manager.call(routes.updateColumn, { id: waiting, name: 'On hold', position: 0 });

  for (const moveTo of [undefined, todo, (await addBoard(company)).todo])
    await expect(manager.call(routes.deleteColumn, { id: todo, moveTo })).rejects.toMatchObject({
      code: 'column_not_empty',
    });
  await manager.call(routes.deleteColumn, { id: todo, moveTo: done });

  expect((await manager.call(routes.getBoard, { id })).columns).toMatchObject([
    { position: 0, name: 'On hold' },
    { position: 1, name: 'Doing' },
    { position: 2, tasks: [...'bac'].map((title, position) => ({ title, position, state: 'done' })) },
    { position: 3, name: 'Ideas' },
  ]);
});

test("an archived board's cards are off the lists and can't change, until it is restored", async ({
  company,
}) => {
  const { desk, manager } = company;
  const { id, cards, todo, doing } = await addBoard(company, 'a');
  await manager.call(routes.updateBoard, { id, isArchived: true });

  expect((await desk.call(routes.listBoards)).items).toEqual([]);
  expect((await desk.call(routes.listBoards, { archived: true })).items).toMatchObject([{ id }]);
  expect((await desk.call(listTasks, { done: false })).items).toEqual([]);
  const refusal = { status: 409, code: 'board_archived' };
  await expect(desk.call(moveTask, { id: cards.a.id, columnId: doing, position: 0 })).rejects.toMatchObject(
    refusal,
  );
  await expect(desk.call(createTask, { title: 'b', columnId: todo })).rejects.toMatchObject(refusal);

  await manager.call(routes.updateBoard, { id, isArchived: false });
  expect((await desk.call(listTasks, { done: false })).items).toMatchObject([{ title: 'a' }]);
});

test("the whole company's board is worked by everyone, and managed by admins", async ({ company }) => {
  const { admin, manager, desk, outsider, northside } = company;
  await expect(manager.call(routes.createBoard, { name: 'Brand' })).rejects.toMatchObject({ status: 403 });
  const { id, columns } = await admin.call(routes.createBoard, {
    name: 'Brand',
    columns: [{ name: 'Ideas' }],
  });
  await expect(manager.call(routes.updateBoard, { id, isArchived: true })).rejects.toMatchObject({
    status: 403,
  });
  await addBoard(company);

  await desk.call(createTask, { title: 'New logo', columnId: columns[0].id, assigneeId: outsider.id });
  for (const locationId of [undefined, northside.id])
    expect((await outsider.call(routes.listBoards, { locationId })).items).toMatchObject([
      { id, columns: [{ cardCount: 1 }] },
    ]);
});

test("a task joins its own location's boards, and no other's", async ({ company }) => {
  const { admin, desk, northside } = company;
  const { id } = await addTask(company);
  const { doing } = await addBoard(company);
  expect(await desk.call(moveTask, { id, columnId: doing, position: 0 })).toMatchObject({
    boardName: 'Spring challenge',
    state: 'doing',
  });

  const { columns } = await admin.call(routes.createBoard, {
    locationId: northside.id,
    name: 'Theirs',
    columns: [{ name: 'Ideas' }],
  });
  const move = { id, columnId: columns[0].id, position: 0 };
  await expect(desk.call(moveTask, move)).rejects.toMatchObject({ status: 403 });
  await expect(admin.call(moveTask, move)).rejects.toMatchObject({ code: 'column_elsewhere' });
});

test('a full board takes cards again once the finished ones are cleared', async ({ company }) => {
  const { server, desk, manager, harbor } = company;
  const { id, cards, todo, waiting } = await addBoard(company, 'a');
  const filler = {
    title: 'Idea',
    locationId: harbor.id,
    boardId: id,
    columnId: waiting,
    createdAt: server.clock.now(),
  };
  await server.db
    .insertInto('tasks')
    .values(generateNKeysBetween(null, null, MAX_CARDS - 1).map((rank) => ({ ...filler, rank })))
    .execute();
  await expect(desk.call(createTask, { title: 'b', columnId: todo })).rejects.toMatchObject({
    code: 'board_full',
  });

  await desk.call(updateTask, { id: cards.a.id, state: 'done' });
  await manager.call(routes.clearDoneCards, { id });
  await desk.call(createTask, { title: 'b', columnId: todo });
  expect((await desk.call(listTasks, { done: true })).items).toMatchObject([{ title: 'a', boardId: null }]);
});
