import type { User } from '@bellwether/contract/auth/schemas';
import type { Work } from '../../core/runtime';
import { loadUser } from '../auth';

export async function updateProfile(
  work: Work,
  changes: Partial<Pick<User, 'name' | 'language' | 'photoUrl'>>,
): Promise<User> {
  const { id } = work.actor;
  const before = await loadUser(work, id);
  if (Object.keys(changes).length === 0) return before;
  await work.db.updateTable('users').set(changes).where('id', '=', id).execute();
  const after = { ...before, ...changes };
  work.record('user.updated', { before, after });
  return after;
}
