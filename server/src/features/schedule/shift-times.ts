import { Day, Instant } from '@bellwether/contract/primitives';
import { endDayOf } from '@bellwether/contract/schedule/rules';
import type { ShiftTerms } from '@bellwether/contract/schedule/schemas';
import { instantAt } from '../../core/calendar';
import { invalid } from '../../core/refusal';

export interface TimedShift extends ShiftTerms {
  id?: string;
  start: string;
  end: string;
}

/** Gives shifts their instants in a zone. Zone maths is slow and slots share their times, so each is kept. */
export function timerFor(timeZone: string): <Terms extends ShiftTerms>(terms: Terms) => Terms & TimedShift {
  const known = new Map<string, string>();
  function instant(day: string, time: string): string {
    const found = known.get(day + time) ?? instantAt(day, time, timeZone).toISOString();
    if (!Instant.validate(found) || !Day.validate(day)) throw invalid('date_out_of_range');
    known.set(day + time, found);
    return found;
  }
  return (terms) => ({
    ...terms,
    start: instant(terms.day, terms.startTime),
    end: instant(endDayOf(terms), terms.endTime),
  });
}

/** It lies in the hour that the clocks skip. */
export function hasNoLength({ start, end }: TimedShift): boolean {
  return end <= start;
}
