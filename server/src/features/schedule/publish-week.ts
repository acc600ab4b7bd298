import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Shift, WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import { sql } from 'kysely';
import type { Work } from '../../core/runtime';
import { lockSchedule } from './access';
import { tellOfNewShifts } from './notices';
import { loadDrafts } from './queries';
import { changeShifts, removeShifts } from './write-shifts';

export async function publishWeek(work: Work, week: WeekAtLocation): Promise<Shift[]> {
  const location = await lockSchedule(work, week.locationId);
  const published = await changeShifts(work, 'shift.published', await loadDrafts(work, week), {
    state: sql`case when assignee_id is null then 'open' else 'published' end::shift_state`,
  });
  await tellOfNewShifts(work, location, published);
  return published;
}

export async function discardDrafts(work: Work, week: WeekAtLocation): Promise<Done> {
  await lockSchedule(work, week.locationId);
  await removeShifts(work, await loadDrafts(work, week));
  return DONE;
}
