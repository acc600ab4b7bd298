import { shiftDay } from '@bellwether/contract/days';
import { LAPSE_DAYS } from '@bellwether/contract/members/rules';
import { sql } from 'kysely';
import type { Writing } from '../../core/runtime';

/**
 * Notes when and how each lapse that is over ended. Recent returns are looked at again, since a members
 * list tells only of the latest visit, and a visits export that follows may show an earlier one.
 */
export async function settleLapses({ db }: Writing, locationId: string, today: string): Promise<void> {
  await sql`
    with ended as materialized (
      select lapses.id, member_id, synced_status, least(
        (select min(visited_on) from visits where member_id = members.id and visited_on >= away_from),
        case when last_visit >= away_from then last_visit end
      ) as first_visit
      from lapses join members on members.id = member_id,
        lateral (select lapsed_on - ${LAPSE_DAYS}::integer as away_from) spell
      where lapses.location_id = ${locationId} and ended_on >= ${shiftDay(today, -LAPSE_DAYS)} and (
        ending = 'came_back' or ending is null and (synced_status <> 'lapsed' or members.absence <> lapses.absence)
      )
    )
    update lapses set ended_on = least(first_visit, ${today}), ending = case
      when first_visit >= lapsed_on then 'came_back'
      when first_visit is not null or synced_status in ('active', 'lapsed') then 'mistaken'
      else synced_status::text::lapse_ending
    end
    from ended
    where (lapses.member_id, lapses.id) = (ended.member_id, ended.id) and least(first_visit, ${today}) < ended_on
  `.execute(db);
}
