import * as routes from '@bellwether/contract/members/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { lockMemberFor } from './access';
import { listContactLogs } from './contact-queries';
import { loadFrozenReturns } from './frozen-returns';
import { logContact } from './log-contact';
import { listPlans, savePlan } from './plans';
import { countMembers, listMembers, loadMemberFor } from './queries';
import { voidContactLog } from './void-contact-log';

export const endpoints: Endpoint[] = [
  serve(routes.listMembers, listMembers),
  serve(routes.countMembers, (reading, { locationId }) => countMembers(reading, locationId)),
  serve(routes.getMember, (reading, { id }) => loadMemberFor(reading, id)),
  serveWrite(routes.updateMember, async (work, { id, doNotContact }) => {
    const before = await lockMemberFor(work, id);
    await work.db.updateTable('members').set({ doNotContact }).where('id', '=', id).execute();
    work.record('member.updated', { before, after: { ...before, doNotContact } });
    return loadMemberFor(work, id);
  }),
  serve(routes.getFrozenReturns, (reading, { locationId }) => loadFrozenReturns(reading, locationId)),
  serve(routes.listPlans, async (reading, { locationId }) => ({
    items: await listPlans(reading, locationId),
    nextCursor: null,
  })),
  serveWrite(routes.savePlan, savePlan),
  serve(routes.listContactLogs, listContactLogs),
  serveWrite(routes.logContact, logContact),
  serveWrite(routes.voidContactLog, voidContactLog),
];
