import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/studio-requests/routes';
import type { NewStudioRequest, StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import { findApprovers } from '../../core/access/rights';
import { conflict, forbidden } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { joinAttachments, removeAttachments } from '../files';
import { loadRequestFor, lockRequestFor } from './access';
import { tellOfRequest } from './notices';

export async function submitRequest(
  work: Work,
  { attachmentIds, ...draft }: NewStudioRequest,
): Promise<StudioRequest> {
  const { id } = await work.db
    .insertInto('studioRequests')
    .values({ ...draft, submittedBy: work.actor.id, createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await joinAttachments(work, attachmentIds, { ownerType: 'studio_request', ownerId: id });
  work.record('studio_request.created', { after: { id, ...draft } });
  const request = await loadRequestFor(work, id);
  const reviewers = await findApprovers(work.db, 'studio_requests.review', draft.locationId, work.actor.id);
  await tellOfRequest(work, reviewers, request);
  return request;
}

async function lockOwnNewRequest(work: Work, id: string): Promise<StudioRequest> {
  const request = await lockRequestFor(work, id);
  if (request.submittedBy !== work.actor.id) throw forbidden();
  if (request.state !== 'new') throw conflict('studio_request_decided');
  return request;
}

export async function updateRequest(
  work: Work,
  { id, ...text }: Parsed<typeof routes.updateStudioRequest>,
): Promise<StudioRequest> {
  const before = await lockOwnNewRequest(work, id);
  await work.db.updateTable('studioRequests').set(text).where('id', '=', id).execute();
  const after = { ...before, ...text };
  work.record('studio_request.updated', { before, after });
  return after;
}

export async function cancelRequest(
  work: Work,
  { id }: Parsed<typeof routes.cancelStudioRequest>,
): Promise<Done> {
  const { locationId, title } = await lockOwnNewRequest(work, id);
  await work.db.deleteFrom('studioRequests').where('id', '=', id).execute();
  work.record('studio_request.cancelled', { before: { id, locationId, title } });
  await removeAttachments(work, { ownerType: 'studio_request', ownerIds: [id] });
  return DONE;
}
