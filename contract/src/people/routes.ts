import { InviteAcceptance, Session } from '../auth/schemas';
import { Permission } from '../permissions';
import { Id, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Invite, NewInvite, Person } from './schemas';

export const listColleagues = {
  method: 'GET',
  url: '/colleagues',
  config: { access: 'staff', topics: ['membership', 'user'] },
  schema: {
    summary: 'Admins and the people who share a location with the caller, by name',
    querystring: PageQuery.extend({
      locationId: Id.optional(),
      permission: Permission.optional(),
      search: Search,
    }),
    response: { 200: pageOf(Person) },
  },
} satisfies Route;

export const createInvite = {
  method: 'POST',
  url: '/invites',
  config: { access: 'team.manage' },
  schema: { summary: 'Invite someone by email', body: NewInvite, response: { 200: Invite } },
} satisfies Route;

export const acceptInvite = {
  method: 'POST',
  url: '/auth/accept-invite',
  config: { access: 'public' },
  schema: { summary: 'Accept an invite and sign in', body: InviteAcceptance, response: { 200: Session } },
} satisfies Route;
