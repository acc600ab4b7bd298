import { sql } from 'kysely';
import type { Feature } from '../../core/runtime';
import { pruneInboxes } from './inbox';
import { mailUnseen } from './mail-unseen';
import { sendPush } from './notify';
import { endpoints } from './routes';

export { markSeen, rewordThreadNotices, withdrawThreadNotice } from './inbox';
export { notify } from './notify';
export { loadRecipients } from './settings';

export const notifications: Feature = {
  endpoints,
  jobs: [sendPush, mailUnseen, pruneInboxes],
  onLeft: ({ db }, { userId, locationId }) =>
    db
      .deleteFrom('notifications')
      .where('userId', '=', userId)
      .where(sql`payload ->> 'locationId'`, '=', locationId)
      .execute(),
  async erase({ db }, userId) {
    await db
      .deleteFrom('notifications')
      .where((row) => row.or({ userId, actorId: userId }))
      .execute();
    await db.deleteFrom('notificationSettings').where('userId', '=', userId).execute();
  },
  userColumns: {
    'notifications.user_id': 'row deleted',
    'notifications.actor_id': 'row deleted',
    'notification_settings.user_id': 'row deleted',
  },
};
