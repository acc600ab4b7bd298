import { mayManageBoards, maySeeTask, mayWorkTasks } from '@bellwether/contract/tasks/rules';
import type { Board, Column } from '@bellwether/contract/tasks/schemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { loadRights } from '../../core/access/rights';
import { conflict, forbidden, invalid, notFound } from '../../core/refusal';
import type { Reading, Scope, Work } from '../../core/runtime';
import { loadBoard } from './board-queries';
import { selectTasks, withToday, type StoredTask, type TaskQuery, type TaskRow } from './queries';
import { loadRoutine, type StoredRoutine } from './routines/queries';

type BoardId = string | Expression<string>;
type Destination = Pick<Column, 'boardId' | 'state'> & Pick<Board, 'locationId' | 'isArchived'>;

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

async function loadTaskIn<Row extends TaskRow>(
  reading: Reading,
  query: TaskQuery<Row>,
  id: string,
): Promise<Row & StoredTask> {
  const task = withToday(
    reading,
    (await query.where('id', '=', id).executeTakeFirstOrThrow(notFound)) as Row,
  );
  if (!maySeeTask(reading.actor, task)) throw forbidden();
  return task;
}

export function loadTaskFor(reading: Reading, id: string): Promise<StoredTask> {
  return loadTaskIn(reading, selectTasks(reading), id);
}

/** Locks a task for a change, with its board and any other that it is bound for. */
export async function lockTaskIn<Row extends TaskRow>(
  work: Work,
  query: TaskQuery<Row>,
  id: string,
  ...otherBoards: BoardId[]
): Promise<Row & StoredTask> {
  const lockedBoards = await lockBoards(work, boardOf('tasks', id), ...otherBoards);
  const task = await loadTaskIn(work, query.forUpdate(), id);
  if (task.boardId && !lockedBoards.includes(task.boardId)) throw conflict('conflict');
  return requireUnarchived(task);
}

export function lockTaskFor(work: Work, id: string): Promise<StoredTask> {
  return lockTaskIn(work, selectTasks(work), id);
}

/** What a card takes on from the column that it goes to. */
export function destination(columnId: string): RawBuilder<Destination | null> {
  return sql<Destination | null>`(
    select json_build_object('boardId', board_id, 'state', state, 'locationId', location_id, 'isArchived', is_archived)
    from board_columns join boards on boards.id = board_id where board_columns.id = ${columnId})`;
}

/** Refuses unless the caller may put cards there. */
export function requireOpenTo({ actor }: Work, column: Destination | null): Destination {
  if (!column) throw notFound();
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

export async function loadRoutineFor(reading: Reading, id: string): Promise<StoredRoutine> {
  const routine = await loadRoutine(reading, id);
  reading.authorize(routine.locationId);
  return routine;
}
