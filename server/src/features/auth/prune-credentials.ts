import type { Job } from '../../core/runtime';

export const pruneCredentials: Job = {
  name: 'prune-credentials',
  cron: '10 * * * *',
  async run({ db, now }) {
    for (const table of ['sessions', 'resetCodes', 'throttles'] as const)
      await db.deleteFrom(table).where('expiresAt', '<', now.toISOString()).execute();
  },
};
