import * as routes from '@bellwether/contract/locations/routes';
import { routeCase } from '../support/route-case';

export default [
  routeCase(routes.listLocations, () => ({}), { isCallersOwn: true }),
  routeCase(routes.getLocation, ({ harbor }) => ({ id: harbor.id })),
  routeCase(routes.getLocationOptions, () => ({})),
  routeCase(routes.createLocation, () => ({ name: 'Eastgate Barre', timezone: 'Europe/Madrid' })),
  routeCase(routes.updateLocation, ({ harbor }) => ({ id: harbor.id, name: 'Harbor Flow' })),
];
