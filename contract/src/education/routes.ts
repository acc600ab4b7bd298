import { AtLocation, ById, Done, Id, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import {
  CreditBalance,
  CreditEntry,
  ModuleTerms,
  NewCompletion,
  NewCreditEntry,
  NewModule,
  TrainingCompletion,
  TrainingModule,
  TrainingTable,
} from './schemas';

export const getTrainingTable = {
  method: 'GET',
  url: '/training',
  config: {
    access: 'training.view',
    topics: ['training_module', 'training_completion', 'membership', 'user'],
  },
  schema: {
    summary: "A location's modules and each person's completions. Staff get their own alone.",
    querystring: AtLocation,
    response: { 200: TrainingTable },
  },
} satisfies Route;

export const createModule = {
  method: 'POST',
  url: '/training/modules',
  config: { access: 'training.manage' },
  schema: {
    summary: 'Add a module for a location or, as an admin, for the whole company',
    body: NewModule,
    response: { 200: TrainingModule },
  },
} satisfies Route;

export const updateModule = {
  method: 'PATCH',
  url: '/training/modules/:id',
  config: { access: 'training.manage' },
  schema: {
    summary: 'Change a module',
    params: ById,
    body: ModuleTerms.partial(),
    response: { 200: TrainingModule },
  },
} satisfies Route;

export const deleteModule = {
  method: 'DELETE',
  url: '/training/modules/:id',
  config: { access: 'training.manage' },
  schema: {
    summary: 'Delete a module with its files and completions. Credits stay.',
    params: ById,
    response: { 200: Done },
  },
} satisfies Route;

export const markCompletion = {
  method: 'POST',
  url: '/training/completions',
  config: { access: 'training.view' },
  schema: {
    summary: "Mark a module as done. One's own waits for a manager; someone else's is confirmed at once.",
    body: NewCompletion,
    response: { 200: TrainingCompletion },
  },
} satisfies Route;

export const confirmCompletion = {
  method: 'POST',
  url: '/training/completions/:id/confirm',
  config: { access: 'training.manage' },
  schema: {
    summary: 'Confirm a completion, which awards its credits once',
    params: ById,
    response: { 200: TrainingCompletion },
  },
} satisfies Route;

export const dismissCompletion = {
  method: 'POST',
  url: '/training/completions/:id/dismiss',
  config: { access: 'training.view' },
  schema: {
    summary: "Withdraw one's own waiting completion, or decline someone else's",
    params: ById,
    response: { 200: Done },
  },
} satisfies Route;

export const undoCompletion = {
  method: 'POST',
  url: '/training/completions/:id/undo',
  config: { access: 'training.manage' },
  schema: {
    summary: 'Undo a confirmed completion, with an entry that reverses its credits',
    params: ById,
    response: { 200: Done },
  },
} satisfies Route;

export const listBalances = {
  method: 'GET',
  url: '/credits/balances',
  config: { access: 'credits.award', topics: ['credit_entry', 'membership', 'user'] },
  schema: {
    summary: "The credit balances of a location's people",
    querystring: PageQuery.extend({ locationId: Id, search: Search }),
    response: { 200: pageOf(CreditBalance) },
  },
} satisfies Route;

export const getBalance = {
  method: 'GET',
  url: '/credits/balances/:id',
  config: { access: 'training.view', topics: ['credit_entry'] },
  schema: { summary: "A person's credit balance", params: ById, response: { 200: CreditBalance } },
} satisfies Route;

export const listCreditEntries = {
  method: 'GET',
  url: '/credits',
  config: getBalance.config,
  schema: {
    summary: "A person's credit history, newest first",
    querystring: PageQuery.extend({ userId: Id }),
    response: { 200: pageOf(CreditEntry) },
  },
} satisfies Route;

export const changeCredits = {
  method: 'POST',
  url: '/credits',
  config: { access: 'credits.award' },
  schema: {
    summary: 'Award credits or, with a negative delta, spend them',
    body: NewCreditEntry,
    response: { 200: CreditEntry },
  },
} satisfies Route;
