import type { Mail } from '@bellwether/server/ports/mailer';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

interface SmtpInbox {
  url: string;
  mails: Mail[];
  close: () => Promise<void>;
}

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
