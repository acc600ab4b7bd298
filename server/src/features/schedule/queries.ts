import { shiftDay } from '@bellwether/contract/days';
import type { Person } from '@bellwether/contract/people/schemas';
import type { Shift, Slot, WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf, personIn } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { notFound } from '../../core/refusal';
import type { Scope } from '../../core/runtime';

export const TEMPLATE_FIELDS = [
  'id',
  'locationId',
  'name',
  'revision',
  sql<Slot[]>`slots`.as('slots'),
] as const;

export type ShiftQuery = SelectQueryBuilder<DB, 'shifts', Shift>;

export function selectShifts({ db, now }: Scope): ShiftQuery {
  const coverage = sql<Shift['coverage']>`(
    select json_build_object(
      'id', id, 'shiftId', shift_id, 'locationId', location_id, 'requesterId', requester_id, 'coverId', cover_id,
      'state', state, 'isSickCall', is_sick_call, 'cover', ${personIn('request.coverId')})
    from coverage_requests request where shift_id = shifts.id and is_undecided)`;
  return db
    .selectFrom('shifts')
    .select([
      'id',
      'locationId',
      'day',
      'startTime',
      'endTime',
      'start',
      'end',
      'hours',
      'role',
      'assigneeId',
      'state',
    ])
    .select([
      sql<boolean>`shifts.end <= ${now}`.as('hasEnded'),
      personIn<Person | null>('shifts.assigneeId').as('assignee'),
      coverage.as('coverage'),
    ]);
}

export function inOrder(query: ShiftQuery): Promise<Shift[]> {
  return query.orderBy('start').orderBy('end').orderBy('id').execute();
}

export function selectWeek(scope: Scope, weekStart: string): ShiftQuery {
  return selectShifts(scope).where('day', '>=', weekStart).where('day', '<', shiftDay(weekStart, 7));
}

export function loadDrafts(scope: Scope, { locationId, weekStart }: WeekAtLocation): Promise<Shift[]> {
  return inOrder(
    selectWeek(scope, weekStart).where('locationId', '=', locationId).where('state', '=', 'draft'),
  );
}

export function loadShift(scope: Scope, id: string): Promise<Shift> {
  return selectShifts(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function loadShifts(scope: Scope, ids: string[]): Promise<Shift[]> {
  return inOrder(selectShifts(scope).where('id', '=', anyOf(ids)));
}

/** These people's shifts that haven't ended, drafts included. */
export function loadShiftsAhead(scope: Scope, userIds: string[]): Promise<Shift[]> {
  // The day only narrows the search, with room for any zone and a shift that began the day before.
  const earliestDay = shiftDay(scope.now.toISOString().slice(0, 10), -2);
  return inOrder(
    selectShifts(scope)
      .where('assigneeId', '=', anyOf(userIds))
      .where('day', '>=', earliestDay)
      .where('end', '>', scope.now.toISOString()),
  );
}

/** The published shifts that start on a location's day, earliest first. An open one has no assignee. */
export function loadDayShifts(scope: Scope, locationId: string, day: string): Promise<Shift[]> {
  return inOrder(
    selectShifts(scope)
      .where('locationId', '=', locationId)
      .where('day', '=', day)
      .where('state', '<>', 'draft'),
  );
}
