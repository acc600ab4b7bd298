import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { sql } from 'kysely';
import type { Db } from '../../core/database/open-database';

// Callers hold the board's lock.

// Ranks grow as cards keep landing in one gap. It takes about a thousand such moves to get here.
const MAX_RANK_LENGTH = 200;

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

export async function rankAtEnd(db: Db, columnId: string): Promise<string> {
  const { rows } = await sql<{ rank: string | null }>`
    select max(rank) as rank from tasks where column_id = ${columnId}`.execute(db);
  return generateKeyBetween(rows[0]?.rank, null);
}

/** The rank that puts a card at this position among a column's other cards. */
export async function rankAt(db: Db, columnId: string, position: number, cardId: string): Promise<string> {
  const { rows } = await sql<{ rank: string }>`
    select rank from tasks where column_id = ${columnId} and id <> ${cardId}
    order by rank offset ${Math.max(position - 1, 0)} limit 2`.execute(db);
  if (rows.length === 0) return rankAtEnd(db, columnId);
  const [above, below] = position === 0 ? [undefined, ...rows] : rows;
  const rank = generateKeyBetween(above?.rank, below?.rank);
  if (rank.length <= MAX_RANK_LENGTH) return rank;

  await rankAfresh(db, columnId, await loadCardIds(db, columnId));
  return rankAt(db, columnId, position, cardId);
}
