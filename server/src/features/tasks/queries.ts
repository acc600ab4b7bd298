import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routes';
import type { ChecklistItem, Task } from '@bellwether/contract/tasks/schemas';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { heldAtRow } from '../../core/access/rights';
import { localDay } from '../../core/calendar';
import { matchesSearch, personIn } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import type { Reading, Scope } from '../../core/runtime';

export type StoredTask = Task & { timezone: string };
export type TaskRow = Omit<StoredTask, 'today'>;
type TaskQuery = SelectQueryBuilder<DB, 'tasks', TaskRow>;

/** A location's zone. What has no location keeps the time of most of the company. */
export function timeZoneAt(locationId: Expression<unknown> | string | null): RawBuilder<string> {
  return sql<string>`coalesce(
    (select timezone from locations where id = ${locationId}),
    (select mode() within group (order by timezone) from locations where archived_at is null),
    'UTC')`;
}

export function withToday<Row extends { timezone: string }>(
  { now }: Scope,
  row: Row,
): Row & { today: string } {
  return { ...row, today: localDay(now, row.timezone) };
}

const isArchived = sql<boolean>`exists (select from boards where id = tasks.board_id and is_archived)`;

/** A whole task, as a query selects it and a write returns it. */
export const TASK_FIELDS = [
  'id',
  'locationId',
  'boardId',
  'columnId',
  'title',
  'description',
  'assigneeId',
  'assignedBy',
  'dueDate',
  'dueOrder',
  'state',
  'completedOn',
  'sourceRequestId',
  'routineId',
  'createdBy',
  'createdAt',
  sql<ChecklistItem[]>`checklist`.as('checklist'),
  sql<number>`(
    select count(*) from tasks above
    where above.column_id = tasks.column_id and above.rank < tasks.rank and above.id <> tasks.id)`.as(
    'position',
  ),
  sql<string | null>`(select name from boards where id = tasks.board_id)`.as('boardName'),
  sql<string | null>`(select name from board_columns where id = tasks.column_id)`.as('columnName'),
  sql<string | null>`(select name from users where id = tasks.assigned_by)`.as('assignerName'),
  personIn<Task['assignee']>('tasks.assigneeId').as('assignee'),
  isArchived.as('isArchived'),
  timeZoneAt(sql.ref('tasks.locationId')).as('timezone'),
] as const;

export function selectTasks({ db }: Pick<Scope, 'db'>): TaskQuery {
  return db.selectFrom('tasks').select(TASK_FIELDS);
}

/** Someone still has to do it. */
export const isOpen = sql<boolean>`(completed_on is null and not is_superseded and not ${isArchived})`;

/** The query's side of `maySeeTask`. */
export function selectVisibleTasks(reading: Reading): TaskQuery {
  const { actor } = reading;
  if (actor.isAdmin) return selectTasks(reading);
  return selectTasks(reading).where(sql<boolean>`(
    ${heldAtRow(actor, 'tasks.work')}
    or location_id is null and (board_id is not null or ${actor.id}::uuid in (created_by, assigned_by, assignee_id)))`);
}

export async function listTasks(
  reading: Reading,
  { whose, locationId, done, search, ...paging }: Parsed<typeof routes.listTasks>,
): Promise<Page<Task>> {
  const { id: callerId } = reading.actor;
  let query = selectVisibleTasks(reading);
  if (whose === 'mine') query = query.where('assigneeId', '=', callerId);
  // An unassigned card waits on its board, but any other unassigned task stays with its giver.
  if (whose === 'given')
    query = query
      .where('assignedBy', '=', callerId)
      .where(sql<boolean>`coalesce(assignee_id <> assigned_by, board_id is null)`);
  if (locationId) query = query.where('locationId', '=', locationId);
  if (search) query = query.where(matchesSearch('title', search));
  if (done === false) query = query.where(isOpen);

  const page = await (done
    ? fetchPage(
        query.where('completedOn', 'is not', null),
        paging,
        ['completedOn', 'createdAt', 'id'],
        'desc',
      )
    : fetchPage(query, paging, ['dueOrder', 'createdAt', 'id']));
  return { ...page, items: page.items.map((row) => withToday(reading, row)) };
}

/** Someone's open tasks at a location, or at none, that are due by its today, the most overdue first. With no id, anywhere. */
export async function loadDueTasks(
  scope: Scope,
  userId: string,
  location: { id?: string; today: string },
): Promise<Task[]> {
  const rows = await selectTasks(scope)
    .where('assigneeId', '=', userId)
    .where(isOpen)
    .where('dueDate', '<=', location.today)
    .where(sql<boolean>`(location_id = ${location.id ?? null}) is not false`)
    .orderBy('dueDate')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => withToday(scope, row));
}
