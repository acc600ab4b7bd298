import type { NotificationCategory, NotificationSettings } from '@bellwether/contract/notifications/schemas';
import { after, HOUR_MS, MINUTE_MS, wallClock } from '../../core/calendar';

const URGENT_WITHIN_MS = 12 * HOUR_MS;
const MAIL_AFTER_MINUTES: Partial<Record<NotificationCategory, number>> = {
  shifts: 5,
  coverage: 5,
  approvals: 5,
  direct_messages: 15,
};

export interface Subject {
  category: NotificationCategory;
  /** The start of the earliest shift that it is about, which decides how urgent it is. */
  shiftStart?: Date | string | null;
}

export interface Recipient extends NotificationSettings {
  isManager: boolean;
}

/** A shift that is under way is as urgent as one about to start. */
export function isUrgent({ shiftStart }: Subject, now: Date): boolean {
  return shiftStart ? Math.abs(new Date(shiftStart).getTime() - now.getTime()) <= URGENT_WITHIN_MS : false;
}

export function mailDueAt(subject: Subject, now: Date): Date | null {
  if (isUrgent(subject, now)) return now;
  const minutes = MAIL_AFTER_MINUTES[subject.category];
  return minutes ? after(now, minutes * MINUTE_MS) : null;
}

function isQuiet({ quietHours }: Recipient, now: Date): boolean {
  if (!quietHours) return false;
  const { from, until, timezone } = quietHours;
  const time = wallClock(now, timezone).slice(11);
  return from < until ? from <= time && time < until : from <= time || time < until;
}

/** Whether this person may be disturbed, by push or by mail. Their inbox keeps it either way. */
export function whenToAlert(
  recipient: Recipient,
  subject: Subject,
  now: Date,
): 'now' | 'after quiet hours' | 'never' {
  if (recipient.mutedCategories.includes(subject.category)) return 'never';
  if (recipient.isManager && isUrgent(subject, now)) return 'now';
  return isQuiet(recipient, now) ? 'after quiet hours' : 'now';
}
