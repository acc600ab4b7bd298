import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export { loadGoals } from './queries';

export const goals: Feature = { endpoints };
