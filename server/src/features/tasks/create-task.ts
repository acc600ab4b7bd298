import { MAX_CARDS, type NewTask, type Task } from '@bellwether/contract/tasks/schemas';
import { conflict, invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { boardOf, destination, lockBoard, requireAssignable, requireOpenTo } from './access';
import { loadBoard } from './board-queries';
import { tellOfTask } from './notices';
import { timeZoneAt, withToday } from './queries';
import { rankAt } from './ranks';
import { reminderFor } from './reminders';
import { insertTask, inState, newChecklistItem, type TaskColumns } from './write-task';

export async function requireRoomOn(work: Work, boardId: string): Promise<void> {
  const { columns } = await loadBoard(work, boardId);
  const cards = columns.reduce((sum, { cardCount }) => sum + cardCount, 0);
  if (cards >= MAX_CARDS) throw conflict('board_full', { limit: MAX_CARDS });
}

/** What a new task takes from its column, if it has one. */
async function placeOf(work: Work, { columnId, locationId }: NewTask): Promise<TaskColumns> {
  if (!columnId) return { locationId };
  await lockBoard(work, boardOf('boardColumns', columnId));
  const found = await work.db.selectNoFrom(destination(columnId).as('column')).executeTakeFirstOrThrow();
  const column = requireOpenTo(work, found.column);
  if (locationId && column.locationId && locationId !== column.locationId)
    throw invalid('column_elsewhere', 'columnId');
  await requireRoomOn(work, column.boardId);
  return {
    locationId: column.locationId,
    boardId: column.boardId,
    columnId,
    rank: await rankAt(work.db, columnId, MAX_CARDS, null),
    state: column.state ?? undefined,
  };
}

export async function createTask(work: Work, draft: NewTask & { sourceRequestId?: string }): Promise<Task> {
  const { db, actor } = work;
  const { locationId = null, state = draft.state ?? 'todo', ...place } = await placeOf(work, draft);
  if (draft.assigneeId) await requireAssignable(work, draft.assigneeId, locationId);
  const zone = await db.selectNoFrom(timeZoneAt(locationId).as('timezone')).executeTakeFirstOrThrow();

  const task = await insertTask(work, {
    ...draft,
    ...place,
    ...inState(state, withToday(work, zone)),
    locationId,
    checklist: JSON.stringify(draft.checklist?.map(newChecklistItem) ?? []),
    remindAt: reminderFor(work, draft.dueDate, zone.timezone),
    assignedBy: actor.id,
    createdBy: actor.id,
  });
  await tellOfTask(work, [task.assigneeId], 'task_assigned', task, { name: actor.name });
  return task;
}
