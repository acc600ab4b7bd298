import type { NotificationCategory } from '@bellwether/contract/notifications/schemas';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { NotificationType, WordingValues } from '@bellwether/contract/wording';
import type { Writing } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { notify } from '../notifications';
import { findTakers } from './eligibility';
import { loadRoster } from './roster';

export const REQUESTS_PATH = '/schedule/requests';

interface ShiftNotice {
  type: NotificationType;
  location: StoredLocation;
  shift: Shift;
  values?: WordingValues;
  category?: NotificationCategory;
  /** By default, the shift's day in the week view. */
  path?: string;
}

/** Nobody is told about a shift that is over, as when a manager corrects last week's hours. */
export async function tellOfShift(
  work: Writing,
  userIds: (string | null)[],
  { type, location, shift, values, category = 'shifts', path = `/schedule?day=${shift.day}` }: ShiftNotice,
): Promise<void> {
  if (shift.hasEnded) return;
  await notify(
    work,
    userIds.filter((id) => id !== null),
    {
      type,
      category,
      path,
      locationId: location.id,
      shiftStart: shift.start,
      values: {
        location: location.name,
        day: shift.day,
        start: shift.startTime,
        end: shift.endTime,
        ...values,
      },
    },
  );
}

interface News {
  earliest: Shift;
  own: number;
  open: number;
}

/** One notification a person: of the shifts here that are theirs, and the open ones that they could take. */
export async function tellOfNewShifts(
  work: Writing,
  location: StoredLocation,
  shifts: Shift[],
  { except }: { except?: string | null } = {},
): Promise<void> {
  const ahead = shifts.filter(({ hasEnded, state }) => !hasEnded && state !== 'draft');
  const roster = await loadRoster(
    work,
    location,
    ahead.filter(({ state }) => state === 'open'),
  );
  const news = new Map<string, News>();

  for (const shift of ahead) {
    for (const userId of shift.assigneeId
      ? [shift.assigneeId]
      : findTakers(roster, shift).map(({ id }) => id)) {
      const theirs = news.get(userId) ?? { earliest: shift, own: 0, open: 0 };
      theirs[shift.assigneeId ? 'own' : 'open'] += 1;
      if (userId !== except) news.set(userId, theirs);
    }
  }

  // Most people get the same news as someone else, and can be told together.
  const rounds = new Map<string, News & { userIds: string[] }>();
  for (const [userId, theirs] of news) {
    const key = [theirs.earliest.start, theirs.earliest.end, theirs.own, theirs.open].join();
    const round = rounds.get(key) ?? { ...theirs, userIds: [] };
    round.userIds.push(userId);
    rounds.set(key, round);
  }
  for (const { userIds, earliest, own, open } of rounds.values()) {
    await tellOfShift(work, userIds, {
      type: newsType(own, open),
      location,
      shift: earliest,
      values: { own, open },
    });
  }
}

function newsType(own: number, open: number): NotificationType {
  if (own === 0) return open === 1 ? 'shift_open' : 'shifts_open';
  if (open > 0) return 'shifts_published_and_open';
  return own === 1 ? 'shift_assigned' : 'shifts_published';
}
