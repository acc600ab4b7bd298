import { shiftDay } from '@bellwether/contract/days';
import type { Problem } from '@bellwether/contract/errors';
import { MAX_EXPORT_BYTES, MAX_EXPORT_MB } from '@bellwether/contract/sources/rules';
import { localDay, MINUTE_MS } from '../../../core/calendar';
import { Refusal } from '../../../core/refusal';
import type { Scope } from '../../../core/runtime';
import { FeedError, type FeedFailure } from '../../../ports/studio-feed';
import type { StoredSource } from '../queries';
import { ExportError } from '../reader/export-error';
import type { Studio } from '../reader/studios';
import { withReader } from '../threads/with-reader';
import { createPager } from './next-page';
import { unsealHeaders } from './secret-headers';

const MAX_PAGES = 1000;
const MAX_PULL_MB = 100;
const MAX_PULL_MS = 10 * MINUTE_MS;
const OVERLAP_DAYS = 7;
const FIRST_PULL_DAYS = 365;

type PulledSource = StoredSource & { url: string };

function firstUrl({ url, lastPulledAt }: PulledSource, studios: Studio[]): string {
  const studioId = studios[0]?.sourceStudioId ?? '';
  if (url.includes('{studioId}') && !studioId) throw new ExportError('pull_no_studio_id');
  const starts = studios.map(({ timezone, today }) =>
    lastPulledAt
      ? shiftDay(localDay(lastPulledAt, timezone), -OVERLAP_DAYS)
      : shiftDay(today, -FIRST_PULL_DAYS),
  );
  return url
    .replaceAll('{studioId}', encodeURIComponent(studioId))
    .replaceAll('{from}', starts.sort()[0] ?? '')
    .replaceAll(
      '{to}',
      studios
        .map(({ today }) => today)
        .sort()
        .at(-1) ?? '',
    );
}

function problemOf(failure: FeedFailure): Problem {
  switch (failure.cause) {
    case 'refused':
      return {
        code: [401, 403].includes(failure.status) ? 'pull_unauthorized' : 'pull_refused',
        values: { status: failure.status },
      };
    case 'busy':
      return { code: 'pull_busy', values: { seconds: failure.retryAfterSeconds } };
    case 'too_large':
      return { code: 'pull_too_large', values: { limit: MAX_EXPORT_MB } };
    default:
      return { code: `pull_${failure.cause}` };
  }
}

async function followPages({ runtime }: Scope, source: StoredSource, start: string): Promise<Uint8Array[]> {
  const { kind, paging } = source;
  const secrets = await unsealHeaders(runtime.config.appSecret, source.secretHeaders);
  const signal = AbortSignal.timeout(MAX_PULL_MS);
  const nextUrl = createPager(paging);
  const pages: Uint8Array[] = [];
  const seen = new Set<string>();
  let [rowsSoFar, bytesSoFar] = [0, 0];

  for (let url: string | null = start; url;) {
    if (pages.length === MAX_PAGES) throw new ExportError('pull_too_many_pages', { limit: MAX_PAGES });
    const headers = new URL(url).origin === new URL(start).origin ? secrets : {};
    const { body, nextLink } = await runtime.ports.studioFeed.fetchPage({
      url,
      headers,
      maxBytes: MAX_EXPORT_BYTES,
      signal,
    });
    bytesSoFar += body.length;
    if (bytesSoFar > MAX_PULL_MB * 1024 * 1024)
      throw new ExportError('pull_too_large', { limit: MAX_PULL_MB });

    const page = await withReader(runtime, body.length, (reader) =>
      reader.run('inspectPage', { body, kind, paging, mapping: source.mapping ?? {} }),
    );
    if (!page && pages.length === 0 && !nextLink) return [body];
    // A server that ignores our parameter sends its first page again and again.
    if (!page || seen.has(page.fingerprint)) throw new ExportError('pull_paging_stuck');
    seen.add(page.fingerprint);
    pages.push(body);
    rowsSoFar += page.rows;
    url = nextUrl({ ...page, url, rowsSoFar, linkHeader: nextLink });
  }
  return pages;
}

/** Every page of the source's feed, or none. */
export async function pullPages(
  scope: Scope,
  source: PulledSource,
  studios: Studio[],
): Promise<Uint8Array[]> {
  try {
    return await followPages(scope, source, firstUrl(source, studios));
  } catch (error) {
    if (error instanceof FeedError) throw new Refusal(422, problemOf(error.failure));
    throw error instanceof ExportError ? new Refusal(422, { code: error.code, values: error.values }) : error;
  }
}
