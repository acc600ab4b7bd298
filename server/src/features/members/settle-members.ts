import { shiftDay } from '@bellwether/contract/days';
import { LAPSE_DAYS, RECOVERY_DAYS } from '@bellwether/contract/members/rules';
import { sql, type RawBuilder } from 'kysely';
import { noteGrowth } from '../../core/database/table-growth';
import type { Writing } from '../../core/runtime';
import { recountMembers } from './recount-members';
import { settleLapses } from './settle-lapses';
import { settleSlipping } from './settle-slipping';

/** The columns of a member that the studio's sources give. */
export const FACT_COLUMNS = sql`id, location_id, external_id, name, email, phone, plan, dues, joined_on, standing, frozen_until, last_visit`;

interface SyncedLocation {
  id: string;
  today: string;
}

/**
 * The one place where statuses are worked out: from what the sources say (`standing`, `last_visit`, `joined_on` and
 * the location's `visits_from`), as of the location's today. It resolves to an expression over a member's columns.
 */
async function judgeAsOfToday(
  { db }: Writing,
  { id, today }: SyncedLocation,
  isBringingVisits = false,
): Promise<{ status: RawBuilder<unknown> }> {
  const { visitsFrom, hasVisitData } = await db
    .updateTable('locations')
    .set({
      membersAsOf: today,
      hasVisitData: sql`${isBringingVisits} or visits_from is not null
        or exists (select from members where location_id = ${id} and last_visit is not null)`,
    })
    .where('id', '=', id)
    .returning(['visitsFrom', 'hasVisitData'])
    .executeTakeFirstOrThrow();
  const seenSince = shiftDay(today, -LAPSE_DAYS);
  return {
    status: sql`case
      when standing in ('cancelled', 'frozen') then standing
      when last_visit >= ${seenSince} then 'active'
      when standing = 'lapsed' then 'lapsed'
      when not ${hasVisitData} then 'active'
      when last_visit is null and greatest(joined_on, ${visitsFrom}::date) >= ${seenSince} then 'active'
      else 'lapsed'
    end`,
  };
}

/** Adds the rows of `facts` with their statuses, which spares a long list being written twice. */
export async function addMembers(
  work: Writing,
  location: SyncedLocation,
  facts: RawBuilder<unknown>,
  haveVisited: boolean,
): Promise<void> {
  const { status } = await judgeAsOfToday(work, location, haveVisited);
  await sql`
    with added as (
      insert into members (${FACT_COLUMNS}, synced_status, status_since, updated_at)
      select ${FACT_COLUMNS}, ${status}, ${location.today}, ${work.now} from ${facts}
      returning id, location_id, status_since, synced_status, absence
    )
    insert into member_status_changes (member_id, location_id, changed_on, to_status, absence) select * from added
  `.execute(work.db);
}

/** Follows the last of the inserts, so that settling takes time in step with the list. */
export async function noteNewMembers({ db }: Writing, count: number): Promise<void> {
  await noteGrowth(db, count, 'members', ['locationId', 'status']);
  await noteGrowth(db, count, 'member_status_changes', ['locationId', 'toStatus']);
}

/** An import calls this once it has written what its source says. Only members who change are written. */
export async function settleMembers(work: Writing, location: SyncedLocation): Promise<void> {
  const { id: locationId, today } = location;
  const { status } = await judgeAsOfToday(work, location);

  await sql`
    with changes as (
      select id, synced_status as was, becomes, came_and_went
      from members, lateral (
        select ${status} as becomes,
        -- Between two imports far apart, a lapsed member can come back and lapse anew.
        coalesce(synced_status = 'lapsed' and last_visit >= status_since, false) as came_and_went
      ) judged
      where location_id = ${locationId} and (
        becomes is distinct from synced_status or came_and_went or rebooked_on < ${shiftDay(today, -RECOVERY_DAYS)}
      )
    ), settled as (
      update members set (synced_status, status_since, rebooked_on, absence, follow_up_on, updated_at) = (
        select becomes,
          case when is_change then ${today} else status_since end,
          case when stays_recovered then rebooked_on end,
          absence + absence_ends::integer,
          case when not absence_ends then follow_up_on end,
          ${work.now}::timestamptz
        from (
          select becomes is distinct from was or came_and_went as is_change,
            becomes in ('lapsed', 'frozen') and not came_and_went
              and (rebooked_on >= ${shiftDay(today, -RECOVERY_DAYS)}) is true as stays_recovered
        ) change,
        lateral (select (is_change and was <> 'active' and not stays_recovered) is true as absence_ends) ending
      )
      from changes where members.id = changes.id
      returning changes.*, absence
    )
    insert into member_status_changes (member_id, location_id, changed_on, from_status, to_status, absence)
    select id, ${locationId}, ${today}, was, becomes, absence
    from settled where becomes is distinct from was or came_and_went
  `.execute(work.db);
  await settleLapses(work, locationId, today);
  await settleSlipping(work, locationId, today);
  await recountMembers(work, locationId);
}
