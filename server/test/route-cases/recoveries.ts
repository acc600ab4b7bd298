import * as routes from '@bellwether/contract/recoveries/routes';
import { routeCase } from '../support/route-case';

export default [
  routeCase(routes.getRecoveries, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.listLapses, ({ harbor }) => ({ locationId: harbor.id, figure: 'lapsed' as const })),
  routeCase(routes.exportRecoveries, ({ harbor }) => ({ locationId: harbor.id })),
];
