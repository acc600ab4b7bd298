import { Refusal } from '../../core/refusal';
import type { Reading, Scope, Work, Writing } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { hashCode } from '../../core/secret-codes';
import { lockStudioData } from './import/lock-studio-data';
import { loadSource, selectSources, type StoredSource } from './queries';

/** Sources for all locations are the admins'. */
export function authorizeSources(reading: Reading, locationId: string | null): void {
  if (locationId) reading.authorize(locationId);
  else requireAccess(reading.actor, 'admin');
}

export async function loadSourceFor(reading: Reading, id: string): Promise<StoredSource> {
  const source = await loadSource(reading, id);
  authorizeSources(reading, source.locationId);
  return source;
}

/** Waits for the imports under way at its locations, and returns the source as it then is. */
export async function lockSource(work: Writing, { id, locationId }: StoredSource): Promise<StoredSource> {
  await lockStudioData(work.db, locationId);
  return loadSource(work, id);
}

export async function lockSourceFor(work: Work, id: string): Promise<StoredSource> {
  return lockSource(work, await loadSourceFor(work, id));
}

export function loadSourceByToken({ db }: Scope, id: string, token = ''): Promise<StoredSource> {
  return selectSources(db)
    .where('id', '=', id)
    .where('pushTokenHash', '=', hashCode(token))
    .executeTakeFirstOrThrow(() => new Refusal(401, { code: 'push_token_invalid' }));
}
