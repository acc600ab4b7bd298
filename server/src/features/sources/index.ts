import type { Feature } from '../../core/runtime';
import { jobs } from './jobs';
import { endpoints } from './routes';

export const sources: Feature = { endpoints, jobs, userColumns: { 'imports.user_id': 'kept' } };
