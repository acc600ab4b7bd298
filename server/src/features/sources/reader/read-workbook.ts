import type { SourceKind } from '@bellwether/contract/sources/mapping';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import type { Cell } from './cells';
import { ExportError } from './export-error';
import { findHeaderRow, type Table, tableOfGrid } from './table';

const MAX_UNPACKED_MB = 100;

/** The workbook library has no size limit, so it gets a copy that was unpacked within ours. */
function unpackWithinLimit(bytes: Uint8Array): Uint8Array {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_MB * 1024 * 1024) {
        throw new ExportError('export_workbook_too_large', { limit: MAX_UNPACKED_MB });
      }
      return /\.(?:xml|rels)$/.test(name);
    },
  });
  return zipSync(parts, { level: 0 });
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (!(value instanceof Date)) return String(value ?? '');
  // A spreadsheet's dates are wall-clock times, which the library hands over as UTC.
  const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return Number.isNaN(toTheSecond.getTime()) ? '#VALUE!' : toTheSecond.toISOString().slice(0, 19);
}

export async function readSheets(bytes: Uint8Array): Promise<Cell[][][]> {
  try {
    const sheets = await readExcelFile(unpackWithinLimit(bytes));
    return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
  } catch (error) {
    throw error instanceof ExportError ? error : new ExportError('export_broken_workbook');
  }
}

export function tableOfBestSheet(sheets: Cell[][][], kind: SourceKind, saved: string[]): Table {
  const fits = sheets.map((sheet) => findHeaderRow(sheet, kind, saved).fit);
  return tableOfGrid(sheets[fits.indexOf(Math.max(...fits))] ?? [], kind, saved);
}
