import { shiftDay } from '@bellwether/contract/days';
import type { Person } from '@bellwether/contract/people/schemas';
import { can } from '@bellwether/contract/permissions';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/routes';
import type { Candidate, Shift, Week, WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { loadLocation } from '../locations';
import { maySee } from './access';
import { rankCandidates, withObstacle } from './eligibility';
import { inOrder, selectShifts, selectWeek } from './queries';
import { hoursBetween, loadRoster, toBooking, type Roster } from './roster';
import { timerFor } from './shift-times';

/** The location's own people, then anyone else with a shift there: an admin, or someone who has left. */
function peopleOf(roster: Roster, shifts: Shift[]): Person[] {
  const staff = [...roster.people.values()].filter(({ membershipId }) => membershipId);
  const people: Person[] = [...staff, ...shifts.flatMap(({ assignee }) => assignee ?? [])];
  return [...new Map(people.map((person) => [person.id, person])).values()];
}

export async function loadWeek(reading: Reading, { locationId, weekStart }: WeekAtLocation): Promise<Week> {
  const { actor } = reading;
  const weekEnd = shiftDay(weekStart, 6);
  const [roster, found] = await Promise.all([
    loadLocation(reading, locationId).then((location) =>
      loadRoster(reading, location, [{ day: weekStart }, { day: weekEnd }]),
    ),
    inOrder(
      selectWeek(reading, weekStart).where((row) =>
        row.or([row('locationId', '=', locationId), row('assigneeId', '=', actor.id)]),
      ),
    ),
  ]);
  const visible = found.filter((shift) => maySee(actor, shift));
  const shifts = visible.filter((shift) => shift.locationId === locationId);
  const isEditor = can(actor, 'schedule.edit', locationId);

  function hoursOf(userId: string): number | null {
    if (!isEditor && userId !== actor.id) return null;
    const bookings =
      roster.people.get(userId)?.bookings ??
      shifts.filter(({ assigneeId }) => assigneeId === userId).map(toBooking);
    return hoursBetween(
      bookings.filter(({ isDraft }) => isEditor || !isDraft),
      weekStart,
      weekEnd,
    );
  }

  return {
    shifts: shifts.map((shift) => withObstacle(roster, actor.id, shift)),
    elsewhere: visible.filter((shift) => shift.locationId !== locationId),
    people: peopleOf(roster, shifts).map((person) => {
      const hours = hoursOf(person.id);
      return {
        ...person,
        hours,
        isOvertime: (hours ?? 0) > roster.location.overtimeHours,
        leave: roster.people.get(person.id)?.leave ?? [],
      };
    }),
  };
}

export function listShifts(
  reading: Reading,
  { locationId, from, to, ...paging }: Parsed<typeof routes.listShifts>,
): Promise<Page<Shift>> {
  let query = selectShifts(reading)
    .where('locationId', '=', locationId)
    .where('day', '>=', from)
    .where('day', '<=', to);
  if (!can(reading.actor, 'schedule.edit', locationId)) query = query.where('state', '<>', 'draft');
  return fetchPage(query, paging, ['start', 'id']);
}

export async function listCandidates(
  reading: Reading,
  { locationId, shiftId, ...terms }: Parsed<typeof routes.listCandidates>,
): Promise<Candidate[]> {
  const location = await loadLocation(reading, locationId);
  return rankCandidates(
    await loadRoster(reading, location, [terms]),
    timerFor(location.timezone)({ ...terms, id: shiftId }),
  );
}
