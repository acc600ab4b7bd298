import type { NewLocation } from '@bellwether/contract/locations/schemas';
import type { Role } from '@bellwether/contract/permissions';
import type { Writing } from '@bellwether/server/core/runtime';
import { loadLocation, type StoredLocation } from '@bellwether/server/features/locations/index';
import { addMembership } from '@bellwether/server/features/people/index';
import { hash } from '@node-rs/argon2';
import { PASSWORD } from './logins';

let sharedHash: Promise<string> | undefined;

export async function addLocation(work: Writing, location: NewLocation): Promise<StoredLocation> {
  const { id } = await work.db
    .insertInto('locations')
    .values(location)
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const feature of work.runtime.features) await feature.onLocationAdded?.(work, id);
  return loadLocation(work, id);
}

interface NewPerson {
  name: string;
  email: string;
  role: Role;
  locationIds: string[];
}

/** Someone who signs in with the sample password. Resolves to their id. */
export async function addPerson(
  work: Writing,
  { name, email, role, locationIds }: NewPerson,
): Promise<string> {
  const passwordHash = await (sharedHash ??= hash(PASSWORD));
  const { id } = await work.db
    .insertInto('users')
    .values({ name, email, passwordHash, createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const locationId of role === 'admin' ? [null] : locationIds)
    await addMembership(work, { userId: id, locationId }, role, id);
  return id;
}
