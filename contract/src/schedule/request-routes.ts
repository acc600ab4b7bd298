import * as z from 'zod';
import { AtLocation, ById, Flag, Id, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { Candidate, CoverageRequest, NewCoverageRequest, NewTimeOff, TimeOffRequest } from './schemas';

/** `current` keeps what is undecided or still to come or, when false, the rest. */
const RequestQuery = PageQuery.extend({ locationId: Id.optional(), current: Flag.optional() });
export type RequestQuery = z.infer<typeof RequestQuery>;

export const countWaitingRequests = {
  method: 'GET',
  url: '/schedule/waiting',
  config: { access: 'schedule.view', topics: ['coverage_request', 'time_off_request'] },
  schema: {
    summary: 'How many requests the caller could answer',
    querystring: AtLocation,
    response: { 200: z.object({ count: z.number() }) },
  },
} satisfies Route;

export const listCoverage = {
  method: 'GET',
  url: '/requests/coverage',
  config: {
    access: 'schedule.view',
    topics: ['coverage_request', 'shift', 'time_off_request', 'schedule_settings'],
  },
  schema: {
    summary: 'Coverage requests, undecided then newest first',
    querystring: RequestQuery,
    response: { 200: pageOf(CoverageRequest) },
  },
} satisfies Route;

export const requestCoverage = {
  method: 'POST',
  url: '/requests/coverage',
  config: { access: 'schedule.request' },
  schema: {
    summary: "Ask for cover of one's own shift",
    body: NewCoverageRequest,
    response: { 200: CoverageRequest },
  },
} satisfies Route;

const coverageStep = { params: ById, response: { 200: CoverageRequest } };

export const claimCoverage = {
  method: 'POST',
  url: '/requests/coverage/:id/claim',
  config: { access: 'schedule.request' },
  schema: { summary: "Offer to cover; an approver's offer is approved at once", ...coverageStep },
} satisfies Route;

export const withdrawClaim = {
  method: 'POST',
  url: '/requests/coverage/:id/withdraw',
  config: { access: 'schedule.request' },
  schema: { summary: "Take back one's claim, which reopens the request", ...coverageStep },
} satisfies Route;

export const cancelCoverage = {
  method: 'POST',
  url: '/requests/coverage/:id/cancel',
  config: { access: 'schedule.request' },
  schema: { summary: "Cancel one's own open request", ...coverageStep },
} satisfies Route;

export const approveCoverage = {
  method: 'POST',
  url: '/requests/coverage/:id/approve',
  config: { access: 'schedule.approve' },
  schema: { summary: 'Give the shift to whoever claimed it', ...coverageStep },
} satisfies Route;

export const denyCoverage = {
  method: 'POST',
  url: '/requests/coverage/:id/deny',
  config: { access: 'schedule.approve' },
  schema: { summary: 'Turn a claim down, which reopens the request', ...coverageStep },
} satisfies Route;

export const listCovers = {
  method: 'GET',
  url: '/requests/coverage/:id/candidates',
  config: {
    access: 'schedule.approve',
    topics: ['shift', 'time_off_request', 'availability', 'schedule_settings', 'membership'],
  },
  schema: {
    summary: 'Who is free to cover, fewest hours first',
    params: ById,
    response: { 200: pageOf(Candidate) },
  },
} satisfies Route;

export const assignCover = {
  method: 'POST',
  url: '/requests/coverage/:id/assign',
  config: { access: 'schedule.approve' },
  schema: { summary: 'Choose who covers, and approve it', ...coverageStep, body: z.object({ coverId: Id }) },
} satisfies Route;

export const listTimeOff = {
  method: 'GET',
  url: '/requests/time-off',
  config: { access: 'schedule.view', topics: ['time_off_request', 'shift'] },
  schema: {
    summary: "The caller's own time off and what they may approve, undecided then newest first",
    querystring: RequestQuery,
    response: { 200: pageOf(TimeOffRequest) },
  },
} satisfies Route;

export const requestTimeOff = {
  method: 'POST',
  url: '/requests/time-off',
  config: { access: 'schedule.request' },
  schema: { summary: 'Ask for time off', body: NewTimeOff, response: { 200: TimeOffRequest } },
} satisfies Route;

const timeOffStep = { params: ById, response: { 200: TimeOffRequest } };

export const approveTimeOff = {
  method: 'POST',
  url: '/requests/time-off/:id/approve',
  config: { access: 'schedule.approve' },
  schema: { summary: 'Approve time off, and open the shifts in it', ...timeOffStep },
} satisfies Route;

export const denyTimeOff = {
  method: 'POST',
  url: '/requests/time-off/:id/deny',
  config: { access: 'schedule.approve' },
  schema: { summary: 'Deny time off', ...timeOffStep },
} satisfies Route;

export const cancelTimeOff = {
  method: 'POST',
  url: '/requests/time-off/:id/cancel',
  config: { access: 'schedule.request' },
  schema: { summary: "Withdraw one's own pending or future time off", ...timeOffStep },
} satisfies Route;
