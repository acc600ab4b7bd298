import { mayManageBoards, maySeeTask, mayWorkTasks } from '@bellwether/contract/tasks/rules';
import type { Board, Column } from '@bellwether/contract/tasks/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { loadRights } from '../../core/access/rights';
import { compileOnce, type Blanks } from '../../core/database/compile-once';
import type { Operand } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { sendAhead } from '../../core/database/query-pool';
import { conflict, forbidden, invalid, notFound } from '../../core/refusal';
import type { Reading, Scope, Work } from '../../core/runtime';
import { loadBoard } from './board-queries';
import { selectTasks, withToday, type StoredTask, type TaskRow } from './queries';
import { loadRoutine, type StoredRoutine } from './routines/queries';

type BoardId = Operand<string>;
type Reach = { id: string; columnId?: string };
type LockedRow = TaskRow & { holdsItsBoard: boolean };
type Destination = Pick<Column, 'boardId' | 'state'> & Pick<Board, 'locationId' | 'isArchived'>;

export function boardOf(table: 'tasks' | 'boardColumns', id: Operand<string>): BoardId {
  return sql<string>`(select board_id from ${sql.table(table)} where id = ${id})`;
}

/** Writes to one board take turns, which keeps its order and states exact. Each locks it before any card. */
const selectLockedBoards = (ids: BoardId[]): RawBuilder<{ id: string }> =>
  sql`select id from boards where id in (${sql.join(ids)}) order by id for no key update`;

/** Resolves to the board's id, if there is such a board. */
export async function lockBoard({ db }: Work, id: BoardId): Promise<string | undefined> {
  const { rows } = await selectLockedBoards([id]).execute(db);
  return rows[0]?.id;
}

export function requireUnarchived<Found extends { isArchived: boolean }>(record: Found): Found {
  if (record.isArchived) throw conflict('board_archived');
  return record;
}

export async function lockBoardToManage(work: Work, boardId: BoardId): Promise<Board> {
  const id = await lockBoard(work, boardId);
  if (!id) throw notFound();
  const board = await loadBoard(work, id);
  if (!mayManageBoards(work.actor, board.locationId)) throw forbidden();
  return board;
}

function requireVisible<Row extends TaskRow>(reading: Reading, [row]: Row[]): Row & StoredTask {
  if (!row) throw notFound();
  const task = withToday(reading, row);
  if (!maySeeTask(reading.actor, task)) throw forbidden();
  return task;
}

export async function loadTaskFor(reading: Reading, id: string): Promise<StoredTask> {
  return requireVisible(reading, await selectTasks(reading).where('id', '=', id).execute());
}

const lockBoardsAhead = compileOnce((_db, { id, columnId }: Blanks<Reach>) => {
  const boards = [boardOf('tasks', id), ...(columnId ? [boardOf('boardColumns', columnId)] : [])];
  return sql`${sendAhead} ${selectLockedBoards(boards)}`;
});

/** The card may have left for another board while its own was waited for. Waiting for that one could deadlock. */
const holdsItsBoard = sql<boolean>`
  board_id is null or exists (select from boards where id = tasks.board_id for no key update skip locked)`;

export function selectLockedTask(db: Db, id: Operand<string>): SelectQueryBuilder<DB, 'tasks', LockedRow> {
  return selectTasks({ db }).select(holdsItsBoard.as('holdsItsBoard')).where('id', '=', id).forUpdate();
}

/** Locks a task for a change, after its board and that of any column that it is bound for. */
export async function lockTaskWith<Row extends LockedRow>(
  work: Work,
  { id, columnId }: Reach,
  lockRow: () => Promise<Row[]>,
): Promise<Row & StoredTask> {
  await lockBoardsAhead(work.db, { id, columnId });
  const task = requireVisible(work, await lockRow());
  if (!task.holdsItsBoard) throw conflict('conflict');
  return requireUnarchived(task);
}

export function lockTaskFor(work: Work, id: string): Promise<StoredTask> {
  return lockTaskWith(work, { id }, () => selectLockedTask(work.db, id).execute());
}

/** What a card takes on from the column that it goes to. */
export function destination(columnId: Operand<string>): RawBuilder<Destination | null> {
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
