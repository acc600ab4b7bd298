import type { Plan, PlanBilling } from '@bellwether/contract/members/schemas';
import { sql } from 'kysely';
import type { Scope, Work } from '../../core/runtime';

const membersPlan = sql`from plans where plans.location_id = members.location_id and plans.name = members.plan`;

export const billingPeriod = sql<Plan['billingPeriod']>`(select billing_period ${membersPlan})`;

/** A row of `members`' dues by the month, or null until their plan's billing period is set. */
export const monthlyDues = sql<
  number | null
>`(select round(members.dues * payments_per_year / 12, 2) ${membersPlan})`;

/** Selects `Dues` from rows that have `dues` and `monthly_dues`. */
export const sumsOfDues = sql`coalesce(sum(monthly_dues), 0) as monthly_dues,
  coalesce(sum(dues) filter (where monthly_dues is null), 0) as other_dues`;

export async function listPlans({ db }: Scope, locationId: string): Promise<Plan[]> {
  const { rows } = await sql<Plan>`
    select location_id, plan as name, ${billingPeriod} as billing_period, count(*) as members,
      mode() within group (order by dues) as usual_dues
    from members where location_id = ${locationId} and plan is not null and status <> 'cancelled'
    group by location_id, plan order by count(*) desc, plan
  `.execute(db);
  return rows;
}

export async function savePlan(work: Work, plan: PlanBilling): Promise<PlanBilling> {
  const { locationId, name } = plan;
  const before = await work.db
    .selectFrom('plans')
    .selectAll()
    .where((row) => row.and({ locationId, name }))
    .forUpdate()
    .executeTakeFirst();
  const after = await work.db
    .insertInto('plans')
    .values(plan)
    .onConflict((existing) => existing.columns(['locationId', 'name']).doUpdateSet(plan))
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('plan.updated', { before, after });
  return after;
}
