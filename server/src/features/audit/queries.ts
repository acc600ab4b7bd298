import type { AuditFilter, AuditLog } from '@bellwether/contract/audit/schemas';
import { shiftDay } from '@bellwether/contract/days';
import type { Page, PageQuery } from '@bellwether/contract/primitives';
import { locationsWith } from '../../core/access/rights';
import { instantAt } from '../../core/calendar';
import { anyOf } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import { planAfresh } from '../../core/database/prepared-statements';
import type { Reading, Scope } from '../../core/runtime';
import { loadLocation } from '../locations';

type StoredEntry = Omit<AuditLog, 'names'>;

const idsIn = (entry: StoredEntry): string[] =>
  JSON.stringify(entry).match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

/** Entries hold ids alone, so a person who was erased reads as erased in the old ones too. */
async function withNames({ db }: Scope, entries: StoredEntry[]): Promise<AuditLog[]> {
  const ids = anyOf([...new Set(entries.flatMap(idsIn))]);
  const named = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', ids)
    .unionAll(db.selectFrom('locations').select(['id', 'name']).where('id', '=', ids))
    .unionAll(db.selectFrom('members').select(['id', 'name']).where('id', '=', ids))
    .execute();
  const nameOf = new Map(named.map(({ id, name }) => [id, name]));
  return entries.map((entry) => ({
    ...entry,
    names: Object.fromEntries(
      idsIn(entry).flatMap((id) => {
        const name = nameOf.get(id);
        return name === undefined ? [] : [[id, name]];
      }),
    ),
  }));
}

export async function listAudit(
  reading: Reading,
  { locationId, userId, action, from, to, timezone, ...paging }: AuditFilter & PageQuery,
): Promise<Page<AuditLog>> {
  const { db, actor } = reading;
  let query = db
    .selectFrom('auditLog')
    .selectAll()
    .where((row) => row.and({ locationId, userId, action: action || undefined }))
    .modifyFront(planAfresh)
    .$castTo<StoredEntry>();
  if (!actor.isAdmin && !locationId)
    query = query.where('locationId', 'in', locationsWith(actor, 'audit.view'));
  if (from ?? to) {
    const zone = timezone ?? (locationId ? (await loadLocation(reading, locationId)).timezone : 'UTC');
    if (from) query = query.where('at', '>=', instantAt(from, '00:00', zone).toISOString());
    if (to) query = query.where('at', '<', instantAt(shiftDay(to, 1), '00:00', zone).toISOString());
  }
  const page = await fetchPage(query, paging, ['at', 'id'], 'desc');
  return { ...page, items: await withNames(reading, page.items) };
}
