import type * as routes from '@bellwether/contract/chat/routes';
import { MAX_GROUP_SIZE, type Thread } from '@bellwether/contract/chat/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { AuditAction } from '@bellwether/contract/wording';
import type { Change } from '../../core/audit';
import { invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { loadPlaceIn, lockGroupFor, requireColleagues } from './access';
import { addMembers, removeMember } from './thread-members';
import { loadThread } from './thread-queries';

export function recordThreadChange(
  work: Work,
  action: AuditAction,
  change: Change & { after: { id: string } },
  userIds: string[],
): void {
  work.record(action, { ...change, audience: { userIds } });
  work.afterCommit(() =>
    work.runtime.live.broadcast({ userIds }, 'thread:update', { threadId: change.after.id }),
  );
}

export function requireRoomFor(memberIds: string[]): void {
  if (memberIds.length > MAX_GROUP_SIZE) throw invalid('group_full', 'memberIds', { limit: MAX_GROUP_SIZE });
}

export async function renameGroup(
  work: Work,
  { id, name }: Parsed<typeof routes.renameGroup>,
): Promise<Thread> {
  const group = await lockGroupFor(work, id);
  await work.db.updateTable('threads').set({ name }).where('id', '=', id).execute();
  recordThreadChange(
    work,
    'thread.renamed',
    { before: { id, groupName: group.name }, after: { id, groupName: name } },
    group.readerIds,
  );
  return loadThread(work, id);
}

export async function addToGroup(
  work: Work,
  { id, memberIds: addedIds }: Parsed<typeof routes.addToGroup>,
): Promise<Thread> {
  const { readerIds } = await lockGroupFor(work, id);
  const memberIds = [...new Set([...readerIds, ...addedIds])];
  requireRoomFor(memberIds);
  await requireColleagues(work, addedIds);
  await addMembers(work, id, addedIds);
  recordThreadChange(
    work,
    'thread.extended',
    { before: { id, members: readerIds.length }, after: { id, members: memberIds.length } },
    memberIds,
  );
  return loadThread(work, id);
}

export async function leaveGroup(work: Work, { id }: Parsed<typeof routes.leaveGroup>): Promise<Done> {
  const { readerIds } = await lockGroupFor(work, id);
  await removeMember(work, id, work.actor.id);
  recordThreadChange(work, 'thread.left', { after: { id } }, readerIds);
  return DONE;
}

export async function muteThread(
  work: Work,
  { id, isMuted }: Parsed<typeof routes.muteThread>,
): Promise<Thread> {
  await loadPlaceIn(work, id);
  await work.db
    .updateTable('threadMembers')
    .set({ isMuted })
    .where((row) => row.and({ threadId: id, userId: work.actor.id }))
    .execute();
  recordThreadChange(work, isMuted ? 'thread.muted' : 'thread.unmuted', { after: { id } }, [work.actor.id]);
  return loadThread(work, id);
}
