import { errors, jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';
import { LruMap } from 'toad-cache';
import { after, MINUTE_MS } from '../calendar';
import { signedOut } from '../refusal';

const LIFETIME_MS = 15 * MINUTE_MS;
const REMEMBERED_TOKENS = 5000;

export interface TokenClaims {
  sessionId: string;
  expiresAt: Date;
}

/** A token names a session and nothing else: rights are read afresh for every request. */
export interface AccessTokens {
  issue: (sessionId: string, now: Date) => Promise<string>;
  verify: (token: string, now: Date) => Promise<TokenClaims>;
}

export async function createAccessTokens(secret: string): Promise<AccessTokens> {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // A signature that held once always holds, and checking one takes a trip to the thread pool.
  const genuine = new LruMap<TokenClaims>(REMEMBERED_TOKENS);

  async function checkSignature(token: string, now: Date): Promise<TokenClaims> {
    try {
      const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, key, {
        algorithms: ['HS256'],
        currentDate: now,
      });
      return { sessionId: payload.sid, expiresAt: new Date(payload.exp * 1000) };
    } catch (error) {
      throw error instanceof errors.JOSEError ? signedOut() : error;
    }
  }

  return {
    issue: (sessionId, now) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(now)
        .setExpirationTime(after(now, LIFETIME_MS))
        .sign(key),
    async verify(token, now) {
      const claims = genuine.get(token) ?? (await checkSignature(token, now));
      if (claims.expiresAt <= now) throw signedOut();
      genuine.set(token, claims);
      return claims;
    },
  };
}
