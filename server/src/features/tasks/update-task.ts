import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routes';
import { mayDeleteTask } from '@bellwether/contract/tasks/rules';
import type { Task, TaskState } from '@bellwether/contract/tasks/schemas';
import { conflict, forbidden } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { removeAttachments } from '../files';
import { lockTaskFor, requireAssignable } from './access';
import { loadBoard } from './board-queries';
import { tellOfTask } from './notices';
import { rankAt } from './ranks';
import { reminderFor } from './reminders';
import { audienceOf, inState, snapshotOf, writeTask, type TaskColumns } from './write-task';

/** A card follows its state to the top of the first column that stands for it, or else of one that stands for none. */
async function followState(work: Work, task: Task, state: TaskState): Promise<TaskColumns> {
  if (!task.boardId) return {};
  const { columns } = await loadBoard(work, task.boardId);
  const plain = columns.filter((column) => !column.state);
  const target =
    columns.find((column) => column.state === state) ??
    plain.find(({ id }) => id === task.columnId) ??
    plain[0];
  if (!target) throw conflict('no_column_for_state');
  return target.id === task.columnId
    ? {}
    : { columnId: target.id, rank: await rankAt(work.db, target.id, 0, task.id) };
}

export async function updateTask(
  work: Work,
  { id, ...change }: Parsed<typeof routes.updateTask>,
): Promise<Task> {
  const before = await lockTaskFor(work, id);
  const { title, description, assigneeId, dueDate, state } = { ...before, ...change };
  const isReassigned = assigneeId !== before.assigneeId;
  if (isReassigned && assigneeId) await requireAssignable(work, assigneeId, before.locationId);

  const after = await writeTask(work, 'task.updated', before, {
    title,
    description,
    ...(isReassigned && { assigneeId, assignedBy: work.actor.id }),
    ...(dueDate !== before.dueDate && {
      dueDate,
      remindAt: reminderFor(work, dueDate, before.timezone),
      isSuperseded: false,
    }),
    ...(state !== before.state && { ...inState(state, before), ...(await followState(work, before, state)) }),
  });
  if (isReassigned) await tellOfTask(work, [assigneeId], 'task_assigned', after, { name: work.actor.name });
  return after;
}

export async function deleteTask(work: Work, { id }: Parsed<typeof routes.deleteTask>): Promise<Done> {
  const task = await lockTaskFor(work, id);
  if (!mayDeleteTask(work.actor, task)) throw forbidden();
  await work.db.deleteFrom('tasks').where('id', '=', id).execute();
  work.record('task.deleted', { before: snapshotOf(task), audience: audienceOf(task) });
  await removeAttachments(work, { ownerType: 'task', ownerIds: [id] });
  return DONE;
}
