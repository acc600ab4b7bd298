import { sql, type Updateable } from 'kysely';
import { expect } from 'vitest';
import { compileOnce, type Blanks } from '../src/core/database/compile-once';
import type { Locations } from '../src/core/database/generated-types';
import { sendAhead } from '../src/core/database/query-pool';
import { test } from './support/fixtures';

test('a statement compiled once takes the values and columns of each call', async ({ company }) => {
  const { server, harbor, northside } = company;
  const update = compileOnce((db, { id, ...changes }: Blanks<Updateable<Locations> & { id: string }>) =>
    db.updateTable('locations').set(changes).where('id', '=', id).returning(['name', 'visitsFrom']),
  );
  const results = [
    await update(server.db, { id: harbor.id, name: 'One' }),
    await update(server.db, { id: northside.id, name: 'Two' }),
    await update(server.db, { id: harbor.id, name: undefined, visitsFrom: '2027-01-01' }),
    await update(server.db, { visitsFrom: null, name: 'Three', id: harbor.id }),
  ];
  expect(results.flat()).toEqual([
    { name: 'One', visitsFrom: null },
    { name: 'Two', visitsFrom: null },
    { name: 'One', visitsFrom: '2027-01-01' },
    { name: 'Three', visitsFrom: null },
  ]);
});

test('a statement sent ahead that fails undoes its transaction, with its own error', async ({ company }) => {
  const { server } = company;
  const writing = server.write(async ({ db }) => {
    await db.updateTable('locations').set({ name: 'Renamed' }).execute();
    await sql`${sendAhead} select 1 / 0`.execute(db);
    await sql`${sendAhead} select 1`.execute(db);
  });
  await expect(writing).rejects.toThrow('division by zero');
  expect(
    await server.db.selectFrom('locations').select('id').where('name', '=', 'Renamed').execute(),
  ).toEqual([]);
});
