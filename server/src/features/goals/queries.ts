import { firstDayOf, monthOf } from '@bellwether/contract/days';
import { GoalMetric, type Goal } from '@bellwether/contract/goals/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../../core/runtime';

const inGoalMonth = sql`between goal.starts_on and (goal.starts_on + interval '1 month - 1 day')::date`;
const days = sql`from daily_metrics where location_id = goal.location_id and date ${inGoalMonth}`;
const contacts = sql`from contact_logs where location_id = goal.location_id and contacted_on ${inGoalMonth}`;

const achieved = sql`coalesce(case goal.metric
  when 'sales_amount' then (select sum(sales_amount) ${days})
  when 'sales_count' then (select sum(sales_count) ${days})
  when 'contacts' then (select count(*) ${contacts} and voided_at is null)
  when 'recoveries' then (select count(*) ${contacts} and is_recovery)
end, 0)`;

/**
 * Each closed month with rollover on hands on max(0, target + carriedIn − achieved). Unrolled, that is the
 * largest running shortfall met while walking back along the chain of such months, which is what this sums.
 * The walk stops at the first month whose answer has been kept.
 */
const carriedIn = sql`(
  with recursive chain(starts_on, shortfall, is_kept) as (
    select asked.starts_on, 0::numeric, false
    union all
    select goal.starts_on, shortfall + coalesce(goal.carried_out, goal.target - ${achieved}), goal.carried_out is not null
    from chain, lateral (
      select * from goals where (location_id, metric) = (asked.location_id, asked.metric)
        and starts_on = (chain.starts_on - interval '1 month')::date and rollover limit 1
    ) goal
    where not is_kept
  )
  select max(shortfall) from chain
)`;

/** Adds their progress to rows of `goals`. Nothing carries into one until its month `has_begun`. */
export function withProgress(goals: RawBuilder<unknown>): RawBuilder<Goal> {
  return sql<Goal>`
    with asked as materialized (select goal.*, ${achieved} as achieved from (${goals}) goal),
    carried as materialized (select *, case when has_begun then ${carriedIn} else 0 end as carried_in from asked)
    select id, location_id, to_char(starts_on, 'YYYY-MM') as month, metric, target, rollover, achieved, carried_in,
      to_reach, achieved / to_reach as progress, greatest(0, to_reach - achieved) as remaining
    from carried, lateral (select target + carried_in as to_reach) whole
    order by metric`;
}

export async function loadGoals(
  { db }: Scope,
  locations: { id: string; today: string }[],
  month: string,
  metrics: readonly GoalMetric[] = GoalMetric.options,
): Promise<Goal[]> {
  const { rows } = await withProgress(sql`
    select goals.*, has_begun
    from unnest(
      ${locations.map(({ id }) => id)}::uuid[],
      ${locations.map(({ today }) => month <= monthOf(today))}::boolean[]
    ) as place(location_id, has_begun)
    join goals using (location_id)
    where starts_on = ${firstDayOf(month)} and metric = any(${metrics})
  `).execute(db);
  return rows;
}
