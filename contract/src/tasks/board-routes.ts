import * as z from 'zod';
import { ById, Done, Flag, Id, Name, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Board, BoardWithCards, Column, NewBoard, NewColumn, Position } from './schemas';

export const listBoards = {
  method: 'GET',
  url: '/boards',
  config: { access: 'tasks.work', topics: ['board', 'column', 'task'] },
  schema: {
    summary: "A location's boards, or all of the caller's, with the whole company's, by name",
    querystring: PageQuery.extend({
      locationId: Id.optional(),
      archived: Flag.default(false),
      search: Search,
    }),
    response: { 200: pageOf(Board) },
  },
} satisfies Route;

export const getBoard = {
  method: 'GET',
  url: '/boards/:id',
  config: { access: 'tasks.work', topics: ['board', 'column', 'task'] },
  schema: {
    summary: "A board's columns in order, each with its tasks in order",
    params: ById,
    response: { 200: BoardWithCards },
  },
} satisfies Route;

export const createBoard = {
  method: 'POST',
  url: '/boards',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Add a board for a location or, as an admin, for the whole company',
    body: NewBoard,
    response: { 200: BoardWithCards },
  },
} satisfies Route;

export const updateBoard = {
  method: 'PATCH',
  url: '/boards/:id',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Rename, archive or restore a board',
    params: ById,
    body: z.object({ name: Name, isArchived: z.boolean() }).partial(),
    response: { 200: Board },
  },
} satisfies Route;

export const clearDoneCards = {
  method: 'POST',
  url: '/boards/:id/clear-done',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Take the finished cards off a board, keeping them as finished tasks',
    params: ById,
    response: { 200: Board },
  },
} satisfies Route;

export const addColumn = {
  method: 'POST',
  url: '/boards/:id/columns',
  config: { access: 'boards.manage' },
  schema: { summary: 'Add a last column', params: ById, body: NewColumn, response: { 200: Column } },
} satisfies Route;

export const updateColumn = {
  method: 'PATCH',
  url: '/columns/:id',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Rename or move a column, or let it stand for a state, which its cards then take',
    params: ById,
    body: NewColumn.extend({ position: Position }).partial(),
    response: { 200: Column },
  },
} satisfies Route;

export const deleteColumn = {
  method: 'DELETE',
  url: '/columns/:id',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Remove a column. Any cards in it go to the end of the column `moveTo`.',
    params: ById,
    querystring: z.object({ moveTo: Id.optional() }),
    response: { 200: Done },
  },
} satisfies Route;
