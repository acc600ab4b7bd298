import type { Portfolio, PortfolioRow } from '@bellwether/contract/dashboard/schemas';
import { firstDayOf, lastDayOf } from '@bellwether/contract/days';
import type { Language } from '@bellwether/contract/language';
import { sql } from 'kysely';
import type { CsvRow } from '../../core/http/send-csv';
import type { Reading, Scope } from '../../core/runtime';
import { word } from '../../core/wording';
import { loadGoals } from '../goals';
import { currentMonthOf, loadLocationsFor } from '../locations';
import { loadFigures } from './queries';

type SalesTotal = Portfolio['totals']['sales'][number];

/** Summed by PostgreSQL, which keeps every cent. Only locations with a target count toward progress. */
async function totalSales({ db }: Scope, locations: PortfolioRow[]): Promise<SalesTotal[]> {
  const { rows } = await sql<SalesTotal>`
    select currency, sum(amount) as sales_amount, sum(target) as sales_target,
      sum(amount) filter (where target is not null) / sum(target) as progress
    from unnest(
      ${locations.map((row) => row.currency)}::text[],
      ${locations.map((row) => row.salesAmount)}::numeric[],
      ${locations.map((row) => row.salesTarget)}::numeric[]
    ) as location(currency, amount, target)
    group by currency order by count(*) desc, currency
  `.execute(db);
  return rows;
}

export async function loadPortfolio(reading: Reading, askedMonth: string | undefined): Promise<Portfolio> {
  const locations = await loadLocationsFor(reading, reading.actor);
  const month = askedMonth ?? currentMonthOf(locations, reading.now);
  const span = { from: firstDayOf(month), to: lastDayOf(month) };
  const [figures, goals] = await Promise.all([
    loadFigures(
      reading,
      locations.map((location) => ({ ...location, ...span, locationId: location.id })),
    ),
    loadGoals(reading, locations, month, ['sales_amount']),
  ]);

  const goalAt = new Map(goals.map((goal) => [goal.locationId, goal]));
  const rows = figures.map((row): PortfolioRow => {
    const goal = goalAt.get(row.locationId);
    return { ...row, salesTarget: goal?.toReach ?? null, progress: goal?.progress ?? null };
  });
  const total = (count: Exclude<keyof Portfolio['totals'], 'sales'>): number =>
    rows.reduce((sum, row) => sum + (row[count] ?? 0), 0);
  return {
    month,
    rows,
    totals: {
      activeMembers: total('activeMembers'),
      frozenMembers: total('frozenMembers'),
      lapsedMembers: total('lapsedMembers'),
      contacts: total('contacts'),
      sales: await totalSales(reading, rows),
    },
  };
}

const COLUMNS = [
  'name',
  'activeMembers',
  'frozenMembers',
  'lapsedMembers',
  'contacts',
  'currency',
  'salesAmount',
  'salesTarget',
] as const;

export function portfolioAsRows({ rows, totals }: Portfolio, language: Language): CsvRow[] {
  const heading = (key: string): string => word(language, `exports.portfolio.${key}`);
  const totalRows = totals.sales.map((sales, index) => ({
    ...(index === 0 && totals),
    ...sales,
    name: heading('total'),
  }));
  return [
    COLUMNS.map(heading),
    ...[...rows, ...totalRows].map((row) => COLUMNS.map((column) => row[column] ?? null)),
  ];
}
