import type * as routes from '@bellwether/contract/files/routes';
import type { Attachment } from '@bellwether/contract/files/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { Work } from '../../core/runtime';
import { loadAttachmentFor } from './access';
import { removeAttachments } from './remove-attachments';

export async function renameAttachment(
  work: Work,
  { id, fileName }: Parsed<typeof routes.renameAttachment>,
): Promise<Attachment> {
  const before = await loadAttachmentFor(work, id, 'change');
  await work.db.updateTable('attachments').set({ fileName }).where('id', '=', id).execute();
  const after = { ...before, fileName };
  work.record('attachment.renamed', { before, after, audience: 'company' });
  return after;
}

export async function deleteAttachment(
  work: Work,
  { id }: Parsed<typeof routes.deleteAttachment>,
): Promise<Done> {
  await loadAttachmentFor(work, id, 'change');
  await removeAttachments(work, { ids: [id] });
  return DONE;
}
