import * as routes from '@bellwether/contract/today/routes';
import { routeCase } from '../support/route-case';

export default [
  routeCase(routes.getToday, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.listPool, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.getCallSettings, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.saveCallSettings, async ({ harbor, desk }) => ({
    ...(await desk.call(routes.getCallSettings, { locationId: harbor.id })),
    callsEach: 5,
  })),
];
