import { create as contentDisposition } from 'content-disposition';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';

export type CsvRow = (string | number | null)[];

/** Streams rows, the headings first, as a file in which a spreadsheet finds no formula. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>,
): FastifyReply {
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    // A negative number starts like a formula, but must stay a number.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', contentDisposition(fileName))
    .send(Readable.from(rows).compose(csv));
}
