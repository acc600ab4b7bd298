import type * as routes from '@bellwether/contract/chat/routes';
import type { FoundMessage, Message } from '@bellwether/contract/chat/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { loadPlaceIn } from './access';
import { selectMessages } from './select-messages';
import { threadsOf, type OwnThread } from './thread-queries';

export async function listMessages(
  reading: Reading,
  { id, before, ...paging }: Parsed<typeof routes.listMessages>,
): Promise<Page<Message>> {
  await loadPlaceIn(reading, id);
  let query = selectMessages(reading.db).where('threadId', '=', id);
  if (before !== undefined) query = query.where('seq', '<', before);
  return fetchPage(query, paging, ['seq'], 'desc');
}

export async function listMessageChanges(
  reading: Reading,
  { id, after, ...paging }: Parsed<typeof routes.listMessageChanges>,
): Promise<Page<Message>> {
  await loadPlaceIn(reading, id);
  return fetchPage(
    selectMessages(reading.db).where('threadId', '=', id).where('revision', '>', after),
    paging,
    ['revision'],
  );
}

/** The messages of all the caller's threads. */
export function selectReadableMessages({
  db,
  actor,
}: Reading): SelectQueryBuilder<DB & { own: OwnThread }, 'messages' | 'own', FoundMessage> {
  return selectMessages(db)
    .innerJoin(threadsOf(actor.id), 'own.id', 'threadId')
    .select('own.name as threadName');
}

export function searchMessages(
  reading: Reading,
  { search, ...paging }: Parsed<typeof routes.searchMessages>,
): Promise<Page<FoundMessage>> {
  const found = selectReadableMessages(reading).where(sql<boolean>`words @@ word_starts(${search})`);
  return fetchPage(found, paging, ['createdAt', 'messages.id'], 'desc');
}
