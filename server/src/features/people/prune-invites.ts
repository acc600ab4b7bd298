import { after, DAY_MS } from '../../core/calendar';
import type { Job } from '../../core/runtime';

// Until then an expired invite stays listed, and can be sent again.
const KEEP_MS = 90 * DAY_MS;

export const pruneInvites: Job = {
  name: 'prune-invites',
  cron: '25 4 * * *',
  run: ({ db, now }) =>
    db.deleteFrom('invites').where('expiresAt', '<', after(now, -KEEP_MS).toISOString()).execute(),
};
