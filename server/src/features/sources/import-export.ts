import type { Answers, Import, ImportResult, Preview } from '@bellwether/contract/sources/imports';
import { findUnreadable, problemOfAsking } from '@bellwether/contract/sources/rules';
import { Refusal } from '../../core/refusal';
import type { Actor, Scope, Writing } from '../../core/runtime';
import { transact } from '../../core/transact';
import { lockSource } from './access';
import { addToHistory } from './history';
import { applyExport, type Delivery } from './import/apply-export';
import { audienceOf, type StoredSource } from './queries';
import { setProblem, updateSyncStatus } from './sync-status';
import { withReader } from './threads/with-reader';

type Caller = Scope & { actor?: Actor };

/** Thrown to roll a preview's transaction back. */
class PreviewReady extends Error {
  constructor(readonly preview: Preview) {
    super('The preview is ready');
  }
}

function applyThen<Result>(
  caller: Caller,
  source: StoredSource,
  delivery: Delivery,
  finish: (work: Caller & Writing, outcome: Preview) => Promise<Result>,
): Promise<Result> {
  return withReader(caller.runtime, delivery.sizeBytes, (reader) =>
    transact(caller, async (work) =>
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

export function previewExport(caller: Caller, source: StoredSource, delivery: Delivery): Promise<Preview> {
  return applyThen(caller, source, delivery, (_work, preview) =>
    Promise.reject<Preview>(new PreviewReady(preview)),
  ).catch((error: unknown) => {
    if (error instanceof PreviewReady) return error.preview;
    throw error;
  });
}

/** One transaction with one audit entry. An open question or an unconfirmed warning rolls it all back. */
export function importExport(caller: Caller, source: StoredSource, delivery: Delivery): Promise<Import> {
  const { way, fileName, answers } = delivery;
  return applyThen(caller, source, delivery, async (work, outcome) => {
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
  });
}
