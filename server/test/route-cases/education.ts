import * as routes from '@bellwether/contract/education/routes';
import type { Company } from '../support/company';
import { addModule } from '../support/education';
import { routeCase } from '../support/route-case';

const atHarbor = ({ harbor }: Company) => ({ locationId: harbor.id });
const aModule = async (company: Company) => ({ id: (await addModule(company, atHarbor(company))).id });
const forDesk = async (company: Company) => ({
  moduleId: (await addModule(company)).id,
  userId: company.desk.id,
});
const markedBy = (who: 'desk' | 'manager') => async (company: Company) => ({
  id: (await company[who].call(routes.markCompletion, await forDesk(company))).id,
});

export default [
  routeCase(routes.getTrainingTable, atHarbor),
  routeCase(routes.createModule, (company) => ({ ...atHarbor(company), title: 'Opening up', credits: 1 })),
  routeCase(routes.updateModule, async (company) => ({ ...(await aModule(company)), credits: 2 })),
  routeCase(routes.deleteModule, aModule),
  routeCase(routes.markCompletion, forDesk),
  routeCase(routes.confirmCompletion, markedBy('desk')),
  routeCase(routes.dismissCompletion, markedBy('desk')),
  routeCase(routes.undoCompletion, markedBy('manager')),
  routeCase(routes.listBalances, atHarbor),
  routeCase(routes.getBalance, ({ desk }) => ({ id: desk.id })),
  routeCase(routes.listCreditEntries, ({ desk }) => ({ userId: desk.id })),
  routeCase(routes.changeCredits, ({ desk }) => ({ userId: desk.id, delta: 2, reason: 'Mentoring' })),
];
