import { parentPort } from 'node:worker_threads';
import { runTask, type TaskRequest } from './features/sources/threads/tasks';

// The entry of the threads that read exports, so that a large file never holds up a request.
parentPort?.on('message', async (request: TaskRequest) => parentPort?.postMessage(await runTask(request)));
