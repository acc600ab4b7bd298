import * as z from 'zod';
import { Day, Id, Instant, text } from '../primitives';

export const MemberStatus = z.enum(['active', 'frozen', 'lapsed', 'recovered', 'cancelled']);
export type MemberStatus = z.infer<typeof MemberStatus>;

export const ContactMethod = z.enum(['call', 'text', 'email', 'in_person']);
export type ContactMethod = z.infer<typeof ContactMethod>;

export const ContactOutcome = z.enum(['no_answer', 'left_message', 'interested', 'rebooked', 'declined']);
export type ContactOutcome = z.infer<typeof ContactOutcome>;

export const BillingPeriod = z.enum([
  'week',
  'two_weeks',
  'four_weeks',
  'month',
  'quarter',
  'half_year',
  'year',
]);

export const PlanBilling = z.object({
  locationId: Id,
  name: text(500).min(1),
  billingPeriod: BillingPeriod.nullable(),
});
export type PlanBilling = z.infer<typeof PlanBilling>;

export const Plan = PlanBilling.extend({
  name: z.string(),
  members: z.number(),
  usualDues: z.number().nullable(),
});
export type Plan = z.infer<typeof Plan>;

export const Dues = z.object({
  monthlyDues: z.number(),
  /** Those of plans with no billing period, as the export gave them. */
  otherDues: z.number(),
});
export type Dues = z.infer<typeof Dues>;

export const Member = z.object({
  id: Id,
  locationId: Id,
  externalId: z.string(),
  name: z.string(),
  status: MemberStatus,
  lastVisit: Day.nullable(),
  frozenUntil: Day.nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  plan: z.string().nullable(),
  dues: z.number().nullable(),
  billingPeriod: BillingPeriod.nullable(),
  joinedOn: Day.nullable(),
  /** The evidence, as of the last import, where they are slipping. */
  slipping: z.object({ usualVisitsPerWeek: z.number(), daysAway: z.number() }).nullable(),
  doNotContact: z.boolean(),
  /** When the next follow-up is due. */
  dueOn: Day.nullable(),
  lastOutcome: ContactOutcome.nullable(),
  lastContactOn: Day.nullable(),
  lastContactBy: Id.nullable(),
  lastContactByName: z.string().nullable(),
  updatedAt: Instant,
});
export type Member = z.infer<typeof Member>;

export const MemberCounts = z.object({
  lapsed: z.number(),
  frozen: z.number(),
  slipping: z.number(),
  due: z.number(),
  hasMembers: z.boolean(),
  hasVisitData: z.boolean(),
  /** Whether it has each visit, which habits need, and not just the latest. */
  hasVisitHistory: z.boolean(),
});
export type MemberCounts = z.infer<typeof MemberCounts>;

export const FrozenReturns = z.object({
  weeks: z.array(Dues.extend({ weekStart: Day, members: z.number() })),
});
export type FrozenReturns = z.infer<typeof FrozenReturns>;

export const ContactLog = z.object({
  id: Id,
  clientId: z.string(),
  memberId: Id,
  memberName: z.string(),
  locationId: Id,
  userId: Id,
  userName: z.string(),
  method: ContactMethod,
  outcome: ContactOutcome,
  note: z.string(),
  /** The day chosen to call an interested member back. */
  followUpOn: Day.nullable(),
  createdAt: Instant,
  contactedOn: Day,
  voidedAt: Instant.nullable(),
});
export type ContactLog = z.infer<typeof ContactLog>;

export const ContactDetails = z.object({
  method: ContactMethod,
  outcome: ContactOutcome,
  note: text(2000).default(''),
  followUpOn: Day.nullish(),
});
export type ContactDetails = z.infer<typeof ContactDetails>;

export const NewContactLog = ContactDetails.extend({
  clientId: text(100).min(1),
  memberId: Id,
  /** When a queued log was made. The server holds it to the past week. */
  createdAt: Instant.optional(),
});
export type NewContactLog = z.infer<typeof NewContactLog>;
