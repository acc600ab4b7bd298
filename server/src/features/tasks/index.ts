import { mayDeleteTask } from '@bellwether/contract/tasks/rules';
import { forbidden } from '../../core/refusal';
import type { Feature } from '../../core/runtime';
import { loadTaskFor, requireUnarchived } from './access';
import { selectVisibleTasks } from './queries';
import { eraseFromTasks, releaseTasks } from './release-tasks';
import { moveReminders, remindOfTasks } from './reminders';
import { endpoints } from './routes';
import { runRoutines } from './routines/run-routines';

export { createTask } from './create-task';
export { loadDueTasks } from './queries';

export const tasks: Feature = {
  endpoints,
  jobs: [remindOfTasks, runRoutines],
  attachmentOwners: {
    task: {
      async authorize(reading, id, use) {
        const task = await loadTaskFor(reading, id);
        if (use === 'manage' && !mayDeleteTask(reading.actor, task)) throw forbidden();
        return use === 'read' ? task : requireUnarchived(task);
      },
    },
  },
  onTimeZoneChanged: moveReminders,
  onLeft: releaseTasks,
  erase: eraseFromTasks,
  exportAssigned: async (reading) => ({
    tasks: await selectVisibleTasks(reading)
      .clearSelect()
      .select(['id', 'locationId', 'title', 'description', 'dueDate', 'checklist', 'state', 'createdAt'])
      .where((row) => row.or({ assigneeId: reading.actor.id, createdBy: reading.actor.id }))
      .execute(),
  }),
  userColumns: {
    'tasks.assignee_id': 'kept',
    'tasks.assigned_by': 'kept',
    'tasks.created_by': 'kept',
    'task_comments.author_id': 'row deleted',
    'routines.assignee_id': 'cleared',
  },
};
