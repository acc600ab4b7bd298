import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/board-routes';
import { mayWorkTasks } from '@bellwether/contract/tasks/rules';
import type { Board, BoardWithCards, Card } from '@bellwether/contract/tasks/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { locationsWith } from '../../core/access/rights';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { forbidden, notFound } from '../../core/refusal';
import type { Reading, Scope } from '../../core/runtime';
import { timeZoneAt, withToday } from './queries';

function selectBoards({
  db,
}: Scope): SelectQueryBuilder<DB, 'boards', Omit<Board, 'today'> & { timezone: string }> {
  const columns = sql<Board['columns']>`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'boardId', board_id, 'name', name, 'position', position, 'state', state,
      'cardCount', (select count(*) from tasks where column_id = board_columns.id)) order by position), '[]')
    from board_columns where board_id = boards.id)`;
  return db
    .selectFrom('boards')
    .selectAll()
    .select([columns.as('columns'), timeZoneAt(sql.ref('boards.locationId')).as('timezone')]);
}

export async function loadBoard(scope: Scope, id: string): Promise<Board> {
  return withToday(scope, await selectBoards(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound));
}

export async function listBoards(
  reading: Reading,
  { locationId, archived, search, ...paging }: Parsed<typeof routes.listBoards>,
): Promise<Page<Board>> {
  const { actor } = reading;
  let query = selectBoards(reading).where('isArchived', '=', archived);
  if (locationId || !actor.isAdmin) {
    const locationIds = locationId ? [locationId] : locationsWith(actor, 'tasks.work');
    query = query.where((row) => row('locationId', '=', anyOf(locationIds)).or('locationId', 'is', null));
  }
  if (search) query = query.where(matchesSearch('name', search));
  const page = await fetchPage(query, paging, ['name', 'id']);
  return { ...page, items: page.items.map((row) => withToday(reading, row)) };
}

export async function loadBoardWithCards(reading: Reading, id: string): Promise<BoardWithCards> {
  const { db, actor } = reading;
  const board = await loadBoard(reading, id);
  if (!mayWorkTasks(actor, board.locationId)) throw forbidden();

  const cards = await db
    .selectFrom('tasks')
    .select([
      'id',
      'boardId',
      'columnId',
      'title',
      'description',
      'assigneeId',
      'dueDate',
      'checklist',
      'state',
      'sourceRequestId',
    ])
    .select(sql`row_number() over (partition by column_id order by rank) - 1`.as('position'))
    .where('columnId', '=', anyOf(board.columns.map((column) => column.id)))
    .orderBy('columnId')
    .orderBy('rank')
    .$castTo<Card>()
    .execute();
  const assigneeIds = new Set(cards.map((card) => card.assigneeId).filter((userId) => userId !== null));
  return {
    ...board,
    columns: board.columns.map((column) => ({
      ...column,
      tasks: cards.filter((card) => card.columnId === column.id),
    })),
    assignees: await db
      .selectFrom('users')
      .select(['id', 'name', 'photoUrl'])
      .where('id', '=', anyOf([...assigneeIds]))
      .orderBy('name')
      .execute(),
  };
}
