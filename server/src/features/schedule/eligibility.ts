import { shiftDay, weekStartOf } from '@bellwether/contract/days';
import {
  barsAssigning,
  barsTaking,
  fallsInLeave,
  toSlot,
  weeklyObstacles,
} from '@bellwether/contract/schedule/rules';
import type { Candidate, Obstacle, Shift } from '@bellwether/contract/schedule/schemas';
import { conflict, invalid } from '../../core/refusal';
import type { Work, Writing } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { lockPeople } from './access';
import { hoursBetween, loadRoster, toBooking, type Roster, type RosterEntry } from './roster';
import type { TimedShift } from './shift-times';

// Who can work a shift. Every way of getting one asks here.

function assess(location: StoredLocation, shift: TimedShift, people: RosterEntry[]): Candidate[] {
  const wanted = toBooking(shift);
  const slot = toSlot(shift);
  const weekStart = weekStartOf(shift.day, location.firstWeekday);
  const weekEnd = shiftDay(weekStart, 6);

  return people.map((person) => {
    const others = person.bookings.filter(({ id }) => !id || id !== shift.id);
    const obstacles: Obstacle[] = [];
    if (others.some(({ start, end }) => start < wanted.end && wanted.start < end)) obstacles.push('busy');
    if (person.leave.some((leave) => fallsInLeave(shift, leave))) obstacles.push('on_leave');
    obstacles.push(...weeklyObstacles(person, slot));
    if (hoursBetween([...others, wanted], weekStart, weekEnd) > location.overtimeHours)
      obstacles.push('overtime');
    const { id, name, photoUrl } = person;
    return { id, name, photoUrl, obstacles, hours: hoursBetween(others, weekStart, weekEnd) };
  });
}

export function obstaclesTo({ location, people }: Roster, userId: string, shift: TimedShift): Obstacle[] {
  const person = people.get(userId);
  return assess(location, shift, person ? [person] : [])[0]?.obstacles ?? ['not_staff'];
}

/** Everyone: first those with nothing against them, last those who are barred, and by fewest hours within. */
export function rankCandidates({ location, people }: Roster, shift: TimedShift): Candidate[] {
  const tier = ({ obstacles }: Candidate): number =>
    Number(obstacles.length > 0) + Number(obstacles.some(barsAssigning));
  // An admin has the fewest hours of all, but is seldom who the manager is looking for.
  const adminsLast = ({ id }: Candidate): number => Number(!people.get(id)?.membershipId);
  return assess(location, shift, [...people.values()]).sort(
    (first, second) =>
      tier(first) - tier(second) || adminsLast(first) - adminsLast(second) || first.hours - second.hours,
  );
}

/** The people to whom a shift is offered. */
export function findTakers(roster: Roster, shift: Shift): Candidate[] {
  return rankCandidates(roster, shift).filter(
    ({ id, obstacles }) =>
      id !== shift.assigneeId && roster.people.get(id)?.takesOffers && !obstacles.some(barsTaking),
  );
}

/** Those of them who are also available and stay clear of overtime, fewest hours first. */
export function findCovers(roster: Roster, shift: Shift): Candidate[] {
  return findTakers(roster, shift).filter(({ obstacles }) => obstacles.length === 0);
}

/** Says why this person can't take the shift, if it is on offer and they can't. */
export function withObstacle(roster: Roster, userId: string, shift: Shift): Shift {
  if (shift.state !== 'open' && !shift.coverage) return shift;
  return { ...shift, obstacle: obstaclesTo(roster, userId, shift).find(barsTaking) };
}

async function lockAndAssess(
  work: Writing,
  location: StoredLocation,
  userId: string,
  shift: TimedShift,
): Promise<Obstacle[]> {
  await lockPeople(work, [userId]);
  return obstaclesTo(await loadRoster(work, location, [shift], [userId]), userId, shift);
}

/** Refuses unless a manager may give this person the shift, and returns what to warn of. */
export async function requireAssignable(
  work: Writing,
  location: StoredLocation,
  userId: string,
  shift: TimedShift,
): Promise<Obstacle[]> {
  const obstacles = await lockAndAssess(work, location, userId, shift);
  const bar = obstacles.find(barsAssigning);
  if (bar === 'not_staff') throw invalid('shift_assignee_not_staff', 'assigneeId');
  if (bar) throw conflict(bar === 'busy' ? 'shift_overlaps' : 'shift_assignee_on_leave');
  return obstacles;
}

/** Refuses unless the caller may take the shift for themselves. */
export async function requireTakeable(work: Work, location: StoredLocation, shift: Shift): Promise<void> {
  const bar = (await lockAndAssess(work, location, work.actor.id, shift)).find(barsTaking);
  if (bar) throw conflict(`shift_taker_${bar}`);
}
