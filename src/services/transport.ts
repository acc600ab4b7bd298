import type { RouteRequest } from '@bellwether/contract/route';

export interface ApiRequest extends RouteRequest {
  token?: string;
  /** The answer is a file, and comes as an `ArrayBuffer`. */
  isBinary?: boolean;
  /** Hears the share of the body that has been sent. */
  onProgress?: (share: number) => void;
  timeoutMs?: number;
  /** For trying a server before the app settles on it. */
  serverAddress?: string;
}

/** Carries one request. It resolves to the answer's body, or rejects with an `ApiError`. */
export type Transport = (request: ApiRequest) => Promise<unknown>;
