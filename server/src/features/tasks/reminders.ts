import { instantAt } from '../../core/calendar';
import type { Job, Scope, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { tellOfTask } from './notices';
import { isOpen, selectTasks, withToday } from './queries';

export function morningOf(day: string, timeZone: string): Date {
  return instantAt(day, '08:00', timeZone);
}

/** The morning of the due day, if that is still to come. */
export function reminderFor(
  { now }: Scope,
  dueDate: string | null | undefined,
  timeZone: string,
): Date | null {
  const morning = dueDate ? morningOf(dueDate, timeZone) : null;
  return morning && morning > now ? morning : null;
}

export async function moveReminders(work: Writing, locationId: string): Promise<void> {
  const waiting = selectTasks(work).where('locationId', '=', locationId).where('remindAt', 'is not', null);
  for (const { id, dueDate, timezone } of await waiting.execute()) {
    const remindAt = dueDate && morningOf(dueDate, timezone);
    await work.db.updateTable('tasks').set({ remindAt }).where('id', '=', id).execute();
  }
}

async function remind(work: Writing, id: string): Promise<void> {
  const claimed = await work.db
    .updateTable('tasks')
    .set({ remindAt: null })
    .where('id', '=', id)
    .where('remindAt', '<=', work.now.toISOString())
    .returning('id')
    .executeTakeFirst();
  const task = claimed && (await selectTasks(work).where('id', '=', id).where(isOpen).executeTakeFirst());
  if (task?.dueDate)
    await tellOfTask(work, [task.assigneeId], 'task_due', withToday(work, task), { day: task.dueDate });
}

export const remindOfTasks: Job = {
  name: 'remind-of-tasks',
  cron: '* * * * *',
  async run(scope) {
    const due = scope.db.selectFrom('tasks').select('id').where('remindAt', '<=', scope.now.toISOString());
    for (const { id } of await due.execute()) await transact(scope, (work) => remind(work, id));
  },
};
