// Rows travel between a reader thread and PostgreSQL as tab-separated lines, at half the cost of JSON. No value
// holds a tab or a line break, since the reader removes them, and an empty one stands for null.

const BATCH_ROWS = 5000;

/** The SQL type of each of a row's fields, in the order of a line. */
type Layout<Row> = { [Field in keyof Row]?: string };

/** Each batch is small enough for the main thread to pass on without a pause. */
export class Batches<Row> {
  private readonly fields: (keyof Row)[];
  private readonly full: string[] = [];
  private lines: string[] = [];

  constructor(layout: Layout<Row>) {
    this.fields = Object.keys(layout) as (keyof Row)[];
  }

  add(row: Row): void {
    if (this.lines.push(this.fields.map((field) => row[field]).join('\t')) === BATCH_ROWS) this.finish();
  }

  finish(): string[] {
    if (this.lines.length > 0) this.full.push(this.lines.join('\n'));
    this.lines = [];
    return this.full;
  }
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
