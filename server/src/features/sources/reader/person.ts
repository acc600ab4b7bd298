import type { Sheet } from './sheet';
import type { Row } from './table';

/** Who a row is about. What the row doesn't say is empty. */
export interface Person {
  externalId: string;
  name: string;
  email: string;
  phone: string;
}

const SUFFIX = /^(?:jr|sr|ii|iii|iv|md|phd|esq|inc|llc|ltd)\.?$/i;

/** "Alder, Ana" reads "Ana Alder"; "Finn Fir, Jr." is in order already. */
function inSpokenOrder(name: string): string {
  if (!name.includes(',')) return name;
  const [last = '', ...others] = name.split(/ ?, ?/);
  const suffix = others.findIndex((part) => SUFFIX.test(part));
  const suffixes = suffix < 0 ? [] : others.splice(suffix, 1);
  return others.concat(last, suffixes).join(' ').trim();
}

export function readPerson(sheet: Sheet, row: Row): Person | null {
  const externalId = sheet.id(row, 'memberId');
  const name =
    inSpokenOrder(sheet.text(row, 'fullName')) ||
    `${sheet.text(row, 'firstName')} ${sheet.text(row, 'lastName')}`.trim();
  // "none" or "no email" in that column would make strangers one person.
  const email = /[^\s<>,;:]+@[^\s<>,;]+/.exec(sheet.text(row, 'email'))?.[0].toLowerCase() ?? '';
  return externalId || name || email ? { externalId, name, email, phone: sheet.text(row, 'phone') } : null;
}

export function labelOf({ name, email, externalId }: Person): string {
  return name || email || externalId;
}
