import * as routes from '@bellwether/contract/attention/routes';
import { onePage } from '../../core/database/paging';
import type { Feature } from '../../core/runtime';
import { serve } from '../../core/serve';
import { loadAskedLocations } from '../locations';
import { loadConcerns } from './load-concerns';
import { sendMondayMail } from './send-monday-mail';

export { loadApprovals } from './load-concerns';

export const attention: Feature = {
  endpoints: [
    serve(routes.listConcerns, async (reading, { locationId }) =>
      onePage(await loadConcerns(reading, reading.actor, await loadAskedLocations(reading, locationId))),
    ),
  ],
  jobs: [sendMondayMail],
  erase: ({ db }, userId) => db.deleteFrom('mondayMails').where('userId', '=', userId).execute(),
  userColumns: { 'monday_mails.user_id': 'row deleted' },
};
