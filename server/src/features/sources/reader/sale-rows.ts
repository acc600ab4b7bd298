import { flagOf } from './cells';
import { DAY_MS, type Moment } from './dates';
import { ExportError } from './export-error';
import type { RowValues } from './row-values';
import type { Row } from './table';

export interface SaleRow {
  row: number;
  locationId: string;
  day: string;
  /** Milliseconds since 1970; null where the file has no times. */
  instant: number | null;
  saleId: string | null;
  amount: string;
  refunded: string;
}

/** One end of the time that an export covers. With no instant, it takes in the whole day. */
export type Edge = Pick<SaleRow, 'day' | 'instant'>;

export interface SaleRows {
  rows: SaleRow[];
  /** The span and the ids take in rows that don't count, so that a sale voided since the last export goes. */
  span: { first: Edge; last: Edge } | null;
  saleIds: string[];
}

/** The column holds an amount, or a yes for the whole sale. A negative line is itself the refund. */
function refundOf(values: RowValues, row: Row, amount: string): string | 'unreadable' {
  const text = values.sheet.text(row, 'refunded');
  if (amount.startsWith('-') || flagOf(text) === false) return '0';
  if (text !== '1' && flagOf(text)) return amount;
  return values.amount(row, 'refunded')?.replace('-', '') ?? '0';
}

function readSale(values: RowValues, row: Row, when: Edge, saleId: string | null): SaleRow | void {
  const { sheet, skipped } = values;
  const { locationId } = values.place(row);
  if (!locationId) return skipped.add(row.number, 'other_studio', sheet.text(row, 'studio'));
  if (values.meaning(row) === 'ignored')
    return skipped.add(row.number, 'status_ignored', sheet.text(row, 'status'));
  const amount = values.amount(row, 'amount');
  if (amount === null) return skipped.add(row.number, 'no_amount');
  if (amount === 'unreadable') return skipped.add(row.number, 'bad_amount', sheet.text(row, 'amount'));
  const refunded = refundOf(values, row, amount);
  if (refunded === 'unreadable') return skipped.add(row.number, 'bad_amount', sheet.text(row, 'refunded'));
  return { row: row.number, locationId, day: when.day, instant: when.instant, saleId, amount, refunded };
}

function datedRows(values: RowValues): { row: Row; moment: Moment }[] {
  return values.sheet.table.rows.flatMap((row) => {
    const moment = values.moment(row, 'date');
    if (moment && moment !== 'unreadable') return { row, moment };
    values.skipped.add(row.number, moment ? 'bad_date' : 'no_date', values.sheet.text(row, 'date'));
    return [];
  });
}

function reachesPast(edge: Edge, other: Edge, direction: 1 | -1): boolean {
  if (edge.instant !== null && other.instant !== null) return (edge.instant - other.instant) * direction > 0;
  if (edge.day === other.day) return edge.instant === null;
  return edge.day > other.day === (direction === 1);
}

export function readSaleRows(values: RowValues, needsIds: boolean): SaleRows {
  const dated = datedRows(values);
  // Spreadsheets and databases write a plain day as its midnight.
  const hasTimes = dated.some(({ moment }) => moment.isInstant || moment.ms % DAY_MS !== 0);
  const rows: SaleRow[] = [];
  const saleIds = new Set<string>();
  let span: SaleRows['span'] = null;
  for (const { row, moment } of dated) {
    const { zone } = values.place(row);
    const when = {
      day: zone.dayOf(moment),
      instant: hasTimes && moment.hasTime ? zone.instantOf(moment) : null,
    };
    span ??= { first: when, last: when };
    if (reachesPast(when, span.first, -1)) span.first = when;
    if (reachesPast(when, span.last, 1)) span.last = when;

    const saleId = values.sheet.id(row, 'saleId') || null;
    if (saleId) saleIds.add(saleId);
    else if (needsIds) throw new ExportError('push_needs_sale_ids', { row: row.number });
    const sale = readSale(values, row, when, saleId);
    if (sale) rows.push(sale);
  }
  return { rows, span, saleIds: [...saleIds] };
}
