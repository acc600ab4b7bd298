import type {
  Mapping,
  Question,
  SeenStatus,
  SeenStudio,
  SourceKind,
} from '@bellwether/contract/sources/mapping';
import type { Way } from '@bellwether/contract/sources/imports';
import { amendMapping } from '@bellwether/contract/sources/rules';
import { textOf } from './cells';
import { askAboutColumns, chooseColumns } from './choose-columns';
import { decideNotation } from './notation';
import { Sheet } from './sheet';
import { readStatuses } from './statuses';
import { readStudios, type Studio } from './studios';
import type { Row, Table } from './table';

const MAX_STATUS_QUESTIONS = 30;

export interface ReadingOptions {
  kind: SourceKind;
  mapping: Mapping;
  studios: Studio[];
  way: Way;
}

/** Everything that is decided for a file as a whole. Its rows can be read once no question is left. */
export interface Interpretation {
  sheet: Sheet;
  /** The mapping given, with what this file settled. */
  mapping: Mapping;
  statuses: SeenStatus[];
  studios: SeenStudio[];
  questions: Question[];
  /** Rows with more cells than headers, whose values stand under the wrong ones. */
  misaligned: Row[];
}

function askAboutStudios(
  sheet: Sheet,
  seen: SeenStudio[],
  { kind, mapping, studios, way }: ReadingOptions,
): Question[] {
  const column = sheet.columns.studio;
  if (!column) {
    // A chain's visits can find their members without it.
    const isNeeded = studios.length > 1 && kind !== 'visits' && sheet.table.rows.length > 0;
    return isNeeded ? [{ type: 'studio_column', field: 'studio' }] : [];
  }
  const named = seen.find(({ key }) => key) ?? seen[0];
  if (!named || seen.some(({ locationId }) => locationId)) return [];
  // A feed's batch may hold only a sister studio's rows. An upload that does is the wrong file.
  const isExpected = way !== 'upload' && seen.every(({ key }) => mapping.studios?.[key] === null);
  return isExpected ? [] : [{ type: 'studio', column, key: named.key, value: named.value }];
}

export function interpret(table: Table, options: ReadingOptions): Interpretation {
  const { kind, mapping } = options;
  const width = table.headers.length;
  const isMisaligned = ({ cells }: Row): boolean => cells.length > width && cells.slice(width).some(textOf);
  const columns = chooseColumns(table, kind, mapping);
  const sheet = new Sheet({ ...table, rows: table.rows.filter((row) => !isMisaligned(row)) }, columns);

  const { notation, questions: aboutNotation } = decideNotation(sheet, mapping);
  const statuses = readStatuses(sheet, kind, mapping);
  const studios = readStudios(sheet, options.studios, mapping);
  const unknownStatuses = statuses.filter(({ meaning }) => !meaning).slice(0, MAX_STATUS_QUESTIONS);
  return {
    sheet,
    mapping: amendMapping(mapping, { ...notation, columns }),
    statuses,
    studios,
    misaligned: table.rows.filter(isMisaligned),
    questions: [
      ...askAboutColumns(table, kind, mapping, columns),
      ...aboutNotation,
      ...unknownStatuses.map(({ key, value }): Question => ({ type: 'status', key, value })),
      ...askAboutStudios(sheet, studios, options),
    ],
  };
}
