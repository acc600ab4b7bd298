import * as routes from '@bellwether/contract/files/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { deleteAttachment, renameAttachment } from './change-attachment';
import { listAttachments } from './queries';
import { sendAttachment } from './send-attachment';
import { clearChatFiles, loadStorage } from './storage';
import { uploadAttachment } from './upload-attachment';

export const endpoints: Endpoint[] = [
  serve(routes.uploadAttachment, (reading, _input, { request }) => uploadAttachment(reading, request)),
  serve(routes.downloadAttachment, sendAttachment),
  serve(routes.listAttachments, listAttachments),
  serve(routes.getStorage, (reading, { id }) => {
    reading.authorize(id);
    return loadStorage(reading, id);
  }),
  serveWrite(routes.clearChatFiles, clearChatFiles),
  serveWrite(routes.renameAttachment, renameAttachment),
  serveWrite(routes.deleteAttachment, deleteAttachment),
];
