import type { InviteAcceptance, Session } from '@bellwether/contract/auth/schemas';
import type { Selectable } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import { conflict, invalid } from '../../core/refusal';
import type { Scope, Writing } from '../../core/runtime';
import { hashCode } from '../../core/secret-codes';
import type { Exchange } from '../../core/serve';
import { transact } from '../../core/transact';
import { endSessionsOf, hashNewPassword, startSession } from '../auth';
import { keepLiveInvites } from './access';
import { addInvitedMemberships } from './add-membership';

type InviteRow = Selectable<DB['invites']>;

/** The live invites to the address that this code proves. */
async function lockLiveInvites(scope: Scope, codeHash: string): Promise<InviteRow[]> {
  const { db } = scope;
  const pending = await db
    .selectFrom('invites')
    .selectAll()
    .where('email', '=', db.selectFrom('invites').select('email').where('codeHash', '=', codeHash))
    .where('state', '=', 'pending')
    .orderBy('createdAt', 'desc')
    .forUpdate()
    .execute();
  return keepLiveInvites(scope, pending);
}

async function openAccount(
  work: Writing,
  invite: InviteRow,
  { name, password }: InviteAcceptance,
): Promise<string> {
  const { db, now } = work;
  const passwordHash = await hashNewPassword(password);
  const existing = await db
    .selectFrom('users')
    .select(['id', 'deletionRequestedAt'])
    .where('email', '=', invite.email)
    .executeTakeFirst();
  if (!existing) {
    const after = await db
      .insertInto('users')
      .values({ email: invite.email, name, passwordHash, createdAt: now })
      .returning(['id', 'name', 'email'])
      .executeTakeFirstOrThrow();
    work.record('user.created', { after, userId: after.id });
    return after.id;
  }

  // Only the operator's own invite may take over an account: it rescues a locked-out admin.
  if (invite.invitedBy || existing.deletionRequestedAt) throw conflict('invite_has_account');
  await db
    .updateTable('users')
    .set({ name, passwordHash, deactivatedAt: null })
    .where('id', '=', existing.id)
    .execute();
  await endSessionsOf(work, existing.id);
  work.record('password.reset', { after: { id: existing.id }, userId: existing.id });
  return existing.id;
}

export function acceptInvite(
  scope: Scope,
  acceptance: InviteAcceptance,
  exchange: Exchange,
): Promise<Session> {
  return transact(scope, async (work) => {
    const codeHash = hashCode(acceptance.code);
    const invites = await lockLiveInvites(work, codeHash);
    const opened = invites.find((invite) => invite.codeHash === codeHash);
    if (!opened) throw invalid('code_invalid');

    const userId = await openAccount(work, opened, acceptance);
    // The operator's link never went to this mailbox, so only its own code accepts it.
    for (const before of invites.filter((invite) => invite === opened || invite.invitedBy)) {
      await work.db.updateTable('invites').set({ state: 'accepted' }).where('id', '=', before.id).execute();
      work.record('invite.accepted', { before, after: { ...before, state: 'accepted' }, userId });
      await addInvitedMemberships(work, userId, before);
    }
    return startSession(work, userId, exchange);
  });
}
