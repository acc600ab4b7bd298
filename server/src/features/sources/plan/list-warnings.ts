import type { Warning } from '@bellwether/contract/sources/imports';
import type { Roster } from './roster';
import type { KnownMember, Listing } from './roster-types';

const CANCELLATIONS_UNASKED = 10;
const SHARE_UNASKED = 1 / 5;
/** One or two of the people seen last may simply have left. */
const NEWEST_WHO_MAY_LEAVE = 2;

export function countMembers(roster: Roster): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { facts } of roster.members.values()) {
    if (facts.standing !== 'cancelled') counts.set(facts.locationId, (counts.get(facts.locationId) ?? 0) + 1);
  }
  return counts;
}

export function warnOfCancellations(
  roster: Roster,
  membersBefore: Map<string, number>,
  cancellations: Map<string, number>,
): Warning[] {
  return [...roster.studios.values()].flatMap(({ id, name }) => {
    const [cancelled, members] = [cancellations.get(id) ?? 0, membersBefore.get(id) ?? 0];
    const isMany = cancelled > CANCELLATIONS_UNASKED && cancelled > members * SHARE_UNASKED;
    return isMany ? { type: 'many_cancelled', location: name, cancelled, members } : [];
  });
}

/** A list carries no date of its own, so it is dated by its latest visit or, with none, its latest joining. */
export function looksOlder(
  before: Map<KnownMember, Listing>,
  now: Map<KnownMember, Listing>,
  isComplete: boolean,
): boolean {
  const listings = [...now.values()];
  const field = listings.some(({ lastVisit }) => lastVisit) ? 'lastVisit' : 'joinedOn';
  const dayOf = (listing: Listing): string => listing[field] ?? '';
  const latest = listings.map(dayOf).reduce((a, b) => (a > b ? a : b), '');
  if (!latest) return false;
  const seenLater = [...before].filter(([, listing]) => dayOf(listing) > latest);
  return (
    seenLater.some(([member]) => now.has(member)) || (isComplete && seenLater.length > NEWEST_WHO_MAY_LEAVE)
  );
}
