import type * as routes from '@bellwether/contract/education/routes';
import type { CreditBalance, CreditEntry } from '@bellwether/contract/education/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql } from 'kysely';
import { matchesSearch } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import type { Reading, Scope } from '../../core/runtime';
import { reachLearner } from './access';

const BALANCE_FIELDS = [
  'id',
  'name',
  'photoUrl',
  sql<number>`(select coalesce(sum(delta), 0) from credit_entries where user_id = users.id)`.as('balance'),
] as const;

export function listBalances(
  { db }: Reading,
  { locationId, search, ...paging }: Parsed<typeof routes.listBalances>,
): Promise<Page<CreditBalance>> {
  let query = db
    .selectFrom('users')
    .select(BALANCE_FIELDS)
    .where('id', 'in', db.selectFrom('grants').select('userId').where('locationId', '=', locationId));
  if (search) query = query.where(matchesSearch('name', search));
  return fetchPage(query, paging, ['name', 'id']);
}

export function loadBalance({ db }: Scope, userId: string): Promise<CreditBalance> {
  return db.selectFrom('users').select(BALANCE_FIELDS).where('id', '=', userId).executeTakeFirstOrThrow();
}

export async function getBalance(reading: Reading, userId: string): Promise<CreditBalance> {
  await reachLearner(reading, userId, 'credits.award');
  return loadBalance(reading, userId);
}

export async function listCreditEntries(
  reading: Reading,
  { userId, ...paging }: Parsed<typeof routes.listCreditEntries>,
): Promise<Page<CreditEntry>> {
  await reachLearner(reading, userId, 'credits.award');
  const query = reading.db
    .selectFrom('creditEntries as entry')
    .innerJoin('users', 'users.id', 'entry.createdBy')
    .selectAll('entry')
    .select('users.name as createdByName')
    .where('userId', '=', userId);
  return fetchPage(query, paging, ['seq'], 'desc');
}
