import { MAX_CARDS } from '@bellwether/contract/tasks/schemas';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { sql, type RawBuilder } from 'kysely';
import type { Operand } from '../../core/database/expressions';
import type { Db } from '../../core/database/open-database';

// Callers hold the board's lock.

// Ranks grow as cards keep landing in one gap. It takes about a thousand such moves to get here.
const MAX_RANK_LENGTH = 200;

type Gap = [above: string | null, below: string | null];

export async function loadCardIds(db: Db, columnId: string): Promise<string[]> {
  const cards = await db
    .selectFrom('tasks')
    .select('id')
    .where('columnId', '=', columnId)
    .orderBy('rank')
    .execute();
  return cards.map(({ id }) => id);
}

/** Makes these a column's cards, in this order and with the shortest ranks. */
export async function rankAfresh(db: Db, columnId: string, cardIds: string[]): Promise<void> {
  const ranks = generateNKeysBetween(null, null, cardIds.length);
  await sql`
    update tasks set column_id = ${columnId}, rank = fresh.rank
    from unnest(${cardIds}::uuid[], ${ranks}::text[]) as fresh (id, rank) where tasks.id = fresh.id`.execute(
    db,
  );
}

/** The ranks on either side of a position among a column's cards, leaving out the one that is moving. */
export function gapAt(
  columnId: Operand<string>,
  position: Operand<number>,
  cardId: Operand<string> | null,
): RawBuilder<Gap> {
  const cardsAbove = sql`least(${position}::bigint, ${MAX_CARDS})::integer`;
  return sql<Gap>`(
    select array[ranks[least(${cardsAbove}, cardinality(ranks))], ranks[${cardsAbove} + 1]]
    from (select array_agg(rank order by rank) as ranks from tasks
      where column_id = ${columnId} and id is distinct from ${cardId}) others)`;
}

/** A rank in that gap, unless it has grown too narrow. */
export function rankIn([above, below]: Gap): string | undefined {
  const rank = generateKeyBetween(above, below);
  return rank.length <= MAX_RANK_LENGTH ? rank : undefined;
}

/** The rank that puts a card at this position, making room there if it must. */
export async function rankAt(
  db: Db,
  columnId: string,
  position: number,
  cardId: string | null,
): Promise<string> {
  const { gap } = await db
    .selectNoFrom(gapAt(columnId, position, cardId).as('gap'))
    .executeTakeFirstOrThrow();
  const rank = rankIn(gap);
  if (rank) return rank;
  await rankAfresh(db, columnId, await loadCardIds(db, columnId));
  return rankAt(db, columnId, position, cardId);
}
