import { sql, type RawBuilder } from 'kysely';
import type { Writing } from '../../../core/runtime';
import { addMembers, FACT_COLUMNS } from '../../members';
import { KNOWLEDGE_LAYOUT, MEMBER_LAYOUT } from '../plan/batches';
import type { RosterChanges } from '../plan/roster';
import type { Progress } from './progress';
import { rowsIn } from './rows-in';

function factsIn(batch: string): RawBuilder<unknown> {
  return sql`(
    select id, location_id, coalesce(external_id, '') as external_id, name, email, phone, plan, dues, joined_on,
      standing, frozen_until, last_visit
    from ${rowsIn(batch, MEMBER_LAYOUT)} given
  ) facts`;
}

export async function saveRoster(
  work: Writing,
  sourceId: string,
  changes: RosterChanges,
  progress: Progress,
): Promise<void> {
  const { db, now } = work;
  for (const { studio, batches, haveVisited } of changes.newcomers) {
    await progress.save(batches, (batch) => addMembers(work, studio, factsIn(batch), haveVisited));
  }
  await progress.save(changes.changedMembers, (batch) =>
    sql`
      update members set (${FACT_COLUMNS}, updated_at) = row(facts.*, ${now}::timestamptz)
      from ${factsIn(batch)} where members.id = facts.id
    `.execute(db),
  );
  await progress.save(changes.knowledge, (batch) =>
    sql`
      insert into source_members (source_id, member_id, knowledge)
      select ${sourceId}, learned.* from ${rowsIn(batch, KNOWLEDGE_LAYOUT)} learned
      on conflict (member_id, source_id) do update set knowledge = excluded.knowledge
    `.execute(db),
  );
}
