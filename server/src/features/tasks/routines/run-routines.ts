import type { Shift } from '@bellwether/contract/schedule/schemas';
import { nextOccurrence } from '@bellwether/contract/tasks/rules';
import type { Routine } from '@bellwether/contract/tasks/schemas';
import type { Selectable } from 'kysely';
import { findHolders } from '../../../core/access/rights';
import { anyOf } from '../../../core/database/expressions';
import type { DB } from '../../../core/database/generated-types';
import type { Job, Writing } from '../../../core/runtime';
import { transact } from '../../../core/transact';
import { loadLocation, type StoredLocation } from '../../locations';
import { loadDayShifts } from '../../schedule';
import { isOpen, selectTasks, withToday } from '../queries';
import { morningOf } from '../reminders';
import { insertTask, newChecklistItem, writeTask } from '../write-task';

type StoredRoutine = Selectable<DB['routines']>;

/** Makes a routine's task for each of its days since it last ran, however long ago that was. */
async function makeTasks(
  work: Writing,
  routine: StoredRoutine,
  { today, timezone }: StoredLocation,
): Promise<void> {
  const { db } = work;
  const { id: routineId, locationId, title, description, steps, assigneeId } = routine;
  for (
    let day = nextOccurrence(routine, routine.madeThrough);
    day <= today;
    day = nextOccurrence(routine, day)
  ) {
    await db
      .updateTable('tasks')
      .set({ isSuperseded: true })
      .where((row) => row.and({ routineId, isSuperseded: false }))
      .where('dueDate', '<', day)
      .execute();
    await insertTask(work, {
      routineId,
      routineDay: day,
      locationId,
      title,
      description,
      assigneeId,
      dueDate: day,
      remindAt: morningOf(day, timezone),
      checklist: JSON.stringify(steps.map((text) => newChecklistItem({ text }))),
    });
  }
  await db.updateTable('routines').set({ madeThrough: today }).where('id', '=', routineId).execute();
}

/** Today's first shift to start and last to end, among the people who can work tasks. */
async function findEndShifts(
  work: Writing,
  { id, today }: StoredLocation,
): Promise<Partial<Record<Routine['goesTo'], Shift>>> {
  const workers = await findHolders(work.db, 'tasks.work', id, { admins: 'always' });
  const shifts = (await loadDayShifts(work, id, today)).filter(
    ({ assigneeId }) => assigneeId && workers.includes(assigneeId),
  );
  return {
    opener: shifts[0],
    closer: shifts.toSorted((first, second) => first.end.localeCompare(second.end)).at(-1),
  };
}

/** Keeps today's opening and closing tasks with whoever has those shifts, unless someone chose otherwise. */
async function followShifts(
  work: Writing,
  routines: StoredRoutine[],
  location: StoredLocation,
): Promise<void> {
  const tasks = await selectTasks(work)
    .where('routineId', '=', anyOf(routines.map(({ id }) => id)))
    .where('routineDay', '=', location.today)
    .where('assignedBy', 'is', null)
    .where(isOpen)
    .forUpdate()
    .execute();
  if (tasks.length === 0) return;

  const shifts = await findEndShifts(work, location);
  for (const { id, goesTo } of routines) {
    const task = tasks.find(({ routineId }) => routineId === id);
    const { assigneeId = null, start = null } = shifts[goesTo] ?? {};
    if (task && task.assigneeId !== assigneeId)
      await writeTask(work, 'task.updated', withToday(work, task), { assigneeId, remindAt: start });
  }
}

export async function runRoutinesAt(work: Writing, locationId: string): Promise<void> {
  const location = await loadLocation(work, locationId);
  const routines = await work.db
    .selectFrom('routines')
    .selectAll()
    .where('locationId', '=', locationId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const routine of routines.filter(({ madeThrough }) => madeThrough < location.today)) {
    // The days on which a location is archived pass without tasks, so that it reopens with no backlog.
    await makeTasks(
      work,
      location.archivedAt ? { ...routine, madeThrough: location.today } : routine,
      location,
    );
  }
  await followShifts(
    work,
    routines.filter(({ goesTo }) => goesTo !== 'person'),
    location,
  );
}

export const runRoutines: Job = {
  name: 'run-routines',
  cron: '*/5 * * * *',
  async run(scope) {
    for (const { locationId } of await scope.db
      .selectFrom('routines')
      .select('locationId')
      .distinct()
      .execute())
      await transact(scope, (work) => runRoutinesAt(work, locationId));
  },
};
