import { SLIPPING } from '@bellwether/contract/members/rules';
import { sql } from 'kysely';
import type { Writing } from '../../core/runtime';

/** Marks the active members who have stayed away far longer than is their habit, and unmarks the rest. */
export async function settleSlipping({ db }: Writing, locationId: string, today: string): Promise<void> {
  await sql`
    with slipping as (
      select id, round(7 / usual_gap, 2) as per_week
      from members, lateral (
        select count(*) as visits, max(visited_on) - min(visited_on) as span from visits
        where member_id = members.id and visited_on >= last_visit - ${7 * SLIPPING.habitWeeks}::integer
      ) habit, lateral (select span / nullif(visits - 1.0, 0) as usual_gap) pace
      where location_id = ${locationId} and status = 'active'
        and ${today}::date - last_visit >= ${SLIPPING.leastDaysAway}
        and ${today}::date - last_visit >= ${SLIPPING.missedVisits} * usual_gap
        and visits >= ${SLIPPING.leastVisits} and span >= ${7 * SLIPPING.leastWeeks}
    ), marked as (
      select id from members where location_id = ${locationId} and usual_visits_per_week is not null
    )
    update members set (usual_visits_per_week, absence, follow_up_on) = (
      -- Coming back ends the spell away, and with it the follow-ups.
      select per_week, absence + is_back::integer, case when not is_back then follow_up_on end
      from (select per_week is null and status = 'active' as is_back) spell
    )
    from (select * from slipping full join marked using (id)) judged
    where members.id = judged.id and usual_visits_per_week is distinct from per_week
  `.execute(db);
}
