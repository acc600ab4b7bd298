import type { Field, StatusMeaning } from '@bellwether/contract/sources/mapping';
import { parseAmount } from './amounts';
import { type Cell, textOf } from './cells';
import { type Moment, parseMoment } from './dates';
import type { Interpretation } from './interpret';
import { ExportError } from './export-error';
import type { Sheet } from './sheet';
import { SkipList } from './skip-list';
import type { Studio } from './studios';
import type { Row } from './table';
import { Zone } from './zone';

/** Where a row took place. Another studio's row has no location, and is read by our own clock. */
export interface Place {
  locationId: string | null;
  zone: Zone;
  today: string;
}

const MAX_REMEMBERED = 10_000;

/** Days and prices repeat from row to row. */
function remembering<Value>(parse: (cell: Cell | undefined) => Value): typeof parse {
  const known = new Map<Cell | undefined, Value>();
  return (cell) => {
    let value = known.get(cell);
    if (value === undefined) {
      value = parse(cell);
      if (known.size < MAX_REMEMBERED) known.set(cell, value);
    }
    return value;
  };
}

/** Reads the typed values of rows, by what was decided for their file. */
export class RowValues {
  readonly sheet: Sheet;
  readonly skipped = new SkipList();
  /** Values that could not be read, in rows that were imported without them. */
  readonly blanked = new SkipList();
  private readonly meanings: Map<string, StatusMeaning | null>;
  private readonly places: Map<string, Place | undefined>;
  private readonly defaultPlace: Place;
  private readonly momentOf = remembering((cell) =>
    parseMoment(textOf(cell), this.interpretation.mapping.dateOrder ?? 'month_first'),
  );
  private readonly amountBy = {
    point: remembering((cell) => parseAmount(cell, 'point')),
    comma: remembering((cell) => parseAmount(cell, 'comma')),
  };

  constructor(
    readonly interpretation: Interpretation,
    studios: Studio[],
  ) {
    this.sheet = interpretation.sheet;
    this.meanings = new Map(interpretation.statuses.map(({ key, meaning }) => [key, meaning]));
    for (const row of interpretation.misaligned) this.skipped.add(row.number, 'extra_cells');

    const zones = new Map<string, Zone>();
    const places = new Map<string | null, Place>();
    for (const { id, timezone, today } of studios) {
      const zone = zones.get(timezone) ?? new Zone(timezone);
      zones.set(timezone, zone);
      places.set(id, { locationId: id, zone, today });
    }
    const [first] = places.values();
    if (!first) throw new ExportError('source_without_location');
    this.places = new Map(interpretation.studios.map(({ key, locationId }) => [key, places.get(locationId)]));
    this.defaultPlace =
      this.sheet.columns.studio || studios.length > 1 ? { ...first, locationId: null } : first;
  }

  place(row: Row): Place {
    return this.places.get(this.sheet.key(row, 'studio')) ?? this.defaultPlace;
  }

  /** Null where the file has no status column. */
  meaning(row: Row): StatusMeaning | null {
    return this.meanings.get(this.sheet.key(row, 'status')) ?? null;
  }

  moment(row: Row, field: Field): Moment | null | 'unreadable' {
    return this.momentOf(this.sheet.cell(row, field));
  }

  day(row: Row, field: Field): string | null | 'unreadable' {
    const moment = this.moment(row, field);
    return moment === null || moment === 'unreadable' ? moment : this.place(row).zone.dayOf(moment);
  }

  amount(row: Row, field: Field): string | null | 'unreadable' {
    return this.amountBy[this.interpretation.mapping.decimalMarks?.[field] ?? 'point'](
      this.sheet.cell(row, field),
    );
  }
}
