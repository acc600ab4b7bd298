import { daysBetween, weekStartOf } from '@bellwether/contract/days';
import { sql } from 'kysely';
import { loadRights } from '../../core/access/rights';
import { wallClock } from '../../core/calendar';
import { mailLanguage } from '../../core/mail';
import type { Job, Scope } from '../../core/runtime';
import { transact } from '../../core/transact';
import { loadLocationsFor, type StoredLocation } from '../locations';
import { loadRecipients } from '../notifications';
import { composeMondayMail, type Reader } from './compose-monday-mail';
import { reportedTo } from './load-concerns';

const MONDAY = 1;
const MORNING = '07:00';
/** A mail that Monday's outage held up still goes on Tuesday. */
const DAYS_LATE = 1;

/** The Monday whose mail is due: once the week has ended at all these locations, and it is morning at one. */
function dueMonday(locations: StoredLocation[], now: Date): string | undefined {
  const [earliestDay] = locations.map(({ today }) => today).sort();
  if (!earliestDay) return undefined;
  const monday = weekStartOf(earliestDay, MONDAY);
  const isMorning = locations.some(({ timezone }) => wallClock(now, timezone) >= `${monday}T${MORNING}`);
  return isMorning && daysBetween(monday, earliestDay) <= DAYS_LATE ? monday : undefined;
}

async function mailIfDue(scope: Scope, person: Pick<Reader, 'id' | 'email' | 'language'>): Promise<void> {
  const viewer = { ...person, ...(await loadRights(scope.db, person.id)) };
  const locations = reportedTo(viewer, await loadLocationsFor(scope, viewer));
  const monday = dueMonday(locations, scope.now);
  if (!monday) return;

  // If sending fails the claim is rolled back, and the next run tries again.
  await transact(scope, async (work) => {
    const claim = await work.db
      .insertInto('mondayMails')
      .values({ userId: person.id, monday })
      .onConflict((sent) =>
        sent.column('userId').doUpdateSet({ monday }).where('mondayMails.monday', '<', monday),
      )
      .returning('userId')
      .executeTakeFirst();
    if (claim)
      await work.runtime.ports.mailer.send(await composeMondayMail(work, { ...viewer, locations }, monday));
  });
}

export const sendMondayMail: Job = {
  name: 'send-monday-mail',
  // Monday and Tuesday, in every zone.
  cron: '5 * * * 0-3',
  async run(scope) {
    const people = await scope.db
      .selectFrom('users')
      .select(['id', 'email', mailLanguage])
      .where(
        'id',
        'in',
        sql<string>`(select user_id from grants where role = 'admin' or 'reports.view' = any(permissions))`,
      )
      .execute();
    const settingsOf = await loadRecipients(
      scope,
      people.map(({ id }) => id),
    );
    for (const person of people.filter(({ id }) => settingsOf(id).wantsMondayMail))
      await mailIfDue(scope, person).catch((err: unknown) =>
        scope.runtime.log.warn({ err }, 'could not send a Monday mail'),
      );
  },
};
