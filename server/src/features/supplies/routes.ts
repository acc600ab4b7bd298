import * as routes from '@bellwether/contract/supplies/routes';
import { sendCsv } from '../../core/http/send-csv';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadItemFor } from './access';
import { adjustStock, countStock } from './adjust-stock';
import { listAdjustments } from './adjustment-queries';
import { countLowItems, tabulateShoppingList } from './low-stock';
import { listInventory } from './queries';
import { createItem, deleteItem, updateItem } from './save-item';

export const endpoints: Endpoint[] = [
  serve(routes.listInventory, listInventory),
  serve(routes.countLowItems, (reading, { locationId }) => countLowItems(reading, locationId)),
  serve(routes.exportShoppingList, async (reading, { locationId }, { reply, language }) =>
    sendCsv(reply, 'shopping-list.csv', await tabulateShoppingList(reading, locationId, language)),
  ),
  serve(routes.getItem, (reading, { id }) => loadItemFor(reading, id)),
  serveWrite(routes.createItem, createItem),
  serveWrite(routes.updateItem, updateItem),
  serveWrite(routes.deleteItem, deleteItem),

  serve(routes.listAdjustments, listAdjustments),
  serveWrite(routes.adjustStock, adjustStock),
  serveWrite(routes.countStock, countStock),
];
