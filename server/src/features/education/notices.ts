import type { AuditAction, NotificationType, WordingValues } from '@bellwether/contract/wording';
import { findApprovers } from '../../core/access/rights';
import type { Change } from '../../core/audit';
import type { Writing } from '../../core/runtime';
import { notify } from '../notifications';
import type { Learner } from './access';

interface ModuleNotice {
  type: NotificationType;
  module: { id: string; title: string };
  values: WordingValues;
}

/** Audits a change where it was made, and shows it everywhere that its person works. */
export function recordFor(work: Writing, learner: Learner, action: AuditAction, change: Change): void {
  work.record(action, { ...change, locationId: learner.locationId });
  const topic = action.startsWith('credit_entry') ? 'credit_entry' : 'training_completion';
  for (const locationId of learner.locationIds) work.announce(topic, { locationId });
}

export function tellOfModule(
  work: Writing,
  userIds: string[],
  locationId: string,
  { type, module, values }: ModuleNotice,
): Promise<void> {
  return notify(work, userIds, {
    type,
    locationId,
    category: 'training',
    path: `/education/modules/${module.id}`,
    values: { title: module.title, ...values },
  });
}

/** Tells each of the actor's managers once, however many locations they share. */
export async function tellManagers(
  work: Writing & { actor: { id: string } },
  locationIds: string[],
  notice: ModuleNotice,
): Promise<void> {
  const told: string[] = [];
  for (const locationId of locationIds) {
    const managers = await findApprovers(work.db, 'training.manage', locationId, work.actor.id);
    await tellOfModule(
      work,
      managers.filter((id) => !told.includes(id)),
      locationId,
      notice,
    );
    told.push(...managers);
  }
}
