import { can } from '@bellwether/contract/permissions';
import type { CoverageRequest } from '@bellwether/contract/schedule/schemas';
import { findApprovers } from '../../core/access/rights';
import { conflict, forbidden, invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockScheduleOf } from './access';
import { loadCoverage } from './coverage-queries';
import { liveRequestOf, reopenRequest, takeStep, tellOfCoverage, type LiveRequest } from './coverage-steps';
import { requireAssignable, requireTakeable } from './eligibility';
import { changeShifts, theOnly } from './write-shifts';

type Answer<Input> = (work: Work, input: Input & { id: string }) => Promise<CoverageRequest>;

/** Runs a step on a request that is still live, and answers with the request as it then stands. */
function answer<Input = object>(
  step: (work: Work, request: LiveRequest, input: Input) => Promise<void>,
): Answer<Input> {
  return async (work, input) => {
    const location = await lockScheduleOf(work, 'coverageRequests', input.id);
    const { shift } = await loadCoverage(work, input.id);
    const request = liveRequestOf(location, shift);
    if (shift.hasEnded) throw conflict('shift_ended');
    if (request?.coverage.id !== input.id) throw conflict('coverage_closed');
    await step(work, request, input);
    return loadCoverage(work, input.id);
  };
}

const approversOf = (work: Work, { coverage }: LiveRequest): Promise<string[]> =>
  findApprovers(work.db, 'schedule.approve', coverage.locationId, coverage.requesterId);

async function handOver(work: Work, request: LiveRequest, coverId: string): Promise<void> {
  const { requesterId, coverId: claimerId } = request.coverage;
  await takeStep(work, 'coverage_request.approved', request, { state: 'approved', coverId });
  const { assignee } = theOnly(
    await changeShifts(work, 'shift.covered', [request.shift], { assigneeId: coverId, state: 'covered' }),
  );
  await tellOfCoverage(work, [requesterId], 'coverage_approved', request, { cover: assignee?.name ?? '' });
  await tellOfCoverage(work, [coverId], 'coverage_yours', request);
  if (claimerId !== coverId) await tellOfCoverage(work, [claimerId], 'coverage_claim_dropped', request);
}

export const claimCoverage = answer(async (work, request) => {
  const { actor } = work;
  const { location, shift, coverage } = request;
  if (coverage.requesterId === actor.id) throw conflict('coverage_own');
  if (coverage.state !== 'open') throw conflict('coverage_claimed');
  await requireTakeable(work, location, shift);
  if (can(actor, 'schedule.approve', location.id)) return handOver(work, request, actor.id);

  await takeStep(work, 'coverage_request.claimed', request, { state: 'claimed', coverId: actor.id });
  await tellOfCoverage(
    work,
    [coverage.requesterId, ...(await approversOf(work, request))],
    'coverage_claimed',
    request,
    { cover: actor.name },
  );
});

export const withdrawClaim = answer(async (work, request) => {
  if (request.coverage.state !== 'claimed') throw conflict('coverage_unclaimed');
  if (request.coverage.coverId !== work.actor.id) throw forbidden();
  await reopenRequest(work, 'coverage_request.withdrawn', request);
  await tellOfCoverage(work, await approversOf(work, request), 'coverage_reopened', request);
});

export const cancelCoverage = answer(async (work, request) => {
  if (request.coverage.requesterId !== work.actor.id) throw forbidden();
  if (request.coverage.state !== 'open') throw conflict('coverage_claimed');
  await takeStep(work, 'coverage_request.cancelled', request, { state: 'cancelled', coverId: null });
  await tellOfCoverage(work, await approversOf(work, request), 'coverage_ended', request);
});

export const approveCoverage = answer(async (work, request) => {
  const { coverId } = request.coverage;
  if (!coverId) throw conflict('coverage_unclaimed');
  // They may have taken another shift, or leave, since they claimed this one.
  await requireAssignable(work, request.location, coverId, request.shift);
  await handOver(work, request, coverId);
});

export const denyCoverage = answer(async (work, request) => {
  if (request.coverage.state !== 'claimed') throw conflict('coverage_unclaimed');
  await reopenRequest(work, 'coverage_request.denied', request);
});

export const assignCover = answer<{ coverId: string }>(async (work, request, { coverId }) => {
  if (coverId === request.coverage.requesterId) throw invalid('coverage_own', 'coverId');
  await requireAssignable(work, request.location, coverId, request.shift);
  await handOver(work, request, coverId);
});
