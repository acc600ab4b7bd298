import { getTrainingTable } from '@bellwether/contract/education/routes';
import { validityOf } from '@bellwether/contract/education/rules';
import type { Trainee, TrainingModule, TrainingTable } from '@bellwether/contract/education/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import { useMe } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';

type Completion = Trainee['completions'][number];

/** Where one person stands in one module. */
export interface Standing {
  id: string;
  person: Trainee;
  module: TrainingModule;
  isOwn: boolean;
  today: string;
  confirmed?: Completion;
  waiting?: Completion;
  status: 'to_do' | 'waiting' | ReturnType<typeof validityOf>;
}

export interface Training extends TrainingTable {
  /** None for an admin, who works at no location. */
  own?: Trainee;
  standingOf: (person: Trainee, module: TrainingModule) => Standing;
  /** What the viewer could confirm, oldest first. */
  waiting: Standing[];
  /** What has expired or is about to, soonest first. */
  expiring: Standing[];
}

function earliestFirst(
  standings: Standing[],
  dateOf: (standing: Standing) => string | null | undefined,
): Standing[] {
  return standings.sort((first, second) => String(dateOf(first)).localeCompare(String(dateOf(second))));
}

function arrange(table: TrainingTable, viewerId: string, today: string): Training {
  function standingOf(person: Trainee, module: TrainingModule): Standing {
    const completions = person.completions.filter(({ moduleId }) => moduleId === module.id);
    const confirmed = completions.find(({ state }) => state === 'confirmed');
    const waiting = completions.find(({ state }) => state === 'waiting');
    const status = waiting ? 'waiting' : confirmed ? validityOf(confirmed, today) : 'to_do';
    return {
      id: person.id + module.id,
      person,
      module,
      isOwn: person.id === viewerId,
      today,
      confirmed,
      waiting,
      status,
    };
  }
  const all = table.people.flatMap((person) => table.modules.map((module) => standingOf(person, module)));
  const waiting = all.filter((standing) => standing.waiting && !standing.isOwn);
  const expiring = all.filter(({ confirmed }) => confirmed && validityOf(confirmed, today) !== 'done');
  return {
    ...table,
    standingOf,
    own: table.people.find(({ id }) => id === viewerId),
    waiting: earliestFirst(waiting, (standing) => standing.waiting?.completedAt),
    expiring: earliestFirst(expiring, (standing) => standing.confirmed?.expiresOn),
  };
}

/** A location's training, as far as the viewer may see it. */
export function useTraining({ id, today }: Location): {
  data: Training | undefined;
  error: unknown;
  refetch: () => unknown;
} {
  const me = useMe();
  const { data, error, refetch } = useRead(getTrainingTable, { locationId: id });
  return { data: data && arrange(data, me.id, today), error, refetch };
}
