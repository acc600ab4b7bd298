import * as routes from '@bellwether/contract/files/routes';
import { DONE } from '@bellwether/contract/primitives';
import { matchesSearch } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { authorizeOwner, loadAttachmentFor } from './access';
import { removeAttachments } from './remove-attachments';
import { sendAttachment } from './send-attachment';
import { clearChatFiles, loadStorage } from './storage';
import { uploadAttachment } from './upload-attachment';

export const endpoints: Endpoint[] = [
  serve(routes.uploadAttachment, (reading, _input, { request }) => uploadAttachment(reading, request)),
  serve(routes.downloadAttachment, sendAttachment),
  serve(routes.listAttachments, async (reading, { ownerType, ownerId, search, ...paging }) => {
    await authorizeOwner(reading, { ownerType, ownerId }, 'read');
    let query = reading.db
      .selectFrom('attachments')
      .selectAll()
      .where((row) => row.and({ ownerType, ownerId, isJoined: true }));
    if (search) query = query.where(matchesSearch('fileName', search));
    return fetchPage(query, paging, ['createdAt', 'id'], 'desc');
  }),
  serve(routes.getStorage, (reading, { id }) => {
    reading.authorize(id);
    return loadStorage(reading, id);
  }),
  serveWrite(routes.clearChatFiles, (work, { id, olderThanDays }) => {
    work.authorize(id);
    return clearChatFiles(work, id, olderThanDays);
  }),
  serveWrite(routes.renameAttachment, async (work, { id, fileName }) => {
    const before = await loadAttachmentFor(work, id, 'change');
    await work.db.updateTable('attachments').set({ fileName }).where('id', '=', id).execute();
    const after = { ...before, fileName };
    work.record('attachment.renamed', { before, after, audience: 'company' });
    return after;
  }),
  serveWrite(routes.deleteAttachment, async (work, { id }) => {
    await loadAttachmentFor(work, id, 'change');
    await removeAttachments(work, { ids: [id] });
    return DONE;
  }),
];
