import type { Answers, Import } from '@bellwether/contract/sources/imports';
import { explainFailure } from '../../core/explain-failure';
import { conflict } from '../../core/refusal';
import type { Scope } from '../../core/runtime';
import { importExport } from './import-export';
import type { Delivery } from './import/apply-export';
import { loadStudios } from './import/load-roster';
import { Progress } from './import/progress';
import { noteFailure } from './note-failure';
import { pullPages } from './pull/pull-pages';
import type { StoredSource } from './queries';

function requirePullable({ now }: Scope, source: StoredSource): string {
  if (!source.url) throw conflict('source_not_pulled');
  if (source.pullAgainAt && new Date(source.pullAgainAt) > now) throw conflict('pull_busy');
  return source.url;
}

export async function pull(scope: Scope, source: StoredSource, answers: Answers): Promise<Delivery> {
  const url = requirePullable(scope, source);
  new Progress(scope, source.id).reach('fetching');
  const pages = await pullPages(scope, { ...source, url }, await loadStudios(scope, source));
  const sizeBytes = pages.reduce((sum, page) => sum + page.length, 0);
  return { way: 'pull', answers, sizeBytes, loadPages: async () => pages };
}

export async function syncSource(scope: Scope, source: StoredSource, answers: Answers = {}): Promise<Import> {
  requirePullable(scope, source);
  try {
    return await importExport(scope, source, await pull(scope, source, answers));
  } catch (error) {
    const refusal = explainFailure(error, scope.runtime.log);
    await noteFailure(scope, source, { way: 'pull', problem: refusal.problem });
    throw refusal;
  }
}
