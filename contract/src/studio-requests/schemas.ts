import * as z from 'zod';
import { Person } from '../people/schemas';
import { Id, Instant, text } from '../primitives';
import { Description, NewTask, TaskState, Title } from '../tasks/schemas';

export const StudioRequestState = z.enum(['new', 'approved', 'rejected', 'converted']);
export type StudioRequestState = z.infer<typeof StudioRequestState>;

export const StudioRequest = z.object({
  id: Id,
  locationId: Id,
  submittedBy: Id,
  submitter: Person,
  title: z.string(),
  body: z.string(),
  state: StudioRequestState,
  /** Why it was rejected. */
  reason: z.string(),
  decider: Person.nullable(),
  decidedAt: Instant.nullable(),
  /** The task that it became, while that exists. */
  taskId: Id.nullable(),
  taskState: TaskState.nullable(),
  createdAt: Instant,
});
export type StudioRequest = z.infer<typeof StudioRequest>;

export const RequestText = z.object({ title: Title, body: Description.default('') });
export type RequestText = z.infer<typeof RequestText>;

export const NewStudioRequest = RequestText.extend({
  locationId: Id,
  /** Files uploaded for it beforehand. */
  attachmentIds: z.array(Id).max(50).default([]),
});
export type NewStudioRequest = z.infer<typeof NewStudioRequest>;

export const Rejection = z.object({ reason: text(1000).min(1) });

export const Conversion = NewTask.pick({ columnId: true, assigneeId: true, dueDate: true });
export type Conversion = z.infer<typeof Conversion>;
