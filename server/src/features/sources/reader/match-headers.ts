import { Field, type SourceKind } from '@bellwether/contract/sources/mapping';
import { keyOf } from './cells';
import { KNOWN_HEADERS } from './known-headers';

export type Columns = Partial<Record<Field, string>>;

/** In `instructor.name` or `plan.id`, the last part doesn't describe the member or the sale. */
const OTHER_THING =
  /(?:instructor|teacher|trainer|coach|staff|emergency_?contact)s?\.|(?:location|studio|site|class|event|plan|membership|product|item)s?\.(?:id|name|email|phone)$/i;

/** The keys that a header answers to: whole, less a unit in brackets, and by the end of a dotted name. */
function keysOf(header: string): string[] {
  const parts = header.split(/\.(?=\S)/);
  const names = [header, header.replace(/\(\D*\)$/, ''), parts.slice(-2).join('')];
  if (!OTHER_THING.test(header)) names.push(parts.at(-1) ?? '');
  return names.map(keyOf);
}

/** The best column for each field, no column serving two. */
export function matchHeaders(headers: string[], kind: SourceKind): Columns {
  const headersByKey = new Map<string, string>();
  const shallowFirst = headers.toSorted((a, b) => a.split('.').length - b.split('.').length);
  for (const header of shallowFirst) {
    for (const key of keysOf(header)) if (!headersByKey.has(key)) headersByKey.set(key, header);
  }

  const columns: Columns = {};
  for (const [field, keys] of Object.entries(KNOWN_HEADERS[kind])) {
    const taken = Object.values(columns);
    const header = keys.map((key) => headersByKey.get(key)).find((found) => found && !taken.includes(found));
    if (header) columns[Field.parse(field)] = header;
  }
  return columns;
}

export function countKnownHeaders(headers: string[], kind: SourceKind, saved: string[]): number {
  return (
    Object.keys(matchHeaders(headers, kind)).length +
    saved.filter((header) => headers.includes(header)).length
  );
}

/** A saved header as this file spells it. */
export function findHeader(headers: string[], saved: string): string | undefined {
  return headers.includes(saved) ? saved : headers.find((header) => keyOf(header) === keyOf(saved));
}
