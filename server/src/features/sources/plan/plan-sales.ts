import type { Way } from '@bellwether/contract/sources/imports';
import type { RowValues } from '../reader/row-values';
import { readSaleRows } from '../reader/sale-rows';
import { SALE_LAYOUT, toBatches } from './batches';
import { type SalesPlan, SAMPLE_ROWS } from './plan-types';

export function planSales(values: RowValues, way: Way): SalesPlan {
  const { rows, span, saleIds } = readSaleRows(values, way === 'push');
  return {
    kind: 'sales',
    locationIds: [...new Set(rows.map(({ locationId }) => locationId))],
    sample: rows.slice(0, SAMPLE_ROWS).map(({ row, day, amount, refunded, saleId }) => ({
      row,
      values: { date: day, amount, refunded: Number(refunded) ? refunded : null, saleId },
    })),
    sales: toBatches(rows, SALE_LAYOUT),
    span,
    saleIds: way === 'push' ? saleIds : null,
  };
}
