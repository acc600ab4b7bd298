import { isPersonal, peopleOn } from '@bellwether/contract/tasks/rules';
import type { ChecklistItem, Task, TaskState } from '@bellwether/contract/tasks/schemas';
import type { AuditAction } from '@bellwether/contract/wording';
import type { Insertable, Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { compileOnce, type Blanks } from '../../core/database/compile-once';
import type { DB } from '../../core/database/generated-types';
import type { Audience } from '../../core/realtime/rooms';
import { notFound } from '../../core/refusal';
import type { Writing } from '../../core/runtime';
import { TASK_FIELDS, withToday, type StoredTask } from './queries';

type TaskAction = Extract<AuditAction, `task.${string}`>;
export type TaskColumns = Updateable<DB['tasks']>;

export function newChecklistItem({ text, done = false }: { text: string; done?: boolean }): ChecklistItem {
  return { id: randomUUID(), text, done };
}

export function inState(
  state: TaskState,
  { today, completedOn }: { today: string; completedOn?: string | null },
): Pick<Task, 'state' | 'completedOn'> {
  return { state, completedOn: state === 'done' ? (completedOn ?? today) : null };
}

/** Audit entries outlive accounts, so they don't quote a personal task. */
export function auditedTitle(task: Task): string | null {
  return isPersonal(task) ? null : task.title;
}

/** A task as the audit log tells it. */
export function snapshotOf(task: Task): { id: string; [field: string]: unknown } {
  const { id, locationId, description, assigneeId, dueDate, state, checklist } = task;
  return {
    id,
    locationId,
    title: auditedTitle(task),
    description: description || null,
    assigneeId,
    dueDate,
    state,
    board: task.boardName,
    column: task.columnName,
    place: task.columnId && task.position + 1,
    checklist:
      checklist.length > 0 ? `${checklist.filter((item) => item.done).length}/${checklist.length}` : null,
  };
}

/** Only its own people's screens follow a personal task. */
export function audienceOf(...versions: Task[]): Audience | undefined {
  return versions.every(isPersonal) ? { userIds: versions.flatMap(peopleOn) } : undefined;
}

export async function insertTask(
  work: Writing,
  values: Omit<Insertable<DB['tasks']>, 'createdAt'>,
): Promise<StoredTask> {
  const row = await work.db
    .insertInto('tasks')
    .values({ ...values, createdAt: work.now })
    .returning(TASK_FIELDS)
    .executeTakeFirstOrThrow();
  const task = withToday(work, row);
  work.record('task.created', { after: snapshotOf(task), audience: audienceOf(task) });
  return task;
}

export function recordChange(work: Writing, action: TaskAction, before: Task, after: Task): void {
  work.record(action, {
    before: snapshotOf(before),
    after: snapshotOf(after),
    audience: audienceOf(before, after),
  });
}

const updateTaskRow = compileOnce((db, { id, ...changes }: Blanks<TaskColumns & { id: string }>) =>
  db.updateTable('tasks').set(changes).where('id', '=', id).returning(TASK_FIELDS),
);

export async function writeTask(
  work: Writing,
  action: TaskAction,
  before: Task,
  changes: TaskColumns,
): Promise<StoredTask> {
  const [row] = await updateTaskRow(work.db, { ...changes, id: before.id });
  if (!row) throw notFound();
  const after = withToday(work, row);
  recordChange(work, action, before, after);
  return after;
}
