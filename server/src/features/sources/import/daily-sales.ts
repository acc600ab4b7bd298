import type { MonthOfSales } from '@bellwether/contract/sources/imports';
import { sql } from 'kysely';
import type { Db } from '../../../core/database/open-database';
import { forgetShortfalls } from '../../goals';

export interface SalesDay {
  locationId: string;
  soldOn: string;
}

/** Fills these days' DailyMetric from the sales of all sources. */
export async function recountSales(db: Db, days: SalesDay[]): Promise<void> {
  const { rows: changed } = await sql<{ locationId: string; day: string }>`
    insert into daily_metrics (location_id, date, sales_amount, sales_count)
    select day.*, totals.*
    from (select distinct * from json_to_recordset(${JSON.stringify(days)}) as day("locationId" uuid, "soldOn" date)) day,
    lateral (
      select coalesce(sum(net), 0), count(*) filter (where net > 0) from (
        select sum(net_amount) as net from sales where location_id = "locationId" and sold_on = "soldOn"
        group by source_id, external_id collate "C", case when external_id is null then id end
      ) sale
    ) totals
    on conflict (location_id, date) do update
      set (sales_amount, sales_count) = (excluded.sales_amount, excluded.sales_count)
      where (daily_metrics.sales_amount, daily_metrics.sales_count) <> (excluded.sales_amount, excluded.sales_count)
    returning location_id, date as day
  `.execute(db);
  await forgetShortfalls(db, changed);
}

/** The whole months that these days fall in: each location's, and under a null location their sum by currency. */
export async function loadMonthsOfSales(
  db: Db,
  days: SalesDay[],
): Promise<(MonthOfSales & { locationId: string | null })[]> {
  const { rows } = await sql<MonthOfSales & { locationId: string | null }>`
    select "locationId" as location_id, to_char(first_day, 'YYYY-MM') as month, currency,
      coalesce(sum(sales_amount), 0) as amount, coalesce(sum(sales_count), 0) as count
    from (
      select distinct "locationId", date_trunc('month', "soldOn")::date as first_day
      from json_to_recordset(${JSON.stringify(days)}) as day("locationId" uuid, "soldOn" date)
    ) months
    join locations on id = "locationId"
    left join daily_metrics on location_id = id and date >= first_day and date < (first_day + interval '1 month')::date
    group by first_day, currency, rollup ("locationId")
    order by first_day, currency, "locationId"
  `.execute(db);
  return rows;
}
