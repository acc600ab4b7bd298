const BATCH_ROWS = 5000;

/** Rows as JSON arrays, each small enough for the main thread to pass on without a pause. */
export function toBatches(rows: unknown[]): string[] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index) =>
    JSON.stringify(rows.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS)),
  );
}
