import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/routes';
import {
  ShiftTerms,
  type NewShift,
  type SavedShift,
  type Shift,
} from '@bellwether/contract/schedule/schemas';
import { invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { lockSchedule, lockShiftFor } from './access';
import { endRequestFor, liveRequestOf, reopenRequest } from './coverage-steps';
import { requireAssignable } from './eligibility';
import { tellOfNewShifts, tellOfShift } from './notices';
import { loadShift } from './queries';
import { hasNoLength, timerFor, type TimedShift } from './shift-times';
import { addShifts, changeShifts, removeShifts, theOnly } from './write-shifts';

const stateOncePublished = ({ assigneeId }: ShiftTerms): Shift['state'] =>
  assigneeId ? 'published' : 'open';

async function checkTerms(
  work: Work,
  location: StoredLocation,
  terms: ShiftTerms,
  before?: Shift,
): Promise<{ timed: TimedShift; warnings: SavedShift['warnings'] }> {
  const timed = timerFor(location.timezone)(terms);
  if (hasNoLength(timed)) throw invalid('shift_in_skipped_hour', 'startTime');
  // Hours that were worked can be corrected even after their person has left.
  const isCorrection = before?.assigneeId === terms.assigneeId && Date.parse(timed.end) <= work.now.getTime();
  const warnings =
    terms.assigneeId && !isCorrection
      ? await requireAssignable(work, location, terms.assigneeId, { ...timed, id: before?.id })
      : [];
  return { timed, warnings };
}

export async function createShift(
  work: Work,
  { locationId, publish, ...terms }: NewShift,
): Promise<SavedShift> {
  const location = await lockSchedule(work, locationId);
  const { timed, warnings } = await checkTerms(work, location, terms);
  const added = await addShifts(work, locationId, [
    { ...timed, state: publish ? stateOncePublished(terms) : 'draft' },
  ]);
  await tellOfNewShifts(work, location, added);
  return { ...theOnly(added), warnings };
}

async function followReassignment(
  work: Work,
  location: StoredLocation,
  before: Shift,
  after: Shift,
): Promise<void> {
  await endRequestFor(work, location, before);
  await tellOfShift(work, [before.assigneeId], { type: 'shift_removed', location, shift: before });
  await tellOfNewShifts(work, location, [after], { except: before.assigneeId });
}

async function followNewTerms(work: Work, location: StoredLocation, shift: Shift): Promise<void> {
  if (!shift.assigneeId) return tellOfNewShifts(work, location, [shift]);
  await tellOfShift(work, [shift.assigneeId], { type: 'shift_changed', location, shift });
  // Whoever claimed it agreed to other terms.
  const request = liveRequestOf(location, shift);
  if (request?.coverage.coverId) await reopenRequest(work, 'coverage_request.reopened', request);
}

export async function updateShift(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateShift>,
): Promise<SavedShift> {
  const { location, shift: before } = await lockShiftFor(work, id);
  const terms = ShiftTerms.parse({ ...before, ...changes });
  if (ShiftTerms.keyof().options.every((term) => terms[term] === before[term]))
    return { ...before, warnings: [] };

  const { timed, warnings } = await checkTerms(work, location, terms, before);
  const isDraft = before.state === 'draft';
  const isReassigned = terms.assigneeId !== before.assigneeId;
  const state = isReassigned && !isDraft ? stateOncePublished(terms) : before.state;
  const after = theOnly(await changeShifts(work, 'shift.updated', [before], { ...timed, state }));
  if (isDraft) return { ...after, warnings };

  await (isReassigned
    ? followReassignment(work, location, before, after)
    : followNewTerms(work, location, after));
  return { ...(await loadShift(work, id)), warnings };
}

export async function deleteShift(work: Work, { id }: Parsed<typeof routes.deleteShift>): Promise<Done> {
  const { location, shift } = await lockShiftFor(work, id);
  await endRequestFor(work, location, shift);
  await removeShifts(work, [shift]);
  if (shift.state !== 'draft')
    await tellOfShift(work, [shift.assigneeId], { type: 'shift_removed', location, shift });
  return DONE;
}
