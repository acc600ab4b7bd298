import { firstDayOf, monthOf } from '@bellwether/contract/days';
import { GoalMetric, type Goal } from '@bellwether/contract/goals/schemas';
import { sql } from 'kysely';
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
 * A month's goals with their progress. Each closed month with rollover on hands on
 * max(0, target + carriedIn − achieved). Unrolled, that is the largest running shortfall met while walking
 * back along the chain of such months, which is what this sums.
 */
export async function loadGoals(
  { db }: Scope,
  locations: { id: string; today: string }[],
  month: string,
  metrics: readonly GoalMetric[] = GoalMetric.options,
): Promise<Goal[]> {
  const { rows } = await sql<Goal>`
    with recursive asked as materialized (
      select goal.*, open_from, ${achieved} as achieved
      from unnest(
        ${locations.map(({ id }) => id)}::uuid[],
        ${locations.map(({ today }) => firstDayOf(monthOf(today)))}::date[]
      ) as place(location_id, open_from)
      join goals goal using (location_id)
      where goal.starts_on = ${firstDayOf(month)} and goal.metric = any(${metrics})
    ), chain as (
      select id, location_id, metric, starts_on, 0::numeric as shortfall from asked where starts_on <= open_from
      union all
      select chain.id, goal.location_id, goal.metric, goal.starts_on, shortfall + goal.target - ${achieved}
      from chain join goals goal on goal.location_id = chain.location_id and goal.metric = chain.metric
        and goal.starts_on = (chain.starts_on - interval '1 month')::date and goal.rollover
    ), carried as (
      select id, max(shortfall) as shortfall from chain group by id
    )
    select id, location_id, ${month}::text as month, metric, target, rollover, achieved, carried_in,
      to_reach, achieved / to_reach as progress, greatest(0, to_reach - achieved) as remaining
    from asked left join carried using (id),
      lateral (select coalesce(shortfall, 0) as carried_in) brought,
      lateral (select target + carried_in as to_reach) whole
    order by metric
  `.execute(db);
  return rows;
}
