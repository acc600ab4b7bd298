import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/board-routes';
import { MAX_COLUMNS, type Board, type Column } from '@bellwether/contract/tasks/schemas';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import { conflict, notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { boardOf, lockBoardToManage, requireUnarchived } from './access';
import { loadCardIds, rankAfresh } from './ranks';
import { inState } from './write-task';

function snapshotOf(
  board: Board,
  { id, name, state, position }: Column,
): { id: string; [field: string]: unknown } {
  return { id, locationId: board.locationId, board: board.name, name, state, place: position + 1 };
}

async function lockColumn(
  work: Work,
  id: string,
): Promise<{ board: Board; column: Column; others: Column[] }> {
  const board = requireUnarchived(await lockBoardToManage(work, boardOf('boardColumns', id)));
  const column = board.columns.find((each) => each.id === id);
  if (!column) throw notFound();
  return { board, column, others: board.columns.filter((each) => each !== column) };
}

async function putInOrder({ db }: Work, columns: Column[]): Promise<void> {
  const ids = columns.map(({ id }) => id);
  await db
    .updateTable('boardColumns')
    .set({ position: sql`array_position(${ids}::uuid[], id) - 1` })
    .where('id', '=', anyOf(ids))
    .execute();
}

async function giveCardsItsState({ db }: Work, board: Board, { id, state }: Column): Promise<void> {
  if (state)
    await db
      .updateTable('tasks')
      .set(inState(state, board))
      .where('columnId', '=', id)
      .where('state', '<>', state)
      .execute();
}

export async function addColumn(
  work: Work,
  { id, ...draft }: Parsed<typeof routes.addColumn>,
): Promise<Column> {
  const board = requireUnarchived(await lockBoardToManage(work, id));
  if (board.columns.length >= MAX_COLUMNS) throw conflict('too_many_columns', { limit: MAX_COLUMNS });
  const column = await work.db
    .insertInto('boardColumns')
    .values({ ...draft, boardId: id, position: board.columns.length })
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('column.created', { after: snapshotOf(board, column) });
  return column;
}

export async function updateColumn(work: Work, change: Parsed<typeof routes.updateColumn>): Promise<Column> {
  const { board, column, others } = await lockColumn(work, change.id);
  const position = Math.min(change.position ?? column.position, others.length);
  const after = { ...column, ...change, position };
  await work.db
    .updateTable('boardColumns')
    .set({ name: after.name, state: after.state })
    .where('id', '=', after.id)
    .execute();
  await putInOrder(work, [...others.slice(0, position), after, ...others.slice(position)]);
  await giveCardsItsState(work, board, after);
  work.record('column.updated', { before: snapshotOf(board, column), after: snapshotOf(board, after) });
  return after;
}

export async function deleteColumn(
  work: Work,
  { id, moveTo }: Parsed<typeof routes.deleteColumn>,
): Promise<Done> {
  const { db } = work;
  const { board, column, others } = await lockColumn(work, id);
  const cardIds = await loadCardIds(db, id);
  if (cardIds.length > 0) {
    const heir = others.find((other) => other.id === moveTo);
    if (!heir) throw conflict('column_not_empty');
    await rankAfresh(db, heir.id, [...(await loadCardIds(db, heir.id)), ...cardIds]);
    await giveCardsItsState(work, board, heir);
  }
  await db.deleteFrom('boardColumns').where('id', '=', id).execute();
  await putInOrder(work, others);
  work.record('column.deleted', { before: snapshotOf(board, column) });
  return DONE;
}
