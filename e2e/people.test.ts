import { createLocation } from '@bellwether/contract/locations/routes';
import { createMembership, deleteMembership } from '@bellwether/contract/people/routes';
import { startSmtpInbox } from '../dev/server/smtp-inbox';
import { smtpMailer } from '../server/src/adapters/smtp-mailer';
import { addMember } from '../server/test/support/members';
import { startTestServer } from '../server/test/support/test-server';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new admin creates Harbor Yoga and invites a manager, who sees only it', async ({
  open,
}) => {
  const inbox = await startSmtpInbox();
  const server = await startTestServer({
    ports: {
      mailer: smtpMailer({
        smtpUrl: inbox.url,
        mailFrom: 'bellwether@example.com',
        publicUrl: 'https://ops.example.com',
      }),
    },
  });
  server.jobs.start();
  const admin = await open(server, await server.addPerson('admin'));
  await admin.screen.row('Add a location').click();
  await admin.sheet.field('Name').fill('Harbor Yoga');
  await admin.sheet.button('Save').click();
  await expect(admin.header.button('Switch location: Harbor Yoga')).toBeVisible();
  await admin.screen.row('Invite the team').click();
  await admin.screen.button('Invite people').click();
  await admin.sheet.field('Email addresses').fill('Dee Walsh <dee@example.com>');
  await admin.sheet.choose('Manager');
  await admin.sheet.button('Send invites').click();
  await expect(admin.screen.row('dee@example.com')).toContainText('Sent');
  await server.addLocation({ name: 'Northside Pilates' });

  const { screen, header, sheet } = await open(server, null, /\/app(\S+)/.exec(inbox.mails[0].text)![1]);
  await screen.field('Your name').fill('Dee Walsh');
  await screen.field('New password').fill('tidy-otter-lantern');
  await screen.button('Join the team').click();
  await header.button('Switch location: Harbor Yoga').click();
  await expect(sheet.row(/\w/)).toHaveText([/Harbor Yoga/]);
  await server.close();
  await inbox.close();
});

test('acceptance check 2: an approved request opens the Dashboard, and leaves an audit entry', async ({
  company: { server, newcomer, admin },
  open,
}) => {
  const lee = await open(server, newcomer);
  await expect(lee.tab('Dashboard')).toBeHidden();
  await lee.screen.button(/^Location/).click();
  await lee.sheet.row('Harbor Yoga').click();
  await lee.screen.field('Note').fill('I start on Monday.');
  await lee.screen.button('Send request').click();
  await expect(lee.screen.text('Waiting')).toBeVisible();

  const { screen, sheet, goTo } = await open(server, admin, '/admin');
  await screen.row('1 waiting').click();
  await screen.row('Lee Marsh').click();
  await expect(sheet.text('I start on Monday.')).toBeVisible();
  await sheet.button('Approve').click();
  await expect(lee.screen.getByRole('heading', { name: 'Dashboard' })).toBeVisible();

  await goTo('/admin/audit');
  await screen.button('Filter').click();
  await sheet.button(/^Person/).click();
  await sheet.row('Avery Stone').click();
  await sheet.button('Done').click();
  await expect(screen.text('Avery Stone approved a request for access')).toBeVisible();
  await expect(screen.text('State: Pending → Approved')).toBeVisible();
  await expect(screen.text('Lee Marsh asked for access')).toBeHidden();
});

test('acceptance check 12: Admin is hidden from front desk, and a direct write is rejected', async ({
  company: { server, desk },
  open,
}) => {
  const { screen, goTo } = await open(server, desk, '/more');
  await expect(screen.row('Profile')).toBeVisible();
  await expect(screen.row('Admin')).toBeHidden();
  await goTo('/admin');
  await expect(screen.text("You don't have access")).toBeVisible();
  expect((await desk.request(createLocation, { name: 'Mine', timezone: 'UTC' })).status).toBe(403);
});

test("a manager withholds a permission, and the tab leaves that person's open screen @tablet", async ({
  company: { server, desk, manager },
  open,
}) => {
  const sam = await open(server, desk);
  await expect(sam.tab('Chat')).toBeVisible();
  const { screen, sheet } = await open(server, manager, '/more');
  await screen.row('Team').click();
  await screen.row('Sam Ortiz').click();
  await screen.row(/Harbor YogaFront desk/).click();
  await sheet.field('Chat').click();
  await sheet.button('Save').click();
  await expect(screen.text('Front desk · 1 withheld')).toBeVisible();
  await expect(sam.tab('Chat')).toBeHidden();
});

test("a lost location's records leave the device", async ({
  company: { server, admin, desk, northside },
  open,
}) => {
  await addMember(server, northside);
  const { id } = await admin.call(createMembership, {
    userId: desk.id,
    locationId: northside.id,
    role: 'front_desk',
  });
  const { page, header, switchLocation } = await open(server, desk, '/sales');
  const cache = () => page.evaluate(() => localStorage.getItem('cache') ?? '');
  await switchLocation('Northside Pilates');
  await expect.poll(cache).toContain('Priya Raman');
  await admin.call(deleteMembership, { id });
  await expect(header.button('Switch location: Harbor Yoga')).toBeVisible();
  await expect.poll(cache).not.toContain('Priya Raman');
});
