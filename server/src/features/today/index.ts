import * as routes from '@bellwether/contract/today/routes';
import type { Feature } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadCallSettings, saveCallSettings } from './call-settings';
import { listPool, loadToday } from './load-today';

export const today: Feature = {
  endpoints: [
    serve(routes.getToday, (reading, { locationId }) => loadToday(reading, locationId)),
    serve(routes.listPool, listPool),
    serve(routes.getCallSettings, (reading, { locationId }) => loadCallSettings(reading, locationId)),
    serveWrite(routes.saveCallSettings, saveCallSettings),
  ],
};
