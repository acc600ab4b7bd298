import { createTransport } from 'nodemailer';
import { isLoopback, type Config } from '../config';
import type { Mailer } from '../ports/mailer';

export function smtpMailer({
  smtpUrl,
  mailFrom,
  publicUrl,
}: Pick<Config, 'smtpUrl' | 'mailFrom' | 'publicUrl'>): Mailer {
  const url = new URL(smtpUrl);
  // nodemailer reads its options from the address. A local relay rarely has a certificate for its name.
  url.searchParams.set(isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  url.searchParams.set('connectionTimeout', '15000');
  url.searchParams.set('socketTimeout', '60000');
  // RFC 5321 wants a full name in the greeting. On a machine with a short one, nodemailer says [127.0.0.1].
  if (!url.searchParams.has('name')) url.searchParams.set('name', new URL(publicUrl).hostname);
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      // RFC 3834: this keeps out-of-office replies away.
      await transport.sendMail({ ...mail, from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
