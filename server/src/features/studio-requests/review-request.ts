import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/studio-requests/routes';
import { isUnsettled } from '@bellwether/contract/studio-requests/rules';
import type { StudioRequest, StudioRequestState } from '@bellwether/contract/studio-requests/schemas';
import { conflict } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { handOverAttachments } from '../files';
import { createTask } from '../tasks';
import { loadRequestFor, lockRequestFor } from './access';
import { tellOfRequest } from './notices';

interface Decision {
  state: Exclude<StudioRequestState, 'new'>;
  reason?: string;
}

async function saveDecision(work: Work, before: StudioRequest, decision: Decision): Promise<StudioRequest> {
  await work.db
    .updateTable('studioRequests')
    .set({ ...decision, decidedBy: work.actor.id, decidedAt: work.now })
    .where('id', '=', before.id)
    .execute();
  const after = await loadRequestFor(work, before.id);
  work.record(`studio_request.${decision.state}`, { before, after });
  await tellOfRequest(work, [after.submittedBy], after);
  return after;
}

export async function decideRequest(
  work: Work,
  id: string,
  decision: Decision & { state: 'approved' | 'rejected' },
): Promise<StudioRequest> {
  const request = await lockRequestFor(work, id);
  if (request.state !== 'new') throw conflict('studio_request_decided');
  return saveDecision(work, request, decision);
}

export async function convertRequest(
  work: Work,
  { id, ...conversion }: Parsed<typeof routes.convertStudioRequest>,
): Promise<StudioRequest> {
  const request = await lockRequestFor(work, id);
  if (!isUnsettled(request)) throw conflict('studio_request_decided');
  const { locationId, title, body } = request;
  const task = await createTask(work, {
    ...conversion,
    locationId,
    title,
    description: body,
    sourceRequestId: id,
  });
  await handOverAttachments(
    work,
    { ownerType: 'studio_request', ownerId: id },
    { ownerType: 'task', ownerId: task.id },
  );
  return saveDecision(work, request, { state: 'converted' });
}
