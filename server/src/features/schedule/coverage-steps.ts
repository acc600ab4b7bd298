import type { Coverage, Shift } from '@bellwether/contract/schedule/schemas';
import type { AuditAction, NotificationType, WordingValues } from '@bellwether/contract/wording';
import { findHolders } from '../../core/access/rights';
import type { Writing } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { REQUESTS_PATH, tellOfShift } from './notices';
import { aboutShift } from './write-shifts';

/** An open or claimed request, with the shift that it is about. */
export interface LiveRequest {
  location: StoredLocation;
  shift: Shift;
  coverage: Coverage;
}

export function liveRequestOf(location: StoredLocation, shift: Shift): LiveRequest | undefined {
  if (!shift.coverage) return undefined;
  const { cover: _cover, ...coverage } = shift.coverage;
  return { location, shift, coverage };
}

export async function recordStep(
  work: Writing,
  action: AuditAction,
  shift: Shift,
  change: { before?: Coverage; after: Coverage },
): Promise<void> {
  work.record(action, { ...change, about: { ...aboutShift(shift), requesterId: change.after.requesterId } });
  const userIds = await findHolders(work.db, 'schedule.view', change.after.locationId, { admins: 'always' });
  work.afterCommit(() => work.runtime.live.broadcast({ userIds }, 'coverage:update', change.after));
}

export async function takeStep(
  work: Writing,
  action: AuditAction,
  { shift, coverage }: LiveRequest,
  next: Pick<Coverage, 'state' | 'coverId'>,
): Promise<void> {
  await work.db
    .updateTable('coverageRequests')
    .set({ ...next, alertedAt: null })
    .where('id', '=', coverage.id)
    .execute();
  await recordStep(work, action, shift, { before: coverage, after: { ...coverage, ...next } });
}

export function tellOfCoverage(
  work: Writing,
  userIds: (string | null)[],
  type: NotificationType,
  { location, shift }: LiveRequest,
  values?: WordingValues,
): Promise<void> {
  return tellOfShift(work, userIds, {
    type,
    location,
    shift,
    category: 'coverage',
    path: REQUESTS_PATH,
    values: { requester: shift.assignee?.name ?? '', ...values },
  });
}

/** Drops the claim, and tells the claimer and the requester. */
export async function reopenRequest(work: Writing, action: AuditAction, request: LiveRequest): Promise<void> {
  await takeStep(work, action, request, { state: 'open', coverId: null });
  await tellOfCoverage(work, [request.coverage.coverId], 'coverage_claim_dropped', request);
  await tellOfCoverage(work, [request.coverage.requesterId], 'coverage_reopened', request);
}

/** Ends a shift's request, if it has one, because the shift is deleted, reassigned or over. */
export async function endRequestFor(work: Writing, location: StoredLocation, shift: Shift): Promise<void> {
  const request = liveRequestOf(location, shift);
  if (!request) return;
  await takeStep(work, 'coverage_request.ended', request, { state: 'cancelled', coverId: null });
  await tellOfCoverage(work, [request.coverage.coverId], 'coverage_ended', request);
}
