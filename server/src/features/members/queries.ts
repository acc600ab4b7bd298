import type * as routes from '@bellwether/contract/members/routes';
import type { Member, MemberCounts, MemberStatus } from '@bellwether/contract/members/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading, Scope } from '../../core/runtime';
import { loadLocation } from '../locations';

/** In figures, a recovered member counts as active, or as frozen while the source says so. */
export const countedAs = sql<MemberStatus>`case when status <> 'recovered' then status
  when synced_status = 'frozen' then 'frozen' else 'active' end`;

function selectMembers(db: Db): SelectQueryBuilder<DB, 'members', Member> {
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
      sql<string | null>`nullif(due_order, 'infinity')`.as('dueOn'),
      sql<string | null>`(select name from users where id = last_contact_by)`.as('lastContactByName'),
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
  { locationId, status, withRecovered, search, ...paging }: Parsed<typeof routes.listMembers>,
): Promise<Page<Member>> {
  let query = selectMembers(db).where('locationId', '=', locationId);
  if (status) query = query.where(withRecovered ? countedAs : 'status', '=', status);
  else if (!search) query = query.where('status', '<>', 'cancelled');
  if (search) query = query.where(matchesWords(search));
  return fetchPage(query, paging, ['dueOrder', 'name', 'id']);
}

export async function loadMemberFor(reading: Reading, id: string): Promise<Member> {
  const member = await selectMembers(reading.db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  reading.authorize(member.locationId);
  return member;
}

export async function countMembers(reading: Reading, locationId: string): Promise<MemberCounts> {
  const { today, hasVisitData, membersAsOf } = await loadLocation(reading, locationId);
  const counts = await reading.db
    .selectFrom('members')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'lapsed').as('lapsed'),
      fn.countAll<number>().filterWhere('status', '=', 'frozen').as('frozen'),
      fn.countAll<number>().filterWhere('dueOrder', '<=', today).as('due'),
    ])
    .where('locationId', '=', locationId)
    .where('status', 'in', ['lapsed', 'frozen'])
    .executeTakeFirstOrThrow();
  return { ...counts, hasVisitData, hasMembers: membersAsOf !== null };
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
