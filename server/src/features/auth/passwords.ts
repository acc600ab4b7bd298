import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../core/calendar';
import { invalid } from '../../core/refusal';
import type { Reading } from '../../core/runtime';
import { countAttempt, refundAttempt } from '../../core/throttle';

// Checked against when there is no account, so that the answer takes just as long.
let decoyHash: Promise<string> | undefined;

// Keyboards differ in how they compose accents.
const normalized = (password: string): string => password.normalize('NFKC');

/** Refuses a common password. The library's defaults are Argon2id with 19 MiB and two passes. */
export async function hashNewPassword(typed: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const password = normalized(typed);
  const isOneKey = new Set(password).size === 1;
  if (isOneKey || dictionary['passwords-common'].includes(password.toLowerCase()))
    throw invalid('password_common', 'password');
  return hash(password);
}

export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await (decoyHash ??= hash(randomUUID()))), normalized(password));
}

/** For what an unlocked device alone must not be enough to do. */
export async function requireOwnPassword(reading: Reading, password: string, field: string): Promise<void> {
  const { id } = reading.actor;
  const throttles = [{ key: `own password ${id}`, attempts: 10, windowMs: 15 * MINUTE_MS }];
  await countAttempt(reading, throttles);
  const { passwordHash } = await reading.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!(await passwordMatches(passwordHash, password))) throw invalid('password_wrong', field);
  await refundAttempt(reading, throttles);
}
