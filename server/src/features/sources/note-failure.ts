import type { Actor, Scope } from '../../core/runtime';
import { transact } from '../../core/transact';
import { lockSource } from './access';
import { addToHistory } from './history';
import { audienceOf, type StoredSource } from './queries';
import { type Failure, setProblem, updateSyncStatus } from './sync-status';

/** Puts a failed pull or push in the source's history, and its locations in error. Their figures stay. */
export function noteFailure(
  scope: Scope & { actor?: Actor },
  source: StoredSource,
  failure: Failure,
): Promise<void> {
  return transact(scope, async (work) => {
    const { url } = await lockSource(work, source);
    // An admin changed the address meanwhile, so the failure is no longer this source's.
    if (failure.way === 'pull' && url !== source.url) return;
    await setProblem(work, source.id, failure);
    await addToHistory(work, source, failure);
    await updateSyncStatus(work, source);
    work.announce('source', audienceOf(source));
  });
}
