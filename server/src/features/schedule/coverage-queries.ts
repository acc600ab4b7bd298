import type { Person } from '@bellwether/contract/people/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { RequestQuery } from '@bellwether/contract/schedule/request-routes';
import type { Candidate, CoverageRequest, Shift } from '@bellwether/contract/schedule/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { heldAtRow } from '../../core/access/rights';
import { personIn } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading, Scope } from '../../core/runtime';
import { loadLocation } from '../locations';
import { authorizeRecord } from './access';
import { findCovers, withObstacle } from './eligibility';
import { loadShift, loadShifts } from './queries';
import { loadRoster } from './roster';

type CoverageRow = Omit<CoverageRequest, 'shift'>;

function selectCoverage({ db }: Scope): SelectQueryBuilder<DB, 'coverageRequests', CoverageRow> {
  return db
    .selectFrom('coverageRequests')
    .selectAll()
    .select([personIn('requesterId').as('requester'), personIn<Person | null>('coverId').as('cover')]);
}

/** Judged by the clock, so that a request is over with its shift even before the job has closed it. */
function toRequest(row: CoverageRow, shift: Shift): CoverageRequest {
  return shift.hasEnded && row.state !== 'approved'
    ? { ...row, shift, state: 'cancelled', coverId: null, cover: null }
    : { ...row, shift };
}

export async function loadCoverage(scope: Scope, id: string): Promise<CoverageRequest> {
  const row = await selectCoverage(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return toRequest(row, await loadShift(scope, row.shiftId));
}

export async function listCoverage(
  reading: Reading,
  { locationId, current, ...paging }: RequestQuery,
): Promise<Page<CoverageRequest>> {
  const { actor, now } = reading;
  let query = selectCoverage(reading).where(heldAtRow(actor, 'schedule.view'));
  if (locationId) query = query.where('locationId', '=', locationId);
  if (current !== undefined)
    query = query.where(
      sql`(state <> 'cancelled' and (select shifts.end > ${now} from shifts where id = shift_id))`,
      '=',
      current,
    );
  const page = await fetchPage(query, paging, ['isUndecided', 'createdAt', 'id'], 'desc');

  let shifts = await loadShifts(
    reading,
    page.items.map(({ shiftId }) => shiftId),
  );
  if (locationId) {
    const roster = await loadRoster(
      reading,
      await loadLocation(reading, locationId),
      shifts.filter(({ coverage }) => coverage),
      [actor.id],
    );
    shifts = shifts.map((shift) => (shift.coverage ? withObstacle(roster, actor.id, shift) : shift));
  }
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  return {
    ...page,
    items: page.items.flatMap((row) => {
      const shift = shiftsById.get(row.shiftId);
      return shift ? [toRequest(row, shift)] : [];
    }),
  };
}

export async function listCovers(reading: Reading, id: string): Promise<Candidate[]> {
  const location = await loadLocation(reading, await authorizeRecord(reading, 'coverageRequests', id));
  const { shift } = await loadCoverage(reading, id);
  return findCovers(await loadRoster(reading, location, [shift]), shift);
}
