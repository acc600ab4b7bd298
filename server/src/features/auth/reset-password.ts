import type { PasswordReset, Session } from '@bellwether/contract/auth/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import { after, HOUR_MS } from '../../core/calendar';
import { appLink, composeMail, mailLanguage } from '../../core/mail';
import { invalid } from '../../core/refusal';
import type { Job, Scope } from '../../core/runtime';
import { hashCode, newCode } from '../../core/secret-codes';
import type { Exchange } from '../../core/serve';
import { countAttempt, networkOf } from '../../core/throttle';
import { transact } from '../../core/transact';
import { hashNewPassword } from './passwords';
import { endSessionsOf, startSession } from './sessions';

// The job looks the address up and makes the code: the request's timing tells nothing, and no queue holds a code.
export const mailResetLink: Job<{ email: string }> = {
  name: 'mail-reset-link',
  async run({ db, now, runtime }, { email }) {
    const user = await db
      .selectFrom('users')
      .select(['id', 'email', mailLanguage])
      .where('email', '=', email)
      .where('deactivatedAt', 'is', null)
      .executeTakeFirst();
    if (!user) return;
    const { code, codeHash } = newCode();
    await db
      .insertInto('resetCodes')
      .values({ codeHash, userId: user.id, expiresAt: after(now, HOUR_MS) })
      .execute();
    await runtime.ports.mailer.send(
      composeMail(user, 'reset', { link: appLink(runtime.config, `/reset-password?code=${code}`) }),
    );
  },
};

export async function requestReset(scope: Scope, email: string, ip: string): Promise<Done> {
  await countAttempt(scope, [
    { key: `reset ${email}`, attempts: 5, windowMs: HOUR_MS },
    { key: `reset ${networkOf(ip)}`, attempts: 200, windowMs: HOUR_MS },
  ]);
  await transact(scope, async (work) => work.enqueue(mailResetLink, { email }, { maxAttempts: 8 }));
  return DONE;
}

export async function confirmReset(
  scope: Scope,
  { code, password }: PasswordReset,
  exchange: Exchange,
): Promise<Session> {
  return transact(scope, async (work) => {
    const { userId } = await work.db
      .deleteFrom('resetCodes')
      .where('codeHash', '=', hashCode(code))
      .where('expiresAt', '>', work.now.toISOString())
      .returning('userId')
      .executeTakeFirstOrThrow(() => invalid('code_invalid'));
    await work.db
      .updateTable('users')
      .set({ passwordHash: await hashNewPassword(password) })
      .where('id', '=', userId)
      .execute();
    await endSessionsOf(work, userId);
    work.record('password.reset', { after: { id: userId }, userId, audience: { userIds: [userId] } });
    return startSession(work, userId, exchange);
  });
}
