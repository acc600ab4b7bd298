import { shiftDayByMonths } from '@bellwether/contract/days';
import type { ReportQuery } from '@bellwether/contract/recoveries/routes';
import type { RecoveryFigures, RecoveryLine, RecoveryReport } from '@bellwether/contract/recoveries/schemas';
import { sql } from 'kysely';
import type { Reading, Scope } from '../../core/runtime';
import { monthlyDues, sumsOfDues } from '../members';
import { loadReportPeriod, type ReportPeriod } from './report-period';
import { countsOfFigures, FIGURES, selectLapses, type Period } from './select-lapses';

const TREND_MONTHS = 6;

type Tally = Omit<RecoveryFigures, 'rate' | 'rateAfterContact' | 'rateWithoutContact'>;

/** A location's, or a staff member's with their name. The total has no id. */
type TallyRow = Tally & { id: string | null; staffName: string | null };

const NO_LAPSES: Tally = {
  lapsed: 0,
  contacted: 0,
  rebooked: 0,
  cancelled: 0,
  cameBack: 0,
  cameBackAfterContact: 0,
  cameBackWithoutContact: 0,
  daysToFirstContact: null,
  dues: [],
};

const shareOf = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

function withRates(tally: Tally = NO_LAPSES): RecoveryFigures {
  return {
    ...tally,
    rate: shareOf(tally.cameBack, tally.lapsed),
    rateAfterContact: shareOf(tally.cameBackAfterContact, tally.contacted),
    rateWithoutContact: shareOf(tally.cameBackWithoutContact, tally.lapsed - tally.contacted),
  };
}

export async function tallyLapses({ db }: Scope, period: Period): Promise<Map<string | null, TallyRow>> {
  const eachLine = sql`grouping sets ((), location_id, staff_id) having staff_id is not null or grouping(staff_id) = 1`;
  const { rows } = await sql<TallyRow>`
    with lapse as materialized (${selectLapses(period)}),
    counted as (
      select coalesce(location_id, staff_id) as id, ${countsOfFigures},
        percentile_cont(0.5) within group (order by greatest(first_contact_on - lapsed_on, 0))
          filter (where ${FIGURES.contacted}) as days_to_first_contact
      from lapse group by ${eachLine}
    ), returned as materialized (
      select lapse.location_id, staff_id, currency, dues, ${monthlyDues} as monthly_dues
      from lapse, lateral (select * from members where id = member_id and dues is not null limit 1) members
      join locations on locations.id = members.location_id
      where ${FIGURES.cameBack}
    ), paid as (
      select id, json_agg(
        json_build_object('currency', currency, 'monthlyDues', monthly_dues, 'otherDues', other_dues) order by currency
      ) as dues
      from (
        select coalesce(location_id, staff_id) as id, currency, ${sumsOfDues} from returned group by currency, ${eachLine}
      ) sums group by id
    )
    select counted.*, coalesce(dues, '[]') as dues, (select name from users where id = counted.id) as staff_name
    from counted left join paid on array[paid.id] = array[counted.id]
    order by staff_name, id
  `.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadTrend({ db }: Scope, period: Period): Promise<RecoveryReport['trend']> {
  const from = shiftDayByMonths(period.from, 1 - TREND_MONTHS);
  const { rows } = await sql<RecoveryReport['trend'][number]>`
    select to_char(first_day, 'YYYY-MM') as month, ${countsOfFigures}
    from generate_series(${from}::timestamp, ${period.to}, '1 month') first_day
    left join (${selectLapses({ ...period, from })}) lapse
      on ${FIGURES.cameBack} and date_trunc('month', came_back_on::timestamp) = first_day
    group by first_day order by first_day
  `.execute(db);
  return rows;
}

export async function loadMonth(
  scope: Scope,
  { month, locations, ...period }: ReportPeriod,
): Promise<Omit<RecoveryReport, 'trend'>> {
  const tallies = await tallyLapses(scope, period);
  return {
    ...withRates(tallies.get(null)),
    month,
    byLocation: locations.map(({ id, name }) => ({ ...withRates(tallies.get(id)), id, name })),
    byStaff: [...tallies.values()].flatMap(({ id, staffName, ...tally }): RecoveryLine[] =>
      id && staffName !== null ? [{ ...withRates(tally), id, name: staffName }] : [],
    ),
  };
}

export async function loadReport(reading: Reading, query: ReportQuery): Promise<RecoveryReport> {
  const period = await loadReportPeriod(reading, query);
  const [month, trend] = await Promise.all([loadMonth(reading, period), loadTrend(reading, period)]);
  return { ...month, trend };
}
