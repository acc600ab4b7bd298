import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export { loadFigures } from './queries';

export const dashboard: Feature = { endpoints };
