import { mayWorkTasks } from '@bellwether/contract/tasks/rules';
import { sql } from 'kysely';
import { loadRights } from '../../core/access/rights';
import { anyOf } from '../../core/database/expressions';
import type { Placement, Writing } from '../../core/runtime';
import { removeAttachments } from '../files';
import { selectTasks, withToday } from './queries';
import { recordChange } from './write-task';

/** Takes someone off the unfinished tasks and the routines that they can no longer see. */
export async function releaseTasks(work: Writing, { userId }: Placement): Promise<void> {
  const { db } = work;
  const rights = await loadRights(db, userId);
  const isOutOfReach = ({ locationId }: { locationId: string | null }): boolean =>
    !mayWorkTasks(rights, locationId);

  const routines = await db
    .selectFrom('routines')
    .selectAll()
    .where('assigneeId', '=', userId)
    .orderBy('id')
    .execute();
  for (const before of routines.filter(isOutOfReach)) {
    await db.updateTable('routines').set({ assigneeId: null }).where('id', '=', before.id).execute();
    work.record('routine.updated', { before, after: { ...before, assigneeId: null } });
  }

  const tasks = await selectTasks(work)
    .where((row) => row.and({ assigneeId: userId, isSuperseded: false }))
    .where('completedOn', 'is', null)
    .forUpdate()
    .execute();
  const released = tasks.filter(isOutOfReach).map((task) => withToday(work, task));
  await db
    .updateTable('tasks')
    .set({ assigneeId: null })
    .where('id', '=', anyOf(released.map(({ id }) => id)))
    .execute();
  for (const task of released) recordChange(work, 'task.updated', task, { ...task, assigneeId: null });
}

/** Their comments go, and so do their personal tasks that nobody else holds. The studio's work stays. */
export async function eraseFromTasks(work: Writing, userId: string): Promise<void> {
  await work.db.deleteFrom('taskComments').where('authorId', '=', userId).execute();
  const { rows } = await sql<{ id: string }>`
    delete from tasks where location_id is null and board_id is null
      and created_by = ${userId} and coalesce(assignee_id, created_by) = created_by
    returning id`.execute(work.db);
  await removeAttachments(work, { ownerType: 'task', ownerIds: rows.map(({ id }) => id) });
}
