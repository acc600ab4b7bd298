import { sql } from 'kysely';
import type { Writing } from '../../core/runtime';
import { lockSchedule } from './access';
import { selectShifts } from './queries';
import { hasNoLength, timerFor } from './shift-times';

/** When a location's zone is corrected, its coming shifts keep their wall-clock times. */
export async function followTimeZone(work: Writing, locationId: string): Promise<void> {
  const { timezone } = await lockSchedule(work, locationId);
  const ahead = await selectShifts(work)
    .where('locationId', '=', locationId)
    .where('end', '>', work.now.toISOString())
    .execute();
  const moved = ahead.map(timerFor(timezone)).filter((shift) => !hasNoLength(shift));
  await sql`
    update shifts set start = moved.start, "end" = moved.end
    from json_to_recordset(${JSON.stringify(moved)}) as moved(id uuid, start timestamptz, "end" timestamptz)
    where shifts.id = moved.id`.execute(work.db);
  work.announce('shift', { locationId });
}
