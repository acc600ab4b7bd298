import type { Language } from '@bellwether/contract/language';
import type { DaysAtLocation } from '@bellwether/contract/schedule/schemas';
import { sql } from 'kysely';
import type { CsvRow } from '../../core/http/send-csv';
import type { Scope } from '../../core/runtime';
import { word } from '../../core/wording';

const COLUMNS = ['name', 'email', 'shifts', 'here', 'elsewhere', 'total'] as const;

/** A row for each person with a published shift at the location that starts on these days. */
export async function tabulateHours(
  { db }: Scope,
  { locationId, from, to }: DaysAtLocation,
  language: Language,
): Promise<CsvRow[]> {
  const counts = sql`day between ${from} and ${to} and state <> 'draft'`;
  const { rows } = await sql<Record<(typeof COLUMNS)[number], string | number>>`
    select name, email, shifts, round(here, 2) as here, round(total - here, 2) as elsewhere, round(total, 2) as total
    from (
      select assignee_id, count(*) as shifts, sum(hours) as here
      from shifts where location_id = ${locationId} and ${counts} group by assignee_id
    ) worked
    join users on users.id = worked.assignee_id
    cross join lateral (select sum(hours) as total from shifts where assignee_id = users.id and ${counts}) everywhere
    order by name, email`.execute(db);
  return [
    COLUMNS.map((column) => word(language, `exports.hours.${column}`)),
    ...rows.map((row) => COLUMNS.map((column) => row[column])),
  ];
}
