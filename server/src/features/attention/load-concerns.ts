import type {
  ApprovalKind,
  Concern,
  ConcernKind,
  ConcernPlace,
} from '@bellwether/contract/attention/schemas';
import { can } from '@bellwether/contract/permissions';
import { after, DAY_MS, HOUR_MS } from '../../core/calendar';
import type { Scope } from '../../core/runtime';
import { countWaitingAccess } from '../access-requests';
import { countRenewalsDue } from '../agreements';
import { countExpiringTraining, countWaitingCompletions } from '../education';
import { countGoalsBehind } from '../goals';
import type { StoredLocation } from '../locations';
import { countNeverContacted } from '../members';
import {
  countClaimedCoverage,
  countOpenShifts,
  countUnclaimedSickCalls,
  countWaitingTimeOff,
} from '../schedule';
import { countNewStudioRequests } from '../studio-requests';
import { countLowStock } from '../supplies';
import { gather, type Finder, type Viewer } from './gather';

const OLD_AFTER_MS = 2 * DAY_MS;
const OPEN_SHIFTS_AHEAD_MS = 48 * HOUR_MS;

type QueueFinder = Finder<ConcernPlace & { oldestAt: string }>;

const APPROVALS: Record<ApprovalKind, QueueFinder> = {
  sick_calls: {
    access: 'schedule.approve',
    find: (scope, { locationIds }) => countUnclaimedSickCalls(scope, locationIds),
  },
  time_off: {
    access: 'schedule.approve',
    find: (scope, { locationIds, viewer }) => countWaitingTimeOff(scope, locationIds, viewer),
  },
  coverage: {
    access: 'schedule.approve',
    find: (scope, { locationIds }) => countClaimedCoverage(scope, locationIds),
  },
  access_requests: {
    access: 'access_requests.approve',
    find: (scope, { locationIds }) => countWaitingAccess(scope, locationIds),
  },
  studio_requests: {
    access: 'studio_requests.review',
    find: (scope, { locationIds }) => countNewStudioRequests(scope, locationIds),
  },
  completions: {
    access: 'training.manage',
    find: (scope, { locationIds, viewer }) => countWaitingCompletions(scope, locationIds, viewer.id),
  },
};

/** A queue needs attention once its oldest request is old. */
function onceOld({ access, find }: QueueFinder): Finder {
  return {
    access,
    async find(scope, search) {
      const queues = await find(scope, search);
      return queues.filter(({ oldestAt }) => new Date(oldestAt) < after(scope.now, -OLD_AFTER_MS));
    },
  };
}

/** The most pressing first. */
const CONCERNS: Record<ConcernKind, Finder> = {
  sick_calls: APPROVALS.sick_calls,
  failing_sources: {
    access: 'sources.import',
    find: async (_scope, { locations }) =>
      locations
        .filter(({ syncStatus }) => syncStatus === 'error')
        .map(({ id }) => ({ locationId: id, count: 1 })),
  },
  open_shifts: {
    access: 'schedule.view',
    find: (scope, { locationIds }) =>
      countOpenShifts(scope, locationIds, after(scope.now, OPEN_SHIFTS_AHEAD_MS)),
  },
  never_contacted: {
    access: 'members.view',
    find: (scope, { locationIds }) => countNeverContacted(scope, locationIds),
  },
  goals_behind: { access: 'goals.view', find: (scope, { locations }) => countGoalsBehind(scope, locations) },
  time_off: onceOld(APPROVALS.time_off),
  coverage: onceOld(APPROVALS.coverage),
  access_requests: onceOld(APPROVALS.access_requests),
  studio_requests: onceOld(APPROVALS.studio_requests),
  completions: onceOld(APPROVALS.completions),
  low_stock: {
    access: 'inventory.view',
    find: (scope, { locationIds }) => countLowStock(scope, locationIds),
  },
  expiring_training: {
    access: 'training.manage',
    find: (scope, { locations }) => countExpiringTraining(scope, locations),
  },
  expiring_agreements: {
    access: 'admin',
    find: async (scope, { locationIds }) => [
      { locationId: null, count: await countRenewalsDue(scope, locationIds) },
    ],
  },
};

/** What waits for this person's decision. */
export function loadApprovals(scope: Scope, viewer: Viewer, locations: StoredLocation[]): Promise<Concern[]> {
  return gather(scope, APPROVALS, viewer, locations);
}

export function reportedTo(viewer: Viewer, locations: StoredLocation[]): StoredLocation[] {
  return locations.filter(({ id }) => can(viewer, 'reports.view', id));
}

export function loadConcerns(scope: Scope, viewer: Viewer, locations: StoredLocation[]): Promise<Concern[]> {
  return gather(scope, CONCERNS, viewer, reportedTo(viewer, locations));
}
