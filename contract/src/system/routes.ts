import { Done } from '../primitives';
import type { Route } from '../route';

export const getHealth = {
  method: 'GET',
  url: '/health',
  config: { access: 'public' },
  schema: { summary: 'Whether the server and its database answer', response: { 200: Done } },
} satisfies Route;
