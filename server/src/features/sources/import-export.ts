import type { Answers, Import, ImportResult, Preview } from '@bellwether/contract/sources/imports';
import { findUnreadable, problemOfAsking } from '@bellwether/contract/sources/rules';
import { Refusal } from '../../core/refusal';
import type { Scope, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { lockSource } from './access';
import { addToHistory } from './history';
import { applyExport, type Delivery } from './import/apply-export';
import { audienceOf, type StoredSource } from './queries';
import { setProblem, updateSyncStatus } from './sync-status';
import { withReader } from './threads/with-reader';

/** Thrown to roll a preview's transaction back. */
class PreviewReady extends Error {
  constructor(readonly preview: Preview) {
    super('The preview is ready');
  }
}

function applyThen<Result>(
  scope: Scope,
  source: StoredSource,
  delivery: Delivery,
  finish: (work: Writing, outcome: Preview) => Promise<Result>,
): Promise<Result> {
  return withReader(scope.runtime, delivery.sizeBytes, (reader) =>
    transact(scope, async (work) =>
      finish(work, await applyExport(work, await lockSource(work, source), delivery, reader)),
    ),
  );
}

function requireNothingOpen(
  { questions, warnings, result }: Preview,
  { confirmed = [] }: Answers,
): ImportResult {
  const unreadable = result && findUnreadable(result);
  if (unreadable) throw new Refusal(422, unreadable);
  const open = [...questions, ...warnings.filter(({ type }) => !confirmed.includes(type))].map(
    problemOfAsking,
  );
  if (result && open.length === 0) return result;
  const fields = Object.fromEntries(open.map((problem, index) => [`questions.${index}`, problem]));
  throw new Refusal(422, open[0] ?? { code: 'unexpected' }, fields);
}

export function previewExport(scope: Scope, source: StoredSource, delivery: Delivery): Promise<Preview> {
  return applyThen(scope, source, delivery, (_work, preview) =>
    Promise.reject<Preview>(new PreviewReady(preview)),
  ).catch((error: unknown) => {
    if (error instanceof PreviewReady) return error.preview;
    throw error;
  });
}

/** Makes an applied export count. An open question or an unconfirmed warning throws, which rolls it all back. */
export async function concludeImport(
  work: Writing,
  source: StoredSource,
  { way, fileName, answers }: Delivery,
  outcome: Preview,
): Promise<Import> {
  const result = requireNothingOpen(outcome, answers);
  await work.db
    .updateTable('sources')
    .set({
      mapping: JSON.stringify(outcome.mapping),
      lastImportAt: work.now,
      lastImportWay: way,
      ...(outcome.headers.length > 0 && { fileHeaders: outcome.headers.map(({ name }) => name) }),
      ...(outcome.warnings.some(({ type }) => type === 'unmatched_visits') && {
        acceptsUnmatchedVisits: true,
      }),
      ...(way === 'pull' && { lastPulledAt: work.now }),
    })
    .where('id', '=', source.id)
    .execute();
  if (way !== 'upload') await setProblem(work, source.id, null);
  await updateSyncStatus(work, source);

  const { id, locationId, name } = source;
  const { rowCount, skippedCount } = result;
  work.record('source.imported', {
    after: { id, locationId, name, way, rowCount, skippedCount },
    audience: audienceOf(source),
  });
  return addToHistory(work, source, { way, fileName, result });
}

/** One transaction, with one audit entry. */
export function importExport(scope: Scope, source: StoredSource, delivery: Delivery): Promise<Import> {
  return applyThen(scope, source, delivery, (work, outcome) =>
    concludeImport(work, source, delivery, outcome),
  );
}
