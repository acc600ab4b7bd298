import * as routes from '@bellwether/contract/dashboard/routes';
import { sendCsv } from '../../core/http/send-csv';
import type { Endpoint } from '../../core/runtime';
import { serve } from '../../core/serve';
import { loadDashboard } from './load-dashboard';
import { loadPortfolio, portfolioAsRows } from './load-portfolio';
import { listMetrics, loadSetup } from './queries';

export const endpoints: Endpoint[] = [
  serve(routes.getDashboard, (reading, { locationId }) => loadDashboard(reading, locationId)),
  serve(routes.listMetrics, listMetrics),
  serve(routes.getPortfolio, (reading, { month }) => loadPortfolio(reading, month)),
  serve(routes.exportPortfolio, async (reading, { month }, { reply, language }) => {
    const portfolio = await loadPortfolio(reading, month);
    return sendCsv(reply, `portfolio-${portfolio.month}.csv`, portfolioAsRows(portfolio, language));
  }),
  serve(routes.getSetup, loadSetup),
];
