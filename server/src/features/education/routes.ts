import * as routes from '@bellwether/contract/education/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { changeCredits } from './change-credits';
import { confirmCompletion, markCompletion } from './complete-module';
import { getBalance, listBalances, listCreditEntries } from './credit-queries';
import { loadTrainingTable } from './load-table';
import { dismissCompletion, undoCompletion } from './remove-completion';
import { createModule, deleteModule, updateModule } from './save-module';

export const endpoints: Endpoint[] = [
  serve(routes.getTrainingTable, (reading, { locationId }) => loadTrainingTable(reading, locationId)),
  serveWrite(routes.createModule, createModule),
  serveWrite(routes.updateModule, updateModule),
  serveWrite(routes.deleteModule, deleteModule),

  serveWrite(routes.markCompletion, markCompletion),
  serveWrite(routes.confirmCompletion, confirmCompletion),
  serveWrite(routes.dismissCompletion, dismissCompletion),
  serveWrite(routes.undoCompletion, undoCompletion),

  serve(routes.listBalances, listBalances),
  serve(routes.getBalance, (reading, { id }) => getBalance(reading, id)),
  serve(routes.listCreditEntries, listCreditEntries),
  serveWrite(routes.changeCredits, changeCredits),
];
