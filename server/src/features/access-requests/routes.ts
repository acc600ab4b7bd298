import * as routes from '@bellwether/contract/access-requests/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { approveAccess, denyAccess } from './decide-access';
import { listAccessRequests, listLocationNames } from './queries';
import { cancelAccessRequest, requestAccess } from './request-access';

export const endpoints: Endpoint[] = [
  serve(routes.listLocationNames, listLocationNames),
  serve(routes.listAccessRequests, listAccessRequests),
  serveWrite(routes.requestAccess, requestAccess),
  serveWrite(routes.cancelAccessRequest, cancelAccessRequest),
  serveWrite(routes.approveAccess, approveAccess),
  serveWrite(routes.denyAccess, denyAccess),
];
