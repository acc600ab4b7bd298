import type { Answers, Import } from '@bellwether/contract/sources/imports';
import { awaitsAnswer } from '@bellwether/contract/sources/rules';
import type { FastifyRequest } from 'fastify';
import { explainFailure } from '../../core/explain-failure';
import { conflict, Refusal } from '../../core/refusal';
import type { Scope } from '../../core/runtime';
import { importExport } from './import-export';
import type { Delivery } from './import/apply-export';
import { noteFailure } from './note-failure';
import type { StoredSource } from './queries';
import { receiveExport } from './receive-export';

/** Imports what a script sent. A file that raises a question is held for a person to answer. */
export async function pushExport(
  scope: Scope,
  source: StoredSource,
  request: FastifyRequest,
): Promise<Import> {
  let held: Uint8Array | undefined;
  try {
    return await receiveExport(request, 'push', (delivery) =>
      importExport(scope, source, delivery).catch(async (error: unknown) => {
        if (error instanceof Refusal && awaitsAnswer(error.problem)) [held] = await delivery.loadPages();
        throw error;
      }),
    );
  } catch (error) {
    const refusal = explainFailure(error, scope.runtime.log);
    await noteFailure(scope, source, { way: 'push', problem: refusal.problem, held });
    throw refusal;
  }
}

export async function loadHeldPush({ db }: Scope, source: StoredSource, answers: Answers): Promise<Delivery> {
  const { content } = await db
    .selectFrom('heldPushes')
    .select('content')
    .where('sourceId', '=', source.id)
    .executeTakeFirstOrThrow(() => conflict('nothing_held'));
  return { way: 'push', answers, sizeBytes: content.length, loadPages: async () => [content] };
}
