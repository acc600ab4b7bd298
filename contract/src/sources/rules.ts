import type { Problem } from '../errors';
import type { ImportResult, Warning } from './imports';
import type { Field, Mapping, Question, SkipReason, SourceKind, StatusMeaning } from './mapping';

export const MAX_EXPORT_MB = 25;
export const MAX_EXPORT_BYTES = MAX_EXPORT_MB * 1024 * 1024;

const PERSON_FIELDS = ['memberId', 'firstName', 'lastName', 'fullName', 'email', 'phone'] as const;

export const FIELDS_OF: Record<SourceKind, readonly Field[]> = {
  members: [
    ...PERSON_FIELDS,
    'status',
    'frozen',
    'frozenUntil',
    'plan',
    'dues',
    'joinedOn',
    'lastVisit',
    'studio',
  ],
  visits: [...PERSON_FIELDS, 'date', 'status', 'attended', 'noShow', 'lateCancel', 'cancelled', 'studio'],
  sales: ['date', 'saleId', 'amount', 'refunded', 'status', 'studio'],
};

export const DATE_FIELDS: readonly Field[] = ['date', 'lastVisit', 'joinedOn', 'frozenUntil'];
export const AMOUNT_FIELDS: readonly Field[] = ['amount', 'refunded', 'dues'];

export const MEANINGS_OF: Record<SourceKind, readonly StatusMeaning[]> = {
  members: ['member', 'frozen', 'lapsed', 'cancelled', 'ignored'],
  visits: ['counts', 'ignored'],
  sales: ['counts', 'ignored'],
};

export function amendMapping(mapping: Mapping, change: Mapping): Mapping {
  return {
    columns: { ...mapping.columns, ...change.columns },
    dateOrder: change.dateOrder ?? mapping.dateOrder,
    decimalMarks: { ...mapping.decimalMarks, ...change.decimalMarks },
    statuses: { ...mapping.statuses, ...change.statuses },
    studios: { ...mapping.studios, ...change.studios },
  };
}

/** A question or warning in the form that errors travel in, so that its wording stands once. */
export function problemOfAsking({ type, ...values }: Question | Warning): Problem {
  return { code: `ask_${type}`, values };
}

/** Whether an import stopped for a person's answer, and not for a fault. */
export function awaitsAnswer(problem: Problem | null): boolean {
  return problem?.code.startsWith('ask_') ?? false;
}

const FAULTS: SkipReason[] = [
  'extra_cells',
  'no_identity',
  'no_date',
  'bad_date',
  'no_amount',
  'bad_amount',
  'bad_flag',
];

/** Whether a row was skipped because it can't be read, as against being left out on purpose. */
export function isFault(reason: SkipReason): boolean {
  return FAULTS.includes(reason);
}

/** Refuses a file of which no row can be read, as when the wrong column is taken for the date. */
export function findUnreadable({ rowCount, skipped }: ImportResult): Problem | undefined {
  const faults = skipped.filter(({ reason }) => isFault(reason));
  const first = faults[0]?.rows[0];
  const isAll = faults.reduce((sum, { count }) => sum + count, 0) === rowCount;
  return first && isAll ? { code: 'export_unreadable_rows', values: first } : undefined;
}
