import { monthOf } from '@bellwether/contract/days';
import * as routes from '@bellwether/contract/goals/routes';
import { onePage } from '../../core/database/paging';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadLocation } from '../locations';
import { loadGoals } from './queries';
import { createGoal, deleteGoal, updateGoal } from './save-goal';

export const endpoints: Endpoint[] = [
  serve(routes.listGoals, async (reading, { locationId, month }) => {
    const location = await loadLocation(reading, locationId);
    return onePage(await loadGoals(reading, [location], month ?? monthOf(location.today)));
  }),
  serveWrite(routes.createGoal, createGoal),
  serveWrite(routes.updateGoal, updateGoal),
  serveWrite(routes.deleteGoal, deleteGoal),
];
