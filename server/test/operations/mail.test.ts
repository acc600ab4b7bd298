import { expect, test } from 'vitest';
import { startSmtpInbox } from '../../../dev/server/smtp-inbox';
import { smtpMailer } from '../../src/adapters/smtp-mailer';

test('mail greets with the public name, says that it is automatic, and keeps typed text out of its headers', async ({
  onTestFinished,
}) => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  const mailer = smtpMailer({
    smtpUrl: inbox.url,
    mailFrom: 'ops@example.com',
    publicUrl: 'https://ops.example.com',
  });
  const text = 'Hola\n.\nAdiós\n';
  await mailer.send({ to: 'noa@example.com', subject: 'Benítez\r\nBcc: other@example.com', text });

  const [{ headers, ...mail }] = inbox.mails;
  expect(mail).toEqual({
    greeting: 'ops.example.com',
    to: 'noa@example.com',
    subject: 'Benítez Bcc: other@example.com',
    text,
  });
  expect([headers.get('auto-submitted'), headers.has('bcc')]).toEqual(['auto-generated', false]);
});
