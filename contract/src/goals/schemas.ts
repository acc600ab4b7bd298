import * as z from 'zod';
import { Id, Month } from '../primitives';

export const GoalMetric = z.enum(['sales_amount', 'sales_count', 'contacts', 'recoveries']);
export type GoalMetric = z.infer<typeof GoalMetric>;

export const Goal = z.object({
  id: Id,
  locationId: Id,
  month: Month,
  metric: GoalMetric,
  target: z.number(),
  rollover: z.boolean(),
  carriedIn: z.number(),
  /** target + carriedIn */
  toReach: z.number(),
  achieved: z.number(),
  /** achieved ÷ toReach */
  progress: z.number(),
  /** What is left to reach, which carries on if the month closes with rollover on. */
  remaining: z.number(),
});
export type Goal = z.infer<typeof Goal>;

export const GoalTerms = z.object({
  target: z.number().positive().max(1_000_000_000_000),
  rollover: z.boolean(),
});
export type GoalTerms = z.infer<typeof GoalTerms>;

export const NewGoal = GoalTerms.extend({ locationId: Id, month: Month, metric: GoalMetric });
export type NewGoal = z.infer<typeof NewGoal>;
