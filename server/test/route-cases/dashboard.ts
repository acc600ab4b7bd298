import * as routes from '@bellwether/contract/dashboard/routes';
import { routeCase } from '../support/route-case';

export default [
  routeCase(routes.getDashboard, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.listMetrics, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.getPortfolio, () => ({})),
  routeCase(routes.exportPortfolio, () => ({})),
  routeCase(routes.getSetup, () => ({})),
];
