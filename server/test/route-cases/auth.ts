import { getMe } from '@bellwether/contract/auth/routes';
import { routeCase } from '../support/route-case';

export default [routeCase(getMe, () => ({}), { isCallersOwn: true })];
