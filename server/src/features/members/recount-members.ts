import { sql } from 'kysely';
import { lockByName } from '../../core/database/expressions';
import type { Writing } from '../../core/runtime';
import { countedAs } from './queries';

/** Writes the member counts into the DailyMetric of the day that was last synced. */
export async function recountMembers({ db, announce }: Writing, locationId: string): Promise<void> {
  // Taken before counting, so that the last to commit has counted everyone else's change.
  await lockByName(db, `member counts ${locationId}`);
  await sql`
    insert into daily_metrics (location_id, date, active_members, frozen_members, lapsed_members)
    select id, members_as_of, counts.* from locations, lateral (
      select count(*) filter (where ${countedAs} = 'active'),
        count(*) filter (where ${countedAs} = 'frozen'),
        count(*) filter (where status = 'lapsed')
      from members where location_id = locations.id
    ) counts
    where id = ${locationId} and members_as_of is not null
    on conflict (location_id, date) do update set (active_members, frozen_members, lapsed_members)
      = (excluded.active_members, excluded.frozen_members, excluded.lapsed_members)
  `.execute(db);
  announce('figures', { locationId });
}
