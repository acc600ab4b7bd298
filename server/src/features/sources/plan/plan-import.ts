import type { FileReading, ImportResult } from '@bellwether/contract/sources/imports';
import { textOf } from '../reader/cells';
import { interpret, type Interpretation, type ReadingOptions } from '../reader/interpret';
import { openExport } from '../reader/read-table';
import { RowValues } from '../reader/row-values';
import type { RosterChanges } from './change-list';
import { planMembers } from './plan-members';
import { planSales } from './plan-sales';
import type { Plan } from './plan-types';
import { planVisits } from './plan-visits';
import { Roster } from './roster';
import type { StoredRoster } from './roster-types';

const MAX_STATUSES_SHOWN = 100;
const MAX_STUDIOS_SHOWN = 1000;

interface ImportInput extends Omit<ReadingOptions, 'studios'> {
  pages: Uint8Array[];
  sourceId: string;
  roster: StoredRoster;
  now: string;
}

export interface PlannedImport {
  reading: FileReading;
  /** Absent while a question is open. */
  ready?: { plan: Plan; tally: Omit<ImportResult, 'figures'> };
}

function describe({ sheet, mapping, statuses, studios, questions }: Interpretation): FileReading {
  const opening = sheet.table.rows.slice(0, 50);
  return {
    headers: sheet.table.headers.map((name, column) => ({
      name,
      example: opening.map(({ cells }) => textOf(cells[column])).find(Boolean) ?? '',
    })),
    columns: sheet.columns,
    mapping,
    statuses: statuses.slice(0, MAX_STATUSES_SHOWN),
    studios: studios.slice(0, MAX_STUDIOS_SHOWN),
    questions,
  };
}

/** From an export's bytes and what is stored, to the rows that an import has to write. */
export async function planImport({
  pages,
  sourceId,
  roster,
  now,
  ...options
}: ImportInput): Promise<PlannedImport> {
  const { kind, mapping, way } = options;
  const interpretation = await openExport(pages).then((tableFor) =>
    interpret(tableFor(kind, mapping), { ...options, studios: roster.studios }),
  );
  const rowCount = interpretation.sheet.table.rows.length + interpretation.misaligned.length;
  const reading = describe(interpretation);
  if (reading.questions.length > 0) return { reading };

  const values = new RowValues(interpretation, roster.studios);
  const planners = {
    members: () => planMembers(values, new Roster(roster, sourceId), way, now),
    visits: () => planVisits(values, new Roster(roster, sourceId)),
    sales: () => planSales(values, way),
  } satisfies Record<typeof kind, () => Plan>;
  const plan = planners[kind]();
  const skipped = values.skipped.list();
  const skippedCount = skipped.reduce((sum, { count }) => sum + count, 0);
  return {
    reading,
    ready: {
      plan,
      tally: { rowCount, skippedCount, skipped, blanked: values.blanked.list() },
    },
  };
}

/** What becomes of the members once a source, which the roster no longer has, is gone. */
export function planRemoval({ roster, sourceId }: Pick<ImportInput, 'roster' | 'sourceId'>): RosterChanges {
  return new Roster(roster, sourceId).changes();
}
