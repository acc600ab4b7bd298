import { shiftDay } from '../days';
import type { ContactLog, ContactOutcome } from './schemas';

/** A member lapses after more than this many days without a visit. */
export const LAPSE_DAYS = 30;

/**
 * A member's habit is how often they came in the `habitWeeks` up to their last visit, given `leastVisits` over
 * `leastWeeks`. They are slipping once away long enough to have missed `missedVisits`, and for `leastDaysAway`.
 */
export const SLIPPING = { habitWeeks: 8, leastVisits: 4, leastWeeks: 3, missedVisits: 3, leastDaysAway: 10 };

/** How long a rebooked member stays recovered while no visit shows. */
export const RECOVERY_DAYS = 14;

export const DEFAULT_CALL_BACK_DAYS = 3;

const REST_DAYS = 60;
export const UNANSWERED_BEFORE_REST = 3;

const FOLLOW_UP_DAYS: Record<Exclude<ContactOutcome, 'rebooked'>, number> = {
  no_answer: 2,
  left_message: 3,
  interested: DEFAULT_CALL_BACK_DAYS,
  declined: REST_DAYS,
};

type Contact = Pick<ContactLog, 'outcome' | 'contactedOn' | 'followUpOn'>;

const isUnanswered = ({ outcome }: Contact): boolean => outcome === 'no_answer' || outcome === 'left_message';

/** The day of the next follow-up that these contacts, newest first, call for. */
export function nextFollowUp(contacts: Contact[]): string | null {
  const [latest] = contacts;
  if (!latest || latest.outcome === 'rebooked') return null;
  const needsRest =
    contacts.slice(0, UNANSWERED_BEFORE_REST).filter(isUnanswered).length === UNANSWERED_BEFORE_REST;
  return (
    latest.followUpOn ?? shiftDay(latest.contactedOn, needsRest ? REST_DAYS : FOLLOW_UP_DAYS[latest.outcome])
  );
}
