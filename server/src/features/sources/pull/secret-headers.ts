import { hkdfSync } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { ExportError } from '../reader/export-error';

type Headers = Record<string, string>;

function keyFrom(appSecret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', appSecret, '', 'source headers', 32));
}

export function sealHeaders(appSecret: string, headers: Headers): Promise<string> {
  return new EncryptJWT({ headers })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(appSecret));
}

export async function unsealHeaders(appSecret: string, sealed: string | null): Promise<Headers> {
  if (!sealed) return {};
  const { payload } = await jwtDecrypt<{ headers: Headers }>(sealed, keyFrom(appSecret)).catch(() => {
    throw new ExportError('pull_secrets_lost');
  });
  return payload.headers;
}
