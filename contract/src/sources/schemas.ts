import * as z from 'zod';
import { refusedAs } from '../errors';
import { Id, Instant, Name, StoredProblem, text } from '../primitives';
import { Mapping, Paging, SourceKind } from './mapping';

export const FeedWay = z.enum(['pull', 'push']);
export type FeedWay = z.infer<typeof FeedWay>;

export const Source = z.object({
  id: Id,
  /** Null for a source for all locations. */
  locationId: Id.nullable(),
  locationName: z.string().nullable(),
  kind: SourceKind,
  name: z.string(),
  /** Whether it lists every member, so that someone gone from it is cancelled. */
  isComplete: z.boolean(),
  mapping: Mapping.nullable(),
  isPulled: z.boolean(),
  /** Shown to admins alone, since an address can hold a key. */
  url: z.string().nullable(),
  headerNames: z.array(z.string()),
  paging: Paging,
  hasPushToken: z.boolean(),
  lastImportAt: Instant.nullable(),
  /** Why its last pull or push failed. */
  problem: StoredProblem.nullable(),
  problemWay: FeedWay.nullable(),
});
export type Source = z.infer<typeof Source>;

export const PullUrl = text(2000)
  .min(1)
  .refine((url) => /^https?:\/\/[^\s/?#{]+(?:[/?#]\S*)?$/i.test(url), refusedAs('pull_url_invalid'));

export const MAX_SECRET_HEADERS = 10;

export const SecretHeader = z.object({
  name: text(100)
    .min(1)
    .refine((name) => /^[\w-]*$/.test(name), refusedAs('header_name_invalid')),
  /** Left out to keep the value that is stored under this name. */
  value: text(4000)
    .refine((value) => /^[\x20-\x7E]*$/.test(value), refusedAs('header_value_invalid'))
    .optional(),
});
export type SecretHeader = z.infer<typeof SecretHeader>;

export const PullSettings = z.object({
  url: PullUrl,
  headers: z.array(SecretHeader).max(MAX_SECRET_HEADERS),
  paging: Paging,
});
export type PullSettings = z.infer<typeof PullSettings>;

export const SourceChanges = PullSettings.extend({
  url: PullUrl.nullable(),
  name: Name,
  isComplete: z.boolean(),
  mapping: Mapping,
}).partial();
export type SourceChanges = z.infer<typeof SourceChanges>;

export const NewSource = SourceChanges.extend({ locationId: Id.nullish(), kind: SourceKind, name: Name });
export type NewSource = z.infer<typeof NewSource>;

/** Where a file belongs. */
export const SourceMatch = z.object({
  /** Null where it needs a new source. */
  source: Source.nullable(),
  /** Whether no other source fits as well, so that the file can go in unseen. */
  isCertain: z.boolean(),
  kind: SourceKind,
  /** It lists no current member, as a freeze report doesn't. */
  looksPartial: z.boolean(),
});
export type SourceMatch = z.infer<typeof SourceMatch>;

export const PushToken = z.object({ token: z.string(), url: z.string() });
export type PushToken = z.infer<typeof PushToken>;
