import type { Session } from '@bellwether/contract/auth/schemas';
import type { PasswordChange } from '@bellwether/contract/profile/schemas';
import type { Reading } from '../../core/runtime';
import type { Exchange } from '../../core/serve';
import { transact } from '../../core/transact';
import { endSessionsOf, hashNewPassword, requireOwnPassword, startSession } from '../auth';

export async function changePassword(
  reading: Reading,
  { currentPassword, password }: PasswordChange,
  exchange: Exchange,
): Promise<Session> {
  const { id } = reading.actor;
  await requireOwnPassword(reading, currentPassword, 'currentPassword');
  const passwordHash = await hashNewPassword(password);
  return transact(reading, async (work) => {
    await work.db.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    // This device's session ends too, since its tokens may be the ones that were copied.
    await endSessionsOf(work, id);
    work.record('password.changed', { after: { id }, audience: { userIds: [id] } });
    return startSession(work, id, exchange);
  });
}
