import type { SourceKind } from '@bellwether/contract/sources/mapping';
import { ExportError } from './export-error';
import { flatten, isObject, type JsonObject, walk } from './json-table';
import { countKnownHeaders } from './match-headers';

interface JsonPage {
  records: JsonObject[];
  /** Every value outside the lists, by its dotted name. Paging is read from these. */
  envelope: Map<string, unknown>;
}

const NOT_ROWS = /(?:^|\.)(?:errors|warnings|messages|links)$/i;
const USUAL_NAMES: Record<SourceKind, string> = {
  members: 'members|people|clients|customers',
  visits: 'visits|attendances|bookings',
  sales: 'sales|payments|orders|transactions',
};
const WORTH_OF_A_USUAL_NAME = 5;
const MAX_OBJECTS_AND_LISTS = 1_500_000;

/** JSON.parse would round an id of 16 digits or more, and could make two people one. */
function quoteLongIntegers(text: string): string {
  if (!/:\s*\d{16}/.test(text)) return text;
  return text.replace(/([^\\]"\s*:\s*)(\d{16,})(?=\s*[,}])/g, '$1"$2"');
}

/** Counted in the text, because each takes many times its two characters once parsed. */
function checkParts(text: string): void {
  const opening = /[[{]/g;
  for (let count = 1; opening.test(text); count += 1) {
    if (count > MAX_OBJECTS_AND_LISTS)
      throw new ExportError('export_too_many_parts', { limit: MAX_OBJECTS_AND_LISTS });
  }
}

function parse(text: string): unknown {
  checkParts(text);
  try {
    return JSON.parse(quoteLongIntegers(text));
  } catch {
    throw new ExportError('export_broken_json');
  }
}

/** Finds the list whose fields fit best, wherever it is nested. */
export function readJsonPage(text: string, kind: SourceKind, saved: string[]): JsonPage {
  const usualName = new RegExp(`(?:^|\\.)(?:data|results|items|rows|records|${USUAL_NAMES[kind]})$`, 'i');
  const envelope = new Map<string, unknown>();
  const lists: { records: JsonObject[]; fit: number }[] = [];
  const isWrapper = ([only, second]: JsonObject[]): boolean =>
    only !== undefined &&
    !second &&
    countKnownHeaders(Object.keys(only), kind, saved) === 0 &&
    Object.keys(only).some((key) => usualName.test(key) && Array.isArray(only[key]));

  walk(parse(text), {
    value: (name, value) => envelope.set(name, value),
    list(name, items) {
      const records = items.filter(isObject);
      if (isWrapper(records)) return records[0];
      if (NOT_ROWS.test(name)) return { next: records.find(({ rel }) => rel === 'next')?.href };
      if (records.length === 0 && items.length > 0) return undefined;
      // On an empty last page, a list of filters with a "name" must not pass for the rows.
      const byName = usualName.test(name) ? WORTH_OF_A_USUAL_NAME : 0;
      lists.push({
        records,
        fit: byName + countKnownHeaders(flatten(records.slice(0, 20)).headers, kind, saved),
      });
      return undefined;
    },
  });

  const [rows] = lists.sort((a, b) => b.fit - a.fit || b.records.length - a.records.length);
  if (!rows) throw new ExportError('export_json_without_rows');
  return { records: rows.records, envelope };
}
