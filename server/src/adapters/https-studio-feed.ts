import { setTimeout as sleep } from 'node:timers/promises';
import axios, { type AxiosResponse } from 'axios';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import {
  FeedError,
  type FeedFailure,
  type FeedPage,
  type FeedRequest,
  type StudioFeed,
} from '../ports/studio-feed';

const SILENCE_TIMEOUT_MS = 30_000;
const MAX_REQUESTS_PER_PAGE = 8;
/** A longer wait is left to a later pull. */
const MAX_WAIT_SECONDS = 30;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

function failureOf(error: unknown, signal: AbortSignal): FeedFailure {
  const detail = axios.isAxiosError(error) ? `${error.code} ${error.message}` : '';
  if (signal.aborted || /ECONNABORTED|ETIMEDOUT/.test(detail)) return { cause: 'timeout' };
  if (detail.includes('is not allowed')) return { cause: 'private_address' };
  if (detail.includes('maxContentLength')) return { cause: 'too_large' };
  return { cause: /CERT|SIGNATURE/.test(detail) ? 'bad_certificate' : 'unreachable' };
}

/** `Retry-After` holds seconds or a date. */
function secondsToWait({ status, headers }: AxiosResponse): number | undefined {
  const value = String(headers['retry-after'] ?? '');
  const seconds = /^\d+$/.test(value) ? Number(value) : Math.ceil((Date.parse(value) - Date.now()) / 1000);
  return (status === 429 || status === 503) && !Number.isNaN(seconds) ? Math.max(seconds, 0) : undefined;
}

function pageOf({ data, headers }: AxiosResponse<Buffer>, url: URL): FeedPage {
  const link = /<([^>]*)>[^<]*\brel="?next\b/i.exec(String(headers.link ?? ''))?.[1];
  return { body: data, nextLink: link && new URL(link, url).href };
}

/** `allowedHosts` may be private or plain HTTP. Each is a host name, with or without a port. */
export function httpsStudioFeed(allowedHosts: readonly string[]): StudioFeed {
  const publicOnly = new RequestFilteringHttpsAgent({ keepAlive: true });

  function get(url: URL, request: FeedRequest): Promise<AxiosResponse<Buffer>> {
    const isAllowed = allowedHosts.some((host) => [url.hostname, url.host].includes(host.toLowerCase()));
    if (url.protocol !== 'https:' && !(isAllowed && url.protocol === 'http:'))
      throw new FeedError({ cause: 'insecure' });
    const secrets = url.origin === new URL(request.url).origin ? request.headers : {};
    return axios.get<Buffer>(url.href, {
      headers: { Accept: 'application/json, text/csv, */*', 'User-Agent': 'Bellwether', ...secrets },
      httpsAgent: isAllowed ? undefined : publicOnly,
      // A proxy would connect in our place, unchecked. Redirects are followed below, each one checked anew.
      proxy: false,
      maxRedirects: 0,
      responseType: 'arraybuffer',
      maxContentLength: request.maxBytes,
      timeout: SILENCE_TIMEOUT_MS,
      signal: request.signal,
      validateStatus: null,
    });
  }

  async function follow(request: FeedRequest): Promise<FeedPage> {
    let url = new URL(request.url);
    for (let count = 1; ; count += 1) {
      const response = await get(url, request);
      const { status } = response;
      if (status >= 200 && status < 300) return pageOf(response, url);

      const mayGoOn = count < MAX_REQUESTS_PER_PAGE;
      const wait = secondsToWait(response);
      if (wait !== undefined) {
        if (wait > MAX_WAIT_SECONDS || !mayGoOn)
          throw new FeedError({ cause: 'busy', retryAfterSeconds: wait });
        await sleep(wait * 1000, undefined, { signal: request.signal });
      } else if (mayGoOn && REDIRECTS.has(status) && response.headers.location) {
        url = new URL(String(response.headers.location), url);
      } else {
        throw new FeedError({ cause: 'refused', status });
      }
    }
  }

  return {
    fetchPage: (request) =>
      follow(request).catch((error: unknown) => {
        // An axios error carries the secret headers, so it is never passed on.
        throw error instanceof FeedError ? error : new FeedError(failureOf(error, request.signal));
      }),
  };
}
