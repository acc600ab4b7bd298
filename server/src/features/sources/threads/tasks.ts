import type { Problem } from '@bellwether/contract/errors';
import { planImport, planRemoval } from '../plan/plan-import';
import { inspectPage } from '../pull/inspect-page';
import { ExportError } from '../reader/export-error';
import { recognizeFile } from '../reader/recognize-file';

const tasks = { inspectPage, planImport, planRemoval, recognizeFile };

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
}

export type TaskReply<Output> = { output: Output } | { problem: Problem };

/** Any other error ends the thread, and reaches its caller that way. */
export async function runTask({ name, input }: TaskRequest): Promise<TaskReply<unknown>> {
  try {
    return { output: await tasks[name](input as never) };
  } catch (error) {
    if (error instanceof ExportError) return { problem: { code: error.code, values: error.values } };
    throw error;
  }
}
