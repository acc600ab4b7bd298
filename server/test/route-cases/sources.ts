import * as routes from '@bellwether/contract/sources/routes';
import { SAMPLE_FEED_ORIGIN } from '../../../dev/server/sample-studio-feed';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';
import { addSource, formOf, sample } from '../support/sources';

const FILE = sample('sales-utc.csv');
const CHANGES_NOTHING = { unaudited: 'It changes nothing' };

const aSource = async (company: Company) => ({
  id: (await addSource(company, 'sales', { url: `${SAMPLE_FEED_ORIGIN}/studios/HY-01/sales` })).id,
});
const aFile = async (company: Company) => ({ ...(await aSource(company)), form: formOf(FILE) });

export default [
  routeCase(routes.listSources, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.getSource, aSource),
  routeCase(routes.createSource, ({ harbor }) => ({
    locationId: harbor.id,
    kind: 'sales' as const,
    name: 'Till',
  })),
  routeCase(routes.updateSource, async (company) => ({ ...(await aSource(company)), name: 'Till' })),
  routeCase(routes.removeSource, aSource),
  routeCase(
    routes.matchSource,
    ({ harbor }) => ({ locationId: harbor.id, form: formOf(FILE) }),
    CHANGES_NOTHING,
  ),
  routeCase(routes.previewFile, aFile, CHANGES_NOTHING),
  routeCase(routes.importFile, aFile),
  routeCase(routes.previewSync, aSource, CHANGES_NOTHING),
  routeCase(routes.syncSource, aSource),
  routeCase(routes.listImports, aSource),
  routeCase(routes.getImport, async (company) => ({
    id: (await (await addSource(company, 'sales')).upload(FILE)).id,
  })),
  routeCase(routes.issuePushToken, aSource),
  routeCase(routes.revokePushToken, aSource),
];
