import * as routes from '@bellwether/contract/recoveries/routes';
import { sendCsv } from '../../core/http/send-csv';
import type { Feature } from '../../core/runtime';
import { serve } from '../../core/serve';
import { reportAsRows } from './export-report';
import { listLapses } from './list-lapses';
import { loadMonth, loadReport } from './load-report';
import { loadReportPeriod } from './report-period';

export { tallyLapses } from './load-report';

export const recoveries: Feature = {
  endpoints: [
    serve(routes.getRecoveries, loadReport),
    serve(routes.listLapses, listLapses),
    serve(routes.exportRecoveries, async (reading, query, { reply, language }) => {
      const report = await loadMonth(reading, await loadReportPeriod(reading, query));
      return sendCsv(reply, `recoveries-${report.month}.csv`, reportAsRows(report, language));
    }),
  ],
};
