import { daysBetween, firstDayOf, lastDayOf } from '../days';
import type { Goal } from './schemas';

export interface Pace {
  standing: 'reached' | 'on_pace' | 'behind' | 'missed' | 'upcoming';
  /** The share of the goal that should be done by the end of today. */
  expected: number;
  /** Today included. */
  daysLeft: number;
}

/** Gives the pace of any goal of that month from its progress. */
export function paceIn(month: string, today: string): (progress: number) => Pace {
  const days = daysBetween(firstDayOf(month), lastDayOf(month)) + 1;
  const daysGone = daysBetween(firstDayOf(month), today);
  return (progress) => {
    const isReached = progress >= 1;
    if (daysGone < 0) return { standing: 'upcoming', expected: 0, daysLeft: days };
    if (daysGone >= days) return { standing: isReached ? 'reached' : 'missed', expected: 1, daysLeft: 0 };
    // Today isn't over, so nobody is behind for not having done today's share yet.
    const keepsUp = progress >= daysGone / days;
    return {
      standing: isReached ? 'reached' : keepsUp ? 'on_pace' : 'behind',
      expected: (daysGone + 1) / days,
      daysLeft: days - daysGone,
    };
  };
}

export function paceOf({ month, progress }: Pick<Goal, 'month' | 'progress'>, today: string): Pace {
  return paceIn(month, today)(progress);
}
