import type { Invite } from '@bellwether/contract/people/schemas';
import type { Config } from '../../config';
import { DAY_MS } from '../../core/calendar';
import { appLink, composeMail, mailLanguage } from '../../core/mail';
import type { Job } from '../../core/runtime';
import { newCode } from '../../core/secret-codes';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

export const inviteLink = (config: Config, code: string): string =>
  appLink(config, `/accept-invite?code=${code}`);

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
