import { conflict } from '../../core/refusal';
import type { Feature } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { loadRequestFor } from './access';
import { endpoints } from './routes';

export { countNewStudioRequests } from './queries';

export const studioRequests: Feature = {
  endpoints,
  attachmentOwners: {
    studio_request: {
      async authorize(reading, id, use) {
        const request = await loadRequestFor(reading, id);
        if (use === 'manage') requireAccess(reading.actor, 'studio_requests.review', request.locationId);
        // Its files are its task's by now.
        if (use === 'attach' && request.state === 'converted') throw conflict('studio_request_decided');
        return request;
      },
    },
  },
  userColumns: { 'studio_requests.submitted_by': 'kept', 'studio_requests.decided_by': 'kept' },
};
