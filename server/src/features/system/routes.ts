import { DONE } from '@bellwether/contract/primitives';
import * as routes from '@bellwether/contract/system/routes';
import { sql } from 'kysely';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { retryJobs } from './failing-jobs';
import { loadStatus } from './load-status';
import { sendTestMail } from './send-test-mail';

export const endpoints: Endpoint[] = [
  serve(routes.getHealth, async ({ db }) => {
    await sql`select`.execute(db);
    return DONE;
  }),
  serve(routes.getSystemStatus, loadStatus),
  serve(routes.sendTestMail, sendTestMail),
  serveWrite(routes.retryJobs, retryJobs),
];
