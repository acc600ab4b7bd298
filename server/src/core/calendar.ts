import { Temporal } from 'temporal-polyfill';

// The one place where instants meet a location's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

export function after(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** What the clocks in that zone show, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(instant: Date | string, timeZone: string): string {
  let format = wallClockFormats.get(timeZone);
  if (!format) {
    // Swedish dates are ISO 8601, and a kept format is many times faster than Temporal's polyfill.
    format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    wallClockFormats.set(timeZone, format);
  }
  return format.format(new Date(instant)).replace(' ', 'T');
}

export function localDay(instant: Date | string, timeZone: string): string {
  return wallClock(instant, timeZone).slice(0, 10);
}

/** When the clocks in that zone show this day and time. A skipped time moves on; a repeated one is the first. */
export function instantAt(day: string, time: string, timeZone: string): Date {
  return new Date(Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(timeZone).epochMilliseconds);
}
