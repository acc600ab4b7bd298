import type * as routes from '@bellwether/contract/locations/routes';
import type { Location, NewLocation } from '@bellwether/contract/locations/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { toLocation } from './queries';

export async function createLocation(work: Work, location: NewLocation): Promise<Location> {
  const after = await work.db
    .insertInto('locations')
    .values(location)
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const feature of work.runtime.features) await feature.onLocationAdded?.(work, after.id);
  work.record('location.created', { after, locationId: after.id });
  return toLocation(after, work.now);
}

export async function updateLocation(
  work: Work,
  { id, archived, ...changes }: Parsed<typeof routes.updateLocation>,
): Promise<Location> {
  const { db, now } = work;
  const before = await db
    .selectFrom('locations')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const wasArchived = before.archivedAt !== null;
  const isArchived = archived ?? wasArchived;
  const after = await db
    .updateTable('locations')
    .set({ ...changes, archivedAt: isArchived ? (before.archivedAt ?? now) : null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (after.timezone !== before.timezone)
    for (const feature of work.runtime.features) await feature.onTimeZoneChanged?.(work, id);

  if (isArchived === wasArchived) work.record('location.updated', { before, after, locationId: id });
  else {
    work.record(isArchived ? 'location.archived' : 'location.restored', { before, after, locationId: id });
    const staff = await db.selectFrom('memberships').select('userId').where('locationId', '=', id).execute();
    work.afterCommit(() => work.runtime.live.recheckAccess({ userIds: staff.map(({ userId }) => userId) }));
  }
  return toLocation(after, now);
}
