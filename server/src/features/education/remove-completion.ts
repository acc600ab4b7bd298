import type * as routes from '@bellwether/contract/education/routes';
import type { TrainingCompletion } from '@bellwether/contract/education/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { conflict } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockCompletion, requireSomeoneElse, type Enrolment } from './access';
import { enterCredits } from './change-credits';
import { recordFor, tellOfModule } from './notices';

async function remove(
  work: Work,
  { learner, module }: Enrolment,
  completion: TrainingCompletion,
  how: 'withdrawn' | 'declined' | 'undone',
): Promise<void> {
  await work.db.deleteFrom('trainingCompletions').where('id', '=', completion.id).execute();
  recordFor(work, learner, `training_completion.${how}`, {
    before: completion,
    about: { module: module.title },
  });
  await tellOfModule(work, [learner.id], learner.locationId, {
    type: 'training_unconfirmed',
    module,
    values: { name: work.actor.name },
  });
}

export async function dismissCompletion(
  work: Work,
  { id }: Parsed<typeof routes.dismissCompletion>,
): Promise<Done> {
  const { completion, ...enrolment } = await lockCompletion(work, id);
  if (completion.state !== 'waiting') throw conflict('conflict');
  await remove(work, enrolment, completion, completion.userId === work.actor.id ? 'withdrawn' : 'declined');
  return DONE;
}

/** Takes back what was awarded, even if it has been spent, and lets the completion that it renewed stand again. */
export async function undoCompletion(
  work: Work,
  { id }: Parsed<typeof routes.undoCompletion>,
): Promise<Done> {
  const { completion, ...enrolment } = await lockCompletion(work, id);
  const { learner, module } = enrolment;
  requireSomeoneElse(work, learner);
  if (completion.state !== 'confirmed') throw conflict('conflict');
  await remove(work, enrolment, completion, 'undone');

  const previous = work.db
    .selectFrom('trainingCompletions')
    .select('id')
    .where((row) => row.and({ moduleId: module.id, userId: learner.id, state: 'renewed' }))
    .orderBy('completedOn', 'desc')
    .limit(1);
  await work.db
    .updateTable('trainingCompletions')
    .set({ state: 'confirmed' })
    .where('id', '=', previous)
    .execute();
  if (completion.credits > 0)
    await enterCredits(work, learner, { kind: 'reversal', delta: -completion.credits, reason: module.title });
  return DONE;
}
