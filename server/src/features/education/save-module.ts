import type * as routes from '@bellwether/contract/education/routes';
import { mayEditModule } from '@bellwether/contract/education/rules';
import type { NewModule, TrainingModule } from '@bellwether/contract/education/schemas';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { forbidden } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { removeAttachments } from '../files';
import { lockModuleFor } from './access';

export async function createModule(work: Work, module: NewModule): Promise<TrainingModule> {
  if (!mayEditModule(work.actor, module)) throw forbidden();
  const after = await work.db
    .insertInto('trainingModules')
    .values(module)
    .returningAll()
    .executeTakeFirstOrThrow();
  work.record('training_module.created', { after });
  return after;
}

/** A new term holds for past completions too. New credits hold only from now on. */
export async function updateModule(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateModule>,
): Promise<TrainingModule> {
  const before = await lockModuleFor(work, id);
  const after = await work.db
    .updateTable('trainingModules')
    .set({ ...before, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const { validMonths } = after;
  if (validMonths !== before.validMonths)
    await work.db
      .updateTable('trainingCompletions')
      .set({ validMonths })
      .where('moduleId', '=', id)
      .execute();
  work.record('training_module.updated', { before, after });
  return after;
}

export async function deleteModule(work: Work, { id }: Parsed<typeof routes.deleteModule>): Promise<Done> {
  const before = await lockModuleFor(work, id);
  await work.db.deleteFrom('trainingModules').where('id', '=', id).execute();
  await removeAttachments(work, { ownerType: 'training_module', ownerIds: [id] });
  work.record('training_module.deleted', { before });
  return DONE;
}
