import type * as routes from '@bellwether/contract/members/routes';
import type { Member } from '@bellwether/contract/members/schemas';
import type { Parsed } from '@bellwether/contract/route';
import type { Work } from '../../core/runtime';
import { loadMemberFor, lockMemberFor } from './access';

export async function updateMember(
  work: Work,
  { id, doNotContact }: Parsed<typeof routes.updateMember>,
): Promise<Member> {
  const before = await lockMemberFor(work, id);
  await work.db.updateTable('members').set({ doNotContact }).where('id', '=', id).execute();
  work.record('member.updated', { before, after: { ...before, doNotContact } });
  return loadMemberFor(work, id);
}
