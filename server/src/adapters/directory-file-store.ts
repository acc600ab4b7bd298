import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from '../ports/file-store';

export async function directoryFileStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(directory, key);
  const remove = (key: string): Promise<void> => rm(pathOf(key), { force: true });

  return {
    remove,
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    async write(key, content) {
      const file = await open(pathOf(key), 'wx', 0o600);
      try {
        for await (const chunk of content.iterator({ destroyOnReturn: false })) await file.appendFile(chunk);
        await file.sync();
        return (await file.stat()).size;
      } catch (error) {
        await remove(key);
        throw error;
      } finally {
        await file.close();
      }
    },
    async *list() {
      for await (const entry of await opendir(directory)) {
        // A file may be removed between the listing and this look at it.
        const found = await stat(pathOf(entry.name)).catch(() => undefined);
        if (found?.isFile()) yield { key: entry.name, writtenAt: found.mtime };
      }
    },
  };
}
