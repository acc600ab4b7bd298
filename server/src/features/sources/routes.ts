import * as routes from '@bellwether/contract/sources/routes';
import { bearerToken } from '../../core/http/mount-endpoints';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { authorizeSources, loadSourceByToken, loadSourceFor } from './access';
import { getImport, listImports } from './history';
import { importExport, previewExport } from './import-export';
import { matchSource } from './match-source';
import { loadHeldPush, pushExport } from './push-export';
import { issuePushToken, revokePushToken } from './push-token';
import { listSources, toSource } from './queries';
import { receiveExport } from './receive-export';
import { removeSource } from './remove-source';
import { createSource, updateSource } from './save-source';
import { pull, syncSource } from './sync-source';

export const endpoints: Endpoint[] = [
  serve(routes.listSources, listSources),
  serve(routes.getSource, async (reading, { id }) =>
    toSource(await loadSourceFor(reading, id), reading.actor),
  ),
  serveWrite(routes.createSource, createSource),
  serveWrite(routes.updateSource, updateSource),
  serve(routes.removeSource, removeSource),
  serve(routes.listImports, listImports),
  serve(routes.getImport, (reading, { id }) => getImport(reading, id)),

  serve(routes.matchSource, async (reading, { locationId = null }, { request }) => {
    authorizeSources(reading, locationId);
    return receiveExport(request, 'upload', (file) => matchSource(reading, locationId, file));
  }),
  serve(routes.previewFile, async (reading, { id }, { request }) => {
    const source = await loadSourceFor(reading, id);
    return receiveExport(request, 'upload', (file) => previewExport(reading, source, file));
  }),
  serve(routes.importFile, async (reading, { id }, { request }) => {
    const source = await loadSourceFor(reading, id);
    return receiveExport(request, 'upload', (file) => importExport(reading, source, file));
  }),

  serve(routes.previewSync, async (reading, { id, way, ...answers }) => {
    const source = await loadSourceFor(reading, id);
    const deliver = way === 'pull' ? pull : loadHeldPush;
    return previewExport(reading, source, await deliver(reading, source, answers));
  }),
  serve(routes.syncSource, async (reading, { id, way, ...answers }) => {
    const source = await loadSourceFor(reading, id);
    if (way === 'pull') return syncSource(reading, source, answers);
    return importExport(reading, source, await loadHeldPush(reading, source, answers));
  }),

  serveWrite(routes.issuePushToken, issuePushToken),
  serveWrite(routes.revokePushToken, revokePushToken),
  serve(routes.pushToSource, async (scope, { id }, { request }) =>
    pushExport(scope, await loadSourceByToken(scope, id, bearerToken(request)), request),
  ),
];
