import { shiftDay } from '@bellwether/contract/days';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/routes';
import { distinctJobs, STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import type { Jobs, ScheduleSettings, Team } from '@bellwether/contract/schedule/schemas';
import { sql } from 'kysely';
import { notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { loadLocation } from '../locations';
import { selectTeam } from './roster';

/** A studio's own job is offered for as long as something names it, a shift counting for this many days. */
const JOB_MEMORY_DAYS = 28;

export async function loadTeam(reading: Reading, locationId: string): Promise<Team> {
  const { overtimeHours, today } = await loadLocation(reading, locationId);
  const [people, used] = await Promise.all([
    selectTeam(locationId).execute(reading.db),
    sql<{ job: string }>`
      select unnest(jobs) as job from memberships where location_id = ${locationId}
      union select jsonb_array_elements(slots) ->> 'role' from schedule_templates where location_id = ${locationId}
      union select role from shifts where location_id = ${locationId} and day >= ${shiftDay(today, -JOB_MEMORY_DAYS)}
      order by job`.execute(reading.db),
  ]);
  return {
    overtimeHours,
    people: people.rows,
    jobs: distinctJobs([...Object.values(STANDARD_JOBS), ...used.rows.map(({ job }) => job)]),
  };
}

export async function saveSettings(work: Work, settings: ScheduleSettings): Promise<ScheduleSettings> {
  const { locationId, overtimeHours } = settings;
  const before = await work.db
    .selectFrom('locations')
    .select(['id', 'overtimeHours'])
    .where('id', '=', locationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  await work.db.updateTable('locations').set({ overtimeHours }).where('id', '=', locationId).execute();
  work.record('schedule_settings.overtime_set', { before, after: { ...before, overtimeHours }, locationId });
  return settings;
}

export async function saveJobs(
  work: Work,
  { id: membershipId, jobs: listed }: Parsed<typeof routes.saveJobs>,
): Promise<Jobs> {
  const before = await work.db
    .selectFrom('memberships')
    .select(['id', 'userId', 'locationId', 'jobs'])
    .where('id', '=', membershipId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!before?.locationId) throw notFound();
  work.authorize(before.locationId);
  const jobs = distinctJobs(listed);
  await work.db.updateTable('memberships').set({ jobs }).where('id', '=', membershipId).execute();
  work.record('schedule_settings.jobs_set', { before, after: { ...before, jobs } });
  return { jobs };
}
