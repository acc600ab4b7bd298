import * as routes from '@bellwether/contract/people/routes';
import { routeCase } from '../support/route-case';

export default [
  routeCase(routes.listColleagues, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.createInvite, ({ harbor }) => ({
    email: 'new@example.com',
    role: 'front_desk',
    locationId: harbor.id,
  })),
];
