import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, test } from 'vitest';
import { decimalMarkOf, parseAmount } from './amounts';
import { textOf } from './cells';
import { dateOrderOf, parseMoment } from './dates';
import { Zone } from './zone';

const newYork = new Zone('America/New_York');

describe('dates', () => {
  test.each([
    ['2027-01-05', 'day_first', '2027-01-05'],
    ['3/13/2025', 'month_first', '2025-03-13'],
    ['30/09/2026', 'day_first', '2026-09-30'],
    ['31.01.2024', 'day_first', '2024-01-31'],
    ['1/2/27 11:59 pm', 'month_first', '2027-01-02'],
    ['8-Nov-2019', 'month_first', '2019-11-08'],
    ['Feb 7, 2026', 'day_first', '2026-02-07'],
    ['Saturday, February 7th, 2026 at 6:30 PM', 'day_first', '2026-02-07'],
    ['7 de enero de 2026', 'month_first', '2026-01-07'],
    ['2025-02-01, 9:00 AM', 'day_first', '2025-02-01'],
    ['2027-01-01T03:30:00.000Z', 'day_first', '2026-12-31'],
    ['2027-01-01 03:30:00 UTC', 'day_first', '2026-12-31'],
    ['2027-01-01T09:30:00+05:30', 'day_first', '2026-12-31'],
    ['2026-12-31 22:00:00 -0800', 'day_first', '2027-01-01'],
    ['2027-01-01T03:30:00', 'day_first', '2027-01-01'],
    ['20270105', 'day_first', '2027-01-05'],
    ['46392', 'day_first', '2027-01-05'],
    ['46392.75', 'day_first', '2027-01-05'],
    ['1798774200', 'day_first', '2026-12-31'],
  ])('%s read %s is %s in New York', (text, order, day) => {
    expect(newYork.dayOf(parseMoment(text, order))).toBe(day);
  });

  test.each([
    '',
    '---',
    'N/A',
    '1900-01-01',
    '1900-01-01T00:00:00',
    '1/1/1900',
    '0001-01-01T00:00:00',
    'Never',
  ])('"%s" is blank', (text) => expect(parseMoment(textOf(text), 'month_first')).toBeNull());

  test.each(['2027-02-30', '13/13/2027', 'last week', '12', '2027-01-05 25:00', 'Smarch 1, 2027'])(
    '"%s" is no date',
    (text) => expect(parseMoment(text, 'month_first')).toBe('unreadable'),
  );

  test('only a number over 12 proves the order', () => {
    expect(['13/01/2027', '1/13/2027', '01/12/2027', '05/05/2027', '2027-01-12'].map(dateOrderOf)).toEqual([
      'day_first',
      'month_first',
      'either',
      undefined,
      undefined,
    ]);
  });

  test.each([
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/Santiago', '2027-04-04T03:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ])('%s agrees with Temporal around a clock change', (timezone, change) => {
    const zone = new Zone(timezone);
    const agrees = fc.property(fc.integer({ min: -2000, max: 2000 }), (minutes) => {
      const ms = Date.parse(change) + minutes * 60_000;
      const local = Temporal.Instant.fromEpochMilliseconds(ms).toZonedDateTimeISO(timezone).toPlainDateTime();
      expect(zone.dayOf({ ms, isInstant: true })).toBe(local.toPlainDate().toString());

      const instant = zone.instantOf({ ms: Date.parse(`${local}Z`), isInstant: false });
      const back = Temporal.Instant.fromEpochMilliseconds(instant)
        .toZonedDateTimeISO(timezone)
        .toPlainDateTime();
      expect(back.toString()).toBe(local.toString());
    });
    fc.assert(agrees, { seed: 1, numRuns: 300 });
  });
});

describe('amounts', () => {
  test.each([
    ['$1,234.50', 'point', '1234.50'],
    ['1.234,50', 'comma', '1234.50'],
    ['1\u202f234,50 €', 'comma', '1234.50'],
    ["CHF 1'234.50", 'point', '1234.50'],
    ['₹1,23,456.00', 'point', '123456.00'],
    ['-20', 'point', '-20'],
    ['(20.00)', 'point', '-20.00'],
    ['($68.00)', 'point', '-68.00'],
    ['-$5', 'point', '-5'],
    ['5,00-', 'comma', '-5.00'],
    ['−7.5', 'point', '-7.5'],
    ['$2.725', 'point', '2.725'],
    ['.5', 'point', '0.5'],
    ['1.59E+02', 'point', '159'],
    [1.234, 'comma', '1.234'],
    ['---', 'point', null],
    ['12 classes', 'point', 'unreadable'],
    ['1,2,3', 'point', 'unreadable'],
    ['89,50', 'point', 'unreadable'],
    ['20%', 'point', 'unreadable'],
  ])('%s with a decimal %s is %s', (cell, mark, amount) => {
    expect(parseAmount(cell, mark)).toBe(amount);
  });

  test.each([
    ['1,234', 'either'],
    ['2.725', 'either'],
    ['0.725', 'point'],
    ['1234,567', 'comma'],
    ['1,234,567', 'point'],
    ['89,50', 'comma'],
    ['159', undefined],
  ])('%s proves the mark to be %s', (cell, verdict) => {
    expect(decimalMarkOf(cell)).toBe(verdict);
  });
});

test('text loses what PostgreSQL can’t store, and keeps what looks like a formula', () => {
  expect([' Ana\u00a0 Al\u200bder\0', '\ud800x', '="007"', '=1+1', '<b>x</b>'].map(textOf)).toEqual([
    'Ana Alder',
    '\ufffdx',
    '007',
    '=1+1',
    '<b>x</b>',
  ]);
});
