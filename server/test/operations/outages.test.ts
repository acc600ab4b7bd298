import { getMe } from '@bellwether/contract/auth/routes';
import { getStorage } from '@bellwether/contract/files/routes';
import { listInvites, createInvite } from '@bellwether/contract/people/routes';
import { getHealth, getSystemStatus, retryJobs, sendTestMail } from '@bellwether/contract/system/routes';
import getPort from 'get-port';
import { open, readdir } from 'node:fs/promises';
import { expect, vi } from 'vitest';
import { startSmtpInbox } from '../../../dev/server/smtp-inbox';
import { smtpMailer } from '../../src/adapters/smtp-mailer';
import { startCompany } from '../support/company';
import { uploadDocument } from '../support/files';
import { test } from '../support/fixtures';

const invite = { email: 'invited@example.com', role: 'admin' } as const;
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });

test.for(['refusing', 'silent'] as const)(
  'with the database %s, requests get a 503, and requests and jobs recover by themselves',
  async (fault, { company, second }) => {
    const admin = await second.signInAs(company.admin.email);
    second.runtime.log.level = 'silent';
    second.jobs.start();
    await admin.call(getMe);

    second.link.become(fault);
    const answers = await Promise.all([
      admin.request(getMe),
      admin.request(createInvite, invite),
      admin.request(getHealth),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([503, 503, 503]);

    second.link.become('working');
    await admin.call(createInvite, invite);
    await eventually(() => expect(second.mailbox).toMatchObject([{ to: invite.email }]));
  },
);

test('with mail down, an invite waits, Admin → System says why, and it goes later', async ({
  onTestFinished,
}) => {
  const port = await getPort();
  const { server, admin } = await startCompany({
    ports: {
      mailer: smtpMailer({
        smtpUrl: `smtp://127.0.0.1:${port}`,
        mailFrom: 'bellwether@example.com',
        publicUrl: 'https://ops.example.com',
      }),
    },
  });
  onTestFinished(server.close);
  await admin.call(createInvite, invite);
  await server.jobs.drain();

  const refused = expect.stringContaining('ECONNREFUSED');
  expect((await admin.call(listInvites)).items).toMatchObject([{ mailState: 'failed' }]);
  expect(await admin.call(getSystemStatus)).toMatchObject({
    mail: { error: refused },
    failingJobs: [{ name: 'mail-invite', count: 1, lastError: refused, retriesAt: expect.any(String) }],
  });
  await expect(admin.call(sendTestMail)).rejects.toMatchObject({ code: 'mail_failed', message: refused });

  const inbox = await startSmtpInbox(port);
  onTestFinished(inbox.close);
  server.jobs.start();
  await eventually(async () =>
    expect(await admin.call(getSystemStatus)).toMatchObject({ mail: { error: null }, failingJobs: [] }),
  );
  await admin.call(sendTestMail);
  expect(inbox.mails.map(({ to }) => to)).toEqual([invite.email, admin.email]);
});

test('an admin runs a failed job again without waiting', async ({ onTestFinished }) => {
  const send = vi.fn().mockRejectedValueOnce(new Error('Mailbox busy')).mockResolvedValue(undefined);
  const { server, admin } = await startCompany({ ports: { mailer: { send } } });
  onTestFinished(server.close);
  await admin.call(createInvite, invite);
  await server.jobs.drain();
  await admin.call(retryJobs, { name: 'mail-invite' });
  await server.jobs.drain();
  expect((await admin.call(listInvites)).items).toMatchObject([{ mailState: 'sent' }]);
});

test('a full disk fails that upload alone, and leaves nothing behind', async ({
  company,
  onTestFinished,
}) => {
  const { server, manager, harbor } = company;
  server.runtime.log.level = 'silent';
  const handle = await open(server.filesDir);
  await handle.close();
  const appending = vi
    .spyOn(Object.getPrototypeOf(handle), 'appendFile')
    .mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
  onTestFinished(() => appending.mockRestore());

  const file = new File([Buffer.alloc(5_000_000)], 'lease.pdf');
  await expect(uploadDocument(company, file)).rejects.toMatchObject({ status: 507, code: 'disk_full' });
  expect(await readdir(server.filesDir)).toEqual([]);
  await uploadDocument(company, file);
  expect(await manager.call(getStorage, { id: harbor.id })).toMatchObject({ usedBytes: file.size });
});
