import { keyOf } from '../reader/cells';

/** What a JSON page says about the pages after it. Null is a field that is there and empty. */
export interface PagingHints {
  hasMore?: boolean;
  next?: { name: string; value: string | null };
  page?: number;
  pageCount?: number;
  offset?: number;
  rowCount?: number;
}

const HAS_MORE = /^(?:hasmore|hasmorepages|hasmoreresults|hasnext|hasnextpage|more|moreresults)$/;
const IS_LAST = /^(?:islast|islastpage|last|lastpage|done)$/;
const NEXT =
  /^(?:next(?:page)?(?:url|uri|link|href|cursor|token|after)?|nextoffset|endcursor|continuationtoken)$/;
const CURSOR = /^(?:cursor|after)$/;
const PAGE = /^(?:page|currentpage|pagenumber|pagenum|pageindex)$/;
const PAGE_COUNT = /^(?:totalpages|pages|pagecount|lastpage|numpages)$/;
const OFFSET = /^(?:offset|requestedoffset|skip)$/;
const ROW_COUNT = /^total(?:count|results|records|items|rows|entries|elements)?$/;

/** `nextField` names the field of the next cursor or link, where it isn't a usual one. */
export function readPagingHints(envelope: Map<string, unknown>, nextField?: string): PagingHints {
  const fields = [...envelope].map(([name, value]) => {
    const parts = name.split('.');
    return { name, value, keys: [keyOf(parts.at(-1) ?? ''), keyOf(parts.slice(-2).join(''))] };
  });
  const named = (pattern: RegExp): typeof fields =>
    fields.filter(({ keys }) => keys.some((key) => pattern.test(key)));
  const valueLike = (name: RegExp, value: RegExp): string | undefined =>
    named(name)
      .map((field) => String(field.value))
      .find((text) => value.test(text));
  const count = (name: RegExp): number | undefined => {
    const text = valueLike(name, /^\d+$/);
    return text === undefined ? undefined : Number(text);
  };

  const [more, last] = [valueLike(HAS_MORE, /^(?:true|false|[01])$/), valueLike(IS_LAST, /^(?:true|false)$/)];
  const usual = named(NEXT).length > 0 ? named(NEXT) : named(CURSOR);
  const candidates = nextField ? fields.filter(({ name }) => name === nextField) : usual;
  const next =
    candidates.find(({ value }) => isLink(String(value))) ??
    candidates.find(({ value }) => value) ??
    candidates[0];
  return {
    hasMore: more ? more === 'true' || more === '1' : last ? last === 'false' : undefined,
    next: next && { name: next.name, value: next.value ? String(next.value) : null },
    page: count(PAGE),
    pageCount: count(PAGE_COUNT),
    offset: count(OFFSET),
    rowCount: count(ROW_COUNT),
  };
}

export function isLink(text: string): boolean {
  return /^https?:\/\/|\?.*=/.test(text);
}
