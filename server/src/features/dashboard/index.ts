import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export const dashboard: Feature = { endpoints };
