import type { Feature } from '../../core/runtime';
import { mailInvite } from './mail-invite';
import { pruneInvites } from './prune-invites';
import { endpoints } from './routes';

export { requireMayGive } from './access';
export { addMembership } from './add-membership';
export { selectColleagues } from './queries';
export { removeMemberships } from './remove-membership';
export { issueAdminInvite } from './send-invite';

export const people: Feature = {
  endpoints,
  jobs: [mailInvite, pruneInvites],
  erase: ({ db }, userId) =>
    db
      .deleteFrom('invites')
      .where('email', '=', db.selectFrom('users').select('email').where('id', '=', userId))
      .execute(),
  userColumns: { 'memberships.user_id': 'row deleted', 'invites.invited_by': 'kept' },
};
