import type { Language } from '@bellwether/contract/language';
import type { MailName, WordingValues } from '@bellwether/contract/wording';
import { sql } from 'kysely';
import type { Config } from '../config';
import type { Ports } from '../ports';
import type { Mail, Mailer } from '../ports/mailer';
import type { Db } from './database/open-database';
import { word } from './wording';

/** Selects the language to write to a row of `users` in. */
export const mailLanguage = sql<Language>`coalesce(users.language, users.device_language)`.as('language');

/** The address of a screen, from its path in the app's linking config, and the location to open it at. */
export function appLink({ publicUrl }: Config, path: string, locationId?: string): string {
  const link = new URL(`${publicUrl}/app${path}`);
  if (locationId) link.searchParams.set('at', locationId);
  return link.href;
}

export function composeMail(
  { email, language }: { email: string; language: Language },
  name: MailName,
  values: WordingValues,
): Mail {
  return {
    to: email,
    subject: word(language, `mail.${name}.subject`, values),
    text: word(language, `mail.${name}.text`, values),
  };
}

/** A mailer that also notes how the last mail fared, for Admin → System. */
export function watchedMailer({ mailer, clock }: Ports, db: Db): Mailer {
  // A note that fails must not make a sent mail look unsent.
  const note = (mailError: string | null): Promise<unknown> =>
    Promise.allSettled([
      db.updateTable('systemState').set({ mailError, mailTriedAt: clock.now() }).execute(),
    ]);
  return {
    async send(mail) {
      await mailer.send(mail).catch(async (error: Error) => {
        await note(error.message.replaceAll(mail.to, '…'));
        throw error;
      });
      await note(null);
    },
  };
}
