import type { CoverageRequest, NewCoverageRequest } from '@bellwether/contract/schedule/schemas';
import { findApprovers } from '../../core/access/rights';
import { conflict, forbidden } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockShiftFor } from './access';
import { loadCoverage } from './coverage-queries';
import { recordStep, tellOfCoverage } from './coverage-steps';
import { findCovers, findTakers } from './eligibility';
import { loadRoster } from './roster';
import { alertManagers, startsSoon } from './watch-coverage';

export async function requestCoverage(
  work: Work,
  { shiftId, isSickCall }: NewCoverageRequest,
): Promise<CoverageRequest> {
  const { db, actor, now } = work;
  const { location, shift } = await lockShiftFor(work, shiftId);
  if (shift.assigneeId !== actor.id) throw forbidden();
  if (shift.state === 'draft') throw conflict('shift_is_draft');
  if (shift.hasEnded) throw conflict('shift_ended');

  const coverage = await db
    .insertInto('coverageRequests')
    .values({ shiftId, isSickCall, locationId: location.id, requesterId: actor.id, createdAt: now })
    .returning(['id', 'shiftId', 'locationId', 'requesterId', 'coverId', 'state', 'isSickCall'])
    .executeTakeFirstOrThrow();
  await recordStep(work, 'coverage_request.created', shift, { after: coverage });

  const request = { location, shift, coverage };
  const roster = await loadRoster(work, location, [shift]);
  const asked = (isSickCall ? findCovers : findTakers)(roster, shift).map(({ id }) => id);
  if (isSickCall) {
    // With nobody to ask, there is nothing to wait for.
    const alerted = asked.length === 0 || startsSoon(shift, now) ? await alertManagers(work, request) : [];
    await tellOfCoverage(
      work,
      asked.filter((id) => !alerted.includes(id)),
      'sick_call',
      request,
    );
  } else {
    await tellOfCoverage(
      work,
      [...asked, ...(await findApprovers(work.db, 'schedule.approve', location.id, actor.id))],
      'coverage_requested',
      request,
    );
  }
  return loadCoverage(work, coverage.id);
}
