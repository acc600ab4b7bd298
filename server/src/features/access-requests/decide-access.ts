import type * as routes from '@bellwether/contract/access-requests/routes';
import type { AccessRequest } from '@bellwether/contract/access-requests/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { conflict, notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { notify } from '../notifications';
import { addMembership, requireMayGive } from '../people';
import { selectAccessRequests } from './queries';

async function lockWaitingRequest(work: Work, id: string): Promise<AccessRequest> {
  const request = await selectAccessRequests(work.db)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  work.authorize(request.locationId);
  if (request.state !== 'pending') throw conflict('access_already_decided');
  return request;
}

async function decide(
  work: Work,
  before: AccessRequest,
  state: 'approved' | 'denied',
): Promise<AccessRequest> {
  const decision = { state, decidedBy: work.actor.id };
  await work.db.updateTable('accessRequests').set(decision).where('id', '=', before.id).execute();
  const after = { ...before, ...decision };
  work.record(`access_request.${state}`, { before, after });
  work.announce('access_request', { userIds: [before.userId] });
  await notify(work, [before.userId], {
    type: `access_${state}`,
    category: 'approvals',
    values: { location: before.locationName },
    path: state === 'approved' ? '/dashboard' : '/request-access',
  });
  return after;
}

export async function approveAccess(
  work: Work,
  { id, role: chosenRole }: Parsed<typeof routes.approveAccess>,
): Promise<AccessRequest> {
  const request = await lockWaitingRequest(work, id);
  const role = chosenRole ?? request.requestedRole;
  const locationId = role === 'admin' ? null : request.locationId;
  await requireMayGive(work, { role, locationId });
  await addMembership(work, { userId: request.userId, locationId }, role, work.actor.id);
  return decide(work, request, 'approved');
}

export async function denyAccess(
  work: Work,
  { id }: Parsed<typeof routes.denyAccess>,
): Promise<AccessRequest> {
  return decide(work, await lockWaitingRequest(work, id), 'denied');
}
