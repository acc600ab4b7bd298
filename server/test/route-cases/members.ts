import * as routes from '@bellwether/contract/members/routes';
import type { Company } from '../support/company';
import { addMember } from '../support/members';
import { routeCase } from '../support/route-case';

const aMember = async ({ server, harbor }: Company) => (await addMember(server, harbor)).id;
const newLog = async (company: Company) =>
  ({ clientId: 'first', memberId: await aMember(company), method: 'call', outcome: 'no_answer' }) as const;

export default [
  routeCase(routes.listMembers, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.countMembers, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.getMember, async (company) => ({ id: await aMember(company) })),
  routeCase(routes.updateMember, async (company) => ({ id: await aMember(company), doNotContact: true })),
  routeCase(routes.getFrozenReturns, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.listPlans, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.savePlan, ({ harbor }) => ({
    locationId: harbor.id,
    name: 'Unlimited',
    billingPeriod: 'month' as const,
  })),
  routeCase(routes.listContactLogs, async (company) => ({ memberId: await aMember(company) })),
  routeCase(routes.logContact, newLog),
  routeCase(routes.voidContactLog, async (company) => ({
    id: (await company.desk.call(routes.logContact, await newLog(company))).id,
  })),
];
