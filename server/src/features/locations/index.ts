import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export { loadLocation, loadLocationsFor, type StoredLocation } from './queries';

export const locations: Feature = { endpoints };
