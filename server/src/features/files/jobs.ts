import { Id } from '@bellwether/contract/primitives';
import { after, DAY_MS } from '../../core/calendar';
import type { Job, Scope } from '../../core/runtime';
import { transact } from '../../core/transact';
import { removeAttachments, removeStoredFile } from './remove-attachments';

// Long enough for a message that waits in a phone's outbox over a week away.
const UNJOINED_MS = 8 * DAY_MS;

/** Bytes with no row, as a server leaves them when it is killed in the middle of an upload. */
async function removeStrayBytes({ db, now, runtime }: Scope): Promise<void> {
  const { files } = runtime.ports;
  for await (const { key, writtenAt } of files.list()) {
    const age = now.getTime() - writtenAt.getTime();
    // Older files are left alone, so that pointing the server at the wrong database can't empty the directory.
    if (age < DAY_MS || age > UNJOINED_MS || !Id.safeParse(key).success) continue;
    if (!(await db.selectFrom('attachments').select('id').where('id', '=', key).executeTakeFirst()))
      await removeStoredFile(files, key);
  }
}

export const sweepUploads: Job = {
  name: 'sweep-uploads',
  cron: '40 3 * * *',
  async run(scope) {
    await transact(scope, async (work) => {
      const abandoned = await work.db
        .selectFrom('attachments')
        .select('id')
        .where('isJoined', '=', false)
        .where('createdAt', '<', after(work.now, -UNJOINED_MS).toISOString())
        .forUpdate()
        .execute();
      await removeAttachments(work, { ids: abandoned.map(({ id }) => id) });
    });
    await removeStrayBytes(scope);
  },
};
