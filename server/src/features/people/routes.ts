import * as routes from '@bellwether/contract/people/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { acceptInvite } from './accept-invite';
import { createMembership } from './add-membership';
import { changeMembership } from './change-membership';
import { listInvites, resendInvite, revokeInvite } from './pending-invites';
import { listColleagues, listMemberships, listTeammates, loadTeammate } from './queries';
import { deleteMembership } from './remove-membership';
import { listRoleDefaults, setRoleDefault } from './role-defaults';
import { sendInvite } from './send-invite';
import { setActive } from './set-active';

export const endpoints: Endpoint[] = [
  serve(routes.listColleagues, listColleagues),
  serve(routes.listTeammates, listTeammates),
  serve(routes.getTeammate, (reading, { id }) => loadTeammate(reading, id)),
  serveWrite(routes.deactivatePerson, (work, { id }) => setActive(work, id, false)),
  serveWrite(routes.reactivatePerson, (work, { id }) => setActive(work, id, true)),
  serve(routes.listMemberships, listMemberships),
  serveWrite(routes.createMembership, createMembership),
  serveWrite(routes.updateMembership, changeMembership),
  serveWrite(routes.deleteMembership, deleteMembership),
  serve(routes.listRoleDefaults, listRoleDefaults),
  serveWrite(routes.setRoleDefault, setRoleDefault),
  serve(routes.listInvites, listInvites),
  serveWrite(routes.createInvite, sendInvite),
  serveWrite(routes.resendInvite, resendInvite),
  serveWrite(routes.revokeInvite, revokeInvite),
  serve(routes.acceptInvite, acceptInvite),
];
