import * as z from 'zod';
import { Dues } from '../members/schemas';
import { Day, Id, Month } from '../primitives';

/** Each counts some of the month's lapses, and names the list of them. */
export const RecoveryFigure = z.enum([
  'lapsed',
  'contacted',
  'rebooked',
  'cancelled',
  'cameBack',
  'cameBackAfterContact',
  'cameBackWithoutContact',
]);
export type RecoveryFigure = z.infer<typeof RecoveryFigure>;

/** Null where there is nobody to take a share of. */
const Share = z.number().nullable();

const RecoveryFigures = z.object({
  lapsed: z.number(),
  contacted: z.number(),
  rebooked: z.number(),
  cancelled: z.number(),
  cameBack: z.number(),
  cameBackAfterContact: z.number(),
  cameBackWithoutContact: z.number(),
  /** cameBack ÷ lapsed */
  rate: Share,
  /** The same among those who were contacted, and among those who weren't. */
  rateAfterContact: Share,
  rateWithoutContact: Share,
  /** The median, from the day of the lapse. */
  daysToFirstContact: z.number().nullable(),
  /** Of those who came back: one for each currency, since two are never added. */
  dues: z.array(Dues.extend({ currency: z.string() })),
});
export type RecoveryFigures = z.infer<typeof RecoveryFigures>;

const RecoveryLine = RecoveryFigures.extend({ id: Id, name: z.string() });
export type RecoveryLine = z.infer<typeof RecoveryLine>;

export const RecoveryReport = RecoveryFigures.extend({
  month: Month,
  byLocation: z.array(RecoveryLine),
  byStaff: z.array(RecoveryLine),
  /** The six months up to this one. */
  trend: z.array(
    RecoveryFigures.pick({ cameBackAfterContact: true, cameBackWithoutContact: true }).extend({
      month: Month,
    }),
  ),
});
export type RecoveryReport = z.infer<typeof RecoveryReport>;

/** One member's time as a lost sheep, as it stood at the month's end. */
export const Lapse = z.object({
  id: z.number(),
  memberId: Id,
  memberName: z.string(),
  locationId: Id,
  lapsedOn: Day,
  firstContactOn: Day.nullable(),
  rebookedOn: Day.nullable(),
  cancelledOn: Day.nullable(),
  cameBackOn: Day.nullable(),
  /** Whoever rebooked them, or else contacted them last. */
  staffName: z.string().nullable(),
});
export type Lapse = z.infer<typeof Lapse>;
