import { firstDayOf, monthOf } from '@bellwether/contract/days';
import { sql } from 'kysely';
import { after, DAY_MS } from '../../core/calendar';
import type { Db } from '../../core/database/open-database';
import type { Job, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { withProgress } from './queries';

// What closed months hand on is kept only to shorten reads, which are right with or without it.

const isUnkept = sql<boolean>`rollover and carried_out is null`;

/** Call it after changing the sales or contacts of days that may belong to a closed month. */
export async function forgetShortfalls(db: Db, days: { locationId: string; day: string }[]): Promise<void> {
  // It writes the unkept ones too, so that their locks hold the job off until the change is committed.
  await sql`
    update goals set carried_out = null from (
      select "locationId", date_trunc('month', min(day))::date as first_month
      from json_to_recordset(${JSON.stringify(days)}) as given("locationId" uuid, day date) group by "locationId"
    ) changed
    where location_id = "locationId" and starts_on >= first_month
  `.execute(db);
}

async function keepMonth({ db }: Writing, startsOn: string): Promise<void> {
  const locked = await db
    .selectFrom('goals')
    .select('id')
    .where(isUnkept)
    .where('startsOn', '=', startsOn)
    .forUpdate()
    .skipLocked()
    .execute();
  const closed = sql`select *, true as has_begun from goals where id = any(${locked.map(({ id }) => id)})`;
  await sql`
    update goals set carried_out = remaining from (${withProgress(closed)}) closed where goals.id = closed.id
  `.execute(db);
}

export const keepShortfalls: Job = {
  name: 'keep-shortfalls',
  cron: '7,22,37,52 * * * *',
  async run(scope) {
    // A month that ended a day ago in UTC has ended everywhere.
    const openFrom = firstDayOf(monthOf(after(scope.now, -DAY_MS).toISOString()));
    const months = await scope.db
      .selectFrom('goals')
      .select('startsOn')
      .distinct()
      .where(isUnkept)
      .where('startsOn', '<', openFrom)
      .orderBy('startsOn')
      .execute();
    for (const { startsOn } of months) await transact(scope, (work) => keepMonth(work, startsOn));
  },
};
