import * as routes from '@bellwether/contract/people/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { acceptInvite } from './accept-invite';
import { listColleagues } from './queries';
import { sendInvite } from './send-invite';

export const endpoints: Endpoint[] = [
  serve(routes.listColleagues, listColleagues),
  serveWrite(routes.createInvite, sendInvite),
  serve(routes.acceptInvite, acceptInvite),
];
