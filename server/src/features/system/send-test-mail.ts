import { DONE, type Done } from '@bellwether/contract/primitives';
import { appLink, composeMail, mailLanguage } from '../../core/mail';
import { conflict } from '../../core/refusal';
import type { Reading } from '../../core/runtime';
import { transact } from '../../core/transact';

/** Skips the queue, so that the admin reads the mail server's answer at once. */
export async function sendTestMail(reading: Reading): Promise<Done> {
  const { db, actor, runtime } = reading;
  const admin = await db
    .selectFrom('users')
    .select(['email', mailLanguage])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  await runtime.ports.mailer
    .send(composeMail(admin, 'test', { link: appLink(runtime.config, '/admin/system') }))
    .catch((error: Error) => Promise.reject(conflict('mail_failed', { reason: error.message })));
  await transact(reading, async (work) =>
    work.record('system.mail_tested', { after: { id: 'mail' }, audience: 'admins' }),
  );
  return DONE;
}
