import type { Dashboard } from '@bellwether/contract/dashboard/schemas';
import { firstDayOf, monthOf, shiftDay, shiftDayByMonths, weekStartOf } from '@bellwether/contract/days';
import type { Problem } from '@bellwether/contract/errors';
import { can } from '@bellwether/contract/permissions';
import { sql } from 'kysely';
import { localDay } from '../../core/calendar';
import type { Reading, Scope } from '../../core/runtime';
import { loadGoals } from '../goals';
import { loadLocation, type StoredLocation } from '../locations';
import { loadFigures } from './queries';

const TREND_WEEKS = 12;

async function loadFrozenTrend(
  { db }: Scope,
  { id, today, firstWeekday }: StoredLocation,
): Promise<Dashboard['frozenTrend']> {
  const from = shiftDay(weekStartOf(today, firstWeekday), -7 * (TREND_WEEKS - 1));
  const { rows } = await sql<Dashboard['frozenTrend'][number]>`
    select distinct on (week_start) date - (date - ${from}::date) % 7 as week_start, frozen_members
    from daily_metrics
    where location_id = ${id} and date between ${from} and ${today} and frozen_members is not null
    order by week_start, date desc
  `.execute(db);
  return rows;
}

export async function loadDashboard(reading: Reading, locationId: string): Promise<Dashboard> {
  const location = await loadLocation(reading, locationId);
  const { today, lastSyncedAt, timezone } = location;
  const monthAgo = shiftDayByMonths(today, -1);
  const [[thisMonth, lastMonth], [salesGoal = null], frozenTrend] = await Promise.all([
    loadFigures(reading, [
      { locationId, from: firstDayOf(monthOf(today)), to: today },
      { locationId, from: firstDayOf(monthOf(monthAgo)), to: monthAgo },
    ]),
    loadGoals(reading, [location], monthOf(today), ['sales_amount']),
    loadFrozenTrend(reading, location),
  ]);
  return {
    ...location,
    ...thisMonth,
    lastMonth,
    salesGoal,
    frozenTrend,
    lastSyncedOn: lastSyncedAt && localDay(lastSyncedAt, timezone),
    syncError: can(reading.actor, 'sources.import', locationId)
      ? (location.syncError as Problem | null)
      : null,
  };
}
