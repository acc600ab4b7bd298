import * as z from 'zod';
import { APPROVAL_TOPICS } from '../attention/routes';
import { AtLocation, Id, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import type { Topic } from '../topics';
import { Call, CallSettings, Today } from './schemas';

const CALL_TOPICS: Topic[] = [
  'contact_log',
  'member',
  'figures',
  'plan',
  'shift',
  'coverage_request',
  'membership',
  'call_settings',
];

export const getToday = {
  method: 'GET',
  url: '/today',
  config: {
    access: 'dashboard.view',
    topics: [...CALL_TOPICS, ...APPROVAL_TOPICS, 'message', 'thread', 'task', 'board'],
  },
  schema: {
    summary: "The caller's day. With no location it spans all of theirs, and has neither shifts nor calls",
    querystring: z.object({ locationId: Id.optional() }),
    response: { 200: Today },
  },
} satisfies Route;

export const listPool = {
  method: 'GET',
  url: '/today/pool',
  config: { access: 'members.view', topics: CALL_TOPICS },
  schema: {
    summary: "Today's calls that were dealt to nobody, in order",
    querystring: PageQuery.extend(AtLocation.shape),
    response: { 200: pageOf(Call) },
  },
} satisfies Route;

export const getCallSettings = {
  method: 'GET',
  url: '/call-settings',
  config: { access: 'members.view', topics: ['call_settings'] },
  schema: {
    summary: "Who makes a location's calls, how many each, and the wording of texts and emails",
    querystring: AtLocation,
    response: { 200: CallSettings },
  },
} satisfies Route;

export const saveCallSettings = {
  method: 'PUT',
  url: '/call-settings',
  config: { access: 'contacts.manage' },
  schema: { summary: "Set up a location's calls", body: CallSettings, response: { 200: CallSettings } },
} satisfies Route;
