import type { Feature } from '../../core/runtime';
import { followTimeZone } from './follow-time-zone';
import { releasePerson } from './release-shifts';
import { endpoints } from './routes';
import { watchCoverage } from './watch-coverage';

export {
  countClaimedCoverage,
  countOpenShifts,
  countUnclaimedSickCalls,
  countWaitingTimeOff,
} from './count-by-location';
export { loadDayShifts } from './queries';

export const schedule: Feature = {
  endpoints,
  jobs: [watchCoverage],
  onTimeZoneChanged: followTimeZone,
  onLeft: releasePerson,
  async erase({ db }, userId) {
    for (const table of ['timeOffRequests', 'availability', 'calendarFeeds'] as const)
      await db.deleteFrom(table).where('userId', '=', userId).execute();
  },
  exportAssigned: async ({ db, actor }) => ({
    shifts: await db
      .selectFrom('shifts')
      .select(['id', 'locationId', 'day', 'startTime', 'endTime', 'start', 'end', 'hours', 'role', 'state'])
      .where('assigneeId', '=', actor.id)
      .where('state', '<>', 'draft')
      .orderBy('start')
      .execute(),
  }),
  userColumns: {
    'shifts.assignee_id': 'kept',
    'coverage_requests.requester_id': 'kept',
    'coverage_requests.cover_id': 'kept',
    'time_off_requests.user_id': 'row deleted',
    'availability.user_id': 'row deleted',
    'calendar_feeds.user_id': 'row deleted',
  },
};
