import { ById, Done, Id, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { NewRoutine, Occurrence, Routine, RoutinePlan } from './schemas';

export const listRoutines = {
  method: 'GET',
  url: '/routines',
  config: { access: 'boards.manage', topics: ['routine', 'task'] },
  schema: {
    summary: "The repeating tasks of a location, or of all of the caller's, by title",
    querystring: PageQuery.extend({ locationId: Id.optional() }),
    response: { 200: pageOf(Routine) },
  },
} satisfies Route;

export const getRoutine = {
  method: 'GET',
  url: '/routines/:id',
  config: { access: 'boards.manage', topics: ['routine', 'task'] },
  schema: { summary: 'One routine', params: ById, response: { 200: Routine } },
} satisfies Route;

export const listOccurrences = {
  method: 'GET',
  url: '/routines/:id/occurrences',
  config: { access: 'boards.manage', topics: ['task'] },
  schema: {
    summary: 'The tasks that a routine has made, latest first, and which were missed',
    params: ById,
    querystring: PageQuery,
    response: { 200: pageOf(Occurrence) },
  },
} satisfies Route;

export const createRoutine = {
  method: 'POST',
  url: '/routines',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Repeat a task daily, weekly or monthly, from today or a later day',
    body: NewRoutine,
    response: { 200: Routine },
  },
} satisfies Route;

export const updateRoutine = {
  method: 'PUT',
  url: '/routines/:id',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Change a routine, leaving the tasks that it has already made',
    params: ById,
    body: RoutinePlan,
    response: { 200: Routine },
  },
} satisfies Route;

export const deleteRoutine = {
  method: 'DELETE',
  url: '/routines/:id',
  config: { access: 'boards.manage' },
  schema: {
    summary: 'Stop a routine, leaving the tasks that it has made',
    params: ById,
    response: { 200: Done },
  },
} satisfies Route;
