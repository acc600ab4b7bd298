import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export { countWaitingAccess } from './queries';

export const accessRequests: Feature = {
  endpoints,
  erase: ({ db }, userId) => db.deleteFrom('accessRequests').where('userId', '=', userId).execute(),
  userColumns: { 'access_requests.user_id': 'row deleted', 'access_requests.decided_by': 'kept' },
};
