import type { Feature } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { sweepUploads } from './jobs';
import { endpoints } from './routes';

export { handOverAttachments, joinAttachments } from './join-attachments';
export { removeAttachments } from './remove-attachments';
export { shrinkPicture, THUMBNAIL_MIME } from './thumbnails';

export const files: Feature = {
  endpoints,
  jobs: [sweepUploads],
  attachmentOwners: {
    location: {
      async authorize({ actor }, locationId, use) {
        requireAccess(actor, use === 'read' ? 'documents.view' : 'documents.manage', locationId);
        return { locationId };
      },
    },
  },
  userColumns: { 'attachments.uploaded_by': 'kept' },
};
