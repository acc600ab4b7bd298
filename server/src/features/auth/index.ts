import type { Feature } from '../../core/runtime';
import { pruneCredentials } from './prune-credentials';
import { mailResetLink } from './reset-password';
import { endpoints } from './routes';
import { endSessionsOf } from './sessions';

export { hashNewPassword, requireOwnPassword } from './passwords';
export { loadUser } from './queries';
export { endSession, endSessionsOf, startSession } from './sessions';

export const auth: Feature = {
  endpoints,
  jobs: [mailResetLink, pruneCredentials],
  erase: endSessionsOf,
  userColumns: { 'sessions.user_id': 'row deleted', 'reset_codes.user_id': 'row deleted' },
};
