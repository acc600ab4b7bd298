import { can } from '@bellwether/contract/permissions';
import type { StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import { forbidden, notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { selectRequests } from './queries';

/** A request is read by its submitter and by its location's reviewers. */
export async function loadRequestFor(
  reading: Reading,
  id: string,
  query = selectRequests(reading),
): Promise<StudioRequest> {
  const { actor } = reading;
  const request = await query.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  reading.authorize(request.locationId);
  if (request.submittedBy !== actor.id && !can(actor, 'studio_requests.review', request.locationId))
    throw forbidden();
  return request;
}

export function lockRequestFor(work: Work, id: string): Promise<StudioRequest> {
  return loadRequestFor(work, id, selectRequests(work).forUpdate());
}
