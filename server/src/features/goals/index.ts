import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';
import { keepShortfalls } from './shortfalls';

export { countGoalsBehind } from './count-behind';
export { loadGoals } from './queries';
export { forgetShortfalls } from './shortfalls';

export const goals: Feature = { endpoints, jobs: [keepShortfalls] };
