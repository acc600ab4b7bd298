import { STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import type { CallSettings } from '@bellwether/contract/today/schemas';
import type { Scope, Work } from '../../core/runtime';

const DEFAULTS: Omit<CallSettings, 'locationId'> = {
  callingJobs: [STANDARD_JOBS.front_desk],
  callsEach: 20,
  smsText: null,
  emailSubject: null,
  emailText: null,
};

export async function loadCallSettings({ db }: Scope, locationId: string): Promise<CallSettings> {
  const saved = await db
    .selectFrom('callSettings')
    .selectAll()
    .where('locationId', '=', locationId)
    .executeTakeFirst();
  return saved ?? { ...DEFAULTS, locationId };
}

export async function saveCallSettings(work: Work, settings: CallSettings): Promise<CallSettings> {
  const id = settings.locationId;
  const before = await loadCallSettings(work, id);
  await work.db
    .insertInto('callSettings')
    .values(settings)
    .onConflict((existing) => existing.column('locationId').doUpdateSet(settings))
    .execute();
  work.record('call_settings.updated', { before: { id, ...before }, after: { id, ...settings } });
  return settings;
}
