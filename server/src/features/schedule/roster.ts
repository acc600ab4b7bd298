import { shiftDay, weekStartOf } from '@bellwether/contract/days';
import type { Leave, Teammate } from '@bellwether/contract/schedule/schemas';
import { sql, type RawBuilder } from 'kysely';
import { HOUR_MS } from '../../core/calendar';
import type { Scope } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import type { TimedShift } from './shift-times';

/** A shift that someone holds at any location, with its instants in milliseconds. */
export interface Booking {
  id?: string;
  day: string;
  start: number;
  end: number;
  isDraft?: boolean;
}

export interface RosterEntry extends Teammate {
  /** Hears of shifts on offer. An admin doesn't, unless they also have a place there. */
  takesOffers: boolean;
  bookings: Booking[];
  leave: Leave[];
}

/** A location's people by id, with all that decides whether they can work on some days. */
export interface Roster {
  location: StoredLocation;
  people: Map<string, RosterEntry>;
}

export function selectTeam(locationId: string): RawBuilder<Teammate> {
  return sql<Teammate>`
    select users.id, name, photo_url, takes_offers, memberships.id as membership_id,
      coalesce(jobs, '{}') as jobs, coalesce(unavailable, '[]') as unavailable
    from (
      select user_id, bool_or('schedule.request' = any(permissions) and role <> 'admin') as takes_offers
      from grants where location_id = ${locationId} or location_id is null group by user_id
    ) staff
    join users on users.id = staff.user_id
    left join memberships on memberships.user_id = users.id and memberships.location_id = ${locationId}
    left join availability on availability.user_id = users.id
    order by name, users.id`;
}

/** The roster for the whole weeks that these shifts fall in: of everyone, or of `only` some people. */
export async function loadRoster(
  { db }: Scope,
  location: StoredLocation,
  shifts: { day: string }[],
  only?: string[],
): Promise<Roster> {
  const days = shifts.map(({ day }) => day).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return { location, people: new Map() };
  // Three days' margin takes in a night shift in the farthest zone.
  const from = shiftDay(weekStartOf(first, location.firstWeekday), -3);
  const to = shiftDay(weekStartOf(last, location.firstWeekday), 6 + 3);

  const { rows } = await sql<RosterEntry>`
    select team.*,
      (select coalesce(json_agg(json_build_object(
          'id', id, 'day', day, 'isDraft', state = 'draft',
          'start', date_part('epoch', shifts.start) * 1000, 'end', date_part('epoch', shifts.end) * 1000)), '[]')
        from shifts where assignee_id = team.id and day between ${from} and ${to}) as bookings,
      -- Leave that another location approved counts here too, unless this one denied it.
      (select coalesce(jsonb_agg(distinct jsonb_build_object('from', leave.from, 'to', leave.to)), '[]')
        from time_off_requests leave
        where user_id = team.id and state = 'approved' and leave.to >= ${from} and leave.from <= ${to}
          and (location_id = ${location.id} or not exists (
            select from time_off_requests here
            where (here.user_id, here.from, here.to) = (leave.user_id, leave.from, leave.to)
              and here.location_id = ${location.id} and here.state = 'denied'))) as leave
    from (${selectTeam(location.id)}) team
    where ${only ? sql`id = any(${only})` : sql`true`}
    order by name, id`.execute(db);
  return { location, people: new Map(rows.map((person) => [person.id, person])) };
}

export function toBooking({ id, day, start, end }: TimedShift): Booking {
  return { id, day, start: Date.parse(start), end: Date.parse(end) };
}

export function hoursBetween(bookings: Booking[], from: string, to: string): number {
  const within = bookings.filter(({ day }) => day >= from && day <= to);
  return within.reduce((sum, { start, end }) => sum + end - start, 0) / HOUR_MS;
}
