import { shiftDay, weekStartOf } from '@bellwether/contract/days';
import type { FrozenReturns } from '@bellwether/contract/members/schemas';
import { sql } from 'kysely';
import type { Scope } from '../../core/runtime';
import { loadLocation } from '../locations';
import { monthlyDues, sumsOfDues } from './plans';
import { isCountedAs } from './queries';

const WEEKS_AHEAD = 6;

export async function loadFrozenReturns(scope: Scope, locationId: string): Promise<FrozenReturns> {
  const { today, firstWeekday } = await loadLocation(scope, locationId);
  const thisWeek = weekStartOf(today, firstWeekday);
  const weekStarts = Array.from({ length: WEEKS_AHEAD }, (_unused, weeks) => shiftDay(thisWeek, 7 * weeks));
  const { rows } = await sql<FrozenReturns['weeks'][number]>`
    with frozen as materialized (
      select frozen_until, dues, ${monthlyDues} as monthly_dues
      from members where location_id = ${locationId} and ${isCountedAs('frozen')}
    )
    select week_start, count(frozen_until) as members, ${sumsOfDues}
    from unnest(${weekStarts}::date[]) week_start
    left join frozen on frozen_until between week_start and week_start + 6
    group by week_start order by week_start
  `.execute(scope.db);
  return { weeks: rows };
}
