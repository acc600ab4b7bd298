import type { Page, PageQuery } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routine-routes';
import { MISSED_WITHIN_DAYS, nextOccurrence } from '@bellwether/contract/tasks/rules';
import type { ChecklistItem, Occurrence, Routine } from '@bellwether/contract/tasks/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { heldAtRow } from '../../../core/access/rights';
import { localDay } from '../../../core/calendar';
import { personIn } from '../../../core/database/expressions';
import type { DB } from '../../../core/database/generated-types';
import { fetchPage } from '../../../core/database/paging';
import { notFound } from '../../../core/refusal';
import type { Reading, Scope } from '../../../core/runtime';
import { timeZoneAt } from '../queries';

export type StoredRoutine = Routine & { today: string };

type RoutineRow = Selectable<DB['routines']> &
  Pick<Routine, 'assignee'> & { timezone: string; undoneDays: string[] };

function selectRoutines({ db }: Scope): SelectQueryBuilder<DB, 'routines', RoutineRow> {
  const undoneDays = sql<string[]>`array(
    select routine_day from tasks where routine_id = routines.id and completed_on is null
      and routine_day >= made_through - ${sql.lit(MISSED_WITHIN_DAYS)})`;
  return db
    .selectFrom('routines')
    .selectAll()
    .select([
      personIn<Routine['assignee']>('routines.assigneeId').as('assignee'),
      timeZoneAt(sql.ref('routines.locationId')).as('timezone'),
      undoneDays.as('undoneDays'),
    ]);
}

function outcomeOf(day: string, completedOn: string | null, today: string): Occurrence['outcome'] {
  if (completedOn) return completedOn > day ? 'late' : 'done';
  return day < today ? 'missed' : 'open';
}

function toRoutine({ now }: Scope, row: RoutineRow): StoredRoutine {
  const today = localDay(now, row.timezone);
  return {
    ...row,
    today,
    nextOn: nextOccurrence(row, row.madeThrough),
    missedCount: row.undoneDays.filter((day) => outcomeOf(day, null, today) === 'missed').length,
  };
}

export async function loadRoutine(scope: Scope, id: string): Promise<StoredRoutine> {
  return toRoutine(scope, await selectRoutines(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound));
}

export async function listRoutines(
  reading: Reading,
  { locationId, ...paging }: Parsed<typeof routes.listRoutines>,
): Promise<Page<Routine>> {
  const query = selectRoutines(reading)
    .where(heldAtRow(reading.actor, 'boards.manage'))
    .where((row) => row.and({ locationId }));
  const page = await fetchPage(query, paging, ['title', 'id']);
  return { ...page, items: page.items.map((row) => toRoutine(reading, row)) };
}

export async function listOccurrences(
  { db }: Scope,
  { id, today }: StoredRoutine,
  paging: PageQuery,
): Promise<Page<Occurrence>> {
  const tasks = db
    .selectFrom('tasks')
    .select(['id', 'routineDay', 'completedOn', 'checklist'])
    .select(personIn<Occurrence['assignee']>('assigneeId').as('assignee'))
    .where('routineId', '=', id)
    .$narrowType<{ routineDay: string; checklist: ChecklistItem[] }>();
  const page = await fetchPage(tasks, paging, ['routineDay'], 'desc');
  return {
    ...page,
    items: page.items.map(({ routineDay: day, ...task }) => ({
      ...task,
      day,
      outcome: outcomeOf(day, task.completedOn, today),
    })),
  };
}
