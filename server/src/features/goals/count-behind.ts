import { monthOf } from '@bellwether/contract/days';
import { paceIn } from '@bellwether/contract/goals/rules';
import type { Scope } from '../../core/runtime';
import { loadGoals } from './queries';

/** A row for each of these locations that has goals behind pace this month. */
export async function countGoalsBehind(
  scope: Scope,
  locations: { id: string; today: string }[],
): Promise<{ locationId: string; count: number }[]> {
  const counts = new Map<string, number>();
  for (const today of new Set(locations.map((location) => location.today))) {
    const goals = await loadGoals(
      scope,
      locations.filter((location) => location.today === today),
      monthOf(today),
    );
    const paceAt = paceIn(monthOf(today), today);
    for (const { locationId } of goals.filter(({ progress }) => paceAt(progress).standing === 'behind'))
      counts.set(locationId, (counts.get(locationId) ?? 0) + 1);
  }
  return [...counts].map(([locationId, count]) => ({ locationId, count }));
}
