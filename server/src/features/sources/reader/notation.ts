import type { DateOrder, Mapping, Question } from '@bellwether/contract/sources/mapping';
import { AMOUNT_FIELDS, DATE_FIELDS } from '@bellwether/contract/sources/rules';
import { decimalMarkOf } from './amounts';
import { type Cell, textOf } from './cells';
import { dateOrderOf } from './dates';
import type { Sheet } from './sheet';
import type { Table } from './table';

type Notation = Pick<Mapping, 'dateOrder' | 'decimalMarks'>;

interface Evidence<Choice> {
  proven: Choice[];
  /** A value that reads both ways. */
  doubt?: { column: string; value: string };
}

function weigh<Choice>(
  table: Table,
  columns: string[],
  judge: (cell: Cell | undefined) => Choice | 'either' | undefined,
): Evidence<Choice> {
  const evidence: Evidence<Choice> = { proven: [] };
  for (const column of columns) {
    const position = table.headers.indexOf(column);
    for (const cell of new Set(table.rows.map((row) => row.cells[position]))) {
      const verdict = judge(cell);
      if (verdict === undefined) continue;
      if (verdict !== 'either' && !evidence.proven.includes(verdict)) evidence.proven.push(verdict);
      if (verdict === 'either' || evidence.proven.length > 1)
        evidence.doubt ??= { column, value: textOf(cell) };
    }
  }
  return evidence;
}

/** The file's own values win over the mapping, which speaks only where they don't settle it. */
function settle<Choice>({ proven }: Evidence<Choice>, answer: Choice | undefined): Choice | undefined {
  return proven.length === 1 ? proven[0] : answer;
}

/** Decides day or month first for the whole file, and the decimal mark for each column of amounts. */
export function decideNotation(
  { table, columns }: Sheet,
  mapping: Mapping,
): { notation: Notation; questions: Question[] } {
  const questions: Question[] = [];
  const weighDates = (headers: string[]): Evidence<DateOrder> =>
    weigh<DateOrder>(table, headers, (cell) => dateOrderOf(textOf(cell)));

  const dates = weighDates(DATE_FIELDS.flatMap((field) => columns[field] ?? []));
  // A column that we don't import, such as birthdays, can still settle it.
  const isOpen = dates.doubt && dates.proven.length === 0;
  const dateOrder = settle(isOpen ? weighDates(table.headers) : dates, mapping.dateOrder);
  if (!dateOrder && dates.doubt) questions.push({ type: 'date_order', ...dates.doubt });

  const decimalMarks = { ...mapping.decimalMarks };
  for (const field of AMOUNT_FIELDS) {
    const column = columns[field];
    if (!column) continue;
    const amounts = weigh(table, [column], decimalMarkOf);
    const mark = settle(amounts, decimalMarks[field]);
    if (mark) decimalMarks[field] = mark;
    else if (amounts.doubt) questions.push({ type: 'decimal_mark', field, ...amounts.doubt });
  }
  return { notation: { dateOrder, decimalMarks }, questions };
}
