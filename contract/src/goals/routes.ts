import { AtLocation, ById, Done, Month, pageOf } from '../primitives';
import type { Route } from '../route';
import { Goal, GoalTerms, NewGoal } from './schemas';

export const listGoals = {
  method: 'GET',
  url: '/goals',
  config: { access: 'goals.view', topics: ['goal', 'contact_log', 'figures'] },
  schema: {
    summary: "A month's goals, this month's by default",
    querystring: AtLocation.extend({ month: Month.optional() }),
    response: { 200: pageOf(Goal) },
  },
} satisfies Route;

export const createGoal = {
  method: 'POST',
  url: '/goals',
  config: { access: 'goals.edit' },
  schema: { summary: 'Set a goal', body: NewGoal, response: { 200: Goal } },
} satisfies Route;

export const updateGoal = {
  method: 'PATCH',
  url: '/goals/:id',
  config: { access: 'goals.edit' },
  schema: { summary: 'Change a goal', params: ById, body: GoalTerms.partial(), response: { 200: Goal } },
} satisfies Route;

export const deleteGoal = {
  method: 'DELETE',
  url: '/goals/:id',
  config: { access: 'goals.edit' },
  schema: { summary: 'Remove a goal', params: ById, response: { 200: Done } },
} satisfies Route;
