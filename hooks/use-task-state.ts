import { updateTask } from '@bellwether/contract/tasks/routes';
import type { Task, TaskState } from '@bellwether/contract/tasks/schemas';
import { useEagerWrite } from './use-eager-write';

/** A task's state, with any change that is still on its way. */
export function useTaskState({
  id,
  state,
}: Task): [TaskState, (state: TaskState, onDone?: () => void) => void] {
  const { run, pending } = useEagerWrite(updateTask);
  const latest = pending.filter((change) => change.id === id).at(-1);
  return [latest?.state ?? state, (chosen, onDone) => run({ id, state: chosen }, onDone)];
}
