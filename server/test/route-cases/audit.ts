import { exportAudit, listAudit } from '@bellwether/contract/audit/routes';
import { routeCase } from '../support/route-case';

export default [listAudit, exportAudit].map((route) =>
  routeCase(route, ({ harbor }) => ({ locationId: harbor.id })),
);
