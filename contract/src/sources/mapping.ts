import * as z from 'zod';
import { Id } from '../primitives';

export const SourceKind = z.enum(['members', 'visits', 'sales']);
export type SourceKind = z.infer<typeof SourceKind>;

export const Field = z.enum([
  'memberId',
  'firstName',
  'lastName',
  'fullName',
  'email',
  'phone',
  'status',
  'frozen',
  'frozenUntil',
  'plan',
  'dues',
  'joinedOn',
  'lastVisit',
  'date',
  'attended',
  'noShow',
  'lateCancel',
  'cancelled',
  'saleId',
  'amount',
  'refunded',
  'studio',
]);
export type Field = z.infer<typeof Field>;

export const ListedAs = z.enum(['member', 'lapsed', 'frozen', 'cancelled']);
export type ListedAs = z.infer<typeof ListedAs>;

export const StatusMeaning = z.enum([...ListedAs.options, 'counts', 'ignored']);
export type StatusMeaning = z.infer<typeof StatusMeaning>;

export const DateOrder = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof DateOrder>;

export const DecimalMark = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof DecimalMark>;

const FileText = z
  .string()
  .max(500)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);

/** How a source's files are read. Whatever it leaves out, the reader works out or asks. */
export const Mapping = z.object({
  /** The header of each field's column; null where the user chose to have none. */
  columns: z.partialRecord(Field, FileText.nullable()).optional(),
  dateOrder: DateOrder.optional(),
  decimalMarks: z.partialRecord(Field, DecimalMark).optional(),
  statuses: z.record(FileText, StatusMeaning).optional(),
  /** The location of each value in the studio column; null where it is someone else's. */
  studios: z.record(FileText, Id.nullable()).optional(),
});
export type Mapping = z.infer<typeof Mapping>;

/** A value found in a column. `key` is its name in the mapping. */
const SeenValue = z.object({ key: z.string(), value: z.string(), rows: z.int() });

export const SeenStatus = SeenValue.extend({ meaning: StatusMeaning.nullable() });
export type SeenStatus = z.infer<typeof SeenStatus>;

export const SeenStudio = SeenValue.extend({ locationId: z.string().nullable() });
export type SeenStudio = z.infer<typeof SeenStudio>;

/** What the reader can't know. Each is answered in the mapping. */
export const Question = z.discriminatedUnion('type', [
  z.object({ type: z.literal('identity') }),
  z.object({ type: z.enum(['date_column', 'amount_column', 'studio_column']), field: Field }),
  z.object({ type: z.literal('lost_column'), field: Field, column: z.string() }),
  z.object({ type: z.literal('date_order'), column: z.string(), value: z.string() }),
  z.object({ type: z.literal('decimal_mark'), field: Field, column: z.string(), value: z.string() }),
  z.object({ type: z.literal('status'), key: z.string(), value: z.string() }),
  z.object({ type: z.literal('studio'), column: z.string(), key: z.string(), value: z.string() }),
]);
export type Question = z.infer<typeof Question>;

export const SkipReason = z.enum([
  'extra_cells',
  'no_identity',
  'no_date',
  'bad_date',
  'no_amount',
  'bad_amount',
  'bad_flag',
  'ambiguous_person',
  'matched_nobody',
  'other_studio',
  'status_ignored',
  'not_attended',
  'future_booking',
]);
export type SkipReason = z.infer<typeof SkipReason>;

/** The rows left out for one reason: how many, and the first of them. */
export const SkippedRows = z.object({
  reason: SkipReason,
  count: z.int(),
  rows: z.array(z.object({ row: z.int(), value: z.string() })),
});
export type SkippedRows = z.infer<typeof SkippedRows>;

export const PagingStyle = z.enum(['auto', 'none', 'page', 'offset', 'cursor', 'next_link']);
export type PagingStyle = z.infer<typeof PagingStyle>;

export const Paging = z.object({
  style: PagingStyle,
  /** The query parameter that takes the page number, offset or cursor. */
  parameter: FileText.optional(),
  /** The dotted name of the field that holds the next cursor or link. */
  field: FileText.optional(),
});
export type Paging = z.infer<typeof Paging>;
