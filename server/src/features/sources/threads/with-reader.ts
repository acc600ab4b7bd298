import type { Runtime } from '../../../core/runtime';
import { Reader } from './reader';

const LARGE_BYTES = 1024 * 1024;
const READERS_FOR_SMALL = 2;

/** Lends its readers in the order that they were asked for. */
class Lane {
  private readonly waiting: ((reader: Reader) => void)[] = [];

  constructor(private readonly free: Reader[]) {}

  async lend<Result>(borrow: (reader: Reader) => Promise<Result>): Promise<Result> {
    const reader = this.free.pop() ?? (await new Promise<Reader>((resolve) => this.waiting.push(resolve)));
    try {
      return await borrow(reader);
    } finally {
      const next = this.waiting.shift();
      if (next) next(reader);
      else this.free.push(reader);
    }
  }
}

// Shared by the whole process, whose memory they bound.
let lanes: { small: Lane; large: Lane } | undefined;

/**
 * Lends a thread for an export of this size. Large ones take turns, which bounds memory, and never hold up
 * small ones. Open the transaction inside, so that a waiting import holds no connection.
 */
export function withReader<Result>(
  runtime: Runtime,
  sizeBytes: number,
  borrow: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const laneOf = (length: number): Lane =>
    new Lane(Array.from({ length }, () => new Reader(runtime.ports.startReaderThread)));
  lanes ??= { small: laneOf(READERS_FOR_SMALL), large: laneOf(1) };
  if (sizeBytes < LARGE_BYTES) return lanes.small.lend(borrow);
  return lanes.large.lend((reader) => borrow(reader).finally(() => reader.end()));
}
