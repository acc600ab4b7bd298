import type * as routes from '@bellwether/contract/chat/routes';
import type { FoundMessage, Message } from '@bellwether/contract/chat/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { after, DAY_MS } from '../../core/calendar';
import { unseenId } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { loadPlaceIn } from './access';
import { selectMessages } from './select-messages';
import { threadsOf, type OwnThread } from './thread-queries';

const RECENT_MS = 30 * DAY_MS;

type MessageQuery = ReturnType<typeof selectMessages>;

/** One query reads and checks access, so only an empty page needs a second to tell why. */
async function readAsMember(
  reading: Reading,
  threadId: string,
  read: (messages: MessageQuery) => Promise<Page<Message>>,
): Promise<Page<Message>> {
  const [thread, user] = [unseenId(threadId), unseenId(reading.actor.id)];
  const isReader = sql<boolean>`exists (select from thread_readers where thread_id = ${thread} and user_id = ${user})`;
  const page = await read(selectMessages(reading.db).where('threadId', '=', thread).where(isReader));
  if (page.items.length === 0) await loadPlaceIn(reading, threadId);
  return page;
}

export function listMessages(
  reading: Reading,
  { id, before, ...paging }: Parsed<typeof routes.listMessages>,
): Promise<Page<Message>> {
  return readAsMember(reading, id, (messages) =>
    fetchPage(before === undefined ? messages : messages.where('seq', '<', before), paging, ['seq'], 'desc'),
  );
}

export function listMessageChanges(
  reading: Reading,
  { id, after: revision, ...paging }: Parsed<typeof routes.listMessageChanges>,
): Promise<Page<Message>> {
  return readAsMember(reading, id, (messages) =>
    fetchPage(messages.where('revision', '>', revision), paging, ['revision']),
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

export async function searchMessages(
  reading: Reading,
  { search, ...paging }: Parsed<typeof routes.searchMessages>,
): Promise<Page<FoundMessage>> {
  const find = (condition: Expression<boolean>): Promise<Page<FoundMessage>> =>
    fetchPage(selectReadableMessages(reading).where(condition), paging, ['createdAt', 'messages.id'], 'desc');
  const matches = sql<boolean>`words @@ (select word_starts(${search}))`;
  // The index of words is slow for a common one, which recent messages soon fill a page with. `is true` keeps it unused.
  const recent = await find(sql`(${matches}) is true and created_at > ${after(reading.now, -RECENT_MS)}`);
  return recent.nextCursor ? recent : find(matches);
}
