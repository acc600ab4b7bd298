import { DONE, type Done } from '@bellwether/contract/primitives';
import { can } from '@bellwether/contract/permissions';
import { toRequest } from '@bellwether/contract/route';
import { readCalendarFeed } from '@bellwether/contract/schedule/routes';
import { standardJobKey } from '@bellwether/contract/schedule/rules';
import type { CalendarFeed } from '@bellwether/contract/schedule/schemas';
import { loadRights, heldAtRow } from '../../core/access/rights';
import { after, DAY_MS, localDay } from '../../core/calendar';
import { appLink, mailLanguage } from '../../core/mail';
import { notFound } from '../../core/refusal';
import type { Reading, Scope, Work } from '../../core/runtime';
import { hashCode, newCode } from '../../core/secret-codes';
import { word } from '../../core/wording';
import { toICalendar } from './icalendar';

const HISTORY_MS = 60 * DAY_MS;

export async function loadCalendarFeed({ db, actor }: Reading): Promise<CalendarFeed> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  return feed ?? { createdAt: null };
}

export async function createCalendarFeed(work: Work): Promise<CalendarFeed> {
  const { id } = work.actor;
  const { code, codeHash } = newCode();
  const createdAt = work.now.toISOString();
  await work.db
    .insertInto('calendarFeeds')
    .values({ userId: id, codeHash, createdAt })
    .onConflict((existing) => existing.column('userId').doUpdateSet({ codeHash, createdAt }))
    .execute();
  work.record('calendar_feed.created', { after: { id }, audience: { userIds: [id] } });
  return { createdAt, url: work.runtime.config.publicUrl + toRequest(readCalendarFeed, { code }).path };
}

export async function revokeCalendarFeed(work: Work): Promise<Done> {
  const before = await work.db
    .deleteFrom('calendarFeeds')
    .where('userId', '=', work.actor.id)
    .returning('userId as id')
    .executeTakeFirst();
  if (before) work.record('calendar_feed.revoked', { before, audience: { userIds: [before.id] } });
  return DONE;
}

/** The link stands in for signing in, so it shows only what its owner may see today. */
export async function writeCalendar({ db, now, runtime }: Scope, code: string): Promise<string> {
  const { userId, language } = await db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', mailLanguage])
    .where('codeHash', '=', hashCode(code))
    .executeTakeFirstOrThrow(notFound);
  const rights = await loadRights(db, userId);
  if (!can(rights, 'schedule.view')) throw notFound();
  const shifts = await db
    .selectFrom('shifts')
    .innerJoin('locations', 'locations.id', 'locationId')
    .select(['shifts.id', 'day', 'start', 'end', 'role', 'locationId', 'name as location'])
    .where('assigneeId', '=', userId)
    .where('state', '<>', 'draft')
    .where('day', '>=', localDay(after(now, -HISTORY_MS), 'UTC'))
    .where(heldAtRow(rights, 'schedule.view'))
    .orderBy('start')
    .execute();

  const events = shifts.map(({ day, role, locationId, ...shift }) => {
    const key = standardJobKey(role);
    return {
      ...shift,
      stamp: now,
      summary: `${key ? word(language, `exports.jobs.${key}`) : role} · ${shift.location}`,
      url: appLink(runtime.config, `/schedule?day=${day}`, locationId),
    };
  });
  return toICalendar(word(language, 'exports.calendar.name'), events);
}
