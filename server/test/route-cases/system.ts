import * as routes from '@bellwether/contract/system/routes';
import { routeCase } from '../support/route-case';

export default [
  routeCase(routes.getSystemStatus, () => ({})),
  routeCase(routes.sendTestMail, () => ({})),
  routeCase(routes.retryJobs, () => ({ name: 'mail-invite' })),
];
