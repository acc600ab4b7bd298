import type { StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import type { Work } from '../../core/runtime';
import { notify } from '../notifications';

/** Tells these people of the state that the request is now in. */
export function tellOfRequest(
  work: Work,
  userIds: string[],
  { id, locationId, state, title }: StudioRequest,
): Promise<void> {
  return notify(work, userIds, {
    type: `studio_request_${state}`,
    category: 'approvals',
    values: { name: work.actor.name, title },
    path: `/studio-requests/${id}`,
    locationId,
  });
}
