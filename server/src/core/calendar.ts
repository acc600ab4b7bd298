import { Temporal } from 'temporal-polyfill';

// The one place where instants meet a location's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Each zone's last reading is kept, since a list asks for the same one on every row. */
const clocks = new Map<string, { format: Intl.DateTimeFormat; at: number | null; shows: string }>();

export function after(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** What the clocks in that zone show, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(instant: Date | string, timeZone: string): string {
  let clock = clocks.get(timeZone);
  if (!clock) {
    // Swedish dates are ISO 8601, and a kept format is many times faster than Temporal's polyfill.
    const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    clock = { format, at: null, shows: '' };
    clocks.set(timeZone, clock);
  }
  const at = new Date(instant).setUTCSeconds(0, 0);
  if (at !== clock.at) Object.assign(clock, { at, shows: clock.format.format(at).replace(' ', 'T') });
  return clock.shows;
}

export function localDay(instant: Date | string, timeZone: string): string {
  return wallClock(instant, timeZone).slice(0, 10);
}

/** When the clocks in that zone show this day and time. A skipped time moves on; a repeated one is the first. */
export function instantAt(day: string, time: string, timeZone: string): Date {
  return new Date(Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(timeZone).epochMilliseconds);
}
