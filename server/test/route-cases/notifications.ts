import * as routes from '@bellwether/contract/notifications/routes';
import { routeCase } from '../support/route-case';

const own = { isCallersOwn: true };

export default [
  routeCase(routes.listNotifications, () => ({}), own),
  routeCase(routes.countUnseen, () => ({}), own),
  routeCase(routes.markSeen, () => ({}), { ...own, unaudited: 'Reading is no change to a record' }),
  routeCase(routes.getNotificationSettings, () => ({}), own),
  routeCase(routes.updateNotificationSettings, () => ({ wantsMail: false }), own),
];
