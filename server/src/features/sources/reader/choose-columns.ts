import type { Field, Mapping, Question, SourceKind } from '@bellwether/contract/sources/mapping';
import { FIELDS_OF } from '@bellwether/contract/sources/rules';
import { type Columns, findHeader, matchHeaders } from './match-headers';
import type { Table } from './table';

const IDENTIFIERS: Field[] = ['memberId', 'email', 'fullName', 'firstName', 'lastName'];

/** Without one of these a file still reads, but gives other figures. */
const DECISIVE: Field[] = ['status', 'studio'];
const DECISIVE_BUT_OFTEN_BLANK: Field[] = [
  'frozen',
  'lastVisit',
  'attended',
  'noShow',
  'lateCancel',
  'cancelled',
  'refunded',
];

function suggestColumns(headers: string[], kind: SourceKind): Columns {
  const { fullName, ...columns } = matchHeaders(headers, kind);
  if (!fullName || (columns.firstName && columns.lastName)) return columns;
  // Beside "Surname", a plain "Name" is the first name.
  const isFirstName = columns.lastName && /^(?:name|nombre)$/i.test(fullName);
  return isFirstName ? { ...columns, firstName: fullName } : { ...columns, fullName };
}

/** Takes the mapping's columns where the file has them, and suggests the rest. */
export function chooseColumns(table: Table, kind: SourceKind, mapping: Mapping): Columns {
  const columns: Columns = {};
  for (const field of FIELDS_OF[kind]) {
    const saved = mapping.columns?.[field];
    const header = saved && findHeader(table.headers, saved);
    if (header) columns[field] = header;
  }

  const taken = Object.values(columns);
  const suggested = suggestColumns(table.headers, kind);
  for (const field of FIELDS_OF[kind]) {
    const header = suggested[field];
    if (header && mapping.columns?.[field] !== null && !taken.includes(header)) columns[field] ??= header;
  }
  return columns;
}

export function askAboutColumns(
  table: Table,
  kind: SourceKind,
  mapping: Mapping,
  columns: Columns,
): Question[] {
  if (table.headers.length === 0 && table.rows.length === 0) return [];
  const questions: Question[] = [];
  if (kind !== 'sales' && !IDENTIFIERS.some((field) => columns[field])) questions.push({ type: 'identity' });

  const decisive = table.omitsBlankColumns ? DECISIVE : [...DECISIVE, ...DECISIVE_BUT_OFTEN_BLANK];
  for (const field of FIELDS_OF[kind].filter((each) => !columns[each])) {
    const column = mapping.columns?.[field];
    if (field === 'date' || field === 'amount') questions.push({ type: `${field}_column`, field });
    else if (column && decisive.includes(field)) questions.push({ type: 'lost_column', field, column });
  }
  return questions;
}
