import { shiftDay } from '@bellwether/contract/days';
import { LAPSE_DAYS, RECOVERY_DAYS } from '@bellwether/contract/members/rules';
import { sql } from 'kysely';
import type { Writing } from '../../core/runtime';
import { recountMembers } from './recount-members';

/**
 * The one place where statuses are worked out. An import calls it once it has written what its source says
 * (`standing`, `last_visit`, `joined_on` and the location's `visits_from`). Only members who change are written.
 */
export async function settleMembers(
  work: Writing,
  { id: locationId, today }: { id: string; today: string },
): Promise<void> {
  const { visitsFrom, hasVisitData } = await work.db
    .updateTable('locations')
    .set({
      membersAsOf: today,
      hasVisitData: sql`visits_from is not null
        or exists (select from members where location_id = ${locationId} and last_visit is not null)`,
    })
    .where('id', '=', locationId)
    .returning(['visitsFrom', 'hasVisitData'])
    .executeTakeFirstOrThrow();
  const seenSince = shiftDay(today, -LAPSE_DAYS);

  await sql`
    with changes as (
      select id, synced_status as was, becomes, came_and_went
      from members, lateral (
        select case
          when standing in ('cancelled', 'frozen') then standing
          when last_visit >= ${seenSince} then 'active'
          when standing = 'lapsed' then 'lapsed'
          when not ${hasVisitData} then 'active'
          when last_visit is null and greatest(joined_on, ${visitsFrom}::date) >= ${seenSince} then 'active'
          else 'lapsed'
        end as becomes,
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
  await recountMembers(work, locationId);
}
