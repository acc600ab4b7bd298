import * as routes from '@bellwether/contract/studio-requests/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadRequestFor } from './access';
import { listRequests } from './queries';
import { convertRequest, decideRequest } from './review-request';
import { cancelRequest, submitRequest, updateRequest } from './submit-request';

export const endpoints: Endpoint[] = [
  serve(routes.listStudioRequests, listRequests),
  serve(routes.getStudioRequest, (reading, { id }) => loadRequestFor(reading, id)),
  serveWrite(routes.submitStudioRequest, submitRequest),
  serveWrite(routes.updateStudioRequest, updateRequest),
  serveWrite(routes.cancelStudioRequest, cancelRequest),
  serveWrite(routes.approveStudioRequest, (work, { id }) => decideRequest(work, id, { state: 'approved' })),
  serveWrite(routes.rejectStudioRequest, (work, { id, reason }) =>
    decideRequest(work, id, { state: 'rejected', reason }),
  ),
  serveWrite(routes.convertStudioRequest, convertRequest),
];
