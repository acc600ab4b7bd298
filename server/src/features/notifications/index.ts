import type { Feature } from '../../core/runtime';
import { sendPush } from './notify';

export { notify } from './notify';

export const notifications: Feature = {
  endpoints: [],
  jobs: [sendPush],
  erase: ({ db }, userId) => db.deleteFrom('notifications').where('userId', '=', userId).execute(),
  userColumns: { 'notifications.user_id': 'row deleted' },
};
