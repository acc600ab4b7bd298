import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { Refusal } from '../../../core/refusal';
import type { StartReaderThread } from '../../../ports/reader-thread';
import type { TaskInput, TaskName, TaskOutput, TaskReply } from './tasks';

const HEAP_STEP_MB = 1024;
/** Stored members take up to this many times their size as text. */
const ROSTER_GROWTH = 12;
const MAX_YOUNG_MB = 24;
const MAX_TASK_MS = 120_000;
const IDLE_MS = 30_000;

/** One step for the file, and as many more as the members that are stored already need. */
function heapFor(input: TaskInput<TaskName>): number {
  const lists = 'roster' in input ? input.roster.memberLists : [];
  const rosterMb = lists.reduce((sum, list) => sum + list.length, 0) / 1024 ** 2;
  return HEAP_STEP_MB * (1 + Math.round((rosterMb * ROSTER_GROWTH) / HEAP_STEP_MB));
}

/** One thread, started when it is needed and ended when it has been idle. It runs one task at a time. */
export class Reader {
  private thread?: Worker;
  private heapMb = 0;
  private idleTimer?: NodeJS.Timeout;

  constructor(private readonly start: StartReaderThread) {}

  async run<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskOutput<Name>> {
    clearTimeout(this.idleTimer);
    const heapMb = heapFor(input);
    if (heapMb > this.heapMb) this.end();
    const thread = (this.thread ??= this.startThread(heapMb));
    thread.postMessage({ name, input });
    const [reply] = (await once(thread, 'message', { signal: AbortSignal.timeout(MAX_TASK_MS) }).catch(
      (error: NodeJS.ErrnoException) => {
        this.end();
        const isOverLimit = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR';
        throw isOverLimit ? new Refusal(422, { code: 'export_too_complex' }) : error;
      },
    )) as [TaskReply<TaskOutput<Name>>];

    thread.unref();
    this.idleTimer = setTimeout(() => this.end(), IDLE_MS).unref();
    if ('problem' in reply) throw new Refusal(422, reply.problem);
    return reply.output;
  }

  private startThread(heapMb: number): Worker {
    this.heapMb = heapMb;
    const thread = this.start({
      resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: MAX_YOUNG_MB },
    });
    // With no listener, a failure between two tasks would end the whole server.
    return thread.on('error', () => {
      if (this.thread === thread) this.end();
    });
  }

  /** Gives the thread's memory back at once. */
  end(): void {
    void this.thread?.terminate();
    this.thread = undefined;
  }
}
