import * as routes from '@bellwether/contract/members/routes';
import { onePage } from '../../core/database/paging';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadMemberFor } from './access';
import { listContactLogs } from './contact-queries';
import { loadFrozenReturns } from './frozen-returns';
import { logContact } from './log-contact';
import { listPlans, savePlan } from './plans';
import { countMembers, listMembers } from './queries';
import { updateMember } from './update-member';
import { voidContactLog } from './void-contact-log';

export const endpoints: Endpoint[] = [
  serve(routes.listMembers, listMembers),
  serve(routes.countMembers, (reading, { locationId }) => countMembers(reading, locationId)),
  serve(routes.getMember, (reading, { id }) => loadMemberFor(reading, id)),
  serveWrite(routes.updateMember, updateMember),
  serve(routes.getFrozenReturns, (reading, { locationId }) => loadFrozenReturns(reading, locationId)),
  serve(routes.listPlans, async (reading, { locationId }) => onePage(await listPlans(reading, locationId))),
  serveWrite(routes.savePlan, savePlan),
  serve(routes.listContactLogs, listContactLogs),
  serveWrite(routes.logContact, logContact),
  serveWrite(routes.voidContactLog, voidContactLog),
];
