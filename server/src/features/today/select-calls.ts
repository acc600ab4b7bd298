import { CallReason, type Call } from '@bellwether/contract/today/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Scope } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { isDueOn, monthlyDues, selectMembers } from '../members';
import type { DueCall } from './deal-calls';

type RankedCall = Call & DueCall & { reasonOrder: number; duesOrder: number; daysOverdue: number };

export const CALL_ORDER = ['reasonOrder', 'duesOrder', 'daysOverdue', 'id'] satisfies (keyof RankedCall)[];
export const inCallOrder = sql.join(CALL_ORDER.map((column) => sql.ref(column)));

/** The follow-ups that are due at a location today. */
export function selectCalls(
  { db }: Scope,
  { id, today }: StoredLocation,
): SelectQueryBuilder<{ calls: RankedCall }, 'calls', object> {
  const isPromised = sql`last_outcome = 'interested' and follow_up_on <= ${today}`;
  const reason = sql<CallReason>`case
    when ${isPromised} then 'promised'
    when status = 'frozen' and follow_up_due(status, null, frozen_until, null, null) <= ${today} then 'freeze_ending'
    when is_never_contacted then 'new_lapse'
    else 'follow_up'
  end`;
  const calls = selectMembers(db)
    .select([
      'id as memberId',
      reason.as('reason'),
      sql<string | null>`case when ${isPromised} then last_contact_by end`.as('promisedBy'),
      sql<number>`array_position(${CallReason.options}::text[], ${reason})`.as('reasonOrder'),
      sql<number>`-coalesce(${monthlyDues}, dues, 0)`.as('duesOrder'),
      sql<number>`${today}::date - due_order`.as('daysOverdue'),
    ])
    .where('locationId', '=', id)
    .where(isDueOn(today));
  return db.selectFrom(calls.as('calls'));
}
