import { InviteAcceptance, Session } from '../auth/schemas';
import { Permission } from '../permissions';
import { ById, Done, Flag, Id, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import {
  Invite,
  Membership,
  MembershipChanges,
  NewInvite,
  NewMembership,
  PendingInvite,
  Person,
  RoleDefault,
  Teammate,
} from './schemas';

export const listColleagues = {
  method: 'GET',
  url: '/colleagues',
  config: { access: 'staff', topics: ['membership', 'user'] },
  schema: {
    summary: 'Admins and the people who share a location with the caller, by name',
    querystring: PageQuery.extend({
      locationId: Id.optional(),
      permission: Permission.optional(),
      /** For admins, adds those who have left. */
      withFormer: Flag.optional(),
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

export const listInvites = {
  method: 'GET',
  url: '/invites',
  config: { access: 'team.manage', topics: ['invite', 'membership'] },
  schema: {
    summary: 'Pending invites, newest first',
    querystring: PageQuery.extend({ search: Search }),
    response: { 200: pageOf(PendingInvite) },
  },
} satisfies Route;

export const resendInvite = {
  method: 'POST',
  url: '/invites/:id/resend',
  config: { access: 'team.manage' },
  schema: { summary: 'Mail an invite again, with a new link', params: ById, response: { 200: Invite } },
} satisfies Route;

export const revokeInvite = {
  method: 'DELETE',
  url: '/invites/:id',
  config: { access: 'team.manage' },
  schema: { summary: 'Revoke an invite', params: ById, response: { 200: Invite } },
} satisfies Route;

export const listTeammates = {
  method: 'GET',
  url: '/people',
  config: { access: 'team.manage', topics: ['membership', 'user'] },
  schema: {
    summary: 'The people whose teams the caller manages, by name',
    querystring: PageQuery.extend({ search: Search, deactivated: Flag.default(false) }),
    response: { 200: pageOf(Teammate) },
  },
} satisfies Route;

export const getTeammate = {
  method: 'GET',
  url: '/people/:id',
  config: { access: 'team.manage', topics: ['membership', 'user'] },
  schema: { summary: 'One person, with their memberships', params: ById, response: { 200: Teammate } },
} satisfies Route;

export const deactivatePerson = {
  method: 'POST',
  url: '/people/:id/deactivate',
  config: { access: 'admin' },
  schema: {
    summary: "End all of a person's access, and keep their history",
    params: ById,
    response: { 200: Teammate },
  },
} satisfies Route;

export const reactivatePerson = {
  method: 'POST',
  url: '/people/:id/reactivate',
  config: { access: 'admin' },
  schema: { summary: 'Undo a deactivation', params: ById, response: { 200: Teammate } },
} satisfies Route;

export const listMemberships = {
  method: 'GET',
  url: '/memberships',
  config: { access: 'team.manage', topics: ['membership', 'user'] },
  schema: {
    summary: 'Memberships',
    querystring: PageQuery.extend({ locationId: Id.optional() }),
    response: { 200: pageOf(Membership) },
  },
} satisfies Route;

export const createMembership = {
  method: 'POST',
  url: '/memberships',
  config: { access: 'team.manage' },
  schema: {
    summary: 'Give someone a role at a location',
    body: NewMembership,
    response: { 200: Membership },
  },
} satisfies Route;

export const updateMembership = {
  method: 'PATCH',
  url: '/memberships/:id',
  config: { access: 'team.manage' },
  schema: {
    summary: 'Change a role, or grant and withhold permissions',
    params: ById,
    body: MembershipChanges,
    response: { 200: Membership },
  },
} satisfies Route;

export const deleteMembership = {
  method: 'DELETE',
  url: '/memberships/:id',
  config: { access: 'team.manage' },
  schema: { summary: 'Remove someone from a location', params: ById, response: { 200: Done } },
} satisfies Route;

export const listRoleDefaults = {
  method: 'GET',
  url: '/role-defaults',
  config: { access: 'team.manage', topics: ['role_default'] },
  schema: { summary: "Each role's default permissions", response: { 200: pageOf(RoleDefault) } },
} satisfies Route;

export const setRoleDefault = {
  method: 'PUT',
  url: '/role-defaults/:role',
  config: { access: 'admin' },
  schema: {
    summary: "Set a role's default permissions",
    params: RoleDefault.pick({ role: true }),
    body: RoleDefault.pick({ permissions: true }),
    response: { 200: RoleDefault },
  },
} satisfies Route;
