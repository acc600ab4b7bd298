import type { SampleRow, Warning } from '@bellwether/contract/sources/imports';
import type { SaleRows } from '../reader/sale-rows';
import type { RosterChanges } from './change-list';

export const SAMPLE_ROWS = 3;

interface BasePlan {
  /** The locations that the file has rows of. */
  locationIds: string[];
  sample: SampleRow[];
}

export interface PeoplePlan extends BasePlan {
  kind: 'members' | 'visits';
  changes: RosterChanges;
  warnings: Warning[];
  /** The locations whose complete members list this source now is. */
  membersListOf: string[];
  visits: string[];
  visitsFrom: string | null;
  unmatchedVisits?: number;
}

export interface SalesPlan extends BasePlan {
  kind: 'sales';
  sales: string[];
  span: SaleRows['span'];
  /** For a pushed batch, which replaces these sales and not its span. */
  saleIds: string[] | null;
}

/** What an import will write. */
export type Plan = PeoplePlan | SalesPlan;
