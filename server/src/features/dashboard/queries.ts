import type * as routes from '@bellwether/contract/dashboard/routes';
import type { DailyMetric, Figures, Setup } from '@bellwether/contract/dashboard/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql } from 'kysely';
import { fetchPage } from '../../core/database/paging';
import type { Scope } from '../../core/runtime';

interface Span {
  locationId: string;
  from: string;
  to: string;
}

/** For each span, its contacts and sales, and the members as last measured by its end. */
export async function loadFigures<const Spans extends readonly Span[]>(
  { db }: Scope,
  spans: Spans,
): Promise<{ [Index in keyof Spans]: Spans[Index] & Figures }> {
  const { rows } = await sql<Figures>`
    select measured.*, sales.*, (
      select count(*) from contact_logs
      where location_id = span.location_id and contacted_on between first_day and last_day and voided_at is null
    ) as contacts
    from unnest(
      ${spans.map((span) => span.locationId)}::uuid[],
      ${spans.map((span) => span.from)}::date[],
      ${spans.map((span) => span.to)}::date[]
    ) with ordinality as span(location_id, first_day, last_day, position)
    left join lateral (
      select active_members, frozen_members, lapsed_members from daily_metrics
      where location_id = span.location_id and date <= last_day and active_members is not null
      order by date desc limit 1
    ) measured on true
    cross join lateral (
      select coalesce(sum(sales_amount), 0) as sales_amount, coalesce(sum(sales_count), 0) as sales_count
      from daily_metrics where location_id = span.location_id and date between first_day and last_day
    ) sales
    order by position
  `.execute(db);
  return rows.map((figures, index) => ({ ...spans[index], ...figures })) as {
    [Index in keyof Spans]: Spans[Index] & Figures;
  };
}

export function listMetrics(
  { db }: Scope,
  { locationId, from, to, ...paging }: Parsed<typeof routes.listMetrics>,
): Promise<Page<DailyMetric>> {
  let query = db.selectFrom('dailyMetrics').selectAll().where('locationId', '=', locationId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return fetchPage(query, paging, ['date']);
}

export function loadSetup({ db }: Scope): Promise<Setup> {
  return db
    .selectNoFrom([
      sql<boolean>`exists (select from locations where archived_at is null)`.as('location'),
      sql<boolean>`exists (select from locations where last_synced_at is not null)`.as('data'),
      sql<boolean>`exists (select from invites where invited_by is not null)
        or exists (select from memberships where role <> 'admin')`.as('team'),
      sql<boolean>`exists (select from goals)`.as('goal'),
    ])
    .executeTakeFirstOrThrow();
}
