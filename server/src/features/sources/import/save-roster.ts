import { sql, type RawBuilder } from 'kysely';
import type { Writing } from '../../../core/runtime';
import type { RosterChanges } from '../plan/roster';
import type { Progress } from './progress';

const FACT_COLUMNS = sql`id, location_id, external_id, name, email, phone, plan, dues, joined_on, standing, frozen_until, last_visit`;

function factsIn(batch: string): RawBuilder<unknown> {
  return sql`json_to_recordset(${batch}) as facts(
    id uuid, "locationId" uuid, "externalId" text, name text, email text, phone text, plan text, dues numeric,
    "joinedOn" date, standing member_status, "frozenUntil" date, "lastVisit" date
  )`;
}

export async function saveRoster(
  { db, now }: Writing,
  sourceId: string,
  changes: RosterChanges,
  progress: Progress,
): Promise<void> {
  await progress.save(changes.newMembers, (batch) =>
    sql`insert into members (${FACT_COLUMNS}, updated_at) select facts.*, ${now} from ${factsIn(batch)}`.execute(
      db,
    ),
  );
  await progress.save(changes.changedMembers, (batch) =>
    sql`
      update members set (${FACT_COLUMNS}, updated_at) = row(facts.*, ${now}::timestamptz)
      from ${factsIn(batch)} where members.id = facts.id
    `.execute(db),
  );
  await progress.save(changes.knowledge, (batch) =>
    sql`
      insert into source_members (source_id, member_id, knowledge)
      select ${sourceId}, learned.* from json_to_recordset(${batch}) as learned("memberId" uuid, knowledge json)
      on conflict (member_id, source_id) do update set knowledge = excluded.knowledge
    `.execute(db),
  );
}
