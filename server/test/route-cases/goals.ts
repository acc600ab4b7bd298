import * as routes from '@bellwether/contract/goals/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';

const newGoal = ({ harbor }: Company) =>
  ({ locationId: harbor.id, month: '2027-01', metric: 'contacts', target: 100, rollover: false }) as const;
const aGoal = async (company: Company) => ({
  id: (await company.manager.call(routes.createGoal, newGoal(company))).id,
});

export default [
  routeCase(routes.listGoals, ({ harbor }) => ({ locationId: harbor.id })),
  routeCase(routes.createGoal, newGoal),
  routeCase(routes.updateGoal, async (company) => ({ ...(await aGoal(company)), target: 120 })),
  routeCase(routes.deleteGoal, aGoal),
];
