import type { Answers, Preview, Warning, Way } from '@bellwether/contract/sources/imports';
import { sql } from 'kysely';
import type { Writing } from '../../../core/runtime';
import type { Plan } from '../plan/plan-types';
import type { StoredSource } from '../queries';
import type { Reader } from '../threads/reader';
import { loadRoster } from './load-roster';
import { Progress } from './progress';
import { savePeople } from './save-people';
import { saveSales } from './save-sales';

/** An export on its way in. Its bytes are loaded only once it has its turn. */
export interface Delivery {
  way: Way;
  sizeBytes: number;
  loadPages: () => Promise<Uint8Array[]>;
  fileName?: string;
  answers: Answers;
}

/** A feed's batch of fewer visits may well be all drop-ins. */
const MIN_VISITS_TO_JUDGE = 20;

function isWorthAsking(warning: Warning, source: StoredSource, way: Way): boolean {
  if (warning.type !== 'unmatched_visits' || way === 'upload' || !source.lastImportAt) return true;
  return !source.acceptsUnmatchedVisits && warning.visits >= MIN_VISITS_TO_JUDGE;
}

/** Adds the plan's locations to those that the source has fed, and returns them all. */
async function noteFedLocations({ db }: Writing, source: StoredSource, plan: Plan): Promise<Set<string>> {
  const changed = plan.kind === 'sales' ? [] : plan.changes.cancellations.keys();
  const reached = source.locationId ? [source.locationId] : [...plan.locationIds, ...changed];
  const { rows } = await sql<{ locationId: string }>`
    with added as (
      insert into source_locations (source_id, location_id)
      select ${source.id}, unnest(${reached}::uuid[]) on conflict do nothing
    )
    select location_id from source_locations where source_id = ${source.id}
  `.execute(db);
  return new Set([...reached, ...rows.map(({ locationId }) => locationId)]);
}

/** Reads an export and writes what it says. A preview runs this too, and rolls it back, so the two can't differ. */
export async function applyExport(
  work: Writing,
  source: StoredSource,
  delivery: Delivery,
  reader: Reader,
): Promise<Preview> {
  const { way, answers } = delivery;
  const progress = new Progress(work, source.id);
  progress.reach('reading');
  const [roster, pages] = await Promise.all([loadRoster(work, source), delivery.loadPages()]);
  const { reading, ready } = await reader.run('planImport', {
    pages,
    roster,
    way,
    sourceId: source.id,
    kind: source.kind,
    mapping: answers.mapping ?? source.mapping ?? {},
    now: work.now.toISOString(),
  });
  if (!ready) return { ...reading, sample: [], warnings: [], result: null };

  const { plan, tally } = ready;
  const fedIds = await noteFedLocations(work, source, plan);
  const saving = { source, way, progress, fed: roster.studios.filter(({ id }) => fedIds.has(id)) };
  const { figures, warnings } =
    plan.kind === 'sales' ? await saveSales(work, saving, plan) : await savePeople(work, saving, plan);
  return {
    ...reading,
    sample: plan.sample,
    warnings: warnings.filter((warning) => isWorthAsking(warning, source, way)),
    result: { ...tally, figures },
  };
}
