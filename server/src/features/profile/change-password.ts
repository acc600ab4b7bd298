import { DONE, type Done } from '@bellwether/contract/primitives';
import type { PasswordChange } from '@bellwether/contract/profile/schemas';
import type { Reading } from '../../core/runtime';
import { transact } from '../../core/transact';
import { endSessionsOf, hashNewPassword, requireOwnPassword } from '../auth';

export async function changePassword(
  reading: Reading,
  { currentPassword, password }: PasswordChange,
): Promise<Done> {
  const { id, sessionId } = reading.actor;
  await requireOwnPassword(reading, currentPassword, 'currentPassword');
  const passwordHash = await hashNewPassword(password);
  await transact(reading, async (work) => {
    await work.db.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await endSessionsOf(work, id, { except: sessionId });
    work.record('password.changed', { after: { id }, audience: { userIds: [id] } });
  });
  return DONE;
}
