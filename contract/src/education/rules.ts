import { daysBetween, shiftDay } from '../days';
import { can, type Rights } from '../permissions';
import type { TrainingCompletion } from './schemas';

const EXPIRY_NOTICE_DAYS = 30;

type Term = Pick<TrainingCompletion, 'completedOn' | 'expiresOn'>;

/** Training that expires by this day is due for renewal. */
export function noticeHorizon(today: string): string {
  return shiftDay(today, EXPIRY_NOTICE_DAYS);
}

export function validityOf({ expiresOn }: Term, today: string): 'done' | 'expiring' | 'expired' {
  if (expiresOn === null || expiresOn > noticeHorizon(today)) return 'done';
  return expiresOn < today ? 'expired' : 'expiring';
}

/** Doing a module again renews it only in the second half of its term, so one course can't earn twice. */
export function renewableFrom({ completedOn, expiresOn }: Term): string | null {
  return expiresOn && shiftDay(completedOn, Math.ceil(daysBetween(completedOn, expiresOn) / 2));
}

/** A module for the whole company is the admins' to change. */
export function mayEditModule(rights: Rights, { locationId }: { locationId?: string | null }): boolean {
  return locationId ? can(rights, 'training.manage', locationId) : rights.isAdmin;
}
