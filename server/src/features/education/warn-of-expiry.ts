import { noticeHorizon, validityOf } from '@bellwether/contract/education/rules';
import { sql } from 'kysely';
import { after, DAY_MS, localDay, wallClock } from '../../core/calendar';
import type { Job, Scope, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { tellManagers, tellOfModule } from './notices';

const NOT_BEFORE = '09:00';

interface Unwarned {
  id: string;
  userId: string;
  name: string;
  module: { id: string; title: string };
  completedOn: string;
  expiresOn: string;
  /** The first is the one whose clock counts. */
  locationIds: [string, ...string[]];
  timezone: string;
}

/** Looks a day further than UTC, for the zones that are ahead of it. */
async function findUnwarned({ db, now }: Scope): Promise<Unwarned[]> {
  const { rows } = await sql<Unwarned>`
    select due.*, users.name, timezone, json_build_object('id', module.id, 'title', title) as module
    from (
      select id, user_id, module_id, completed_on, expires_on, array_agg(location_id order by location_id) as location_ids
      from location_completions
      where state = 'confirmed' and expires_on <= ${noticeHorizon(localDay(after(now, DAY_MS), 'UTC'))}
        and warned_for is distinct from expires_on
      group by id, user_id, module_id, completed_on, expires_on
    ) due
    join users on users.id = due.user_id
    join training_modules module on module.id = due.module_id
    join locations on locations.id = due.location_ids[1]`.execute(db);
  return rows;
}

async function warn(work: Writing, due: Unwarned, context: 'expiring' | 'expired'): Promise<void> {
  const { id, userId, name, module, expiresOn, locationIds } = due;
  const claimed = await work.db
    .updateTable('trainingCompletions')
    .set({ warnedFor: expiresOn })
    .where((row) => row.and({ id, expiresOn, state: 'confirmed' }))
    .where('warnedFor', 'is distinct from', expiresOn)
    .returning('id')
    .executeTakeFirst();
  if (!claimed) return;
  const values = { day: expiresOn, context };
  await tellOfModule(work, [userId], locationIds[0], { type: 'training_expiring', module, values });
  // Sent in the person's name, so that it goes if their account does.
  await tellManagers({ ...work, actor: { id: userId } }, locationIds, {
    type: 'team_training_expiring',
    module,
    values: { ...values, name },
  });
}

export const warnOfExpiry: Job = {
  name: 'warn-of-training-expiry',
  cron: '5 * * * *',
  async run(scope) {
    for (const due of await findUnwarned(scope)) {
      const moment = wallClock(scope.now, due.timezone);
      const validity = validityOf(due, moment.slice(0, 10));
      if (validity !== 'done' && moment.slice(11) >= NOT_BEFORE)
        await transact(scope, (work) => warn(work, due, validity));
    }
  },
};
