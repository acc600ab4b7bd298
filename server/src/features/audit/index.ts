import * as routes from '@bellwether/contract/audit/routes';
import { sendCsv } from '../../core/http/send-csv';
import type { Feature } from '../../core/runtime';
import { serve } from '../../core/serve';
import { auditAsRows } from './export-audit';
import { listAudit } from './queries';

export const audit: Feature = {
  endpoints: [
    serve(routes.listAudit, listAudit),
    serve(routes.exportAudit, async (reading, filter, { reply, language }) =>
      sendCsv(reply, 'audit-log.csv', auditAsRows(reading, filter, language)),
    ),
  ],
  userColumns: { 'audit_log.user_id': 'kept' },
};
