import { ById, Done, Id, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import {
  Conversion,
  NewStudioRequest,
  Rejection,
  RequestText,
  StudioRequest,
  StudioRequestState,
} from './schemas';

export const listStudioRequests = {
  method: 'GET',
  url: '/requests/studio',
  config: { access: 'staff', topics: ['studio_request', 'task'] },
  schema: {
    summary: "The caller's own studio requests and those they review, new ones first",
    querystring: PageQuery.extend({
      locationId: Id.optional(),
      state: StudioRequestState.optional(),
      search: Search,
    }),
    response: { 200: pageOf(StudioRequest) },
  },
} satisfies Route;

export const getStudioRequest = {
  method: 'GET',
  url: '/requests/studio/:id',
  config: { access: 'staff', topics: ['studio_request', 'task'] },
  schema: { summary: 'One studio request', params: ById, response: { 200: StudioRequest } },
} satisfies Route;

export const submitStudioRequest = {
  method: 'POST',
  url: '/requests/studio',
  config: { access: 'studio_requests.submit' },
  schema: {
    summary: 'Ask for something that a studio needs',
    body: NewStudioRequest,
    response: { 200: StudioRequest },
  },
} satisfies Route;

export const updateStudioRequest = {
  method: 'PUT',
  url: '/requests/studio/:id',
  config: { access: 'studio_requests.submit' },
  schema: {
    summary: "Correct one's own request while it is new",
    params: ById,
    body: RequestText,
    response: { 200: StudioRequest },
  },
} satisfies Route;

export const cancelStudioRequest = {
  method: 'POST',
  url: '/requests/studio/:id/cancel',
  config: { access: 'studio_requests.submit' },
  schema: { summary: "Withdraw one's own request while it is new", params: ById, response: { 200: Done } },
} satisfies Route;

export const approveStudioRequest = {
  method: 'POST',
  url: '/requests/studio/:id/approve',
  config: { access: 'studio_requests.review' },
  schema: { summary: 'Approve a new request', params: ById, response: { 200: StudioRequest } },
} satisfies Route;

export const rejectStudioRequest = {
  method: 'POST',
  url: '/requests/studio/:id/reject',
  config: { access: 'studio_requests.review' },
  schema: {
    summary: 'Reject a new request, with a reason for its submitter',
    params: ById,
    body: Rejection.partial(),
    response: { 200: StudioRequest },
  },
} satisfies Route;

export const convertStudioRequest = {
  method: 'POST',
  url: '/requests/studio/:id/convert',
  config: { access: 'studio_requests.review' },
  schema: {
    summary: 'Turn a new or approved request into a task, which takes its files',
    params: ById,
    body: Conversion,
    response: { 200: StudioRequest },
  },
} satisfies Route;
