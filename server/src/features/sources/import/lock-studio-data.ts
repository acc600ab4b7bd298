import { sql } from 'kysely';
import { lockByName } from '../../../core/database/expressions';
import type { Db } from '../../../core/database/open-database';

const EVERY_LOCATION = 'studio data';

/** A location's sources change one at a time, and a chain's source waits for them all. */
export async function lockStudioData(db: Db, locationId: string | null): Promise<void> {
  if (!locationId) return lockByName(db, EVERY_LOCATION);
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${EVERY_LOCATION}, 0))`.execute(db);
  await lockByName(db, `${EVERY_LOCATION} ${locationId}`);
}
