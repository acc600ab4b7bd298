import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routes';
import type { Task } from '@bellwether/contract/tasks/schemas';
import { invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { boardOf, loadColumnFor, lockTaskFor } from './access';
import { requireRoomOn } from './create-task';
import { rankAt } from './ranks';
import { inState, writeTask } from './write-task';

export async function moveTask(
  work: Work,
  { id, columnId, position }: Parsed<typeof routes.moveTask>,
): Promise<Task> {
  const before = await lockTaskFor(work, id, boardOf('boardColumns', columnId));
  const { boardId, locationId, state } = await loadColumnFor(work, columnId);
  // It would show the task, its files and its comments to people who couldn't see them.
  if (locationId !== before.locationId) throw invalid('column_elsewhere', 'columnId');
  if (boardId !== before.boardId) await requireRoomOn(work, boardId);

  return writeTask(work, 'task.moved', before, {
    boardId,
    columnId,
    rank: await rankAt(work.db, columnId, position, id),
    ...inState(state ?? before.state, before),
  });
}
