import { shiftDay } from '@bellwether/contract/days';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routine-routes';
import type { NewRoutine, Routine, RoutinePlan } from '@bellwether/contract/tasks/schemas';
import { invalid, notFound } from '../../../core/refusal';
import type { Work } from '../../../core/runtime';
import { loadLocation } from '../../locations';
import { loadRoutineFor, requireAssignable } from '../access';
import { runRoutinesAt } from './run-routines';

function snapshotOf(routine: Routine): { id: string; [field: string]: unknown } {
  const { id, locationId, title, description, steps, repeats, nextOn, goesTo, assigneeId } = routine;
  return {
    id,
    locationId,
    title,
    description: description || null,
    checklist: steps.length,
    repeats,
    nextOn,
    goesTo,
    assigneeId,
  };
}

async function checkedAssignee(
  work: Work,
  { goesTo, assigneeId }: RoutinePlan,
  locationId: string,
): Promise<string | null> {
  if (goesTo !== 'person' || !assigneeId) return null;
  await requireAssignable(work, assigneeId, locationId);
  return assigneeId;
}

export async function createRoutine(
  work: Work,
  { startsOn, locationId, ...plan }: NewRoutine,
): Promise<Routine> {
  const { today } = await loadLocation(work, locationId);
  if (startsOn && startsOn < today) throw invalid('routine_starts_in_past', 'startsOn');
  const assigneeId = await checkedAssignee(work, plan, locationId);
  const { id } = await work.db
    .insertInto('routines')
    .values({ ...plan, locationId, assigneeId, madeThrough: shiftDay(startsOn ?? today, -1) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await runRoutinesAt(work, locationId);
  const routine = await loadRoutineFor(work, id);
  work.record('routine.created', { after: snapshotOf(routine) });
  return routine;
}

export async function updateRoutine(
  work: Work,
  { id, ...plan }: Parsed<typeof routes.updateRoutine>,
): Promise<Routine> {
  const before = await loadRoutineFor(work, id);
  const assigneeId = await checkedAssignee(work, plan, before.locationId);
  // Days that have already begun go by the plan that they began under.
  await runRoutinesAt(work, before.locationId);
  await work.db
    .updateTable('routines')
    .set({ ...plan, assigneeId })
    .where('id', '=', id)
    .execute();
  const after = await loadRoutineFor(work, id);
  work.record('routine.updated', { before: snapshotOf(before), after: snapshotOf(after) });
  return after;
}

export async function deleteRoutine(work: Work, { id }: Parsed<typeof routes.deleteRoutine>): Promise<Done> {
  const before = await loadRoutineFor(work, id);
  await work.db.deleteFrom('routines').where('id', '=', id).returning('id').executeTakeFirstOrThrow(notFound);
  work.record('routine.deleted', { before: snapshotOf(before) });
  return DONE;
}
