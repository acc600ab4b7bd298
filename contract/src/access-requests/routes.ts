import * as z from 'zod';
import { Role } from '../permissions';
import { ById, Done, Id, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { AccessRequest, AccessRequestState, NewAccessRequest } from './schemas';

export const listLocationNames = {
  method: 'GET',
  url: '/location-names',
  config: { access: 'signed-in', topics: ['location'] },
  schema: {
    summary: 'The locations that one can ask to join, by name alone',
    response: { 200: pageOf(z.object({ id: Id, name: z.string() })) },
  },
} satisfies Route;

export const listAccessRequests = {
  method: 'GET',
  url: '/requests/access',
  config: { access: 'signed-in', topics: ['access_request'] },
  schema: {
    summary: "The caller's own requests and those they may decide, waiting ones first",
    querystring: PageQuery.extend({ state: AccessRequestState.optional() }),
    response: { 200: pageOf(AccessRequest) },
  },
} satisfies Route;

export const requestAccess = {
  method: 'POST',
  url: '/requests/access',
  config: { access: 'signed-in' },
  schema: { summary: 'Ask to join a location', body: NewAccessRequest, response: { 200: AccessRequest } },
} satisfies Route;

export const approveAccess = {
  method: 'POST',
  url: '/requests/access/:id/approve',
  config: { access: 'access_requests.approve' },
  schema: {
    summary: 'Let someone in, in the role they asked for or another',
    params: ById,
    body: z.object({ role: Role.optional() }),
    response: { 200: AccessRequest },
  },
} satisfies Route;

export const denyAccess = {
  method: 'POST',
  url: '/requests/access/:id/deny',
  config: { access: 'access_requests.approve' },
  schema: { summary: 'Deny a request for access', params: ById, response: { 200: AccessRequest } },
} satisfies Route;

export const cancelAccessRequest = {
  method: 'POST',
  url: '/requests/access/:id/cancel',
  config: { access: 'signed-in' },
  schema: { summary: "Withdraw one's own waiting request", params: ById, response: { 200: Done } },
} satisfies Route;
