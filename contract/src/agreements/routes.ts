import { ById, Done, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Agreement, NewAgreement } from './schemas';

export const listAgreements = {
  method: 'GET',
  url: '/agreements',
  config: { access: 'admin', topics: ['agreement'] },
  schema: {
    summary: 'Agreements, the next to renew first',
    querystring: PageQuery.extend({ search: Search }),
    response: { 200: pageOf(Agreement) },
  },
} satisfies Route;

export const getAgreement = {
  method: 'GET',
  url: '/agreements/:id',
  config: listAgreements.config,
  schema: { summary: 'One agreement', params: ById, response: { 200: Agreement } },
} satisfies Route;

export const createAgreement = {
  method: 'POST',
  url: '/agreements',
  config: { access: 'admin' },
  schema: {
    summary: 'Add an agreement, with a file already uploaded for it',
    body: NewAgreement,
    response: { 200: Agreement },
  },
} satisfies Route;

export const updateAgreement = {
  method: 'PATCH',
  url: '/agreements/:id',
  config: { access: 'admin' },
  schema: {
    summary: 'Change an agreement',
    params: ById,
    body: NewAgreement.partial(),
    response: { 200: Agreement },
  },
} satisfies Route;

export const deleteAgreement = {
  method: 'DELETE',
  url: '/agreements/:id',
  config: { access: 'admin' },
  schema: { summary: 'Delete an agreement and its file', params: ById, response: { 200: Done } },
} satisfies Route;
