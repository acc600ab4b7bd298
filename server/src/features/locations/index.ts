import type { Feature } from '../../core/runtime';
import { endpoints } from './routes';

export {
  currentMonthOf,
  loadAskedLocations,
  loadLocation,
  loadLocationsFor,
  type StoredLocation,
} from './queries';

export const locations: Feature = { endpoints };
