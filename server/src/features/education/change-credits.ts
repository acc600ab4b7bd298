import type { CreditEntry, NewCreditEntry } from '@bellwether/contract/education/schemas';
import { conflict } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { notify } from '../notifications';
import { lockLearner, reachLearner, requireSomeoneElse, type Learner } from './access';
import { loadBalance } from './credit-queries';
import { recordFor } from './notices';

/** Entries are only ever added, and a balance is their sum. */
export async function enterCredits(
  work: Work,
  learner: Learner,
  terms: Pick<CreditEntry, 'kind' | 'delta' | 'reason'>,
): Promise<CreditEntry> {
  const { db, actor, now } = work;
  const after = await db
    .insertInto('creditEntries')
    .values({ ...terms, userId: learner.id, createdBy: actor.id, createdAt: now })
    .returning(['id', 'userId', 'delta', 'reason', 'createdAt'])
    .executeTakeFirstOrThrow();
  recordFor(work, learner, `credit_entry.${terms.kind}`, { after });
  return { ...after, kind: terms.kind, createdByName: actor.name };
}

export async function changeCredits(
  work: Work,
  { userId, delta, reason }: NewCreditEntry,
): Promise<CreditEntry> {
  const learner = await reachLearner(work, userId, 'credits.award');
  requireSomeoneElse(work, learner);
  await lockLearner(work, learner);
  const kind = delta > 0 ? 'award' : 'spend';
  if (kind === 'spend') {
    const { balance } = await loadBalance(work, userId);
    if (balance + delta < 0) throw conflict('credits_insufficient', { balance });
  }
  await notify(work, [userId], {
    type: `credits_${kind}`,
    category: 'training',
    path: `/education/credits/${userId}`,
    locationId: learner.locationId,
    values: { count: Math.abs(delta), reason },
  });
  return enterCredits(work, learner, { kind, delta, reason });
}
