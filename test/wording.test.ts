import { wordings } from '@bellwether/contract/wording';
import * as en from '@/src/i18n/locales/en';
import * as es from '@/src/i18n/locales/es';
import { parseNumber } from '@/src/utils/parse-number';

/** Every key, with the values that its sentence takes. */
function shapeOf(wording: object, prefix = ''): string[] {
  return Object.entries(wording)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key} ${[...new Set(value.match(/(?<={{)(?!count)\w+/g))].sort()}`
        : shapeOf(value, `${prefix}${key}.`),
    )
    .sort();
}

test('English and Spanish have the same keys and values', () => {
  for (const wording of [{ en, es }, ...wordings]) expect(shapeOf(wording.es)).toEqual(shapeOf(wording.en));
});

test.each([
  ['2,5', 'es-ES', 2.5],
  ['2.5', 'es-ES', 2.5],
  ['10.000', 'es-ES', 10_000],
  ['1.234,5', 'es-ES', 1234.5],
  ['10,000', 'en-US', 10_000],
  ['10,000', 'es-MX', 10_000],
  ['0,125', 'en-US', 0.125],
  ['−1,234.50', 'en-US', -1234.5],
  ['1,00,000', 'en-IN', 100_000],
  ['1,2,3', 'en-US', NaN],
  ['12 kg', 'en-US', NaN],
  ['', 'en-US', NaN],
])('"%s" typed in %s is %d', (typed, locale, number) => {
  expect(parseNumber(typed, locale)).toBe(number);
});
