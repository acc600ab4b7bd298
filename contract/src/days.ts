import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

// Arithmetic on calendar days (`YYYY-MM-DD`) and months (`YYYY-MM`), which belong to no time zone.

/** Noon of that day on this machine, so that no change of the clocks moves it to another. */
export function dayToDate(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function dateToDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: string, days: number): string {
  return dateToDay(addDays(dayToDate(day), days));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

/** The first day of the week that holds `day`. Weekdays count from 0 for Sunday. */
export function weekStartOf(day: string, firstWeekday: number): string {
  return shiftDay(day, -((dayToDate(day).getDay() - firstWeekday + 7) % 7));
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function firstDayOf(month: string): string {
  return `${month}-01`;
}

export function lastDayOf(month: string): string {
  return dateToDay(lastDayOfMonth(dayToDate(firstDayOf(month))));
}

/** The same day of another month, or that month's last if it is shorter. */
export function shiftDayByMonths(day: string, months: number): string {
  return dateToDay(addMonths(dayToDate(day), months));
}

export function shiftMonth(month: string, months: number): string {
  return monthOf(shiftDayByMonths(firstDayOf(month), months));
}
