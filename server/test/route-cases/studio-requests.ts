import * as routes from '@bellwether/contract/studio-requests/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';
import { addStudioRequest } from '../support/tasks';

const aRequest = async (company: Company) => ({ id: (await addStudioRequest(company)).id });

export default [
  routeCase(routes.listStudioRequests, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.getStudioRequest, aRequest),
  routeCase(routes.submitStudioRequest, ({ harbor }) => ({ locationId: harbor.id, title: 'More mats' })),
  routeCase(routes.updateStudioRequest, async (company) => ({
    ...(await aRequest(company)),
    title: 'A leak',
  })),
  routeCase(routes.cancelStudioRequest, aRequest),
  routeCase(routes.approveStudioRequest, aRequest),
  routeCase(routes.rejectStudioRequest, aRequest),
  routeCase(routes.convertStudioRequest, aRequest),
];
