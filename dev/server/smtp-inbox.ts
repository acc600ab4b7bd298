import type { Mail } from '@bellwether/server/ports/mailer';
import { simpleParser, type Headers } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail extends Mail {
  /** The name that its sender greeted with. */
  greeting: string;
  headers: Headers;
}

interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  close: () => Promise<void>;
}

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope, hostNameAppearsAs: greeting }, done) {
      simpleParser(stream).then(({ subject = '', text = '', headers }) => {
        mails.push({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          greeting,
          headers,
        });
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
