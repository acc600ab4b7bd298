import * as z from 'zod';
import { AtLocation, ById, Day, Done, Id, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import {
  Availability,
  CalendarFeed,
  Candidate,
  DaysAtLocation,
  Generated,
  Jobs,
  NewShift,
  NewTemplate,
  SavedShift,
  ScheduleSettings,
  Shift,
  ShiftTerms,
  Team,
  Template,
  TemplateChanges,
  Week,
  WeekAtLocation,
} from './schemas';

export const getWeek = {
  method: 'GET',
  url: '/schedule/week',
  config: {
    access: 'schedule.view',
    topics: ['shift', 'coverage_request', 'time_off_request', 'schedule_settings', 'membership', 'user'],
  },
  schema: {
    summary: 'Seven days of shifts, with hours and leave',
    querystring: WeekAtLocation,
    response: { 200: Week },
  },
} satisfies Route;

export const listShifts = {
  method: 'GET',
  url: '/shifts',
  config: { access: 'schedule.view', topics: ['shift', 'coverage_request'] },
  schema: {
    summary: 'The shifts that start on these days, earliest first',
    querystring: DaysAtLocation.safeExtend(PageQuery.shape),
    response: { 200: pageOf(Shift) },
  },
} satisfies Route;

export const listCandidates = {
  method: 'GET',
  url: '/schedule/candidates',
  config: {
    access: 'schedule.edit',
    topics: ['shift', 'time_off_request', 'availability', 'schedule_settings', 'membership'],
  },
  schema: {
    summary: 'Who could work a shift, and what speaks against each',
    querystring: ShiftTerms.omit({ assigneeId: true }).extend({ locationId: Id, shiftId: Id.optional() }),
    response: { 200: pageOf(Candidate) },
  },
} satisfies Route;

export const createShift = {
  method: 'POST',
  url: '/shifts',
  config: { access: 'schedule.edit' },
  schema: {
    summary: 'Add a shift, as a draft unless told to publish it',
    body: NewShift,
    response: { 200: SavedShift },
  },
} satisfies Route;

export const updateShift = {
  method: 'PATCH',
  url: '/shifts/:id',
  config: { access: 'schedule.edit' },
  schema: {
    summary: 'Change or reassign a shift',
    params: ById,
    body: ShiftTerms.partial(),
    response: { 200: SavedShift },
  },
} satisfies Route;

export const deleteShift = {
  method: 'DELETE',
  url: '/shifts/:id',
  config: { access: 'schedule.edit' },
  schema: { summary: 'Remove a shift', params: ById, response: { 200: Done } },
} satisfies Route;

export const pickUpShift = {
  method: 'POST',
  url: '/shifts/:id/pick-up',
  config: { access: 'schedule.request' },
  schema: { summary: 'Take an open shift', params: ById, response: { 200: Shift } },
} satisfies Route;

export const publishWeek = {
  method: 'POST',
  url: '/shifts/publish',
  config: { access: 'schedule.edit' },
  schema: { summary: "Publish a week's drafts", body: WeekAtLocation, response: { 200: pageOf(Shift) } },
} satisfies Route;

export const copyLastWeek = {
  method: 'POST',
  url: '/shifts/copy-last-week',
  config: { access: 'schedule.edit' },
  schema: { summary: 'Make drafts from the week before', body: WeekAtLocation, response: { 200: Generated } },
} satisfies Route;

export const discardDrafts = {
  method: 'POST',
  url: '/shifts/discard-drafts',
  config: { access: 'schedule.edit' },
  schema: { summary: "Remove a week's drafts", body: WeekAtLocation, response: { 200: Done } },
} satisfies Route;

export const listTemplates = {
  method: 'GET',
  url: '/schedule-templates',
  config: { access: 'schedule.edit', topics: ['schedule_template'] },
  schema: {
    summary: "A location's templates, by name",
    querystring: PageQuery.extend(AtLocation.shape),
    response: { 200: pageOf(Template) },
  },
} satisfies Route;

export const createTemplate = {
  method: 'POST',
  url: '/schedule-templates',
  config: { access: 'schedule.edit' },
  schema: { summary: 'Add a template', body: NewTemplate, response: { 200: Template } },
} satisfies Route;

export const updateTemplate = {
  method: 'PATCH',
  url: '/schedule-templates/:id',
  config: { access: 'schedule.edit' },
  schema: {
    summary: 'Rename a template or replace its slots',
    params: ById,
    body: TemplateChanges,
    response: { 200: Template },
  },
} satisfies Route;

export const deleteTemplate = {
  method: 'DELETE',
  url: '/schedule-templates/:id',
  config: { access: 'schedule.edit' },
  schema: { summary: 'Remove a template', params: ById, response: { 200: Done } },
} satisfies Route;

export const generateWeek = {
  method: 'POST',
  url: '/schedule-templates/:id/generate',
  config: { access: 'schedule.edit' },
  schema: {
    summary: "Make a week's drafts from a template",
    params: ById,
    body: z.object({ weekStart: Day }),
    response: { 200: Generated },
  },
} satisfies Route;

export const exportHours = {
  method: 'GET',
  url: '/schedule/hours.csv',
  config: { access: 'reports.view' },
  schema: { summary: "Each person's published hours, as CSV", querystring: DaysAtLocation },
} satisfies Route;

export const getTeam = {
  method: 'GET',
  url: '/schedule/team',
  config: {
    access: 'schedule.edit',
    topics: ['schedule_settings', 'schedule_template', 'availability', 'membership', 'user'],
  },
  schema: {
    summary: 'Who can be scheduled, with their jobs and availability',
    querystring: AtLocation,
    response: { 200: Team },
  },
} satisfies Route;

export const saveScheduleSettings = {
  method: 'PUT',
  url: '/schedule/settings',
  config: { access: 'schedule.edit' },
  schema: {
    summary: 'Set the weekly hours past which overtime is flagged',
    body: ScheduleSettings,
    response: { 200: ScheduleSettings },
  },
} satisfies Route;

export const saveJobs = {
  method: 'PUT',
  url: '/memberships/:id/jobs',
  config: { access: 'schedule.edit' },
  schema: {
    summary: 'Set the jobs that someone can work',
    params: ById,
    body: Jobs,
    response: { 200: Jobs },
  },
} satisfies Route;

export const getAvailability = {
  method: 'GET',
  url: '/me/availability',
  config: { access: 'schedule.request', topics: ['availability'] },
  schema: { summary: "The weekly hours when the caller can't work", response: { 200: Availability } },
} satisfies Route;

export const saveAvailability = {
  method: 'PUT',
  url: '/me/availability',
  config: { access: 'schedule.request' },
  schema: {
    summary: "Set the weekly hours when the caller can't work",
    body: Availability,
    response: { 200: Availability },
  },
} satisfies Route;

export const getCalendarFeed = {
  method: 'GET',
  url: '/me/calendar-feed',
  config: { access: 'schedule.view', topics: ['calendar_feed'] },
  schema: { summary: 'Whether the caller has a calendar feed', response: { 200: CalendarFeed } },
} satisfies Route;

export const createCalendarFeed = {
  method: 'POST',
  url: '/me/calendar-feed',
  config: { access: 'schedule.view' },
  schema: {
    summary: 'Make a private calendar link, in place of any earlier one',
    response: { 200: CalendarFeed },
  },
} satisfies Route;

export const revokeCalendarFeed = {
  method: 'DELETE',
  url: '/me/calendar-feed',
  config: { access: 'schedule.view' },
  schema: { summary: 'Revoke the calendar link', response: { 200: Done } },
} satisfies Route;

export const readCalendarFeed = {
  method: 'GET',
  url: '/calendars/:code/shifts.ics',
  config: { access: 'public' },
  schema: {
    summary: "One person's published shifts, as iCalendar",
    params: z.object({ code: z.string().max(100) }),
  },
} satisfies Route;
