import { create as contentDisposition } from 'content-disposition';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';

export type CsvRow = (string | number | null)[];

async function* asText(batches: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>): AsyncGenerator<string> {
  let isFirst = true;
  for await (const rows of batches) {
    yield stringify(rows, {
      bom: isFirst,
      escape_formulas: true,
      // A negative number starts like a formula, but must stay a number.
      cast: {
        number: (value) => (value < 0 ? { value: String(value), escape_formulas: false } : String(value)),
      },
    });
    isFirst = false;
  }
}

/** Sends rows, whole or in batches and the headings first, as a file in which a spreadsheet finds no formula. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rows: CsvRow[] | AsyncIterable<CsvRow[]>,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', contentDisposition(fileName))
    .send(Readable.from(asText(Array.isArray(rows) ? [rows] : rows)));
}
