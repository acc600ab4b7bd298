import type * as routes from '@bellwether/contract/agreements/routes';
import type { Agreement, NewAgreement } from '@bellwether/contract/agreements/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { anyOf } from '../../core/database/expressions';
import { notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { joinAttachments, removeAttachments } from '../files';
import { loadAgreement } from './queries';

async function requireLocations({ db }: Work, ids: string[]): Promise<void> {
  const found = await db.selectFrom('locations').select('id').where('id', '=', anyOf(ids)).execute();
  if (found.length < new Set(ids).size) throw notFound();
}

export async function createAgreement(
  work: Work,
  { parties = '', ...agreement }: NewAgreement,
): Promise<Agreement> {
  await requireLocations(work, agreement.locationIds);
  const after = await work.db
    .insertInto('agreements')
    .values({ ...agreement, parties })
    .returningAll()
    .executeTakeFirstOrThrow();
  await joinAttachments(work, [after.attachmentId], { ownerType: 'agreement', ownerId: after.id });
  work.record('agreement.created', { after, audience: 'admins' });
  return loadAgreement(work, after.id);
}

export async function updateAgreement(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateAgreement>,
): Promise<Agreement> {
  const before = await work.db
    .selectFrom('agreements')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const after = await work.db
    .updateTable('agreements')
    .set({ ...before, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await requireLocations(work, after.locationIds);
  if (after.attachmentId !== before.attachmentId) {
    await joinAttachments(work, [after.attachmentId], { ownerType: 'agreement', ownerId: id });
    await removeAttachments(work, { ids: [before.attachmentId] });
  }
  work.record('agreement.updated', { before, after, audience: 'admins' });
  return loadAgreement(work, id);
}

export async function deleteAgreement(
  work: Work,
  { id }: Parsed<typeof routes.deleteAgreement>,
): Promise<Done> {
  const before = await work.db
    .deleteFrom('agreements')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await removeAttachments(work, { ids: [before.attachmentId] });
  work.record('agreement.deleted', { before, audience: 'admins' });
  return DONE;
}
