import type { Availability } from '@bellwether/contract/schedule/schemas';
import type { Reading, Work } from '../../core/runtime';

export async function loadAvailability({ db, actor }: Reading): Promise<Availability> {
  const stored = await db
    .selectFrom('availability')
    .select('unavailable')
    .where('userId', '=', actor.id)
    .$castTo<Availability>()
    .executeTakeFirst();
  return stored ?? { unavailable: [] };
}

export async function saveAvailability(work: Work, availability: Availability): Promise<Availability> {
  const { id } = work.actor;
  const before = await loadAvailability(work);
  const unavailable = JSON.stringify(availability.unavailable);
  await work.db
    .insertInto('availability')
    .values({ userId: id, unavailable })
    .onConflict((existing) => existing.column('userId').doUpdateSet({ unavailable }))
    .execute();
  work.record('availability.updated', { before: { id, ...before }, after: { id, ...availability } });
  return availability;
}
