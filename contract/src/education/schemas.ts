import * as z from 'zod';
import { refusedAs } from '../errors';
import { Person } from '../people/schemas';
import { Day, Id, Instant, Name, text } from '../primitives';

export const Credits = z.int().max(100_000);

const WebAddress = z.url({ protocol: /^https?$/ });

export const TrainingModule = z.object({
  id: Id,
  /** Null for one that the whole company takes. */
  locationId: Id.nullable(),
  title: z.string(),
  description: z.string(),
  linkUrl: z.string(),
  credits: z.number(),
  /** Null for one that never expires. */
  validMonths: z.number().nullable(),
});
export type TrainingModule = z.infer<typeof TrainingModule>;

export const ModuleTerms = z.object({
  title: Name,
  description: text(4000).optional(),
  linkUrl: text(2000)
    .refine((link) => link === '' || WebAddress.safeParse(link).success, refusedAs('link_invalid'))
    .optional(),
  credits: Credits.min(0),
  validMonths: z.int().min(1).max(120).nullish(),
});
export type ModuleTerms = z.infer<typeof ModuleTerms>;

export const NewModule = ModuleTerms.extend({ locationId: Id.nullish() });
export type NewModule = z.infer<typeof NewModule>;

export const TrainingCompletion = z.object({
  id: Id,
  moduleId: Id,
  userId: Id,
  /** One that is `renewed` has given way to a later one. */
  state: z.enum(['waiting', 'confirmed', 'renewed']),
  /** When it was marked. */
  completedAt: Instant,
  /** The day of the training, from which its term runs. */
  completedOn: Day,
  approvedBy: Id.nullable(),
  /** What confirming it awarded. */
  credits: z.number(),
  /** The last day on which it holds. */
  expiresOn: Day.nullable(),
});
export type TrainingCompletion = z.infer<typeof TrainingCompletion>;

export const NewCompletion = z.object({
  moduleId: Id,
  /** The caller, unless given. */
  userId: Id.optional(),
  /** Today, unless given. */
  completedOn: Day.optional(),
});
export type NewCompletion = z.infer<typeof NewCompletion>;

export const Trainee = Person.extend({
  /** For each module, at most one that is confirmed and one that waits. */
  completions: z.array(TrainingCompletion.extend({ approverName: z.string().nullable() })),
});
export type Trainee = z.infer<typeof Trainee>;

export const TrainingTable = z.object({ modules: z.array(TrainingModule), people: z.array(Trainee) });
export type TrainingTable = z.infer<typeof TrainingTable>;

export const CreditBalance = Person.extend({ balance: z.number() });
export type CreditBalance = z.infer<typeof CreditBalance>;

export const CreditEntry = z.object({
  id: Id,
  userId: Id,
  kind: z.enum(['training', 'reversal', 'award', 'spend']),
  delta: z.number(),
  /** For `training` and `reversal`, the module's title. */
  reason: z.string(),
  createdByName: z.string(),
  createdAt: Instant,
});
export type CreditEntry = z.infer<typeof CreditEntry>;

export const NewCreditEntry = z.object({
  userId: Id,
  delta: Credits.min(-100_000).refine((delta) => delta !== 0, refusedAs('number_zero')),
  reason: text(200).min(1),
});
export type NewCreditEntry = z.infer<typeof NewCreditEntry>;
