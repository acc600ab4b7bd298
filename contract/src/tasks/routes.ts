import * as z from 'zod';
import { ById, Done, Flag, Id, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { CommentText, ItemText, NewTask, Position, Task, TaskChange, TaskComment } from './schemas';

const ByItem = ById.extend({ itemId: Id });
const ByComment = ById.extend({ commentId: Id });

export const listTasks = {
  method: 'GET',
  url: '/tasks',
  config: { access: 'tasks.work', topics: ['task', 'board', 'column'] },
  schema: {
    summary: 'The tasks that the caller can see, soonest due first or, with `done`, latest finished first',
    querystring: PageQuery.extend({
      /** Those assigned to the caller, or those that the caller gave to others. */
      whose: z.enum(['mine', 'given']).optional(),
      locationId: Id.optional(),
      done: Flag.optional(),
      search: Search,
    }),
    response: { 200: pageOf(Task) },
  },
} satisfies Route;

export const getTask = {
  method: 'GET',
  url: '/tasks/:id',
  config: { access: 'tasks.work', topics: ['task', 'board', 'column'] },
  schema: { summary: 'One task', params: ById, response: { 200: Task } },
} satisfies Route;

export const createTask = {
  method: 'POST',
  url: '/tasks',
  config: { access: 'tasks.work' },
  schema: { summary: 'Add a task, last in its column if it has one', body: NewTask, response: { 200: Task } },
} satisfies Route;

export const updateTask = {
  method: 'PATCH',
  url: '/tasks/:id',
  config: { access: 'tasks.work' },
  schema: {
    summary: "Change a task. A new state takes a card to that state's column.",
    params: ById,
    body: TaskChange,
    response: { 200: Task },
  },
} satisfies Route;

export const moveTask = {
  method: 'POST',
  url: '/tasks/:id/move',
  config: { access: 'tasks.work' },
  schema: {
    summary: 'Put a task at a position in a column, counted from 0',
    params: ById,
    body: z.object({ columnId: Id, position: Position }),
    response: { 200: Task },
  },
} satisfies Route;

export const deleteTask = {
  method: 'DELETE',
  url: '/tasks/:id',
  config: { access: 'tasks.work' },
  schema: { summary: 'Delete a task with its files and comments', params: ById, response: { 200: Done } },
} satisfies Route;

export const addChecklistItem = {
  method: 'POST',
  url: '/tasks/:id/checklist',
  config: { access: 'tasks.work' },
  schema: {
    summary: "Add an item to a task's checklist",
    params: ById,
    body: z.object({ text: ItemText }),
    response: { 200: Task },
  },
} satisfies Route;

export const updateChecklistItem = {
  method: 'PATCH',
  url: '/tasks/:id/checklist/:itemId',
  config: { access: 'tasks.work' },
  schema: {
    summary: 'Tick, untick or reword one item, leaving the others as they are',
    params: ByItem,
    body: z.object({ text: ItemText, done: z.boolean() }).partial(),
    response: { 200: Task },
  },
} satisfies Route;

export const deleteChecklistItem = {
  method: 'DELETE',
  url: '/tasks/:id/checklist/:itemId',
  config: { access: 'tasks.work' },
  schema: { summary: 'Remove an item from a checklist', params: ByItem, response: { 200: Task } },
} satisfies Route;

export const listComments = {
  method: 'GET',
  url: '/tasks/:id/comments',
  config: { access: 'tasks.work', topics: ['task_comment'] },
  schema: {
    summary: "A task's comments, newest first",
    params: ById,
    querystring: PageQuery,
    response: { 200: pageOf(TaskComment) },
  },
} satisfies Route;

export const addComment = {
  method: 'POST',
  url: '/tasks/:id/comments',
  config: { access: 'tasks.work' },
  schema: { summary: 'Comment on a task', params: ById, body: CommentText, response: { 200: TaskComment } },
} satisfies Route;

export const updateComment = {
  method: 'PATCH',
  url: '/tasks/:id/comments/:commentId',
  config: { access: 'tasks.work' },
  schema: {
    summary: "Correct one's own comment",
    params: ByComment,
    body: CommentText,
    response: { 200: TaskComment },
  },
} satisfies Route;

export const deleteComment = {
  method: 'DELETE',
  url: '/tasks/:id/comments/:commentId',
  config: { access: 'tasks.work' },
  schema: {
    summary: "Delete one's own comment or, as a manager, anyone's",
    params: ByComment,
    response: { 200: Done },
  },
} satisfies Route;
