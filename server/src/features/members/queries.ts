import { shiftDay } from '@bellwether/contract/days';
import type * as routes from '@bellwether/contract/members/routes';
import type { Member, MemberCounts, MemberStatus } from '@bellwether/contract/members/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage } from '../../core/database/paging';
import type { Reading, Scope } from '../../core/runtime';
import { loadLocation } from '../locations';
import { billingPeriod } from './plans';

/** In figures, a recovered member counts as active, or as frozen while the source says so. */
export const countedAs = sql<MemberStatus>`case when status <> 'recovered' then status
  when synced_status = 'frozen' then 'frozen' else 'active' end`;

export function isCountedAs(status: MemberStatus): Expression<boolean> {
  return sql<boolean>`status in (${status}, 'recovered') and ${countedAs} = ${status}`;
}

const isSlipping = sql<boolean>`usual_visits_per_week is not null`;

export function selectMembers(db: Db): SelectQueryBuilder<DB, 'members', Member> {
  return db
    .selectFrom('members')
    .select([
      'id',
      'locationId',
      'externalId',
      'name',
      'status',
      'lastVisit',
      'frozenUntil',
      'email',
      'phone',
      'plan',
      'dues',
      'joinedOn',
    ])
    .select(['doNotContact', 'dueOrder', 'lastOutcome', 'lastContactOn', 'lastContactBy', 'updatedAt'])
    .select([
      billingPeriod.as('billingPeriod'),
      sql<string | null>`nullif(due_order, 'infinity')`.as('dueOn'),
      sql<string | null>`(select name from users where id = last_contact_by)`.as('lastContactByName'),
      sql<Member['slipping']>`(
        select json_build_object('usualVisitsPerWeek', usual_visits_per_week, 'daysAway', members_as_of - last_visit)
        from locations where id = location_id and ${isSlipping})`.as('slipping'),
    ]);
}

/** Every word must be found, in any order. A phone number matches however it is punctuated. */
function matchesWords(search: string): Expression<boolean> {
  const isPhone = /^[\d\s().+-]+$/.test(search);
  const words = isPhone ? [search.replace(/\D/g, '') || search] : search.split(/[\s,]+/);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`search_text like all (array(select fold(unnest(${patterns}::text[]))))`;
}

export function listMembers(
  { db }: Reading,
  { locationId, status, withRecovered, returnWeek, search, ...paging }: Parsed<typeof routes.listMembers>,
): Promise<Page<Member>> {
  let query = selectMembers(db).where('locationId', '=', locationId);
  if (search) query = query.where(matchesWords(search));
  if (returnWeek)
    query = query.where((row) => row.between('frozenUntil', returnWeek, shiftDay(returnWeek, 6)));
  // Those nearest to lapsing come first.
  if (status === 'slipping')
    return fetchPage(query.where(isSlipping), paging, ['dueOrder', 'lastVisit', 'id']);

  if (status === 'never_contacted') query = query.where(sql<boolean>`is_never_contacted`);
  else if (status)
    query = withRecovered ? query.where(isCountedAs(status)) : query.where('status', '=', status);
  else if (!search) query = query.where('status', '<>', 'cancelled');
  return fetchPage(query, paging, ['dueOrder', 'name', 'id']);
}

/** Whether a row of `members` is still owed a follow-up on that day. The statuses are named for the index. */
export function isDueOn(day: string): Expression<boolean> {
  return sql<boolean>`status in ('active', 'frozen', 'lapsed') and due_order <= ${day}
    and last_contact_on is distinct from ${day}`;
}

export async function countMembers(reading: Reading, locationId: string): Promise<MemberCounts> {
  const { today, hasVisitData, visitsFrom, membersAsOf } = await loadLocation(reading, locationId);
  const count = (condition: Expression<unknown>): RawBuilder<number> =>
    sql<number>`(select count(*) from members where location_id = ${locationId} and ${condition})`;
  const counts = await reading.db
    .selectNoFrom([
      count(sql`status = 'lapsed'`).as('lapsed'),
      count(sql`status = 'frozen'`).as('frozen'),
      count(isSlipping).as('slipping'),
      count(isDueOn(today)).as('due'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, hasVisitData, hasVisitHistory: visitsFrom !== null, hasMembers: membersAsOf !== null };
}

export function countNeverContacted(
  { db }: Scope,
  locationIds: string[],
): Promise<{ locationId: string; count: number }[]> {
  return db
    .selectFrom('members')
    .select(({ fn }) => ['locationId', fn.countAll<number>().as('count')])
    .where('locationId', '=', anyOf(locationIds))
    .where(sql<boolean>`is_never_contacted`)
    .groupBy('locationId')
    .execute();
}

type StatusCounts = Record<Exclude<MemberStatus, 'recovered'>, number>;

/** The members of these locations together, as the figures count them. */
export async function countByStatus({ db }: Scope, locationIds: string[]): Promise<StatusCounts> {
  const rows = await db
    .selectFrom('members')
    .select(({ fn }) => [countedAs.as('counted'), fn.countAll<number>().as('count')])
    .where('locationId', '=', anyOf(locationIds))
    .groupBy('counted')
    .execute();
  return {
    active: 0,
    lapsed: 0,
    frozen: 0,
    cancelled: 0,
    ...Object.fromEntries(rows.map(({ counted, count }) => [counted, count])),
  };
}
