import * as z from 'zod';
import { refusedAs } from '../errors';
import { Person } from '../people/schemas';
import { Day, Id, Instant, Name, text } from '../primitives';

export const MAX_COLUMNS = 20;
export const MAX_CARDS = 2000;
export const MAX_CHECKLIST_ITEMS = 100;

export const TaskState = z.enum(['todo', 'doing', 'done']);
export type TaskState = z.infer<typeof TaskState>;

export const Title = text(200).min(1);
export const Description = text(4000);
export const ItemText = text(200).min(1);

/** A place among others, counted from 0. One past the end means the last. */
export const Position = z.int().min(0);

export const ChecklistItem = z.object({ id: Id, text: z.string(), done: z.boolean() });
export type ChecklistItem = z.infer<typeof ChecklistItem>;

/** A task as its board lists it. */
export const Card = z.object({
  id: Id,
  boardId: Id.nullable(),
  columnId: Id.nullable(),
  position: z.number(),
  title: z.string(),
  description: z.string(),
  assigneeId: Id.nullable(),
  dueDate: Day.nullable(),
  checklist: z.array(ChecklistItem),
  state: TaskState,
  sourceRequestId: Id.nullable(),
});
export type Card = z.infer<typeof Card>;

export const Task = Card.extend({
  locationId: Id.nullable(),
  /** The day where it belongs, which its due date is judged by. */
  today: Day,
  boardName: z.string().nullable(),
  columnName: z.string().nullable(),
  /** Its board is archived, so it can't be changed. */
  isArchived: z.boolean(),
  assignee: Person.nullable(),
  assignedBy: Id.nullable(),
  assignerName: z.string().nullable(),
  routineId: Id.nullable(),
  completedOn: Day.nullable(),
  createdBy: Id.nullable(),
  createdAt: Instant,
});
export type Task = z.infer<typeof Task>;

export const TaskChange = z
  .object({
    title: Title,
    description: Description,
    assigneeId: Id.nullable(),
    dueDate: Day.nullable(),
    state: TaskState,
  })
  .partial();
export type TaskChange = z.infer<typeof TaskChange>;

export const NewTask = TaskChange.extend({
  title: Title,
  locationId: Id.nullish(),
  columnId: Id.nullish(),
  checklist: z
    .array(z.object({ text: ItemText, done: z.boolean().optional() }))
    .max(MAX_CHECKLIST_ITEMS)
    .optional(),
});
export type NewTask = z.infer<typeof NewTask>;

export const TaskComment = z.object({
  id: Id,
  taskId: Id,
  author: Person,
  body: z.string(),
  createdAt: Instant,
  editedAt: Instant.nullable(),
});
export type TaskComment = z.infer<typeof TaskComment>;

export const CommentText = z.object({ body: Description.min(1) });

export const Column = z.object({
  id: Id,
  boardId: Id,
  name: z.string(),
  position: z.number(),
  /** The state of every card in it, if it stands for one. */
  state: TaskState.nullable(),
});
export type Column = z.infer<typeof Column>;

export const NewColumn = z.object({ name: text(60).min(1), state: TaskState.nullish() });
export type NewColumn = z.infer<typeof NewColumn>;

export const Board = z.object({
  id: Id,
  locationId: Id.nullable(),
  name: z.string(),
  isArchived: z.boolean(),
  today: Day,
  columns: z.array(Column.extend({ cardCount: z.number() })),
});
export type Board = z.infer<typeof Board>;

export const BoardWithCards = Board.extend({
  columns: z.array(Column.extend({ tasks: z.array(Card) })),
  assignees: z.array(Person),
});
export type BoardWithCards = z.infer<typeof BoardWithCards>;

export const NewBoard = z.object({
  /** Left out for a board of the whole company. */
  locationId: Id.nullish(),
  name: Name,
  columns: z.array(NewColumn).max(MAX_COLUMNS).default([]),
});
export type NewBoard = z.infer<typeof NewBoard>;

export const Rhythm = z.enum(['daily', 'weekly', 'monthly']);
export const Taker = z.enum(['opener', 'closer', 'person']);

export const RoutinePlan = z
  .object({
    title: Title,
    description: Description.default(''),
    steps: z.array(ItemText).max(MAX_CHECKLIST_ITEMS).default([]),
    repeats: Rhythm,
    /** For a weekly one, with 0 for Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).max(7).default([]),
    /** For a monthly one. A shorter month takes its last day. */
    dayOfMonth: z.int().min(1).max(31).default(1),
    goesTo: Taker,
    assigneeId: Id.nullable().default(null),
  })
  .refine(
    (plan) => plan.repeats !== 'weekly' || plan.weekdays.length > 0,
    refusedAs('field_required', 'weekdays'),
  )
  .refine((plan) => plan.goesTo !== 'person' || plan.assigneeId, refusedAs('field_required', 'assigneeId'));
export type RoutinePlan = z.infer<typeof RoutinePlan>;

export const NewRoutine = RoutinePlan.safeExtend({ locationId: Id, startsOn: Day.optional() });
export type NewRoutine = z.infer<typeof NewRoutine>;

export const Routine = z.object({
  ...RoutinePlan.shape,
  id: Id,
  locationId: Id,
  assignee: Person.nullable(),
  nextOn: Day,
  /** How many of its recent tasks were never done. */
  missedCount: z.number(),
});
export type Routine = z.infer<typeof Routine>;

/** The task that a routine made for one day, and what became of it. */
export const Occurrence = z.object({
  id: Id,
  day: Day,
  assignee: Person.nullable(),
  checklist: z.array(ChecklistItem),
  outcome: z.enum(['open', 'done', 'late', 'missed']),
});
export type Occurrence = z.infer<typeof Occurrence>;
