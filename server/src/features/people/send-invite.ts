import type { Invite, NewInvite } from '@bellwether/contract/people/schemas';
import type { Config } from '../../config';
import { toAuditEntry, writeAuditEntries } from '../../core/audit';
import { after } from '../../core/calendar';
import { conflict, forbidden } from '../../core/refusal';
import type { Scope, Work } from '../../core/runtime';
import { newCode } from '../../core/secret-codes';
import { loadLocation } from '../locations';
import { mayManageInvite, placesOf, requireMayGive } from './access';
import { addInvitedMemberships } from './add-membership';
import { INVITE_LIFETIME_MS, inviteLink, mailInvite } from './mail-invite';

export async function sendInvite(
  work: Work,
  { email, role, locationId, locationIds: others }: NewInvite,
): Promise<Invite> {
  const { db, actor, now } = work;
  const locationIds = role === 'admin' ? [] : [...new Set([...(locationId ? [locationId] : []), ...others])];
  if (!mayManageInvite(actor, { role, locationIds })) throw forbidden();
  for (const place of placesOf({ role, locationIds })) await requireMayGive(work, place);
  for (const id of locationIds) await loadLocation(work, id);

  const account = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (account?.deactivatedAt) throw conflict('person_deactivated');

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
  else work.enqueue(mailInvite, { inviteId: invite.id }, { key: `invite ${invite.id}` });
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
