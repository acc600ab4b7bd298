import * as z from 'zod';
import { Goal } from '../goals/schemas';
import { SyncStatus } from '../locations/schemas';
import { Day, Id, Instant, Month, StoredProblem } from '../primitives';

/** Null on a day, or at a location, whose members were not measured. */
const MemberFigures = z.object({
  activeMembers: z.number().nullable(),
  frozenMembers: z.number().nullable(),
  lapsedMembers: z.number().nullable(),
});

export const DailyMetric = MemberFigures.extend({
  locationId: Id,
  date: Day,
  salesAmount: z.number(),
  salesCount: z.number(),
});
export type DailyMetric = z.infer<typeof DailyMetric>;

const Figures = MemberFigures.extend({
  contacts: z.number(),
  salesAmount: z.number(),
  salesCount: z.number(),
});
export type Figures = z.infer<typeof Figures>;

const LocationFigures = Figures.extend({
  locationId: Id,
  currency: z.string(),
  today: Day,
  lastSyncedAt: Instant.nullable(),
  syncStatus: SyncStatus,
});

export const Dashboard = LocationFigures.extend({
  /** Last month up to the same day, so that a month in progress is compared with its like. */
  lastMonth: Figures,
  salesGoal: Goal.nullable(),
  /** The last count of each of twelve weeks, leaving out those that were not measured. */
  frozenTrend: z.array(z.object({ weekStart: Day, frozenMembers: z.number() })),
  lastSyncedOn: Day.nullable(),
  syncWay: z.enum(['pull', 'upload', 'push']).nullable(),
  /** Only for those who may import. */
  syncError: StoredProblem.nullable(),
  hasVisitData: z.boolean(),
});
export type Dashboard = z.infer<typeof Dashboard>;

const AgainstTarget = z.object({ salesTarget: z.number().nullable(), progress: z.number().nullable() });

const PortfolioRow = LocationFigures.extend({ name: z.string(), ...AgainstTarget.shape });
export type PortfolioRow = z.infer<typeof PortfolioRow>;

export const Portfolio = z.object({
  month: Month,
  rows: z.array(PortfolioRow),
  totals: MemberFigures.extend({
    contacts: z.number(),
    /** One for each currency, since two are never added. */
    sales: z.array(AgainstTarget.extend({ currency: z.string(), salesAmount: z.number() })),
  }),
});
export type Portfolio = z.infer<typeof Portfolio>;

export const Setup = z.object({
  location: z.boolean(),
  data: z.boolean(),
  team: z.boolean(),
  goal: z.boolean(),
});
export type Setup = z.infer<typeof Setup>;
