import { DONE, type Done, type Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routes';
import { mayManageBoards, peopleOn } from '@bellwether/contract/tasks/rules';
import type { Task, TaskComment } from '@bellwether/contract/tasks/schemas';
import { personIn } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import { forbidden, notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { loadTaskFor, requireUnarchived } from './access';
import { tellOfTask } from './notices';
import { audienceOf, auditedTitle } from './write-task';

const COMMENT_FIELDS = [
  'id',
  'seq',
  'taskId',
  'body',
  'createdAt',
  'editedAt',
  personIn('authorId').as('author'),
] as const;

function record(
  work: Work,
  verb: 'created' | 'updated' | 'deleted',
  task: Task,
  { id, body }: TaskComment,
): void {
  const snapshot = { id, body, title: auditedTitle(task), locationId: task.locationId };
  work.record(`task_comment.${verb}`, {
    ...(verb === 'deleted' ? { before: snapshot } : { after: snapshot }),
    audience: audienceOf(task),
  });
}

export async function listComments(
  reading: Reading,
  { id, ...paging }: Parsed<typeof routes.listComments>,
): Promise<Page<TaskComment>> {
  await loadTaskFor(reading, id);
  const comments = reading.db.selectFrom('taskComments').select(COMMENT_FIELDS).where('taskId', '=', id);
  return fetchPage(comments, paging, ['seq'], 'desc');
}

export async function addComment(
  work: Work,
  { id, body }: Parsed<typeof routes.addComment>,
): Promise<TaskComment> {
  const { db, actor, now } = work;
  const task = requireUnarchived(await loadTaskFor(work, id));
  const earlier = await db
    .selectFrom('taskComments')
    .select('authorId')
    .distinct()
    .where('taskId', '=', id)
    .execute();
  const comment = await db
    .insertInto('taskComments')
    .values({ taskId: id, authorId: actor.id, body, createdAt: now })
    .returning(COMMENT_FIELDS)
    .executeTakeFirstOrThrow();
  record(work, 'created', task, comment);
  const followers = [...peopleOn(task), ...earlier.map(({ authorId }) => authorId)];
  await tellOfTask(work, followers, 'task_commented', task, { name: actor.name });
  return comment;
}

export async function updateComment(
  work: Work,
  { id, commentId, body }: Parsed<typeof routes.updateComment>,
): Promise<TaskComment> {
  const task = requireUnarchived(await loadTaskFor(work, id));
  const comment = await work.db
    .updateTable('taskComments')
    .set({ body, editedAt: work.now })
    .where((row) => row.and({ id: commentId, taskId: id }))
    .returning(COMMENT_FIELDS)
    .executeTakeFirstOrThrow(notFound);
  if (comment.author.id !== work.actor.id) throw forbidden();
  record(work, 'updated', task, comment);
  return comment;
}

export async function deleteComment(
  work: Work,
  { id, commentId }: Parsed<typeof routes.deleteComment>,
): Promise<Done> {
  const task = requireUnarchived(await loadTaskFor(work, id));
  const comment = await work.db
    .deleteFrom('taskComments')
    .where((row) => row.and({ id: commentId, taskId: id }))
    .returning(COMMENT_FIELDS)
    .executeTakeFirstOrThrow(notFound);
  if (comment.author.id !== work.actor.id && !mayManageBoards(work.actor, task.locationId)) throw forbidden();
  record(work, 'deleted', task, comment);
  return DONE;
}
