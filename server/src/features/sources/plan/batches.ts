// Rows travel between a reader thread and PostgreSQL as tab-separated lines, at half the cost of JSON. No value
// holds a tab or a line break, since the reader removes them, and an empty one stands for null.

const BATCH_ROWS = 5000;

/** The SQL type of each of a row's fields, in the order of a line. */
export type Layout<Row> = { [Field in keyof Row]?: string };

/** Each batch is small enough for the main thread to pass on without a pause. */
export function toBatches<Row>(rows: Row[], layout: Layout<Row>): string[] {
  const fields = Object.keys(layout) as (keyof Row)[];
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index) =>
    rows
      .slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS)
      .map((row) => fields.map((field) => row[field]).join('\t'))
      .join('\n'),
  );
}

export const MEMBER_LAYOUT = {
  id: 'uuid',
  locationId: 'uuid',
  externalId: 'text',
  name: 'text',
  email: 'text',
  phone: 'text',
  plan: 'text',
  dues: 'numeric',
  joinedOn: 'date',
  standing: 'member_status',
  frozenUntil: 'date',
  lastVisit: 'date',
};
export const KNOWLEDGE_LAYOUT = { memberId: 'uuid', knowledge: 'text' };
export const VISIT_LAYOUT = { memberId: 'uuid', day: 'date', studioId: 'uuid' };
export const SALE_LAYOUT = {
  locationId: 'uuid',
  day: 'date',
  instant: 'bigint',
  saleId: 'text',
  amount: 'numeric',
  refunded: 'numeric',
};
