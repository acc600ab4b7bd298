import type { Invite, NewInvite } from '@bellwether/contract/people/schemas';
import type { Config } from '../../config';
import { toAuditEntry, writeAuditEntries } from '../../core/audit';
import { after, DAY_MS } from '../../core/calendar';
import { appLink, composeMail, mailLanguage } from '../../core/mail';
import { conflict, forbidden } from '../../core/refusal';
import type { Job, Scope, Work } from '../../core/runtime';
import { newCode } from '../../core/secret-codes';
import { loadLocation } from '../locations';
import { mayInvite } from './access';
import { addInvitedMemberships } from './add-membership';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

const inviteLink = (config: Config, code: string): string => appLink(config, `/accept-invite?code=${code}`);

// The code is made when the mail goes, so that no queue ever holds one.
export const mailInvite: Job<{ inviteId: string }> = {
  name: 'mail-invite',
  async run({ db, runtime }, { inviteId }) {
    const invite = await db
      .selectFrom('invites')
      .innerJoin('users', 'users.id', 'invites.invitedBy')
      .select(['invites.email', 'users.name as sender', mailLanguage])
      .where('invites.id', '=', inviteId)
      .where('state', '=', 'pending')
      .executeTakeFirst();
    if (!invite) return;

    const { code, codeHash } = newCode();
    const update = db.updateTable('invites').where('id', '=', inviteId);
    await update.set({ codeHash }).execute();
    let mailState: Invite['mailState'] = 'failed';
    try {
      await runtime.ports.mailer.send(
        composeMail(invite, 'invite', { sender: invite.sender, link: inviteLink(runtime.config, code) }),
      );
      mailState = 'sent';
    } finally {
      await update.set({ mailState }).execute();
      runtime.live.announce('invite', 'company');
    }
  },
};

export async function sendInvite(
  work: Work,
  { email, role, locationId, locationIds: others }: NewInvite,
): Promise<Invite> {
  const { db, actor, now } = work;
  const locationIds = role === 'admin' ? [] : [...new Set([...(locationId ? [locationId] : []), ...others])];
  if (!mayInvite(actor, { role, locationIds })) throw forbidden();
  for (const id of locationIds) await loadLocation(work, id);

  const account = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (account?.deactivatedAt || account?.deletionRequestedAt) throw conflict('invite_deactivated');

  const invite = await db
    .insertInto('invites')
    .values({
      email,
      role,
      locationIds,
      invitedBy: actor.id,
      state: account ? 'accepted' : 'pending',
      createdAt: now,
      expiresAt: after(now, INVITE_LIFETIME_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('invite.created', { after: invite, locationId: locationIds[0], audience: 'company' });
  if (account) await addInvitedMemberships(work, account.id, invite);
  else work.enqueue(mailInvite, { inviteId: invite.id });
  return invite;
}

/** The operator's invite, which is printed instead of mailed. Resolves to its link. */
export async function issueAdminInvite(
  { db, now }: Pick<Scope, 'db' | 'now'>,
  config: Config,
  email: string,
): Promise<string> {
  const { code, codeHash } = newCode();
  await db.transaction().execute(async (transaction) => {
    const invite = await transaction
      .insertInto('invites')
      .values({
        email,
        role: 'admin',
        locationIds: [],
        codeHash,
        mailState: 'sent',
        createdAt: now,
        expiresAt: after(now, INVITE_LIFETIME_MS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await writeAuditEntries(transaction, now, [toAuditEntry('invite.created', { after: invite })]);
  });
  return inviteLink(config, code);
}
