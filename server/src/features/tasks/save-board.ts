import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/board-routes';
import { mayManageBoards } from '@bellwether/contract/tasks/rules';
import type { Board, BoardWithCards, NewBoard } from '@bellwether/contract/tasks/schemas';
import { anyOf } from '../../core/database/expressions';
import { forbidden } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockBoardToManage, requireUnarchived } from './access';
import { loadBoard, loadBoardWithCards } from './board-queries';

export async function createBoard(
  work: Work,
  { locationId = null, name, columns }: NewBoard,
): Promise<BoardWithCards> {
  const { db, actor } = work;
  if (!mayManageBoards(actor, locationId)) throw forbidden();
  const { id } = await db
    .insertInto('boards')
    .values({ locationId, name })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (columns.length > 0)
    await db
      .insertInto('boardColumns')
      .values(columns.map((column, position) => ({ ...column, boardId: id, position })))
      .execute();
  work.record('board.created', { after: { id, locationId, name } });
  return loadBoardWithCards(work, id);
}

export async function updateBoard(
  work: Work,
  { id, ...change }: Parsed<typeof routes.updateBoard>,
): Promise<Board> {
  const before = await lockBoardToManage(work, id);
  const after = { ...before, ...change };
  await work.db
    .updateTable('boards')
    .set({ name: after.name, isArchived: after.isArchived })
    .where('id', '=', id)
    .execute();
  work.record('board.updated', { before, after });
  return after;
}

export async function clearDoneCards(
  work: Work,
  { id }: Parsed<typeof routes.clearDoneCards>,
): Promise<Board> {
  const { locationId, name, columns } = requireUnarchived(await lockBoardToManage(work, id));
  const { numUpdatedRows } = await work.db
    .updateTable('tasks')
    .set({ boardId: null, columnId: null, rank: null })
    .where('columnId', '=', anyOf(columns.map((column) => column.id)))
    .where('state', '=', 'done')
    .executeTakeFirstOrThrow();
  work.record('board.cleared', { after: { id, locationId, name, cards: Number(numUpdatedRows) } });
  return loadBoard(work, id);
}
