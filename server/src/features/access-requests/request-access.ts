import type * as routes from '@bellwether/contract/access-requests/routes';
import type { AccessRequest, NewAccessRequest } from '@bellwether/contract/access-requests/schemas';
import { can } from '@bellwether/contract/permissions';
import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { findHolders } from '../../core/access/rights';
import { conflict, notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { loadLocation } from '../locations';
import { notify } from '../notifications';
import { selectAccessRequests } from './queries';

export async function requestAccess(work: Work, request: NewAccessRequest): Promise<AccessRequest> {
  const { db, actor, now } = work;
  const { id: locationId, name, archivedAt } = await loadLocation(work, request.locationId);
  if (archivedAt) throw notFound();
  if (can(actor, 'staff', locationId)) throw conflict('access_already_held');

  const { id } = await db
    .insertInto('accessRequests')
    .values({ ...request, userId: actor.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  work.record('access_request.created', { after: { id, ...request } });
  await notify(work, await findHolders(db, 'access_requests.approve', locationId, { admins: 'always' }), {
    type: 'access_requested',
    category: 'approvals',
    values: { location: name },
    path: '/admin/access-requests',
  });
  return selectAccessRequests(db).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function cancelAccessRequest(
  work: Work,
  { id }: Parsed<typeof routes.cancelAccessRequest>,
): Promise<Done> {
  const before = await work.db
    .deleteFrom('accessRequests')
    .where((row) => row.and({ id, userId: work.actor.id, state: 'pending' }))
    .returning(['id', 'locationId', 'requestedRole'])
    .executeTakeFirstOrThrow(notFound);
  work.record('access_request.cancelled', { before });
  return DONE;
}
