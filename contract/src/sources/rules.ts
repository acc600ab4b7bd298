import type { Problem } from '../errors';
import type { Warning } from './imports';
import type { Field, Question, SourceKind, StatusMeaning } from './mapping';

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

export const MEANINGS_OF: Record<SourceKind, readonly StatusMeaning[]> = {
  members: ['member', 'frozen', 'lapsed', 'cancelled', 'ignored'],
  visits: ['counts', 'ignored'],
  sales: ['counts', 'ignored'],
};

/** A question or warning in the form that errors travel in, so that its wording stands once. */
export function problemOfAsking({ type, ...values }: Question | Warning): Problem {
  return { code: `ask_${type}`, values };
}

/** Whether an import stopped for a person's answer, and not for a fault. */
export function awaitsAnswer(problem: Problem | null): boolean {
  return problem?.code.startsWith('ask_') ?? false;
}
