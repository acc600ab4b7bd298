import * as z from 'zod';
import { Id, Instant, StoredProblem } from '../primitives';
import { Field, Mapping, Question, SeenStatus, SeenStudio, SkippedRows } from './mapping';

export const Way = z.enum(['upload', 'pull', 'push']);
export type Way = z.infer<typeof Way>;

/** A consequence that a person has to confirm before a readable file goes in. */
export const Warning = z.discriminatedUnion('type', [
  z.object({ type: z.literal('empty_list') }),
  z.object({ type: z.literal('older_list') }),
  z.object({ type: z.literal('many_cancelled'), location: z.string(), cancelled: z.int(), members: z.int() }),
  z.object({ type: z.literal('unmatched_visits'), unmatched: z.int(), visits: z.int() }),
  z.object({
    type: z.literal('lowers_closed_month'),
    location: z.string(),
    month: z.string(),
    currency: z.string(),
    before: z.number(),
    after: z.number(),
  }),
  z.object({ type: z.literal('overlapping_source'), source: z.string() }),
]);
export type Warning = z.infer<typeof Warning>;

export const Answers = z.object({
  /** Takes the place of the saved mapping, and is saved if the import succeeds. */
  mapping: Mapping.optional(),
  confirmed: z.array(z.enum(Warning.options.map(({ shape }) => shape.type.value))).optional(),
});
export type Answers = z.infer<typeof Answers>;

export const MonthOfSales = z.object({
  month: z.string(),
  currency: z.string(),
  amount: z.number(),
  count: z.int(),
});
export type MonthOfSales = z.infer<typeof MonthOfSales>;

/** What an import leaves behind, at the locations that it reached. */
export const ImportFigures = z.object({
  members: z.object({ active: z.int(), lapsed: z.int(), frozen: z.int(), cancelled: z.int() }).optional(),
  newMembers: z.int().optional(),
  newVisits: z.int().optional(),
  unmatchedVisits: z.int().optional(),
  sales: z.array(MonthOfSales).optional(),
});
export type ImportFigures = z.infer<typeof ImportFigures>;

export const ImportResult = z.object({
  rowCount: z.int(),
  skippedCount: z.int(),
  skipped: z.array(SkippedRows),
  /** Values that could not be read, in rows that went in without them. */
  blanked: z.array(SkippedRows),
  figures: ImportFigures,
});
export type ImportResult = z.infer<typeof ImportResult>;

export const ImportSummary = ImportResult.pick({ rowCount: true, skippedCount: true }).extend({
  id: Id,
  sourceId: Id,
  way: Way,
  fileName: z.string().nullable(),
  userName: z.string().nullable(),
  createdAt: Instant,
  /** `createdAt` on the location's clocks. */
  localTime: z.string(),
  /** Why nothing was imported; null for a success. */
  problem: StoredProblem.nullable(),
});
export type ImportSummary = z.infer<typeof ImportSummary>;

export const Import = ImportSummary.extend(ImportResult.shape);
export type Import = z.infer<typeof Import>;

/** A row as it will be saved. */
export const SampleRow = z.object({ row: z.int(), values: z.partialRecord(Field, z.string().nullable()) });
export type SampleRow = z.infer<typeof SampleRow>;

/** How a file was understood. */
export const FileReading = z.object({
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  columns: z.partialRecord(Field, z.string()),
  mapping: Mapping,
  statuses: z.array(SeenStatus),
  studios: z.array(SeenStudio),
  questions: z.array(Question),
});
export type FileReading = z.infer<typeof FileReading>;

export const Preview = FileReading.extend({
  sample: z.array(SampleRow),
  warnings: z.array(Warning),
  /** Null while a question is open. */
  result: ImportResult.nullable(),
});
export type Preview = z.infer<typeof Preview>;

export interface ImportProgress {
  sourceId: string;
  stage: 'fetching' | 'reading' | 'saving' | 'counting';
  /** How far the whole import has come, from 0 to 1. */
  share: number;
}
