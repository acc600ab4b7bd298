import type { Field } from '@bellwether/contract/sources/mapping';
import { flagOf } from './cells';
import { type Person, readPerson } from './person';
import type { RowValues } from './row-values';
import type { Sheet } from './sheet';
import type { Row } from './table';

export interface VisitRow {
  row: number;
  person: Person;
  /** Where the visit took place; null for a studio that isn't the source's. */
  locationId: string | null;
  day: string;
}

const ABSENCE_FLAGS: Field[] = ['noShow', 'lateCancel', 'cancelled'];

/** The header of the column that says that the person didn't come. Any mark but a "no" sets a flag. */
function absenceOf(sheet: Sheet, row: Row): string | undefined {
  const flag = ABSENCE_FLAGS.find((field) => flagOf(sheet.text(row, field)) !== false);
  if (flag) return sheet.columns[flag];
  return flagOf(sheet.text(row, 'attended')) === false ? sheet.columns.attended : undefined;
}

/** `firstDay` is where the file's knowledge begins, whether or not anyone came that day. */
export function readVisitRows(values: RowValues): { rows: VisitRow[]; firstDay: string | null } {
  const { sheet, skipped } = values;
  const rows: VisitRow[] = [];
  let firstDay: string | null = null;
  for (const row of sheet.takeRows()) {
    const person = readPerson(sheet, row);
    const day = values.day(row, 'date');
    const { locationId, today } = values.place(row);
    const absence = absenceOf(sheet, row);

    if (!person) skipped.add(row.number, 'no_identity');
    else if (day === null) skipped.add(row.number, 'no_date');
    else if (day === 'unreadable') skipped.add(row.number, 'bad_date', sheet.text(row, 'date'));
    else if (day > today) skipped.add(row.number, 'future_booking', sheet.text(row, 'date'));
    else {
      if (firstDay === null || day < firstDay) firstDay = day;
      if (values.meaning(row) === 'ignored')
        skipped.add(row.number, 'not_attended', sheet.text(row, 'status'));
      else if (absence) skipped.add(row.number, 'not_attended', absence);
      else rows.push({ row: row.number, person, locationId, day });
    }
  }
  return { rows, firstDay };
}
