import { monthOf } from '@bellwether/contract/days';
import * as routes from '@bellwether/contract/goals/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadLocation } from '../locations';
import { loadGoals } from './queries';
import { createGoal, deleteGoal, updateGoal } from './save-goal';

export const endpoints: Endpoint[] = [
  serve(routes.listGoals, async (reading, { locationId, month }) => {
    const location = await loadLocation(reading, locationId);
    return {
      items: await loadGoals(reading, [location], month ?? monthOf(location.today)),
      nextCursor: null,
    };
  }),
  serveWrite(routes.createGoal, createGoal),
  serveWrite(routes.updateGoal, updateGoal),
  serveWrite(routes.deleteGoal, deleteGoal),
];
