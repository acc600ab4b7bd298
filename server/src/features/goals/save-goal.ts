import { firstDayOf, monthOf } from '@bellwether/contract/days';
import type * as routes from '@bellwether/contract/goals/routes';
import type { Goal, NewGoal } from '@bellwether/contract/goals/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { Selectable } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import { conflict, notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { loadLocation, type StoredLocation } from '../locations';
import { loadGoals } from './queries';

type GoalRow = Selectable<DB['goals']>;

async function requireOpenMonth(work: Work, locationId: string, month: string): Promise<StoredLocation> {
  const location = await loadLocation(work, locationId);
  if (month < monthOf(location.today)) throw conflict('goal_month_closed');
  return location;
}

async function lockOpenGoal(work: Work, id: string): Promise<{ before: GoalRow; location: StoredLocation }> {
  const before = await work.db
    .selectFrom('goals')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  work.authorize(before.locationId);
  return { before, location: await requireOpenMonth(work, before.locationId, monthOf(before.startsOn)) };
}

async function loadGoal(work: Work, location: StoredLocation, { startsOn, metric }: GoalRow): Promise<Goal> {
  const [goal] = await loadGoals(work, [location], monthOf(startsOn), [metric]);
  if (!goal) throw notFound();
  return goal;
}

export async function createGoal(work: Work, { month, ...goal }: NewGoal): Promise<Goal> {
  const location = await requireOpenMonth(work, goal.locationId, month);
  const after = await work.db
    .insertInto('goals')
    .values({ ...goal, startsOn: firstDayOf(month) })
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('goal.created', { after });
  return loadGoal(work, location, after);
}

export async function updateGoal(
  work: Work,
  { id, ...terms }: Parsed<typeof routes.updateGoal>,
): Promise<Goal> {
  const { before, location } = await lockOpenGoal(work, id);
  const after = await work.db
    .updateTable('goals')
    .set({ ...before, ...terms })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('goal.updated', { before, after });
  return loadGoal(work, location, after);
}

export async function deleteGoal(work: Work, { id }: Parsed<typeof routes.deleteGoal>): Promise<Done> {
  const { before } = await lockOpenGoal(work, id);
  await work.db.deleteFrom('goals').where('id', '=', id).execute();
  work.record('goal.deleted', { before });
  return DONE;
}
