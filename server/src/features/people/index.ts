import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';
import { mailInvite } from './send-invite';

export { addMembership } from './add-membership';
export { selectColleagues } from './queries';
export { issueAdminInvite } from './send-invite';

export const people: Feature = {
  endpoints,
  jobs: [mailInvite],
  userColumns: { 'memberships.user_id': 'row deleted', 'invites.invited_by': 'kept' },
};
