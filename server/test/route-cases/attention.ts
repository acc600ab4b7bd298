import * as routes from '@bellwether/contract/attention/routes';
import { routeCase } from '../support/route-case';

export default [routeCase(routes.listConcerns, ({ harbor }) => ({ locationId: harbor.id }))];
