import * as z from 'zod';
import { refusedAs, type Problem } from './errors';

export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });
export const AtLocation = z.object({ locationId: Id });

const isPlausibleYear = (date: string): boolean => date >= '1900' && date < '2200';

/** A calendar day at a location, `YYYY-MM-DD`. */
export const Day = z.iso.date().refine(isPlausibleYear, refusedAs('date_out_of_range'));
/** A wall clock's `HH:mm`. An end at or before its start means the next day. */
export const Time = z.iso.time({ precision: -1 });
export const Month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(isPlausibleYear, refusedAs('date_out_of_range'));
export const Instant = z.iso
  .datetime({ offset: true })
  .refine(isPlausibleYear, refusedAs('date_out_of_range'));

// PostgreSQL can store neither U+0000 nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text that a person typed; add `.min(1)` where it is required. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), refusedAs('text_unstorable'));
}

export const Name = text(120).min(1);
export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));
export const Search = text(100).optional();

/** A yes or no in a query string. */
export const Flag = z.union([z.boolean(), z.stringbool()]);

/** The answer of a write that leaves no record to return. */
export const Done = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof Done>;
export const DONE: Done = { ok: true };

export const Values = z.record(z.string(), z.union([z.string(), z.number()]));

/** A stored `Problem`, such as why a sync failed. */
export const StoredProblem = z.object({ code: z.string(), values: Values.optional() }) as z.ZodType<Problem>;

export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
