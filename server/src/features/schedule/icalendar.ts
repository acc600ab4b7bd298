import { ICalCalendar, type ICalEventData } from 'ical-generator';
import { HOUR_MS } from '../../core/calendar';

const FORBIDDEN_CONTROLS = /[^\P{Cc}\t\r\n]/gu;

// A calendar must hold at least one component, even before its first shift.
const UTC_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

/** The library's text, mended where it falls short of RFC 5545. */
export function toICalendar(name: string, events: ICalEventData[]): string {
  const prodId = { company: 'Bellwether', product: 'Schedule' };
  const lines = new ICalCalendar({ name, prodId, ttl: HOUR_MS / 1000, events })
    .toString()
    .replace(FORBIDDEN_CONTROLS, '')
    .split('\r\n');
  if (events.length === 0) lines.splice(-1, 0, ...UTC_ZONE);
  return lines.map((line) => `${line}\r\n`).join('');
}
