import type { FieldChange } from '@bellwether/contract/audit/schemas';
import type { AuditAction, EntityType } from '@bellwether/contract/wording';
import { sql, type RawBuilder } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { compileOnce, type Blanks } from './database/compile-once';
import type { Operand } from './database/expressions';
import type { Db } from './database/open-database';
import { sendAhead } from './database/query-pool';
import type { Audience } from './realtime/rooms';

type Snapshot = { id: string | number; locationId?: string | null; [field: string]: unknown };

/** A record before and after a write. A new one has no `before`, and a deleted one no `after`. */
export type Change = ({ before: Snapshot; after?: Snapshot } | { before?: Snapshot; after: Snapshot }) & {
  /** Where the record has no `locationId` of its own. */
  locationId?: string | null;
  /** What tells a reader which record this is, such as a shift's day. It is kept even though it didn't change. */
  about?: Record<string, string>;
  /** Who did it, where nobody is signed in yet. */
  userId?: string;
  /** Whose screens to tell. By default the location's, or everyone's for a record with none. */
  audience?: Audience;
};

export interface AuditEntry {
  locationId: string | null;
  userId: string | null;
  action: AuditAction;
  entityType: EntityType;
  entityId: string;
  subject: string | null;
  diff: Record<string, FieldChange>;
}

// Entries can never be edited, so they name personal and secret fields without their values.
const PRIVATE_FIELD =
  /.name$|email|phone|password|secret|token|hash|headers|url$|body|text$|note|reason|description|parties|agent/i;
const NAMED_PEOPLE: string[] = ['user', 'member', 'membership', 'invite', 'access_request'];

/** Nested records, such as an assignee, keep their ids and lose their names. */
function withoutPrivateFields(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withoutPrivateFields);
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  const kept = Object.entries(value).filter(([field]) => field !== 'name' && !PRIVATE_FIELD.test(field));
  return Object.fromEntries(kept.map(([field, inner]) => [field, withoutPrivateFields(inner)]));
}

function diffOf(entityType: EntityType, change: Change): AuditEntry['diff'] {
  const diff: AuditEntry['diff'] = {};
  for (const field of Object.keys(change.after ?? change.before ?? {})) {
    const before = change.before?.[field] ?? null;
    const after = change.after?.[field] ?? null;
    if (field === 'id' || isDeepStrictEqual(before, after)) continue;
    const isPrivate = field === 'name' ? NAMED_PEOPLE.includes(entityType) : PRIVATE_FIELD.test(field);
    diff[field] = isPrivate
      ? { hidden: true }
      : { before: withoutPrivateFields(before), after: withoutPrivateFields(after) };
  }
  for (const [field, value] of Object.entries(change.about ?? {}))
    diff[field] ??= { before: value, after: value };
  return diff;
}

/** What a reader knows the record by: its title, or else the id of the person it is about. */
function subjectOf(entityType: EntityType, record: Snapshot | undefined): string | null {
  if (entityType === 'user' || entityType === 'member') return String(record?.id);
  const fields = [
    'title',
    ...(NAMED_PEOPLE.includes(entityType) ? [] : ['name']),
    'memberId',
    'assigneeId',
    'userId',
  ];
  return fields.map((field) => record?.[field]).find((value) => typeof value === 'string') ?? null;
}

export function toAuditEntry(action: AuditAction, change: Change): AuditEntry {
  const record = change.after ?? change.before;
  const entityType = action.slice(0, action.indexOf('.')) as EntityType;
  return {
    locationId: change.locationId ?? record?.locationId ?? null,
    userId: change.userId ?? null,
    action,
    entityType,
    entityId: String(record?.id),
    subject: subjectOf(entityType, record),
    diff: diffOf(entityType, change),
  };
}

export function audienceOf({ locationId }: AuditEntry): Audience {
  return locationId ? { locationId } : 'company';
}

/** The entries are JSON. */
export function insertionOf(entries: Operand<string>, at: Operand<Date>): RawBuilder<unknown> {
  return sql`
    insert into audit_log (at, location_id, user_id, action, entity_type, entity_id, subject, diff)
    select ${at}, entry.* from json_to_recordset(${entries})
      as entry("locationId" uuid, "userId" uuid, action text, "entityType" text, "entityId" text, subject text, diff jsonb)
  `;
}

const insertEntries = compileOnce(
  (_db, { entries, at }: Blanks<{ entries: string; at: Date }>) =>
    sql`${sendAhead} ${insertionOf(entries, at)}`,
);

export async function writeAuditEntries(transaction: Db, at: Date, entries: AuditEntry[]): Promise<void> {
  await insertEntries(transaction, { entries: JSON.stringify(entries), at });
}
