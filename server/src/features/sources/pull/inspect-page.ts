import { createHash } from 'node:crypto';
import type { Mapping, Paging, SourceKind } from '@bellwether/contract/sources/mapping';
import { readJsonPage } from '../reader/read-json';
import { contentOf, savedHeadersOf } from '../reader/read-table';
import { type PagingHints, readPagingHints } from './paging-hints';

interface PageToInspect {
  body: Uint8Array;
  kind: SourceKind;
  mapping: Mapping;
  paging: Paging;
}

interface InspectedPage {
  rows: number;
  hints: PagingHints;
  /** The same for two pages with the same rows. */
  fingerprint: string;
}

/** Null for a CSV or a workbook, which has no pages. */
export async function inspectPage({
  body,
  kind,
  mapping,
  paging,
}: PageToInspect): Promise<InspectedPage | null> {
  const content = await contentOf(body);
  if (content.format !== 'json') return null;
  const { records, envelope } = readJsonPage(content.text, kind, savedHeadersOf(mapping));
  return {
    rows: records.length,
    hints: readPagingHints(envelope, paging.field),
    fingerprint: createHash('sha256').update(JSON.stringify(records)).digest('hex'),
  };
}
