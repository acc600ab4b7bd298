import type { ConcernKind, ConcernPlace } from './schemas';

const PATHS: Record<ConcernKind, string> = {
  failing_sources: '/sources',
  open_shifts: '/schedule',
  never_contacted: '/sales/never_contacted',
  goals_behind: '/sales/goals',
  sick_calls: '/schedule/requests',
  time_off: '/schedule/requests',
  coverage: '/schedule/requests',
  access_requests: '/admin/access-requests',
  studio_requests: '/tasks/requests',
  completions: '/education?section=waiting',
  low_stock: '/supplies?show=low',
  expiring_training: '/education?section=expiring',
  expiring_agreements: '/admin/agreements',
};

/** The screen on which it is dealt with. */
export function pathToConcern(kind: ConcernKind, { day }: ConcernPlace): string {
  return day ? `${PATHS[kind]}?day=${day}` : PATHS[kind];
}
