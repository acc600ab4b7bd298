import type { Readable } from 'node:stream';

/** Keeps bytes under keys that the server makes up. A user's file name is never a key. */
export interface FileStore {
  /** Resolves to the size in bytes. A write that fails leaves nothing behind. */
  write: (key: string, content: Readable) => Promise<number>;
  read: (key: string) => Promise<Readable>;
  remove: (key: string) => Promise<void>;
  list: () => AsyncIterable<{ key: string; writtenAt: Date }>;
}
