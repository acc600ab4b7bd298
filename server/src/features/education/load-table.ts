import type { Trainee, TrainingTable } from '@bellwether/contract/education/schemas';
import { can } from '@bellwether/contract/permissions';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import type { Reading } from '../../core/runtime';

export async function loadTrainingTable({ db, actor }: Reading, locationId: string): Promise<TrainingTable> {
  let team = db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'grants.userId')
    .select(['id', 'name', 'photoUrl'])
    .where('locationId', '=', locationId);
  if (!can(actor, 'training.manage', locationId)) team = team.where('id', '=', actor.id);

  const [people, modules] = await Promise.all([
    team.orderBy('name').execute(),
    db
      .selectFrom('trainingModules')
      .selectAll()
      .where((row) => row('locationId', '=', locationId).or('locationId', 'is', null))
      .orderBy((row) => row.fn('fold', ['title']))
      .orderBy('id')
      .execute(),
  ]);
  const trainees = new Map(
    people.map((person): [string, Trainee] => [person.id, { ...person, completions: [] }]),
  );
  const completions = await db
    .selectFrom('trainingCompletions as completion')
    .leftJoin('users as approver', 'approver.id', 'approvedBy')
    .selectAll('completion')
    .select('approver.name as approverName')
    .where('userId', '=', anyOf([...trainees.keys()]))
    .where('moduleId', '=', anyOf(modules.map(({ id }) => id)))
    .where('state', '<>', sql.lit('renewed'))
    .execute();
  for (const completion of completions) trainees.get(completion.userId)?.completions.push(completion);
  return { modules, people: [...trainees.values()] };
}
