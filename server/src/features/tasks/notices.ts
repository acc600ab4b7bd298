import { maySeeTask } from '@bellwether/contract/tasks/rules';
import type { Task } from '@bellwether/contract/tasks/schemas';
import type { NotificationType, WordingValues } from '@bellwether/contract/wording';
import { loadRights } from '../../core/access/rights';
import type { Writing } from '../../core/runtime';
import { notify } from '../notifications';

/** Tells those of these people who can still see the task. */
export async function tellOfTask(
  work: Writing,
  userIds: (string | null)[],
  type: Extract<NotificationType, `task_${string}`>,
  task: Task,
  values: WordingValues,
): Promise<void> {
  const readers: string[] = [];
  for (const id of new Set(userIds))
    if (id && maySeeTask({ id, ...(await loadRights(work.db, id)) }, task)) readers.push(id);
  await notify(work, readers, {
    type,
    category: 'tasks',
    values: { ...values, title: task.title },
    path: `/task/${task.id}`,
    locationId: task.locationId ?? undefined,
  });
}
