import { type Field, type Mapping, SourceKind } from '@bellwether/contract/sources/mapping';
import { flagOf, keyOf } from './cells';
import { chooseColumns } from './choose-columns';
import { findHeader } from './match-headers';
import { openExport, savedHeadersOf } from './read-table';
import { Sheet } from './sheet';
import { readStatuses } from './statuses';

export interface Candidate {
  id: string;
  kind: SourceKind;
  isComplete: boolean;
  mapping: Mapping | null;
  /** Every header of its last file. */
  fileHeaders: string[];
}

interface Recognition {
  sourceId: string | null;
  isCertain: boolean;
  kind: SourceKind;
  looksPartial: boolean;
}

/** The fields that set each kind apart. Names and emails come in all three. */
const TELLING_FIELDS: Record<SourceKind, Field[]> = {
  members: ['frozen', 'frozenUntil', 'dues', 'joinedOn', 'lastVisit'],
  visits: ['date', 'attended', 'noShow', 'lateCancel'],
  sales: ['date', 'amount', 'refunded'],
};

function likeness(sheet: Sheet, kind: SourceKind): number {
  const { columns } = sheet;
  if ((kind !== 'members' && !columns.date) || (kind === 'sales' && !columns.amount)) return -1;
  const statuses = readStatuses(sheet, kind, {}).filter(({ key }) => key !== '');
  const knowsStatuses = statuses.filter(({ meaning }) => meaning).length * 2 > statuses.length;
  const namesItsDate = /visit|attend|class|check|sale|pa(?:y|id)/i.test(columns.date ?? '');
  return (
    TELLING_FIELDS[kind].filter((field) => columns[field]).length +
    (knowsStatuses ? 3 : 0) +
    (namesItsDate ? 2 : 0)
  );
}

function listsNoCurrentMember(sheet: Sheet): boolean {
  const { status, frozen, frozenUntil } = sheet.columns;
  const { rows } = sheet.table;
  if (rows.length === 0) return false;
  if (status)
    return readStatuses(sheet, 'members', {}).every(({ meaning }) => meaning && meaning !== 'member');
  return (
    Boolean(frozen ?? frozenUntil) &&
    rows.every((row) => (frozen ? flagOf(sheet.text(row, 'frozen')) : sheet.text(row, 'frozenUntil')))
  );
}

/** The share of headers that two files have in common. */
function resemblance(a: string[], b: string[]): number {
  const [keys, others] = [new Set(a.map(keyOf)), new Set(b.map(keyOf))];
  return [...keys].filter((key) => others.has(key)).length / (new Set([...keys, ...others]).size || 1);
}

/** Says what kind of export a file is, and which of these sources it belongs to. */
export async function recognizeFile({
  pages,
  candidates,
}: {
  pages: Uint8Array[];
  candidates: Candidate[];
}): Promise<Recognition> {
  const tableFor = await openExport(pages, { openingOnly: true });
  const sheetOf = (kind: SourceKind): Sheet => {
    const table = tableFor(kind, {});
    return new Sheet(table, chooseColumns(table, kind, {}));
  };
  const scores = SourceKind.options.map((each) => likeness(sheetOf(each), each));
  const kind = SourceKind.options[scores.indexOf(Math.max(...scores))] ?? 'members';
  const looksPartial = kind === 'members' && listsNoCurrentMember(sheetOf('members'));

  const fitOf = (candidate: Candidate): number => {
    // A freeze report can have the complete list's headers, and would cancel everyone else.
    if (candidate.isComplete && looksPartial) return 0;
    if (!candidate.mapping) return candidate.kind === kind ? 1 : 0;
    const { headers } = tableFor(candidate.kind, candidate.mapping);
    const alike = resemblance(headers, candidate.fileHeaders);
    const hasItsColumns = savedHeadersOf(candidate.mapping).every((header) => findHeader(headers, header));
    const fits = candidate.kind === kind ? hasItsColumns || alike > 0.6 : alike === 1;
    return fits ? 2 + alike : 0;
  };
  const [best, second] = candidates
    .map((candidate) => ({ ...candidate, fit: fitOf(candidate) }))
    .filter(({ fit }) => fit > 0)
    .sort((a, b) => b.fit - a.fit || Number(b.isComplete) - Number(a.isComplete));
  const hasRival = second?.fit === best?.fit && second?.isComplete === best?.isComplete;
  return { sourceId: best?.id ?? null, isCertain: !hasRival, kind: best?.kind ?? kind, looksPartial };
}
