import type { Placement, Writing } from '../../core/runtime';
import { addMembers, removeMember } from './thread-members';

export async function openTeamThread({ db, now }: Writing, locationId: string): Promise<void> {
  await db.insertInto('threads').values({ type: 'group', locationId, lastMessageAt: now }).execute();
}

/** An admin's membership has no location, and so no team. */
function lockTeamThread({ db }: Writing, locationId: string | null): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('threads')
    .select('id')
    .where('locationId', '=', locationId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function joinTeamThread(work: Writing, { userId, locationId }: Placement): Promise<void> {
  const team = await lockTeamThread(work, locationId);
  if (team) await addMembers(work, team.id, [userId]);
}

export async function leaveTeamThread(work: Writing, { userId, locationId }: Placement): Promise<void> {
  const team = await lockTeamThread(work, locationId);
  if (team) await removeMember(work, team.id, userId);
}
