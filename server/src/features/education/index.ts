import type { Feature } from '../../core/runtime';
import { loadModuleFor, lockModuleFor } from './access';
import { endpoints } from './routes';
import { warnOfExpiry } from './warn-of-expiry';

export { countExpiringTraining, countWaitingCompletions } from './count-training';

export const education: Feature = {
  endpoints,
  jobs: [warnOfExpiry],
  attachmentOwners: {
    training_module: {
      authorize: (reading, id, use) => (use === 'read' ? loadModuleFor : lockModuleFor)(reading, id),
    },
  },
  async erase({ db }, userId) {
    for (const table of ['trainingCompletions', 'creditEntries'] as const)
      await db.deleteFrom(table).where('userId', '=', userId).execute();
  },
  // A completion names its module by id alone.
  exportAssigned: async ({ db, actor }) => ({
    training_modules: await db
      .selectFrom('trainingModules')
      .select(['id', 'title'])
      .where(
        'id',
        'in',
        db.selectFrom('trainingCompletions').select('moduleId').where('userId', '=', actor.id),
      )
      .execute(),
  }),
  userColumns: {
    'training_completions.user_id': 'row deleted',
    'training_completions.approved_by': 'kept',
    'credit_entries.user_id': 'row deleted',
    'credit_entries.created_by': 'kept',
  },
};
