import * as z from 'zod';
import { daysBetween } from '../days';
import { refusedAs } from '../errors';
import { Person } from '../people/schemas';
import { AtLocation, Day, Id, Instant, Name, text, Time } from '../primitives';

const MAX_SLOTS = 1000;
const MAX_LEAVE_DAYS = 366;

/** What a shift's `role` holds: a label for the work, which has nothing to do with access. */
export const JobName = text(60).min(1);

export const DaysAtLocation = AtLocation.extend({ from: Day, to: Day }).refine(
  ({ from, to }) => from <= to,
  refusedAs('range_backwards', 'to'),
);
export type DaysAtLocation = z.infer<typeof DaysAtLocation>;

export const WeekAtLocation = AtLocation.extend({ weekStart: Day });
export type WeekAtLocation = z.infer<typeof WeekAtLocation>;

/** Hours that come round every week. Weekdays count from 0 for Sunday. */
export const WeeklyHours = z.object({ weekday: z.int().min(0).max(6), start: Time, end: Time });
export type WeeklyHours = z.infer<typeof WeeklyHours>;

export const Availability = z.object({ unavailable: z.array(WeeklyHours).max(100) });
export type Availability = z.infer<typeof Availability>;

/** What speaks against someone working a shift, the weightiest first. */
const Obstacle = z.enum(['not_staff', 'busy', 'on_leave', 'other_job', 'unavailable', 'overtime']);
export type Obstacle = z.infer<typeof Obstacle>;

const Coverage = z.object({
  id: Id,
  shiftId: Id,
  locationId: Id,
  requesterId: Id,
  coverId: Id.nullable(),
  state: z.enum(['open', 'claimed', 'approved', 'cancelled']),
  isSickCall: z.boolean(),
});
export type Coverage = z.infer<typeof Coverage>;

export const ShiftTerms = z.object({
  day: Day,
  startTime: Time,
  endTime: Time,
  role: JobName,
  assigneeId: Id.nullish(),
});
export type ShiftTerms = z.infer<typeof ShiftTerms>;

export const NewShift = ShiftTerms.extend({ locationId: Id, publish: z.boolean().optional() });
export type NewShift = z.infer<typeof NewShift>;

export const Shift = z.object({
  id: Id,
  locationId: Id,
  start: Instant,
  end: Instant,
  /** The location's day on which it starts, which decides its week. */
  day: Day,
  startTime: Time,
  endTime: Time,
  hours: z.number(),
  hasEnded: z.boolean(),
  role: z.string(),
  assigneeId: Id.nullable(),
  assignee: Person.nullable(),
  state: z.enum(['draft', 'published', 'open', 'covered']),
  /** Its open or claimed request. */
  coverage: Coverage.extend({ cover: Person.nullable() }).nullable(),
  /** Where a shift is on offer, why the caller can't take it. */
  obstacle: Obstacle.optional(),
});
export type Shift = z.infer<typeof Shift>;

export const SavedShift = Shift.extend({ warnings: z.array(Obstacle) });
export type SavedShift = z.infer<typeof SavedShift>;

const Leave = z.object({ from: Day, to: Day });
export type Leave = z.infer<typeof Leave>;

export const Week = z.object({
  shifts: z.array(Shift),
  /** The caller's own shifts at other locations. */
  elsewhere: z.array(Shift),
  people: z.array(
    Person.extend({
      /** Across locations. Those who can't edit the schedule get only their own, without drafts. */
      hours: z.number().nullable(),
      isOvertime: z.boolean(),
      leave: z.array(Leave),
    }),
  ),
});
export type Week = z.infer<typeof Week>;

/** Someone who might work a shift, with the hours that they have that week without it. */
export const Candidate = Person.extend({ hours: z.number(), obstacles: z.array(Obstacle) });
export type Candidate = z.infer<typeof Candidate>;

export const Slot = WeeklyHours.extend({ role: JobName, assigneeId: Id.nullish() });
export type Slot = z.infer<typeof Slot>;

export const NewTemplate = AtLocation.extend({ name: Name, slots: z.array(Slot).max(MAX_SLOTS) });
export type NewTemplate = z.infer<typeof NewTemplate>;

export const Template = NewTemplate.extend({ id: Id, revision: z.int() });
export type Template = z.infer<typeof Template>;

/** Given a `revision`, the change is refused if someone else has saved since. */
export const TemplateChanges = Template.pick({ name: true, slots: true, revision: true }).partial();
export type TemplateChanges = z.infer<typeof TemplateChanges>;

const SlotNote = ShiftTerms.extend({
  assigneeName: z.string().nullable(),
  outcome: z.enum(['skipped', 'unassigned', 'warned']),
  reason: z.enum([...Obstacle.options, 'already_there', 'clocks_change']),
});
export type SlotNote = z.infer<typeof SlotNote>;

/** The drafts that were made, and a note on each slot that didn't simply become one. */
export const Generated = z.object({ created: z.array(Shift), notes: z.array(SlotNote) });
export type Generated = z.infer<typeof Generated>;

export const NewCoverageRequest = z.object({ shiftId: Id, isSickCall: z.boolean().default(false) });
export type NewCoverageRequest = z.infer<typeof NewCoverageRequest>;

export const CoverageRequest = Coverage.extend({
  requester: Person,
  cover: Person.nullable(),
  shift: Shift,
  alertedAt: Instant.nullable(),
  createdAt: Instant,
});
export type CoverageRequest = z.infer<typeof CoverageRequest>;

export const NewTimeOff = DaysAtLocation.safeExtend({
  reason: text(1000).default(''),
  /** Also files it at the caller's other locations. */
  everywhere: z.boolean().default(false),
}).refine(({ from, to }) => !(daysBetween(from, to) >= MAX_LEAVE_DAYS), refusedAs('time_off_too_long', 'to'));
export type NewTimeOff = z.infer<typeof NewTimeOff>;

export const TimeOffRequest = Leave.extend({
  id: Id,
  userId: Id,
  user: Person,
  locationId: Id,
  reason: z.string(),
  state: z.enum(['pending', 'approved', 'denied', 'cancelled']),
  /** While it is pending, the shifts that approval will open. An approval answers with those that it did. */
  affectedShifts: z.array(Shift),
  createdAt: Instant,
});
export type TimeOffRequest = z.infer<typeof TimeOffRequest>;

export const ScheduleSettings = AtLocation.extend({ overtimeHours: z.number().min(1).max(168) });
export type ScheduleSettings = z.infer<typeof ScheduleSettings>;

/** With none listed, the person can work any. */
export const Jobs = z.object({ jobs: z.array(JobName).max(50) });
export type Jobs = z.infer<typeof Jobs>;

const Teammate = Person.extend({
  /** An admin needs none to be scheduled. */
  membershipId: Id.nullable(),
  ...Jobs.shape,
  ...Availability.shape,
});
export type Teammate = z.infer<typeof Teammate>;

export const Team = z.object({
  overtimeHours: z.number(),
  /** The standard jobs, and the others in use at the location. */
  jobs: z.array(z.string()),
  people: z.array(Teammate),
});
export type Team = z.infer<typeof Team>;

export const CalendarFeed = z.object({
  createdAt: Instant.nullable(),
  /** Given once, when the feed is made: only its hash is kept. */
  url: z.string().optional(),
});
export type CalendarFeed = z.infer<typeof CalendarFeed>;
