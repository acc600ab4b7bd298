import type { Field, ListedAs, SkipReason } from '@bellwether/contract/sources/mapping';
import { flagOf } from './cells';
import { type Person, readPerson } from './person';
import type { RowValues } from './row-values';
import type { Row } from './table';

export interface MemberRow {
  row: number;
  person: Person;
  locationId: string | null;
  listedAs: ListedAs;
  frozenUntil: string | null;
  plan: string | null;
  dues: string | null;
  joinedOn: string | null;
  lastVisit: string | null;
}

const FREEZE_WORD = /^(?:frozen|freeze|(?:on )?hold|paused|suspended)$/i;

function hasFreeze(values: RowValues, row: Row, frozenUntil: string | null): boolean {
  const { columns } = values.sheet;
  // A freeze report may have nothing but the day that each freeze ends.
  if (!columns.frozen)
    return !columns.status && frozenUntil !== null && frozenUntil >= values.place(row).today;
  const text = values.sheet.text(row, 'frozen');
  const flag = FREEZE_WORD.test(text) || flagOf(text);
  if (flag === undefined) values.blanked.add(row.number, 'bad_flag', text);
  return flag ?? false;
}

function readMemberRow(values: RowValues, row: Row, person: Person, lastVisit: string | null): MemberRow {
  const orBlank = (field: Field, value: string | null, reason: SkipReason): string | null => {
    if (value !== 'unreadable') return value;
    values.blanked.add(row.number, reason, values.sheet.text(row, field));
    return null;
  };
  const { locationId, today } = values.place(row);
  const frozenUntil = orBlank('frozenUntil', values.day(row, 'frozenUntil'), 'bad_date');
  const meaning = values.meaning(row);
  const stated = meaning === 'frozen' || meaning === 'cancelled' || meaning === 'lapsed' ? meaning : 'member';
  const listedAs = stated !== 'cancelled' && hasFreeze(values, row, frozenUntil) ? 'frozen' : stated;
  return {
    row: row.number,
    person,
    locationId,
    listedAs,
    frozenUntil: listedAs === 'frozen' ? frozenUntil : null,
    plan: values.sheet.text(row, 'plan') || null,
    dues: orBlank('dues', values.amount(row, 'dues'), 'bad_amount'),
    joinedOn: orBlank('joinedOn', values.day(row, 'joinedOn'), 'bad_date'),
    lastVisit: lastVisit && lastVisit <= today ? lastVisit : null,
  };
}

/** `unread` are the people whose rows were skipped for a fault: they are still on the list. */
export function readMemberRows(values: RowValues): { rows: MemberRow[]; unread: Person[] } {
  const { sheet, skipped } = values;
  const rows: MemberRow[] = [];
  const unread = values.interpretation.misaligned.flatMap((row) => readPerson(sheet, row) ?? []);
  for (const row of sheet.takeRows()) {
    const person = readPerson(sheet, row);
    const lastVisit = values.day(row, 'lastVisit');
    if (!person) {
      skipped.add(row.number, 'no_identity');
    } else if (values.meaning(row) === 'ignored') {
      skipped.add(row.number, 'status_ignored', sheet.text(row, 'status'));
    } else if (lastVisit === 'unreadable') {
      skipped.add(row.number, 'bad_date', sheet.text(row, 'lastVisit'));
      unread.push(person);
    } else {
      const member = readMemberRow(values, row, person, lastVisit);
      if (!member.locationId) skipped.add(row.number, 'other_studio', sheet.text(row, 'studio'));
      // Another studio's row makes no member here, but it can move one's last visit.
      rows.push(member);
    }
  }
  return { rows, unread };
}
