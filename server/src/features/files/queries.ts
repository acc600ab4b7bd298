import type * as routes from '@bellwether/contract/files/routes';
import type { Attachment } from '@bellwether/contract/files/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { matchesSearch } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { authorizeOwner } from './access';

export async function listAttachments(
  reading: Reading,
  { ownerType, ownerId, search, ...paging }: Parsed<typeof routes.listAttachments>,
): Promise<Page<Attachment>> {
  await authorizeOwner(reading, { ownerType, ownerId }, 'read');
  let query = reading.db
    .selectFrom('attachments')
    .selectAll()
    .where((row) => row.and({ ownerType, ownerId, isJoined: true }));
  if (search) query = query.where(matchesSearch('fileName', search));
  return fetchPage(query, paging, ['createdAt', 'id'], 'desc');
}
