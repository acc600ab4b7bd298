import type { Way } from '@bellwether/contract/sources/imports';
import type { RowValues } from '../reader/row-values';
import { readSaleRows, type SaleRow } from '../reader/sale-rows';
import { Batches, SALE_LAYOUT } from './batches';
import { type SalesPlan, SAMPLE_ROWS } from './plan-types';

export function planSales(values: RowValues, way: Way): SalesPlan {
  const { rows, span, saleIds } = readSaleRows(values, way === 'push');
  const sales = new Batches<SaleRow>(SALE_LAYOUT);
  for (const row of rows) sales.add(row);
  return {
    kind: 'sales',
    locationIds: [...new Set(rows.map(({ locationId }) => locationId))],
    sample: rows.slice(0, SAMPLE_ROWS).map(({ row, day, amount, refunded, saleId }) => ({
      row,
      values: { date: day, amount, refunded: Number(refunded) ? refunded : null, saleId },
    })),
    sales: sales.finish(),
    span,
    saleIds: way === 'push' ? saleIds : null,
  };
}
