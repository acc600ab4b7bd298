import * as z from 'zod';
import { Concern } from '../attention/schemas';
import { FoundMessage } from '../chat/schemas';
import { Member } from '../members/schemas';
import { Person } from '../people/schemas';
import { Id, text } from '../primitives';
import { JobName, Shift } from '../schedule/schemas';
import { Task } from '../tasks/schemas';

/** Why a member is to be called, the most pressing first. */
export const CallReason = z.enum(['promised', 'freeze_ending', 'new_lapse', 'follow_up']);
export type CallReason = z.infer<typeof CallReason>;

export const Call = Member.extend({ memberId: Id, reason: CallReason });
export type Call = z.infer<typeof Call>;

const DayOfCalls = z.object({
  /** The caller's that are still to be made, in order. */
  calls: z.array(Call),
  /** Everyone who was dealt calls, the caller included. */
  callers: z.array(Person.extend({ dealt: z.number(), made: z.number() })),
  poolSize: z.number(),
});
export type DayOfCalls = z.infer<typeof DayOfCalls>;

export const Today = DayOfCalls.extend({
  shifts: z.array(Shift),
  mustReads: z.array(FoundMessage),
  /** The caller's open tasks that are due today or overdue. */
  tasks: z.array(Task),
  approvals: z.array(Concern),
});
export type Today = z.infer<typeof Today>;

/** Null stands for the standard wording. `{first_name}`, `{my_name}` and `{studio}` are filled in. */
const wording = (maxLength: number): z.ZodNullable<z.ZodString> => text(maxLength).nullable();

export const CallSettings = z.object({
  locationId: Id,
  callingJobs: z.array(JobName).min(1).max(50),
  callsEach: z.int().min(0).max(200),
  smsText: wording(500),
  emailSubject: wording(150),
  emailText: wording(1200),
});
export type CallSettings = z.infer<typeof CallSettings>;
