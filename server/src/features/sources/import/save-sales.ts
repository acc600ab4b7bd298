import { monthOf } from '@bellwether/contract/days';
import type { Warning } from '@bellwether/contract/sources/imports';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../core/database/open-database';
import { planAfresh } from '../../../core/database/prepared-statements';
import type { Writing } from '../../../core/runtime';
import { SALE_LAYOUT } from '../plan/batches';
import type { SalesPlan } from '../plan/plan-types';
import type { StoredSource } from '../queries';
import type { Edge } from '../reader/sale-rows';
import { loadMonthsOfSales, recountSales, type SalesDay } from './daily-sales';
import { rowsIn } from './rows-in';
import type { Saved, Saving } from './saving';

function replacedBy({ saleIds, span }: SalesPlan): RawBuilder<boolean> {
  // PostgreSQL hashes a list that it sees when planning. A join could compare every pair if its statistics are stale.
  if (saleIds) return sql`external_id = any(${saleIds}) ${planAfresh}`;
  if (!span) return sql`false`;
  const timeOf = ({ instant }: Edge): Date | null => (instant === null ? null : new Date(instant));
  // Times decide where both sides have them, and else whole days. A chain's zones can differ by a day.
  return sql`sold_on between ${span.first.day}::date - 1 and ${span.last.day}::date + 1
    and coalesce(sold_at >= ${timeOf(span.first)}, sold_on >= ${span.first.day})
    and coalesce(sold_at <= ${timeOf(span.last)}, sold_on <= ${span.last.day})`;
}

export async function deleteSales(
  db: Db,
  sourceId: string,
  which: RawBuilder<boolean> = sql`true`,
): Promise<SalesDay[]> {
  const { rows } = await sql<SalesDay>`
    with gone as (
      delete from sales
      where location_id = any(array(select location_id from source_locations where source_id = ${sourceId}))
        and source_id = ${sourceId} and ${which}
      returning location_id, sold_on
    )
    select distinct * from gone
  `.execute(db);
  return rows;
}

async function insertSales(db: Db, sourceId: string, batch: string): Promise<SalesDay[]> {
  const { rows } = await sql<SalesDay>`
    with added as (
      insert into sales (source_id, location_id, sold_on, sold_at, external_id, net_amount)
      select ${sourceId}, location_id, day, timestamptz 'epoch' + instant * interval '1 millisecond', sale_id, amount - refunded
      from ${rowsIn(batch, SALE_LAYOUT)} sale
      returning location_id, sold_on
    )
    select distinct * from added
  `.execute(db);
  return rows;
}

/** Notes each overlap as accepted, which stands only if the import is confirmed. So a pair is asked about once. */
async function warnOfOverlaps(
  db: Db,
  source: StoredSource,
  { span, locationIds }: SalesPlan,
): Promise<Warning[]> {
  if (!span) return [];
  const { rows } = await sql<{ id: string; name: string }>`
    select distinct sources.id, name from source_locations fed join sources on sources.id = fed.source_id
    where fed.location_id = any(${locationIds}) and kind = 'sales' and sources.id <> all (${[source.id, ...source.acceptedOverlaps]})
      and ${source.id} <> all (accepted_overlaps)
      and exists (
        select from sales where location_id = fed.location_id and source_id = fed.source_id
          and sold_on between ${span.first.day} and ${span.last.day}
      )
  `.execute(db);
  if (rows.length === 0) return [];
  const acceptedOverlaps = [...source.acceptedOverlaps, ...rows.map(({ id }) => id)];
  await db.updateTable('sources').set({ acceptedOverlaps }).where('id', '=', source.id).execute();
  return rows.map(({ name }) => ({ type: 'overlapping_source', source: name }));
}

export async function saveSales(
  { db }: Writing,
  { source, way, fed, progress }: Saving,
  plan: SalesPlan,
): Promise<Saved> {
  progress.startSaving(plan.sales);
  // An archived location's rows are no longer read, so its sales must not be replaced by none.
  const replaced = await deleteSales(
    db,
    source.id,
    sql`location_id = any(${fed.map(({ id }) => id)}) and ${replacedBy(plan)}`,
  );
  const added = await progress.save(plan.sales, (batch) => insertSales(db, source.id, batch));
  const days = [replaced, ...added].flat();

  progress.reach('counting');
  const before = await loadMonthsOfSales(db, days);
  await recountSales(db, days);
  const after = await loadMonthsOfSales(db, days);

  const lowered = after.flatMap(({ locationId, month, currency, amount }, index): Warning[] => {
    const studio = fed.find(({ id }) => id === locationId);
    const was = before[index]?.amount ?? 0;
    if (way !== 'upload' || !studio || month >= monthOf(studio.today) || amount >= was) return [];
    return [
      { type: 'lowers_closed_month', location: studio.name, month, currency, before: was, after: amount },
    ];
  });
  return {
    figures: { sales: after.flatMap(({ locationId, ...month }) => (locationId ? [] : month)) },
    warnings: [...lowered, ...(await warnOfOverlaps(db, source, plan))],
  };
}
