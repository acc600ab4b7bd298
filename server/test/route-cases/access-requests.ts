import * as routes from '@bellwether/contract/access-requests/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';

const aRequest = async ({ newcomer, harbor }: Company) => ({
  id: (await newcomer.call(routes.requestAccess, { locationId: harbor.id })).id,
});

export default [
  routeCase(routes.listLocationNames, () => ({}), { isCallersOwn: true }),
  routeCase(routes.listAccessRequests, () => ({}), { isCallersOwn: true }),
  routeCase(routes.requestAccess, ({ harbor }) => ({ locationId: harbor.id }), {
    by: 'newcomer',
    isCallersOwn: true,
  }),
  routeCase(routes.cancelAccessRequest, aRequest, { by: 'newcomer' }),
  routeCase(routes.approveAccess, aRequest),
  routeCase(routes.denyAccess, aRequest),
];
