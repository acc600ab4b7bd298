import { type SkippedRows, SkipReason } from '@bellwether/contract/sources/mapping';

const ROWS_KEPT_PER_REASON = 100;

export class SkipList {
  private readonly groups = new Map<SkipReason, SkippedRows>();

  add(row: number, reason: SkipReason, value = ''): void {
    const group = this.groups.get(reason) ?? { reason, count: 0, rows: [] };
    this.groups.set(reason, group);
    group.count += 1;
    if (group.rows.length < ROWS_KEPT_PER_REASON) group.rows.push({ row, value });
  }

  /** Faults in the file come before the rows that were meant to be left out. */
  list(): SkippedRows[] {
    return SkipReason.options.flatMap((reason) => this.groups.get(reason) ?? []);
  }
}
