import { mayEditModule } from '@bellwether/contract/education/rules';
import { TrainingCompletion, type TrainingModule } from '@bellwether/contract/education/schemas';
import { can, type Permission } from '@bellwether/contract/permissions';
import type { SelectQueryBuilder } from 'kysely';
import { loadRights } from '../../core/access/rights';
import { lockByName } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { forbidden, notFound, Refusal } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';

export const COMPLETION_FIELDS = TrainingCompletion.keyof().options;

/** The person whose training or credits a request is about. */
export interface Learner {
  id: string;
  /** Where the caller's right over them comes from. */
  locationId: string;
  /** Everywhere they work. */
  locationIds: string[];
}

/** One person's record in one module. */
export interface Enrolment {
  learner: Learner;
  module: TrainingModule;
}

/** Refuses unless this is the caller, or the caller holds `permission` where this person works. */
export async function reachLearner(
  { db, actor }: Reading,
  id: string,
  permission: Permission,
  onlyAt?: string | null,
): Promise<Learner> {
  const isOwn = id === actor.id;
  const { grants } = isOwn ? actor : await loadRights(db, id);
  const locationIds = grants.map((grant) => grant.locationId);
  const locationId = locationIds.find(
    (each) => each === (onlyAt ?? each) && can(actor, isOwn ? 'training.view' : permission, each),
  );
  if (!locationId) throw forbidden();
  return { id, locationId, locationIds };
}

export function requireSomeoneElse({ actor }: Reading, { id }: Learner): void {
  if (id === actor.id) throw new Refusal(403, { code: 'training_own' });
}

/** Writes to one person's training and credits take turns, so that nothing is awarded or spent twice. */
export async function lockLearner({ db }: Work, { id }: Learner): Promise<void> {
  await lockByName(db, `learner:${id}`);
}

function selectModule(
  { db }: Reading,
  id: string,
): SelectQueryBuilder<DB, 'trainingModules', TrainingModule> {
  return db.selectFrom('trainingModules').selectAll().where('id', '=', id);
}

export async function lockEnrolment(work: Work, moduleId: string, userId: string): Promise<Enrolment> {
  const module = await selectModule(work, moduleId).forShare().executeTakeFirstOrThrow(notFound);
  const learner = await reachLearner(work, userId, 'training.manage', module.locationId);
  await lockLearner(work, learner);
  return { learner, module };
}

export async function lockCompletion(
  work: Work,
  id: string,
): Promise<Enrolment & { completion: TrainingCompletion }> {
  const query = work.db.selectFrom('trainingCompletions').select(COMPLETION_FIELDS).where('id', '=', id);
  const { moduleId, userId } = await query.executeTakeFirstOrThrow(notFound);
  const enrolment = await lockEnrolment(work, moduleId, userId);
  // Read again, since it may have changed while the lock was waited for.
  return { ...enrolment, completion: await query.executeTakeFirstOrThrow(notFound) };
}

export async function loadModuleFor(reading: Reading, id: string): Promise<TrainingModule> {
  const module = await selectModule(reading, id).executeTakeFirstOrThrow(notFound);
  if (!can(reading.actor, 'training.view', module.locationId ?? undefined)) throw forbidden();
  return module;
}

export async function lockModuleFor(reading: Reading, id: string): Promise<TrainingModule> {
  const module = await selectModule(reading, id).forUpdate().executeTakeFirstOrThrow(notFound);
  if (!mayEditModule(reading.actor, module)) throw forbidden();
  return module;
}
