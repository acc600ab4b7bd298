import { firstDayOf, lastDayOf } from '@bellwether/contract/days';
import type * as routes from '@bellwether/contract/members/routes';
import type { ContactLog, MemberStatus } from '@bellwether/contract/members/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { locateMember } from './access';

export function selectContactLogs(
  db: Db,
): SelectQueryBuilder<DB, 'contactLogs', ContactLog & { absence: number; memberStatus: MemberStatus }> {
  return db
    .selectFrom('contactLogs')
    .selectAll()
    .select([
      sql<string>`(select name from members where id = member_id)`.as('memberName'),
      sql<string>`(select name from users where id = user_id)`.as('userName'),
    ]);
}

export async function listContactLogs(
  reading: Reading,
  { memberId, locationId, month, ...paging }: Parsed<typeof routes.listContactLogs>,
): Promise<Page<ContactLog>> {
  let query = selectContactLogs(reading.db);
  if (memberId) {
    reading.authorize((await locateMember(reading, memberId)).locationId);
    query = query.where('memberId', '=', memberId);
  } else query = query.where('voidedAt', 'is', null);
  if (locationId) query = query.where('locationId', '=', locationId);
  if (month) query = query.where((row) => row.between('contactedOn', firstDayOf(month), lastDayOf(month)));
  return fetchPage(query, paging, ['contactedOn', 'createdAt', 'arrival'], 'desc');
}
