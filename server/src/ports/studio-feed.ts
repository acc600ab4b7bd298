export interface FeedRequest {
  url: string;
  /** Secret. They go to the URL's own host and to no other. */
  headers: Record<string, string>;
  maxBytes: number;
  signal: AbortSignal;
}

export interface FeedPage {
  body: Uint8Array;
  /** The `Link` header's next page, if the answer has one. */
  nextLink?: string;
}

export type FeedFailure =
  | { cause: 'insecure' | 'private_address' | 'unreachable' | 'bad_certificate' | 'timeout' | 'too_large' }
  | { cause: 'refused'; status: number }
  | { cause: 'busy'; retryAfterSeconds: number };

export class FeedError extends Error {
  constructor(readonly failure: FeedFailure) {
    super(`The studio feed failed: ${failure.cause}`);
  }
}

/** Where a studio's booking system serves its data. */
export interface StudioFeed {
  /** Rejects with a `FeedError`. */
  fetchPage(request: FeedRequest): Promise<FeedPage>;
}
