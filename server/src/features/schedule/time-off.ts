import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/request-routes';
import { isWithdrawable, mayDecideTimeOff } from '@bellwether/contract/schedule/rules';
import type { NewTimeOff, TimeOffRequest } from '@bellwether/contract/schedule/schemas';
import { findApprovers } from '../../core/access/rights';
import { conflict, forbidden, invalid, Refusal } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { loadLocation, type StoredLocation } from '../locations';
import { notify } from '../notifications';
import { lockPeople, lockScheduleOf, maySee } from './access';
import { REQUESTS_PATH } from './notices';
import { loadShiftsAhead } from './queries';
import { releaseShifts } from './release-shifts';
import {
  isAffectedBy,
  loadSameLeave,
  loadTimeOff,
  withAffectedShifts,
  type TimeOffRow,
} from './time-off-queries';

/** A decision goes to the requester, and what the requester does goes to the approvers. */
async function tellOfTimeOff(
  work: Work,
  location: StoredLocation,
  { user, from, to, state }: TimeOffRow,
): Promise<void> {
  const isDecision = state === 'approved' || state === 'denied';
  await notify(
    work,
    isDecision ? [user.id] : await findApprovers(work.db, 'schedule.approve', location.id, user.id),
    {
      type: `time_off_${state}`,
      category: 'approvals',
      path: REQUESTS_PATH,
      locationId: location.id,
      values: { name: user.name, location: location.name, from, to, ...(from === to && { context: 'day' }) },
    },
  );
}

/** Files nothing where a pending or approved request already takes in these days. */
async function fileAt(
  work: Work,
  location: StoredLocation,
  terms: Pick<NewTimeOff, 'from' | 'to' | 'reason'>,
): Promise<TimeOffRow | undefined> {
  const { db, actor, now } = work;
  const standing = await db
    .selectFrom('timeOffRequests')
    .select('id')
    .where('userId', '=', actor.id)
    .where('locationId', '=', location.id)
    .where('state', 'in', ['pending', 'approved'])
    .where('from', '<=', terms.from)
    .where('to', '>=', terms.to)
    .executeTakeFirst();
  if (standing) return undefined;

  const after = await db
    .insertInto('timeOffRequests')
    .values({ ...terms, userId: actor.id, locationId: location.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('time_off_request.created', { after });
  const request = await loadTimeOff(work, after.id);
  await tellOfTimeOff(work, location, request);
  return request;
}

export async function requestTimeOff(
  work: Work,
  { locationId, everywhere, ...terms }: NewTimeOff,
): Promise<TimeOffRequest> {
  const { actor } = work;
  const location = await loadLocation(work, locationId);
  if (terms.from < location.today) throw invalid('time_off_in_past', 'from');
  await lockPeople(work, [actor.id]);
  const request = await fileAt(work, location, terms);
  if (!request) throw conflict('time_off_exists');

  for (const grant of everywhere ? actor.grants : []) {
    if (grant.locationId !== locationId && grant.permissions.includes('schedule.request'))
      await fileAt(work, await loadLocation(work, grant.locationId), terms);
  }
  return withAffectedShifts(work, request, await loadShiftsAhead(work, [actor.id]));
}

async function settle(
  work: Work,
  location: StoredLocation,
  before: TimeOffRow,
  state: 'approved' | 'denied' | 'cancelled',
): Promise<TimeOffRequest> {
  const after = { ...before, state };
  await work.db
    .updateTable('timeOffRequests')
    .set({ state })
    .where('id', '=', before.id)
    .where('state', '=', before.state)
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('conflict'));
  work.record(`time_off_request.${state}`, { before, after, about: { from: after.from, to: after.to } });
  await tellOfTimeOff(work, location, after);
  return { ...after, affectedShifts: [] };
}

export async function decideTimeOff(
  work: Work,
  id: string,
  decision: 'approved' | 'denied',
): Promise<TimeOffRequest> {
  const location = await lockScheduleOf(work, 'timeOffRequests', id);
  const request = await loadTimeOff(work, id);
  if (!mayDecideTimeOff(work.actor, request)) throw new Refusal(403, { code: 'time_off_own' });
  if (request.state !== 'pending') throw conflict('time_off_settled');
  const decided = await settle(work, location, request, decision);
  if (decision === 'denied') return decided;

  const ahead = await loadShiftsAhead(work, [request.userId]);
  const released = await releaseShifts(
    work,
    location,
    ahead.filter((shift) => isAffectedBy(request, shift)),
  );
  return { ...decided, affectedShifts: released.filter((shift) => maySee(work.actor, shift)) };
}

/** One form filed it at each location, so withdrawing it anywhere withdraws it at them all. */
export async function cancelTimeOff(
  work: Work,
  { id }: Parsed<typeof routes.cancelTimeOff>,
): Promise<TimeOffRequest> {
  const request = await loadTimeOff(work, id);
  work.authorize(request.locationId);
  if (request.userId !== work.actor.id) throw forbidden();
  const { today } = await loadLocation(work, request.locationId);
  if (!isWithdrawable(request, today))
    throw conflict(request.state === 'approved' ? 'time_off_begun' : 'time_off_settled');

  for (const each of await loadSameLeave(work, request)) {
    if (isWithdrawable(each, today))
      await settle(work, await loadLocation(work, each.locationId), each, 'cancelled');
  }
  return { ...(await loadTimeOff(work, id)), affectedShifts: [] };
}
