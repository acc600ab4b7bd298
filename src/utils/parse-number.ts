/** Reads a number as someone in that locale types it. Anything that isn't one gives NaN. */
export function parseNumber(typed: string, locale: string): number {
  const decimalMark = (1.5).toLocaleString(locale).charAt(1);
  const groupMark = decimalMark === ',' ? '.' : ',';
  const text = typed.replace(/[\s'’]/g, '').replace('−', '-');
  const isGrouped = new RegExp(
    `^[-+]?[1-9]\\d{0,2}([${groupMark}]\\d{2,3})*[${groupMark}]\\d{3}([${decimalMark}]\\d*)?$`,
  ).test(text);
  // A mark that can't be grouping is a decimal one: some keypads offer only the other kind.
  const plain = (isGrouped ? text.replaceAll(groupMark, '') : text).replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : Number.NaN;
}
