import * as z from 'zod';
import { Id, pageOf } from '../primitives';
import type { Route } from '../route';
import type { Topic } from '../topics';
import { Concern } from './schemas';

export const APPROVAL_TOPICS: Topic[] = [
  'time_off_request',
  'coverage_request',
  'access_request',
  'studio_request',
  'training_completion',
];

export const listConcerns = {
  method: 'GET',
  url: '/attention',
  config: {
    access: 'reports.view',
    topics: [
      ...APPROVAL_TOPICS,
      'figures',
      'shift',
      'member',
      'contact_log',
      'goal',
      'inventory_item',
      'training_module',
      'agreement',
      'location',
    ],
  },
  schema: {
    summary: "What needs attention, at one location or at all the caller's, of what they may see",
    querystring: z.object({ locationId: Id.optional() }),
    response: { 200: pageOf(Concern) },
  },
} satisfies Route;
