import * as z from 'zod';
import { Done, Name } from '../primitives';
import type { Route } from '../route';
import { SystemStatus } from './schemas';

export const getHealth = {
  method: 'GET',
  url: '/health',
  config: { access: 'public' },
  schema: { summary: 'Whether the server and its database answer', response: { 200: Done } },
} satisfies Route;

export const getSystemStatus = {
  method: 'GET',
  url: '/system',
  config: { access: 'admin', topics: ['system'] },
  schema: {
    summary: 'The version, the running servers, and failing jobs and mail',
    response: { 200: SystemStatus },
  },
} satisfies Route;

export const sendTestMail = {
  method: 'POST',
  url: '/system/test-mail',
  config: { access: 'admin' },
  schema: {
    summary: "Mail the caller now, or refuse with the mail server's answer",
    response: { 200: Done },
  },
} satisfies Route;

export const retryJobs = {
  method: 'POST',
  url: '/system/jobs/:name/retry',
  config: { access: 'admin' },
  schema: {
    summary: 'Run the failing jobs of one kind again now',
    params: z.object({ name: Name }),
    response: { 200: Done },
  },
} satisfies Route;
