import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/sources/routes';
import type { PushToken, Source } from '@bellwether/contract/sources/schemas';
import type { Work } from '../../core/runtime';
import { newCode } from '../../core/secret-codes';
import { lockSourceFor } from './access';
import { audienceOf, loadSource, toSource } from './queries';
import { setProblem, updateSyncStatus } from './sync-status';

export async function issuePushToken(
  work: Work,
  { id }: Parsed<typeof routes.issuePushToken>,
): Promise<PushToken> {
  const source = await lockSourceFor(work, id);
  const { code, codeHash: pushTokenHash } = newCode();
  await work.db.updateTable('sources').set({ pushTokenHash }).where('id', '=', id).execute();
  work.record('source.token_issued', {
    after: { id, locationId: source.locationId, name: source.name },
    audience: audienceOf(source),
  });
  return { token: code, url: `${work.runtime.config.publicUrl}/sources/${id}/push` };
}

export async function revokePushToken(
  work: Work,
  { id }: Parsed<typeof routes.revokePushToken>,
): Promise<Source> {
  const source = await lockSourceFor(work, id);
  await work.db.updateTable('sources').set({ pushTokenHash: null }).where('id', '=', id).execute();
  if (source.problemWay === 'push') {
    await setProblem(work, id, null);
    await updateSyncStatus(work, source);
  }
  work.record('source.token_revoked', {
    after: { id, locationId: source.locationId, name: source.name },
    audience: audienceOf(source),
  });
  return toSource(await loadSource(work, id), work.actor);
}
