import { sql, type RawBuilder } from 'kysely';
import { noteGrowth } from '../../../core/database/table-growth';
import type { Writing } from '../../../core/runtime';
import { addMembers, FACT_COLUMNS, noteNewMembers } from '../../members';
import { KNOWLEDGE_LAYOUT, MEMBER_LAYOUT } from '../plan/batches';
import type { RosterChanges } from '../plan/change-list';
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
  await noteNewMembers(work, changes.newMemberCount);
  await progress.save(changes.changedMembers, (batch) =>
    sql`
      update members set (${FACT_COLUMNS}, updated_at) = row(facts.*, ${now}::timestamptz)
      from ${factsIn(batch)} where members.id = facts.id
    `.execute(db),
  );
  await progress.save(changes.newKnowledge, (batch) =>
    sql`
      insert into source_members (source_id, member_id, knowledge)
      select ${sourceId}, learned.* from ${rowsIn(batch, KNOWLEDGE_LAYOUT)} learned
    `.execute(db),
  );
  await noteGrowth(db, changes.newMemberCount, 'source_members', ['memberId', 'sourceId']);
  await progress.save(changes.changedKnowledge, (batch) =>
    sql`
      update source_members set knowledge = learned.knowledge from ${rowsIn(batch, KNOWLEDGE_LAYOUT)} learned
      where source_members.member_id = learned.member_id and source_id = ${sourceId}
    `.execute(db),
  );
}
