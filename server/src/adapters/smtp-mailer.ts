import { createTransport } from 'nodemailer';
import { isLoopback } from '../config';
import type { Mailer } from '../ports/mailer';

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // nodemailer reads its options from the address. A local relay rarely has a certificate for its name.
  url.searchParams.set(isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  url.searchParams.set('connectionTimeout', '15000');
  url.searchParams.set('socketTimeout', '60000');
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
