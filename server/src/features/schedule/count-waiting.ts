import { can } from '@bellwether/contract/permissions';
import { mayDecideTimeOff } from '@bellwether/contract/schedule/rules';
import { sql } from 'kysely';
import type { Reading } from '../../core/runtime';

/** Other people's open coverage requests and, for an approver, what waits for a decision. */
export async function countWaiting({ db, actor, now }: Reading, locationId: string): Promise<number> {
  const { rows } = await sql<{ state: 'open' | 'claimed' | 'pending'; userId: string }>`
    select request.state::text, requester_id as user_id
    from coverage_requests request join shifts on shifts.id = shift_id
    where request.location_id = ${locationId} and is_undecided and shifts.end > ${now}
    union all
    select state::text, user_id from time_off_requests where location_id = ${locationId} and is_undecided
  `.execute(db);
  return rows.filter(({ state, userId }) => {
    if (state === 'pending') return mayDecideTimeOff(actor, { userId, locationId });
    return state === 'open' ? userId !== actor.id : can(actor, 'schedule.approve', locationId);
  }).length;
}
