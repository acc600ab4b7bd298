import * as z from 'zod';
import { refusedAs } from '../errors';
import { AtLocation, ById, Day, Flag, Id, Month, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import {
  ContactLog,
  FrozenReturns,
  Member,
  MemberCounts,
  MemberStatus,
  NewContactLog,
  Plan,
  PlanBilling,
} from './schemas';

export const listMembers = {
  method: 'GET',
  url: '/members',
  config: { access: 'members.view', topics: ['member', 'contact_log', 'figures', 'plan'] },
  schema: {
    summary: 'Members, those due a follow-up first. With no status or search, all but the cancelled',
    querystring: PageQuery.extend({
      locationId: Id,
      status: z.enum([...MemberStatus.options, 'slipping', 'never_contacted']).optional(),
      /** Adds the recovered members whom the dashboard counts under that status. */
      withRecovered: Flag.optional(),
      /** Only those whose freeze ends in the seven days from this one. */
      returnWeek: Day.optional(),
      search: Search,
    }),
    response: { 200: pageOf(Member) },
  },
} satisfies Route;

export const countMembers = {
  method: 'GET',
  url: '/member-counts',
  config: listMembers.config,
  schema: {
    summary: 'The size of each Sales list',
    querystring: AtLocation,
    response: { 200: MemberCounts },
  },
} satisfies Route;

export const getMember = {
  method: 'GET',
  url: '/members/:id',
  config: listMembers.config,
  schema: { summary: 'One member', params: ById, response: { 200: Member } },
} satisfies Route;

export const updateMember = {
  method: 'PATCH',
  url: '/members/:id',
  config: { access: 'contacts.log' },
  schema: {
    summary: 'Set whether a member may be contacted',
    params: ById,
    body: z.object({ doNotContact: z.boolean() }),
    response: { 200: Member },
  },
} satisfies Route;

export const getFrozenReturns = {
  method: 'GET',
  url: '/frozen-returns',
  config: { access: 'members.view', topics: ['figures', 'plan', 'location'] },
  schema: {
    summary: 'How many freezes end in each of the coming weeks, and their dues',
    querystring: AtLocation,
    response: { 200: FrozenReturns },
  },
} satisfies Route;

export const listPlans = {
  method: 'GET',
  url: '/plans',
  config: { access: 'sources.import', topics: ['figures', 'plan'] },
  schema: {
    summary: "The plans that a location's members are on, the commonest first",
    querystring: AtLocation,
    response: { 200: pageOf(Plan) },
  },
} satisfies Route;

export const savePlan = {
  method: 'PUT',
  url: '/plans',
  config: { access: 'sources.import' },
  schema: {
    summary: "Set or clear a plan's billing period",
    body: PlanBilling,
    response: { 200: PlanBilling },
  },
} satisfies Route;

export const listContactLogs = {
  method: 'GET',
  url: '/contact-logs',
  config: { access: 'members.view', topics: ['contact_log'] },
  schema: {
    summary: "A member's whole history, or a location's contacts that count, newest first",
    querystring: PageQuery.extend({
      memberId: Id.optional(),
      locationId: Id.optional(),
      month: Month.optional(),
    }).refine(({ memberId, locationId }) => memberId ?? locationId, refusedAs('field_required', 'memberId')),
    response: { 200: pageOf(ContactLog) },
  },
} satisfies Route;

export const logContact = {
  method: 'POST',
  url: '/contact-logs',
  config: { access: 'contacts.log' },
  schema: {
    summary: 'Log a contact, once for each clientId',
    body: NewContactLog,
    response: { 200: ContactLog },
  },
} satisfies Route;

export const voidContactLog = {
  method: 'POST',
  url: '/contact-logs/:id/void',
  config: { access: 'contacts.log' },
  schema: {
    summary: 'Void a mistaken log, and undo its effects',
    params: ById,
    response: { 200: ContactLog },
  },
} satisfies Route;
