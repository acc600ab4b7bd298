import type * as routes from '@bellwether/contract/education/routes';
import { renewableFrom } from '@bellwether/contract/education/rules';
import type { NewCompletion, TrainingCompletion } from '@bellwether/contract/education/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { localDay } from '../../core/calendar';
import { anyOf } from '../../core/database/expressions';
import { conflict, invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import {
  COMPLETION_FIELDS,
  lockCompletion,
  lockEnrolment,
  requireSomeoneElse,
  type Enrolment,
  type Learner,
} from './access';
import { enterCredits } from './change-credits';
import { recordFor, tellManagers, tellOfModule } from './notices';

async function confirm(
  work: Work,
  { learner, module }: Enrolment,
  before: TrainingCompletion,
  completedOn = before.completedOn,
): Promise<TrainingCompletion> {
  const { db, actor } = work;
  const { credits, title } = module;
  await db
    .updateTable('trainingCompletions')
    .set({ state: 'renewed' })
    .where((row) => row.and({ moduleId: module.id, userId: learner.id, state: 'confirmed' }))
    .execute();
  const after = await db
    .updateTable('trainingCompletions')
    .set({ state: 'confirmed', approvedBy: actor.id, credits, completedOn })
    .where('id', '=', before.id)
    .returning(COMPLETION_FIELDS)
    .executeTakeFirstOrThrow();
  recordFor(work, learner, 'training_completion.confirmed', { before, after, about: { module: title } });
  if (credits > 0) await enterCredits(work, learner, { kind: 'training', delta: credits, reason: title });
  await tellOfModule(work, [learner.id], learner.locationId, {
    type: 'training_confirmed',
    module,
    values: { name: actor.name, count: credits },
  });
  return after;
}

/** For someone who works in several time zones, the day of the one that is furthest ahead. */
async function todayOf(work: Work, { locationIds }: Learner): Promise<string> {
  const zones = await work.db
    .selectFrom('locations')
    .select('timezone')
    .distinct()
    .where('id', '=', anyOf(locationIds))
    .execute();
  return zones
    .map(({ timezone }) => localDay(work.now, timezone))
    .reduce((latest, day) => (day > latest ? day : latest));
}

function requireRenewal(confirmed: TrainingCompletion, completedOn: string): void {
  const day = renewableFrom(confirmed);
  if (!day) throw conflict('training_done');
  if (completedOn < day) throw conflict('training_renewal_early', { day });
}

async function addCompletion(
  work: Work,
  { learner, module }: Enrolment,
  completedOn: string,
): Promise<TrainingCompletion> {
  const added = await work.db
    .insertInto('trainingCompletions')
    .values({
      moduleId: module.id,
      userId: learner.id,
      completedAt: work.now,
      completedOn,
      validMonths: module.validMonths,
    })
    .returning(COMPLETION_FIELDS)
    .executeTakeFirstOrThrow();
  recordFor(work, learner, 'training_completion.created', { after: added, about: { module: module.title } });
  return added;
}

export async function markCompletion(
  work: Work,
  { moduleId, userId = work.actor.id, completedOn: givenDay }: NewCompletion,
): Promise<TrainingCompletion> {
  const enrolment = await lockEnrolment(work, moduleId, userId);
  const { learner, module } = enrolment;
  const today = await todayOf(work, learner);
  const earlier = await work.db
    .selectFrom('trainingCompletions')
    .select(COMPLETION_FIELDS)
    .where((row) => row.and({ moduleId, userId }))
    .execute();
  const confirmed = earlier.find(({ state }) => state === 'confirmed');
  const waiting = earlier.find(({ state }) => state === 'waiting');
  const completedOn = givenDay ?? waiting?.completedOn ?? today;
  if (completedOn > today) throw invalid('training_in_future', 'completedOn');
  if (confirmed) requireRenewal(confirmed, completedOn);

  const completion = waiting ?? (await addCompletion(work, enrolment, completedOn));
  if (userId !== work.actor.id) return confirm(work, enrolment, completion, completedOn);
  if (!waiting) {
    await tellManagers(work, module.locationId ? [module.locationId] : learner.locationIds, {
      type: 'training_waiting',
      module,
      values: { name: work.actor.name },
    });
  }
  return completion;
}

/** Confirming again changes nothing. */
export async function confirmCompletion(
  work: Work,
  { id }: Parsed<typeof routes.confirmCompletion>,
): Promise<TrainingCompletion> {
  const { completion, ...enrolment } = await lockCompletion(work, id);
  requireSomeoneElse(work, enrolment.learner);
  return completion.state === 'waiting' ? confirm(work, enrolment, completion) : completion;
}
