import type { Language } from '@bellwether/contract/language';
import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { sql } from 'kysely';
import type { Config } from '../../config';
import { after, DAY_MS, MINUTE_MS } from '../../core/calendar';
import { anyOf, tryLockByName } from '../../core/database/expressions';
import { appLink, composeMail, mailLanguage } from '../../core/mail';
import type { Job, Scope } from '../../core/runtime';
import { openScope } from '../../core/scope';
import { transact } from '../../core/transact';
import { word } from '../../core/wording';
import type { Mail } from '../../ports/mailer';
import { whenToAlert, type Recipient, type Subject } from './rules';
import { loadRecipients } from './settings';

const RETRY_AFTER_MS = 5 * MINUTE_MS;
const GIVE_UP_AFTER_MS = DAY_MS;

function composeDigest(
  config: Config,
  reader: { email: string; language: Language },
  payloads: PushPayload[],
): Mail {
  const entries = payloads.map((payload) => [
    ...['title', 'body'].map((part) =>
      word(reader.language, `notifications.${payload.type}.${part}`, payload.values),
    ),
    appLink(config, payload.path, payload.locationId),
  ]);
  return composeMail(reader, 'unseen', {
    title: entries[0]?.[0] ?? '',
    count: entries.length - 1,
    entries: entries.map((lines) => lines.join('\n')).join('\n\n'),
    link: appLink(config, '/profile/notifications'),
  });
}

function whenToMail(recipient: Recipient, subject: Subject, now: Date): ReturnType<typeof whenToAlert> {
  return recipient.wantsMail ? whenToAlert(recipient, subject, now) : 'never';
}

/** One mail for what is due, with whatever else is waiting to be. */
async function mailPerson({ db, now, runtime }: Scope, userId: string, recipient: Recipient): Promise<void> {
  const waiting = await db
    .selectFrom('notifications')
    .select(['id', 'category', 'shiftStart', 'payload'])
    .where('userId', '=', userId)
    .where('mailDueAt', 'is not', null)
    .orderBy('mailDueAt')
    .$narrowType<{ payload: PushPayload }>()
    .execute();
  const settled = waiting.filter((each) => whenToMail(recipient, each, now) !== 'after quiet hours');
  const payloads = settled
    .filter((each) => whenToMail(recipient, each, now) === 'now')
    .map((each) => each.payload);
  const reader = await db
    .selectFrom('users')
    .select(['email', mailLanguage])
    .where('id', '=', userId)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
  if (reader && payloads.length > 0)
    await runtime.ports.mailer.send(composeDigest(runtime.config, reader, payloads));
  await db
    .updateTable('notifications')
    .set({ mailDueAt: null })
    .where('id', '=', anyOf(settled.map(({ id }) => id)))
    .execute();
}

async function postpone({ db, now }: Scope, userId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({
      mailDueAt: sql`case when created_at > ${after(now, -GIVE_UP_AFTER_MS)} then ${after(now, RETRY_AFTER_MS)}::timestamptz end`,
    })
    .where('userId', '=', userId)
    .where('mailDueAt', '<=', now.toISOString())
    .execute();
}

/** Resolves to whether anything was due. */
async function mailWhatIsDue(scope: Scope): Promise<boolean> {
  const { db, now, runtime } = scope;
  const due = await db
    .selectFrom('notifications')
    .select(['userId', 'category', 'shiftStart'])
    .distinct()
    .where('mailDueAt', '<=', now.toISOString())
    .execute();
  const recipient = await loadRecipients(
    scope,
    due.map(({ userId }) => userId),
  );
  const ready = due.filter((each) => whenToMail(recipient(each.userId), each, now) !== 'after quiet hours');
  for (const userId of new Set(ready.map((each) => each.userId))) {
    await mailPerson(scope, userId, recipient(userId)).catch((err: unknown) => {
      runtime.log.warn({ err }, 'could not mail unseen notifications');
      return postpone(scope, userId);
    });
  }
  return ready.length > 0;
}

/** Mail reaches those whom a push can't: a phone that has closed the app. */
export const mailUnseen: Job = {
  name: 'mail-unseen',
  cron: '* * * * *',
  run: (scope) =>
    transact(scope, async ({ db, runtime }) => {
      // One run does it all, or a slow mail server would tie up the workers that pushes need.
      let hasMore = await tryLockByName(db, 'mail unseen');
      while (hasMore) hasMore = await mailWhatIsDue(openScope(runtime));
    }),
};
