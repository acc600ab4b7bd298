import type { Page } from '@bellwether/contract/primitives';
import type { RequestQuery } from '@bellwether/contract/schedule/request-routes';
import { fallsInLeave } from '@bellwether/contract/schedule/rules';
import type { Shift, TimeOffRequest } from '@bellwether/contract/schedule/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { heldAtRow } from '../../core/access/rights';
import { personIn } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading, Scope } from '../../core/runtime';
import { maySee } from './access';
import { loadShiftsAhead } from './queries';

export type TimeOffRow = Omit<TimeOffRequest, 'affectedShifts'>;

function selectTimeOff({ db }: Scope): SelectQueryBuilder<DB, 'timeOffRequests', TimeOffRow> {
  return db.selectFrom('timeOffRequests').selectAll().select(personIn('userId').as('user'));
}

export function loadTimeOff(scope: Scope, id: string): Promise<TimeOffRow> {
  return selectTimeOff(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** This person's requests for these days, at every location. */
export function loadSameLeave(scope: Scope, { userId, from, to }: TimeOffRow): Promise<TimeOffRow[]> {
  return selectTimeOff(scope)
    .where((row) => row.and({ userId, from, to }))
    .orderBy('id')
    .execute();
}

export function isAffectedBy(request: TimeOffRow, shift: Shift): boolean {
  return (
    shift.assigneeId === request.userId &&
    shift.locationId === request.locationId &&
    fallsInLeave(shift, request)
  );
}

/** Adds those of the shifts ahead that approval would open, as far as the caller may see them. */
export function withAffectedShifts({ actor }: Reading, request: TimeOffRow, ahead: Shift[]): TimeOffRequest {
  const affected = request.state === 'pending' ? ahead.filter((shift) => isAffectedBy(request, shift)) : [];
  return { ...request, affectedShifts: affected.filter((shift) => maySee(actor, shift)) };
}

export async function listTimeOff(
  reading: Reading,
  { locationId, current, ...paging }: RequestQuery,
): Promise<Page<TimeOffRequest>> {
  const { actor, now } = reading;
  const today = sql`(select (${now}::timestamptz at time zone timezone)::date from locations where id = location_id)`;
  let query = selectTimeOff(reading)
    .where(heldAtRow(actor, 'schedule.view'))
    .where((row) => row.or([row('userId', '=', actor.id), heldAtRow(actor, 'schedule.approve')]));
  if (locationId) query = query.where('locationId', '=', locationId);
  if (current !== undefined)
    query = query.where(sql`(state = 'pending' or state <> 'cancelled' and "to" >= ${today})`, '=', current);
  const page = await fetchPage(query, paging, ['isUndecided', 'createdAt', 'id'], 'desc');
  const ahead = await loadShiftsAhead(
    reading,
    page.items.filter(({ state }) => state === 'pending').map(({ userId }) => userId),
  );
  return { ...page, items: page.items.map((request) => withAffectedShifts(reading, request, ahead)) };
}
