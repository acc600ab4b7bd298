import * as routes from '@bellwether/contract/supplies/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';
import { addItem, TOWELS } from '../support/supplies';

const atHarbor = ({ harbor }: Company) => ({ locationId: harbor.id });
const anItem = async (company: Company) => ({ id: (await addItem(company)).id });

export default [
  routeCase(routes.listInventory, atHarbor),
  routeCase(routes.countLowItems, atHarbor),
  routeCase(routes.exportShoppingList, atHarbor),
  routeCase(routes.createItem, (company) => ({ ...atHarbor(company), ...TOWELS })),
  routeCase(routes.getItem, anItem),
  routeCase(routes.updateItem, async (company) => ({ ...(await anItem(company)), lowStockAt: 3 })),
  routeCase(routes.deleteItem, anItem),
  routeCase(routes.listAdjustments, anItem),
  routeCase(routes.adjustStock, async (company) => ({
    ...(await anItem(company)),
    delta: -1,
    reason: 'Torn',
  })),
  routeCase(routes.countStock, async (company) => ({ ...(await anItem(company)), quantity: 4 })),
];
