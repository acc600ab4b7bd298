import type { RecoveryFigure } from '@bellwether/contract/recoveries/schemas';
import { sql, type RawBuilder } from 'kysely';

export interface Period {
  locationIds: string[];
  from: string;
  to: string;
}

/** Which rows of `selectLapses` each figure counts. */
export const FIGURES: Record<RecoveryFigure, RawBuilder<boolean>> = {
  lapsed: sql`true`,
  contacted: sql`first_contact_on is not null`,
  rebooked: sql`rebooked_on is not null`,
  cancelled: sql`cancelled_on is not null`,
  cameBack: sql`came_back_on is not null`,
  cameBackAfterContact: sql`came_back_on is not null and first_contact_on is not null`,
  cameBackWithoutContact: sql`came_back_on is not null and first_contact_on is null`,
};

export const countsOfFigures = sql.join(
  Object.entries(FIGURES).map(
    ([figure, isCounted]) => sql`count(lapsed_on) filter (where ${isCounted}) as ${sql.ref(figure)}`,
  ),
);

/**
 * Every lapse that was open at some time in the period, with what happened in it. A contact made after
 * the member was already back, but before a sync had shown that, counts for nothing.
 */
export function selectLapses({ locationIds, from, to }: Period): RawBuilder<unknown> {
  return sql`
    select id, member_id, location_id, lapsed_on, first_contact_on, staff_id,
      case when first_rebooked_on >= ${from} then first_rebooked_on end as rebooked_on,
      case when ending = 'cancelled' and ended_on <= ${to} then ended_on end as cancelled_on,
      case when ending = 'came_back' and ended_on <= ${to} then ended_on end as came_back_on
    from lapses, lateral (
      select min(contacted_on) as first_contact_on,
        min(contacted_on) filter (where outcome = 'rebooked') as first_rebooked_on,
        (array_agg(user_id order by is_recovery desc, created_at desc))[1] as staff_id
      from contact_logs
      where member_id = lapses.member_id and absence = lapses.absence and member_status = 'lapsed'
        and voided_at is null and contacted_on <= least(ended_on, ${to})
    ) outreach
    where location_id = any(${locationIds}) and lapsed_on <= ${to} and ended_on >= ${from}
      and ending is distinct from 'mistaken'`;
}
