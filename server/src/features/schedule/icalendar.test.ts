import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { toICalendar } from './icalendar';

const componentsOf = (text: string) => new ICAL.Component(ICAL.parse(text)).getAllSubcomponents();

test('a calendar with no shifts still holds a component', () => {
  expect(componentsOf(toICalendar('Shifts', [])).map(({ name }) => name)).toEqual(['vtimezone']);
});

test('every line ends in CRLF within 75 bytes, and typed text stays text', () => {
  const summary = `${'Recepción 🧘; '.repeat(12)}\nEND:VEVENT`;
  const text = toICalendar('Shifts', [{ start: '2027-01-25T14:00:00Z', summary: `\v${summary}` }]);
  expect(text).toMatch(/END:VCALENDAR\r\n$/);
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(componentsOf(text).map((event) => event.getFirstPropertyValue('summary'))).toEqual([summary]);
});
