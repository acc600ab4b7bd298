import * as routes from '@bellwether/contract/auth/routes';
import type { Endpoint } from '../../core/runtime';
import { serve } from '../../core/serve';
import { loadMe } from './queries';
import { refreshSession } from './refresh-session';
import { confirmReset, requestReset } from './reset-password';
import { signIn, signOut } from './sign-in';

export const endpoints: Endpoint[] = [
  serve(routes.signIn, signIn),
  serve(routes.refreshSession, refreshSession),
  serve(routes.signOut, signOut),
  serve(routes.requestReset, (scope, { email }, { request }) => requestReset(scope, email, request.ip)),
  serve(routes.confirmReset, confirmReset),
  serve(routes.getMe, loadMe),
];
