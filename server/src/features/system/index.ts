import type { Feature } from '../../core/runtime';
import { pruneJobs } from './failing-jobs';
import { endpoints } from './routes';

export const system: Feature = { endpoints, jobs: [pruneJobs] };
