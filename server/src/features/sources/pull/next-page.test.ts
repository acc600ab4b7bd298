import { expect, test } from 'vitest';
import { readJsonPage } from '../reader/read-json';
import { createPager } from './next-page';
import { readPagingHints } from './paging-hints';

const API = 'https://api.example.com/members';

function nextAfter(query, envelope, { paging = { style: 'auto' }, rows = 2, linkHeader } = {}) {
  const body = JSON.stringify({
    ...envelope,
    data: Array.from({ length: rows }, (_, id) => ({ id, next: 'x', page: 9 })),
  });
  const hints = readPagingHints(readJsonPage(body, 'members', []).envelope, paging.field);
  return (
    createPager(paging)({ url: API + query, rows, rowsSoFar: rows, hints, linkHeader })?.replace(API, '') ??
    null
  );
}

test.each([
  ['', { paging: { page: 1, has_more: true } }, '?page=2'],
  ['', { meta: { current_page: 1, last_page: 3 } }, '?page=2'],
  ['', { next_page: 2 }, '?page=2'],
  ['?pageNumber=0&size=2', {}, '?pageNumber=1&size=2'],
  ['?offset=0&limit=2', {}, '?offset=2&limit=2'],
  ['', { PaginationResponse: { RequestedOffset: 0, TotalResults: 5 } }, '?offset=2'],
  ['', { next_cursor: 'a+b' }, '?cursor=a%2Bb'],
  ['', { nextPageToken: 'abc' }, '?pageToken=abc'],
  ['', { pageInfo: { endCursor: 'abc', hasNextPage: true } }, '?after=abc'],
  ['', { links: [{ rel: 'next', href: '?p=2' }] }, '?p=2'],
  ['', { links: { next: '/members?p=2' } }, '?p=2'],
  ['', { _links: { next: { href: `${API}/2` } } }, '/2'],
])('"%s" answering %j goes on to %s', (query, envelope, next) => {
  expect(nextAfter(query, envelope)).toBe(next);
});

test.each([
  ['', {}],
  ['', { total: 318 }],
  ['?page=1', { has_more: false }],
  ['?page=1', { total_pages: 1 }],
  ['?page=1', { next: null }],
  ['?offset=0', { total: 2 }],
  ['', { pageInfo: { endCursor: 'abc', hasNextPage: false } }],
])('"%s" answering %j is the last page', (query, envelope) => {
  expect(nextAfter(query, envelope)).toBeNull();
});

test('an empty page is the last', () => {
  expect(nextAfter('?page=4', {}, { rows: 0 })).toBeNull();
});

test('a Link header is followed', () => {
  expect(nextAfter('', {}, { linkHeader: `${API}?p=2` })).toBe('?p=2');
});

test('an admin can name the parameter and the field', () => {
  const paging = { style: 'cursor', parameter: 'from', field: 'meta.bookmark' };
  expect(nextAfter('', { meta: { bookmark: 'b1' } }, { paging })).toBe('?from=b1');
});

test('a page that promises more, with no way to reach it, fails the pull', () => {
  expect(() => nextAfter('', { has_more: true }, { paging: { style: 'cursor' } })).toThrow(
    expect.objectContaining({ code: 'pull_paging_stuck' }),
  );
});
