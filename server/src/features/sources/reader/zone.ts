import { Temporal } from 'temporal-polyfill';
import { DAY_MS, type Moment } from './dates';

const QUARTER_HOUR_MS = 900_000;

/** Places moments in one time zone. Temporal is too slow to call for each row, so its answers are kept. */
export class Zone {
  private readonly offsets = new Map<number, number>();
  private readonly days = new Map<number, string>();

  constructor(private readonly timezone: string) {}

  dayOf({ ms, isInstant }: Moment): string {
    const dayNumber = Math.floor((isInstant ? ms + this.offsetAt(ms) : ms) / DAY_MS);
    let day = this.days.get(dayNumber);
    if (!day) {
      day = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
      this.days.set(dayNumber, day);
    }
    return day;
  }

  instantOf({ ms, isInstant }: Moment): number {
    return isInstant ? ms : ms - this.offsetAt(ms - this.offsetAt(ms));
  }

  private offsetAt(instant: number): number {
    const dayStart = Math.floor(instant / DAY_MS) * DAY_MS;
    const offset = this.lookUp(dayStart);
    if (offset === this.lookUp(dayStart + DAY_MS)) return offset;
    return this.lookUp(Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  }

  private lookUp(instant: number): number {
    let offset = this.offsets.get(instant);
    if (offset === undefined) {
      offset =
        Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(this.timezone).offsetNanoseconds /
        1e6;
      this.offsets.set(instant, offset);
    }
    return offset;
  }
}
