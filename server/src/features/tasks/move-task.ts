import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routes';
import type { Task } from '@bellwether/contract/tasks/schemas';
import { compileOnce, type Blanks } from '../../core/database/compile-once';
import { invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { destination, lockTaskWith, requireOpenTo, selectLockedTask } from './access';
import { requireRoomOn } from './create-task';
import { gapAt, rankAt, rankIn } from './ranks';
import { inState, writeTask } from './write-task';

type Move = Parsed<typeof routes.moveTask>;

/** One statement reads all that a move needs, since the board's other writes wait meanwhile. */
const lockForMove = compileOnce((db, { id, columnId, position }: Blanks<Move>) =>
  selectLockedTask(db, id).select([
    destination(columnId).as('column'),
    gapAt(columnId, position, id).as('gap'),
  ]),
);

export async function moveTask(work: Work, move: Move): Promise<Task> {
  const { id, columnId, position } = move;
  const { column, gap, ...before } = await lockTaskWith(work, move, () => lockForMove(work.db, move));
  const { boardId, locationId, state } = requireOpenTo(work, column);
  // It would show the task, its files and its comments to people who couldn't see them.
  if (locationId !== before.locationId) throw invalid('column_elsewhere', 'columnId');
  if (boardId !== before.boardId) await requireRoomOn(work, boardId);

  return writeTask(work, 'task.moved', before, {
    boardId,
    columnId,
    rank: rankIn(gap) ?? (await rankAt(work.db, columnId, position, id)),
    ...inState(state ?? before.state, before),
  });
}
