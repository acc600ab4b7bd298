import * as routes from '@bellwether/contract/people/routes';
import type { Company } from '../support/company';
import { membershipOf } from '../support/people';
import { routeCase } from '../support/route-case';

const newInvite = ({ harbor }: Company) =>
  ({ email: 'new@example.com', role: 'front_desk', locationId: harbor.id }) as const;
const anInvite = async (company: Company) => ({
  id: (await company.manager.call(routes.createInvite, newInvite(company))).id,
});

export default [
  routeCase(routes.listColleagues, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.createInvite, newInvite),
  routeCase(routes.listInvites, () => ({}), { isCallersOwn: true }),
  routeCase(routes.resendInvite, anInvite),
  routeCase(routes.revokeInvite, anInvite),
  routeCase(routes.listTeammates, () => ({}), { isCallersOwn: true }),
  routeCase(routes.getTeammate, ({ desk }) => ({ id: desk.id })),
  routeCase(routes.deactivatePerson, ({ colleague }) => ({ id: colleague.id })),
  routeCase(routes.reactivatePerson, async ({ admin, colleague }) => ({
    id: (await admin.call(routes.deactivatePerson, { id: colleague.id })).id,
  })),
  routeCase(routes.listMemberships, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.createMembership, ({ newcomer, harbor }) => ({
    userId: newcomer.id,
    locationId: harbor.id,
    role: 'front_desk',
  })),
  routeCase(routes.updateMembership, async (company) => ({
    ...(await membershipOf(company, company.desk)),
    withheld: ['chat.use'],
  })),
  routeCase(routes.deleteMembership, (company) => membershipOf(company, company.desk)),
  routeCase(routes.listRoleDefaults, () => ({}), { isCallersOwn: true }),
  routeCase(routes.setRoleDefault, () => ({ role: 'front_desk', permissions: ['chat.use'] })),
];
