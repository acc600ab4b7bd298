import type { Paging, PagingStyle } from '@bellwether/contract/sources/mapping';
import { keyOf } from '../reader/cells';
import { ExportError } from '../reader/export-error';
import { isLink, type PagingHints } from './paging-hints';

export interface PulledPage {
  url: string;
  rows: number;
  /** In this page and those before it. */
  rowsSoFar: number;
  hints: PagingHints;
  linkHeader?: string;
}

const PAGE_PARAMETER = /^(?:page|pagenumber|pagenum|pageno|pageindex)$/;
const OFFSET_PARAMETER = /^(?:offset|skip|pageoffset|requestoffset)$/;
const CURSOR_PARAMETER = /^(?:cursor|pagetoken|nexttoken|after|startingafter|continuationtoken)$/;

function parameterLike(url: string, pattern: RegExp): string | undefined {
  return [...new URL(url).searchParams.keys()].find((name) => pattern.test(keyOf(name)));
}

function withParameter(
  url: string,
  name: string,
  value: (current: string | null) => string | number,
): string {
  const next = new URL(url);
  next.searchParams.set(name, String(value(next.searchParams.get(name))));
  return next.href;
}

function detectStyle({ url, hints, linkHeader }: PulledPage): Exclude<PagingStyle, 'auto'> {
  const next = hints.next?.value;
  if (linkHeader || (next && isLink(next))) return 'next_link';
  if (next && hints.next) {
    if (/offset$/i.test(hints.next.name)) return 'offset';
    const isPageNumber =
      /^\d+$/.test(next) && (/page$/i.test(hints.next.name) || Number(next) - 1 === hints.page);
    if (isPageNumber) return 'page';
    return next.startsWith('/') && !/cursor|token|after/i.test(hints.next.name) ? 'next_link' : 'cursor';
  }
  if (parameterLike(url, PAGE_PARAMETER)) return 'page';
  if (parameterLike(url, OFFSET_PARAMETER) || hints.offset !== undefined) return 'offset';
  return hints.page !== undefined || hints.pageCount !== undefined || hints.hasMore ? 'page' : 'none';
}

/** Undefined where the page doesn't say. */
function promisesMore({ url, hints, rowsSoFar, rows, linkHeader }: PulledPage): boolean | undefined {
  if (hints.hasMore !== undefined) return hints.hasMore;
  if (linkHeader) return true;
  if (hints.next) return hints.next.value !== null;
  const isPaged =
    (hints.page ??
      hints.offset ??
      hints.pageCount ??
      parameterLike(url, PAGE_PARAMETER) ??
      parameterLike(url, OFFSET_PARAMETER)) !== undefined;
  // Beside no paging at all, a "total" may as well be a sum of money.
  if (hints.rowCount !== undefined && isPaged && hints.rowCount >= rows) return rowsSoFar < hints.rowCount;
  return undefined;
}

function cursorParameterFor(field: string): string {
  const name = field.split('.').at(-1) ?? '';
  if (/^(?:end_?cursor|after)$/i.test(name)) return 'after';
  if (/page_?token$/i.test(name)) return name.includes('_') ? 'page_token' : 'pageToken';
  return /token$/i.test(name) ? name : 'cursor';
}

function urlAfter(page: PulledPage, style: PagingStyle, parameter?: string): string | null {
  const { url, hints, rows } = page;
  const next = hints.next?.value;
  switch (style) {
    case 'page':
      return withParameter(
        url,
        parameter || parameterLike(url, PAGE_PARAMETER) || 'page',
        (current) => Number(current || (hints.page ?? 1)) + 1,
      );
    case 'offset':
      return withParameter(
        url,
        parameter || parameterLike(url, OFFSET_PARAMETER) || 'offset',
        (current) => Number(current) + rows,
      );
    case 'cursor': {
      const name =
        parameter || parameterLike(url, CURSOR_PARAMETER) || cursorParameterFor(hints.next?.name ?? '');
      return next ? withParameter(url, name, () => next) : null;
    }
    case 'next_link': {
      const link = page.linkHeader ?? next;
      return link && URL.canParse(link, url) ? new URL(link, url).href : null;
    }
    default:
      return null;
  }
}

/** Gives the address of each page after the first, and null after the last. The first page decides an automatic style. */
export function createPager(paging: Paging): (page: PulledPage) => string | null {
  let style = paging.style;
  let pagesRead = 0;
  return (page) => {
    pagesRead += 1;
    if (style === 'auto') style = detectStyle(page);
    const { pageCount, hasMore } = page.hints;
    const more =
      pageCount !== undefined && hasMore === undefined ? pagesRead < pageCount : promisesMore(page);
    if (paging.style === 'none' || page.rows === 0 || more === false) return null;

    const url = urlAfter(page, style, paging.parameter);
    // Part of a members list would cancel everyone on the pages that we can't reach.
    if (!url && more) throw new ExportError('pull_paging_stuck');
    return url;
  };
}
