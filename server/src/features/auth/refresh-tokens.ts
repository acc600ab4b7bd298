import { createHmac, timingSafeEqual } from 'node:crypto';

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

/** Derived, not random, so that a retry or a second tab is handed the same successor. */
export function refreshTokenFor(secret: string, { sessionId, generation }: RefreshClaims): string {
  const claims = `${sessionId}.${generation}`;
  return `${claims}.${createHmac('sha256', secret).update(`refresh:${claims}`).digest('base64url')}`;
}

export function readRefreshToken(secret: string, token: string): RefreshClaims | undefined {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  const given = Buffer.from(token);
  const expected = Buffer.from(refreshTokenFor(secret, claims));
  return given.length === expected.length && timingSafeEqual(given, expected) ? claims : undefined;
}
