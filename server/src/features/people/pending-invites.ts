import type * as routes from '@bellwether/contract/people/routes';
import type { Invite, PendingInvite } from '@bellwether/contract/people/schemas';
import type { Page, PageQuery } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type Selectable } from 'kysely';
import { locationsWith } from '../../core/access/rights';
import { after } from '../../core/calendar';
import { matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { forbidden, notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { keepLiveInvites, mayManageInvite, placesOf, requireMayGive } from './access';
import { INVITE_LIFETIME_MS, mailInvite } from './mail-invite';

export async function listInvites(
  reading: Reading,
  { search, ...paging }: PageQuery & { search?: string },
): Promise<Page<PendingInvite>> {
  const { db, actor } = reading;
  let query = db.selectFrom('invites').selectAll().where('state', '=', 'pending');
  if (!actor.isAdmin)
    query = query
      .where('role', '=', 'front_desk')
      .where(sql<boolean>`location_ids <> '{}' and location_ids <@ ${locationsWith(actor, 'team.manage')}`);
  if (search) query = query.where(matchesSearch('email', search));
  const page = await fetchPage(query, paging, ['createdAt', 'id'], 'desc');
  const live = await keepLiveInvites(reading, page.items);
  return { ...page, items: page.items.map((invite) => ({ ...invite, isLive: live.includes(invite) })) };
}

async function lockPendingInvite({ db, actor }: Work, id: string): Promise<Selectable<DB['invites']>> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', id)
    .where('state', '=', 'pending')
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (!mayManageInvite(actor, invite)) throw forbidden();
  return invite;
}

/** The old link stops working, and the new one comes from whoever resends it. */
export async function resendInvite(work: Work, { id }: Parsed<typeof routes.resendInvite>): Promise<Invite> {
  const before = await lockPendingInvite(work, id);
  for (const place of placesOf(before)) await requireMayGive(work, place);
  const renewed = await work.db
    .updateTable('invites')
    .set({
      invitedBy: work.actor.id,
      codeHash: null,
      mailState: 'queued',
      expiresAt: after(work.now, INVITE_LIFETIME_MS),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  work.enqueue(mailInvite, { inviteId: id }, { key: `invite ${id}` });
  work.record('invite.resent', {
    before,
    after: renewed,
    locationId: before.locationIds[0],
    audience: 'company',
  });
  return renewed;
}

export async function revokeInvite(work: Work, { id }: Parsed<typeof routes.revokeInvite>): Promise<Invite> {
  const before = await lockPendingInvite(work, id);
  const revoked = await work.db
    .updateTable('invites')
    .set({ state: 'revoked' })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('invite.revoked', {
    before,
    after: revoked,
    locationId: before.locationIds[0],
    audience: 'company',
  });
  return revoked;
}
