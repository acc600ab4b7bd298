import { mayManageBoards, maySeeTask, mayWorkTasks } from '@bellwether/contract/tasks/rules';
import type { Board, Column } from '@bellwether/contract/tasks/schemas';
import { sql, type Expression } from 'kysely';
import { loadRights } from '../../core/access/rights';
import { conflict, forbidden, invalid, notFound } from '../../core/refusal';
import type { Reading, Scope, Work } from '../../core/runtime';
import { loadBoard } from './board-queries';
import { selectTasks, withToday, type StoredTask } from './queries';

type BoardId = string | Expression<string>;

export function boardOf(table: 'tasks' | 'boardColumns', id: string): BoardId {
  return sql<string>`(select board_id from ${sql.table(table)} where id = ${id})`;
}

/** Writes to one board take turns, which keeps its order and states exact. Each locks it before any card. */
export async function lockBoards({ db }: Work, ...ids: BoardId[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from boards where id in (${sql.join(ids)}) order by id for no key update`.execute(db);
  return rows.map(({ id }) => id);
}

export function requireUnarchived<Found extends { isArchived: boolean }>(record: Found): Found {
  if (record.isArchived) throw conflict('board_archived');
  return record;
}

export async function lockBoardToManage(work: Work, boardId: BoardId): Promise<Board> {
  const [id] = await lockBoards(work, boardId);
  if (!id) throw notFound();
  const board = await loadBoard(work, id);
  if (!mayManageBoards(work.actor, board.locationId)) throw forbidden();
  return board;
}

export async function loadTaskFor(
  reading: Reading,
  id: string,
  query = selectTasks(reading),
): Promise<StoredTask> {
  const task = withToday(reading, await query.where('id', '=', id).executeTakeFirstOrThrow(notFound));
  if (!maySeeTask(reading.actor, task)) throw forbidden();
  return task;
}

/** Locks a task for a change, with its board and any other that it is bound for. */
export async function lockTaskFor(work: Work, id: string, ...otherBoards: BoardId[]): Promise<StoredTask> {
  const lockedBoards = await lockBoards(work, boardOf('tasks', id), ...otherBoards);
  const task = await loadTaskFor(work, id, selectTasks(work).forUpdate());
  if (task.boardId && !lockedBoards.includes(task.boardId)) throw conflict('conflict');
  return requireUnarchived(task);
}

/** A column that the caller may put cards in, with its board's location. */
export async function loadColumnFor(
  { db, actor }: Work,
  id: string,
): Promise<Column & Pick<Board, 'locationId'>> {
  const column = await db
    .selectFrom('boardColumns')
    .innerJoin('boards', 'boards.id', 'boardId')
    .selectAll('boardColumns')
    .select(['locationId', 'isArchived'])
    .where('boardColumns.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!mayWorkTasks(actor, column.locationId)) throw forbidden();
  return requireUnarchived(column);
}

export async function requireAssignable(
  { db }: Scope,
  userId: string,
  locationId: string | null,
): Promise<void> {
  if (!mayWorkTasks(await loadRights(db, userId), locationId))
    throw invalid('assignee_without_access', 'assigneeId');
}
