import type { MeToday, User } from '@bellwether/contract/auth/schemas';
import { shiftDay } from '@bellwether/contract/days';
import { DAY_MS, instantAt, localDay } from '../../core/calendar';
import type { Reading, Scope } from '../../core/runtime';
import { loadLocationsFor } from '../locations';

export function loadUser({ db }: Scope, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'photoUrl', 'language', 'createdAt', 'deletionRequestedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function loadMe(reading: Reading): Promise<MeToday> {
  const { actor, now } = reading;
  const [user, locations] = await Promise.all([
    loadUser(reading, actor.id),
    loadLocationsFor(reading, actor),
  ]);
  const zones = [...new Set(locations.map((location) => location.timezone))];
  const midnights = zones.map(
    (zone) => instantAt(shiftDay(localDay(now, zone), 1), '00:00', zone).getTime() - now.getTime(),
  );
  return { ...actor, ...user, locations, nextDayInMs: Math.min(DAY_MS, ...midnights) };
}
