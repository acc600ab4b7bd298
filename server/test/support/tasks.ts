import type { Input } from '@bellwether/contract/route';
import { submitStudioRequest } from '@bellwether/contract/studio-requests/routes';
import { createBoard, getBoard } from '@bellwether/contract/tasks/board-routes';
import { createTask } from '@bellwether/contract/tasks/routes';
import { createRoutine } from '@bellwether/contract/tasks/routine-routes';
import type { NewTask, Task } from '@bellwether/contract/tasks/schemas';
import type { Company } from './company';

/** Harbor's board with To do, Doing, Done and a plain Waiting, and a card in To do for each title. */
export async function addBoard({ manager, harbor }: Company, titles: Iterable<string> = []) {
  const { id, columns } = await manager.call(createBoard, {
    locationId: harbor.id,
    name: 'Spring challenge',
    columns: [
      { name: 'To do', state: 'todo' },
      { name: 'Doing', state: 'doing' },
      { name: 'Done', state: 'done' },
      { name: 'Waiting' },
    ],
  });
  const [todo, doing, done, waiting] = columns.map((column) => column.id);
  const cards: Record<string, Task> = {};
  for (const title of titles) cards[title] = await manager.call(createTask, { title, columnId: todo });
  /** Each column's titles, as they are stored now. */
  const layout = async () =>
    (await manager.call(getBoard, { id })).columns.map(({ tasks }) => tasks.map(({ title }) => title));
  return { id, todo, doing, done, waiting, cards, layout };
}

/** Sam adds it at Harbor, on no board. */
export function addTask({ desk, harbor }: Company, task: Partial<NewTask> = {}) {
  return desk.call(createTask, { locationId: harbor.id, title: 'Order towels', ...task });
}

export const DAILY = { title: 'Opening checklist', repeats: 'daily', goesTo: 'opener' } as const;

export function addRoutine({ manager, harbor }: Company, routine: Partial<Input<typeof createRoutine>> = {}) {
  return manager.call(createRoutine, { ...DAILY, locationId: harbor.id, ...routine });
}

export function addStudioRequest({ desk, harbor }: Company, attachmentIds: string[] = []) {
  return desk.call(submitStudioRequest, {
    locationId: harbor.id,
    title: 'The shower drips',
    body: 'The left one, since Monday.',
    attachmentIds,
  });
}
