import type { User } from '@bellwether/contract/auth/schemas';
import type * as routes from '@bellwether/contract/profile/routes';
import { FORMER_TEAMMATE } from '@bellwether/contract/profile/schemas';
import type { Parsed } from '@bellwether/contract/route';
import type { Job, Reading } from '../../core/runtime';
import { transact } from '../../core/transact';
import { endSessionsOf, loadUser, requireOwnPassword } from '../auth';
import { removeMemberships } from '../people';

/** The row stays, with nothing of the person in it, so that whatever they made still opens. */
export const eraseAccount: Job<{ userId: string }> = {
  name: 'erase-account',
  run: (scope, { userId }) =>
    transact(scope, async (work) => {
      for (const feature of work.runtime.features) await feature.erase?.(work, userId);
      await work.db
        .updateTable('users')
        .set({
          name: FORMER_TEAMMATE,
          email: `${userId}@deleted.invalid`,
          photoUrl: null,
          passwordHash: null,
          language: null,
        })
        .where('id', '=', userId)
        .execute();
      work.record('user.erased', { after: { id: userId } });
      // Their name may stand on any screen.
      work.announce('access', 'company');
    }),
};

export async function deleteAccount(
  reading: Reading,
  { password }: Parsed<typeof routes.deleteAccount>,
): Promise<User> {
  await requireOwnPassword(reading, password, 'password');
  const userId = reading.actor.id;
  return transact(reading, async (work) => {
    await work.db
      .updateTable('users')
      .set({ deletionRequestedAt: work.now, deactivatedAt: work.now })
      .where('id', '=', userId)
      .execute();
    await removeMemberships(work, { userId });
    await endSessionsOf(work, userId);
    work.enqueue(eraseAccount, { userId });
    work.record('user.deletion_requested', { after: { id: userId } });
    return loadUser(work, userId);
  });
}
