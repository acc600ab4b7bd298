import { createHash, randomBytes } from 'node:crypto';

export function hashCode(code: string): string {
  return createHash('sha256').update(code).digest('base64url');
}

/** A code to hand out once, and the hash to keep of it. */
export function newCode(): { code: string; codeHash: string } {
  const code = randomBytes(24).toString('hex');
  return { code, codeHash: hashCode(code) };
}
