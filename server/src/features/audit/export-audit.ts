import type { AuditFilter, AuditLog } from '@bellwether/contract/audit/schemas';
import type { Language } from '@bellwether/contract/language';
import type { Page } from '@bellwether/contract/primitives';
import type { CsvRow } from '../../core/http/send-csv';
import type { Reading } from '../../core/runtime';
import { word } from '../../core/wording';
import { listAudit } from './queries';

const BATCH = 500;
const COLUMNS = ['at', 'user', 'did', 'subject', 'location', 'changes', 'action', 'entityId'];

function toRow(
  { at, userId, action, subject, locationId, diff, entityId, names }: AuditLog,
  language: Language,
): CsvRow {
  const nameOf = (id: string | null): string | null => id && (names[id] ?? id);
  const show = (value: unknown): string =>
    typeof value === 'string' ? (nameOf(value) ?? '') : JSON.stringify(value);
  const changes = Object.entries(diff).map(([field, change]) =>
    'hidden' in change ? field : `${field}: ${show(change.before)} → ${show(change.after)}`,
  );
  return [
    at,
    nameOf(userId),
    word(language, `audit.${action}`),
    nameOf(subject),
    nameOf(locationId),
    changes.join('; '),
    action,
    entityId,
  ];
}

export async function* auditAsRows(
  reading: Reading,
  filter: AuditFilter,
  language: Language,
): AsyncGenerator<CsvRow[]> {
  yield [COLUMNS.map((column) => word(language, `exports.audit.${column}`))];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: Page<AuditLog> = await listAudit(reading, { ...filter, limit: BATCH, cursor });
    yield page.items.map((entry) => toRow(entry, language));
    cursor = page.nextCursor;
  }
}
